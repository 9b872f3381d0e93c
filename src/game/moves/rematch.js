/**
 * The next game of an evening, and the series that games at the same table make.
 */

import { bySide } from '../../scoring';
import { namesOf } from './lifecycle';
import { finalizedRoundsOf } from '../round/progress';
import { dealerOf } from '../round/roundShape';
import { sidesOf } from '../seating';

export const setupOfGame = (game) => ({ mode: game.mode, ...namesOf(game), rules: game.rules });

export const seriesOf = (game) => game.series ?? { id: game.id, startedAt: game.createdAt };

/** As in a round robin: seat 1 stays and the rest move round it, so everyone partners everyone. */
function nextPairing(names) {
  const half = names.length / 2;
  const folded = (seats) => [...seats.slice(0, half), ...seats.slice(half).reverse()];
  const [anchor, ...circle] = folded(names);
  return folded([anchor, circle.at(-1), ...circle.slice(0, -1)]);
}

/** Each rematch is a `setup`, and what is `carried` from the last game into the new one. */
export const sameTable = (game) => ({
  setup: setupOfGame(game),
  carried: {
    byTeam: game.byTeam,
    dealerSeat: dealerOf(game, { index: finalizedRoundsOf(game).length + 1 }).seat,
    series: seriesOf(game),
  },
});

export function newPartners(game) {
  const setup = setupOfGame(game);
  return {
    setup: { ...setup, playerNames: nextPairing(setup.playerNames) },
    carried: { byTeam: game.byTeam },
  };
}

/** Wins by side of `game`, over the games of its series. Sides keep their seats throughout. */
export function seriesWins(game, games) {
  const sides = sidesOf(game);
  const hasWon = (played, side) =>
    played.winnerSideIds.includes(sidesOf(played)[sides.indexOf(side)]?.id);
  return bySide(sides, (side) => games.filter((played) => hasWon(played, side)).length);
}
