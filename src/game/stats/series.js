/**
 * A series is games in a row between the same sides, by name. These take the games' summaries.
 */

import { nightOf } from './nights';

const tableOf = ({ sides }) => `${sides.map(({ key }) => key).sort()}`;

const hasNames = ({ sides }) => sides.some(({ people }) => people.length > 0);

/** "Player 1" on a later night may be anyone. */
export const continuesSeries = (game, earlier) =>
  tableOf(game) === tableOf(earlier) &&
  (hasNames(game) || nightOf(game.startedAt) <= nightOf(earlier.playedAt));

/** Which game of the series the first of these is, and the `wins` of each of its sides. */
export function scoreSeries([game, ...earlier]) {
  // Two sides of the same names are told apart by their seats.
  const hasWon = ({ sides }, key, seat) =>
    [sides[seat], ...sides].find((side) => side.key === key).hasWon;
  return {
    gameNumber: earlier.filter(({ isFinished }) => isFinished).length + 1,
    wins: game.sides.map(
      ({ key }, seat) => [game, ...earlier].filter((one) => hasWon(one, key, seat)).length,
    ),
  };
}
