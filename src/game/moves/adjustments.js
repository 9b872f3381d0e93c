/**
 * Points or bags written in for one side, between rounds: a fine, or a game begun on paper.
 */

import { newId } from '../idsAndClock';
import { settle } from '../round/rescore';
import { finalizedRoundsOf, NO_GAME } from '../gameState';
import { parseOrRefuse, refuseIf } from '../Refusal';
import { NO_SUCH_SIDE } from '../round/roundChecks';
import { sideById } from '../seating';
import { adjustmentSchema, MAX_ADJUSTMENTS } from '../stored/adjustmentSchema';

function requireAdjustment(game, adjustmentId) {
  refuseIf(!game && NO_GAME);
  refuseIf(
    !game.adjustments.some(({ id }) => id === adjustmentId) &&
      'That adjustment is not in this game',
  );
}

/** The game, not yet rescored, with a new adjustment, or with the one of this `id` changed. */
export function withAdjustment(game, values, id) {
  const fields = parseOrRefuse(adjustmentSchema, values);
  if (id) requireAdjustment(game, id);
  refuseIf(!sideById(game, fields.sideId) && NO_SUCH_SIDE);
  if (id) {
    const adjustments = game.adjustments.map((one) =>
      one.id === id ? { ...one, ...fields } : one,
    );
    return { ...game, adjustments };
  }
  refuseIf(
    game.adjustments.length === MAX_ADJUSTMENTS &&
      `A game holds at most ${MAX_ADJUSTMENTS} adjustments`,
  );
  const added = { ...fields, afterRound: finalizedRoundsOf(game).length };
  return { ...game, adjustments: [...game.adjustments, added] };
}

export function adjustScore(game, values, id) {
  const { adjustments } = withAdjustment(game, values, id);
  return settle({
    ...game,
    adjustments: adjustments.map((one) => ({ id: one.id ?? newId(), ...one })),
  });
}

export function withoutAdjustment(game, adjustmentId) {
  requireAdjustment(game, adjustmentId);
  return { ...game, adjustments: game.adjustments.filter(({ id }) => id !== adjustmentId) };
}

export const deleteAdjustment = (game, id) => settle(withoutAdjustment(game, id));
