/**
 * The series that games at the same table make.
 */

import { bySide } from '../../scoring';
import { sidesOf } from '../seating';

/** Wins by side of `game`, over the games of its series. Sides keep their seats throughout. */
export function seriesWins(game, games) {
  const sides = sidesOf(game);
  const hasWon = (played, side) =>
    played.winnerSideIds.includes(sidesOf(played)[sides.indexOf(side)]?.id);
  return bySide(sides, (side) => games.filter((played) => hasWon(played, side)).length);
}
