/**
 * What the score chart shows: each side's running total.
 */

import { finishingOrderOf } from '../round/lead';
import { sheetOf } from '../round/scoreSheet';
import { sidesOf } from '../seating';

/**
 * A line's `points` are `{ round, total }`, from 0 at the start. An adjustment is a second point
 * at the round that it follows. Its `place` is 0 for the side that came first.
 */
export default function chartLinesOf(game) {
  const sheet = sheetOf(game);
  const order = finishingOrderOf(game).map(({ id }) => id);
  return sidesOf(game).map(({ id, name }, index) => ({
    id,
    name,
    index,
    place: order.indexOf(id),
    isWinner: game.winnerSideIds.includes(id),
    points: [
      { round: 0, total: 0 },
      ...sheet.map(({ round, adjustment, totals }) => ({
        round: round?.index ?? adjustment.afterRound,
        total: totals[id],
      })),
    ],
  }));
}
