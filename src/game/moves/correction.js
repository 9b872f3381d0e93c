/**
 * Correcting or deleting a finalized round. A correction is entered on a draft, the game wound
 * back to that round's tricks, so that the usual moves, rules and validation all apply to it.
 */

import isEqual from 'fast-deep-equal';
import { isFinalized, rowIdOf } from '../../scoring';
import { completedRoundOf } from './entry';
import { blankRound, rescoreAndAdvance } from '../round/rescore';
import { replayGame } from '../round/scoreSheet';
import { finalizedRoundsOf, NO_GAME, openRoundOf, replaceRound } from '../gameState';
import { refuseIf } from '../Refusal';
import { bidsProblem, blindProblem, countingProblem, entriesProblem } from '../round/roundChecks';
import { bidsItself } from '../round/roundShape';
import { hasRisingDeal } from '../rules';

function finalizedRound(game, roundId) {
  refuseIf(!game && NO_GAME);
  const round = game.rounds.find(({ id }) => id === roundId);
  refuseIf(!(round && isFinalized(round)) && 'Only a finalized round can be corrected');
  return round;
}

export function draftCorrection(game, roundId) {
  const round = finalizedRound(game, roundId);
  const { bids, tricks } = round.joined;
  const draft = {
    ...game,
    rounds: [...game.rounds.slice(0, round.index - 1), { ...round, state: 'bidsEntered' }],
    adjustments: game.adjustments.filter(({ afterRound }) => afterRound < round.index),
    status: 'active',
    byTeam: { bids: bids.length > 0, tricks: tricks.length > bids.length },
    standingBids: round.bids,
  };
  const { totals, bags } = replayGame(draft);
  return { ...draft, totals, bags };
}

export function changesRound(game, { id, bids, tricks, renegedSideId }) {
  const stored = finalizedRound(game, id);
  return !isEqual(
    [bids, tricks, renegedSideId],
    [stored.bids, stored.tricks, stored.renegedSideId],
  );
}

/** The game with this round's numbers in place of those it had. */
export function unscoredWithCorrection(game, { id, bids, tricks, joined, renegedSideId }) {
  const draft = draftCorrection(game, id);
  const stored = openRoundOf(draft);
  const round = { ...stored, bids, tricks, joined, renegedSideId };
  refuseIf(
    entriesProblem(draft, round) ?? bidsProblem(draft, round) ?? countingProblem(draft, round),
  );
  bids.forEach((bid) => refuseIf(blindProblem(draft, stored, rowIdOf(bid), bid.kind)));
  return replaceRound(game, completedRoundOf(replaceRound(draft, round)));
}

export const correctRound = (game, corrected) =>
  rescoreAndAdvance(unscoredWithCorrection(game, corrected));

export function deletionProblem(game, round) {
  const isBuried = hasRisingDeal(game.rules) && round.index < finalizedRoundsOf(game).length;
  return isBuried ? 'With a rising deal, only the last round can be deleted' : undefined;
}

function movedUp(game, round) {
  const index = round.index - 1;
  // Its numbers were for a larger deal.
  if (hasRisingDeal(game.rules)) return { ...round, ...blankRound(game, index) };
  if (!bidsItself(game, { index })) return { ...round, index };
  const state = isFinalized(round) ? round.state : 'bidsEntered';
  return {
    ...round,
    index,
    state,
    bids: [],
    renegedSideId: null,
    joined: { ...round.joined, bids: [] },
  };
}

/** The game without this round. The next takes its place, and its dealer. */
export function unscoredWithoutRound(game, roundId) {
  const round = finalizedRound(game, roundId);
  refuseIf(deletionProblem(game, round));
  const [next, ...later] = game.rounds.slice(round.index).map((one) => movedUp(game, one));
  const heir = next ?? { ...round, ...blankRound(game, round.index) };
  return {
    ...game,
    rounds: [
      ...game.rounds.slice(0, round.index - 1),
      { ...heir, dealerSeat: heir.dealerSeat ?? round.dealerSeat },
      ...later,
    ],
    adjustments: game.adjustments.map((adjustment) =>
      adjustment.afterRound < round.index
        ? adjustment
        : { ...adjustment, afterRound: adjustment.afterRound - 1 },
    ),
  };
}

export const deleteRound = (game, roundId) =>
  rescoreAndAdvance(unscoredWithoutRound(game, roundId));
