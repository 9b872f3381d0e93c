/**
 * Correcting a finalized round. The draft is the game wound back to that round's tricks,
 * so the usual entry moves, rules and validation all apply to it.
 */

import { isFinalized } from '../scoring';
import {
  bidOf, completedRoundOf, reopenBids, saveBids, setBid, setTricks,
} from './entry';
import { replaceRound, rescore, settle } from './progress';
import { refuseIf } from './Refusal';

export function draftCorrection(game, roundId) {
  refuseIf((!game || game.status === 'ended') && 'No game is in progress');
  const round = game.rounds.find(({ id }) => id === roundId);
  refuseIf(!(round && isFinalized(round)) && 'Only a finalized round can be corrected');
  return rescore({
    ...game,
    rounds: [...game.rounds.slice(0, round.index - 1), { ...round, state: 'bidsEntered' }],
    status: 'active',
  });
}

/** Enters the new bids and tricks afresh under the game's own rules, then replays the game. */
export function correctRound(game, corrected) {
  let draft = reopenBids(draftCorrection(game, corrected.id));
  for (const { id } of game.players) draft = setBid(draft, id, bidOf(corrected, id));
  draft = saveBids(draft);
  for (const { id } of game.players) draft = setTricks(draft, id, corrected.tricks[id] ?? 0);
  return settle(replaceRound(game, completedRoundOf(draft)));
}
