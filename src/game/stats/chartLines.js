/**
 * What the score chart shows: each side's running total.
 */

import { sheetOf } from '../round/scoreSheet';
import { sidesOf } from '../seating';

/**
 * A line's `points` are `{ round, total }`, from 0 at the start. An adjustment is a second point
 * at the round that it follows.
 */
export default function chartLinesOf(game) {
  const sheet = sheetOf(game);
  return sidesOf(game).map(({ id, name }) => ({
    id,
    name,
    points: [
      { round: 0, total: 0 },
      ...sheet.map(({ round, adjustment, totals }) => ({
        round: round?.index ?? adjustment.afterRound,
        total: totals[id],
      })),
    ],
  }));
}
