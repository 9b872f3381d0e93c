/**
 * Points or bags written in for one side, between rounds: a fine, or a game begun on paper.
 */

import { newId } from '../idsAndClock';
import { rescoreAndAdvance } from '../round/rescore';
import { finalizedRoundsOf, NO_GAME } from '../gameState';
import { parseOrRefuse, refuseIf } from '../Refusal';
import { NO_SUCH_SIDE } from '../round/roundChecks';
import { sideById } from '../seating';
import { adjustmentSchema, MAX_ADJUSTMENTS, NOTHING_TO_ADJUST } from '../stored/adjustmentSchema';

function requireAdjustment(game, adjustmentId) {
  refuseIf(!game && NO_GAME);
  refuseIf(
    !game.adjustments.some(({ id }) => id === adjustmentId) &&
      'That adjustment is not in this game',
  );
}

/**
 * The game with these adjustments: one, or a list that is judged together.
 * They are new, or take the place of the one of this `id`.
 */
export function unscoredWithAdjustment(game, values, id) {
  const written = [values].flat().map((one) => parseOrRefuse(adjustmentSchema, one));
  if (id) requireAdjustment(game, id);
  refuseIf(written.length === 0 && NOTHING_TO_ADJUST);
  refuseIf(written.some(({ sideId }) => !sideById(game, sideId)) && NO_SUCH_SIDE);
  const after = (afterRound) => written.map((one) => ({ ...one, afterRound }));
  const replace = (old) => {
    const heir = written.find(({ sideId }) => sideId === old.sideId) ?? written[0];
    return after(old.afterRound).map((one) =>
      one.sideId === heir.sideId ? { ...old, ...one } : one,
    );
  };
  const adjustments = id
    ? game.adjustments.flatMap((one) => (one.id === id ? replace(one) : one))
    : [...game.adjustments, ...after(finalizedRoundsOf(game).length)];
  refuseIf(
    adjustments.length > MAX_ADJUSTMENTS && `A game holds at most ${MAX_ADJUSTMENTS} adjustments`,
  );
  return { ...game, adjustments };
}

export function adjustScore(game, values, id) {
  const { adjustments } = unscoredWithAdjustment(game, values, id);
  return rescoreAndAdvance({
    ...game,
    adjustments: adjustments.map((one) => ({ id: one.id ?? newId(), ...one })),
  });
}

export function unscoredWithoutAdjustment(game, adjustmentId) {
  requireAdjustment(game, adjustmentId);
  return { ...game, adjustments: game.adjustments.filter(({ id }) => id !== adjustmentId) };
}

export const deleteAdjustment = (game, id) =>
  rescoreAndAdvance(unscoredWithoutAdjustment(game, id));
