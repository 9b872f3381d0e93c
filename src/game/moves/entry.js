/**
 * Moves within the open round: bids, then tricks, then Finalize.
 */

import { isNil, rowIdOf, takenBy } from '../../scoring';
import { rescoreAndAdvance } from '../round/rescore';
import { openRoundOf, replaceRound, requireActive } from '../gameState';
import { refuseIf } from '../Refusal';
import {
  bidProblem,
  bidsProblem,
  blindProblem,
  countingProblem,
  countProblem,
  NO_SUCH_ROW,
  renegeProblem,
  tricksProblem,
} from '../round/roundChecks';
import { bidOf, bidsItself, rowIdsOf, stepOf } from '../round/roundShape';
import { rangeOfRow } from '../round/rowKeys';
import { MAX_ROUNDS } from '../rules';
import { playerById } from '../seating';
import { arrangeRows, openedTeamsOf, partTeam } from '../round/teamRows';

export const GAME_FULL = `A game holds at most ${MAX_ROUNDS} rounds`;

const WRONG_STEP = { bidding: 'The bids are already saved', bidsEntered: 'Save the bids first' };

function roundAt(game, state) {
  requireActive(game);
  const round = openRoundOf(game);
  refuseIf(!round && GAME_FULL);
  refuseIf(state && round.state !== state && WRONG_STEP[state]);
  return round;
}

function roundWithRow(game, state, rowId) {
  const round = roundAt(game, state);
  refuseIf(!rowIdsOf(game, round, stepOf(round)).includes(rowId) && NO_SUCH_ROW);
  return round;
}

/** Bids are kept in seat order, whatever the order in which they were called. */
function withBids(game, round, bids) {
  const order = [...game.players, ...game.teams].map(({ id }) => id);
  const inOrder = [...bids].sort((a, b) => order.indexOf(rowIdOf(a)) - order.indexOf(rowIdOf(b)));
  return replaceRound(game, { ...round, bids: inOrder });
}

/** `bid` is `{ kind, amount }`, or undefined to take the row's bid back. */
export function setBid(game, rowId, bid) {
  const round = roundWithRow(game, 'bidding', rowId);
  const others = round.bids.filter((other) => rowIdOf(other) !== rowId);
  if (!bid) return withBids(game, round, others);
  const { amount, kind } = bid;
  const placed = { [playerById(game, rowId) ? 'playerId' : 'teamId']: rowId, amount, kind };
  refuseIf(bidProblem(game, round, placed) ?? blindProblem(game, round, rowId, kind));
  return withBids(game, round, [...others, placed]);
}

export function setTricks(game, rowId, count) {
  const round = roundWithRow(game, 'bidsEntered', rowId);
  refuseIf(countProblem(game, round, count));
  return replaceRound(game, { ...round, tricks: { ...round.tricks, [rowId]: count } });
}

/** Marks the side that reneged, or with null takes the mark back. */
export function markRenege(game, renegedSideId) {
  const round = { ...roundAt(game, 'bidsEntered'), renegedSideId };
  refuseIf(renegeProblem(game, round));
  return replaceRound(game, round);
}

/** Gives a row a number in the open step. A nil becomes a plain bid; a blind bid stays. */
export function setNumber(game, rowId, count) {
  const round = roundAt(game);
  if (stepOf(round) === 'tricks') return setTricks(game, rowId, count);
  return setBid(game, rowId, {
    kind: bidOf(round, rowId)?.kind === 'blind' ? 'blind' : 'normal',
    amount: count,
  });
}

export function stepNumber(game, rowId, by) {
  const round = roundAt(game);
  const bid = stepOf(round) === 'bids' ? bidOf(round, rowId) : undefined;
  if (bid && isNil(bid) && by < 0) return game;
  const count = stepOf(round) === 'bids' ? (bid?.amount ?? 0) : takenBy(rowId, round.tricks);
  const { least, most } = rangeOfRow(game, round, rowId);
  return setNumber(game, rowId, Math.min(most, Math.max(least, count + by)));
}

/** Empties the open step, as after a misdeal. The tricks go with the bids that they were played for. */
export function clearStep(game) {
  const round = roundAt(game);
  const step = stepOf(round);
  const emptied = {
    ...round,
    bids: step === 'bids' ? [] : round.bids,
    tricks: {},
    renegedSideId: null,
  };
  return replaceRound(game, arrangeRows(game, emptied, step));
}

/** The open step's By player / By team switch. The game remembers it. */
export function enterByTeam(game, isByTeam) {
  const round = roundAt(game);
  const step = stepOf(round);
  refuseIf(game.teams.length === 0 && 'This game has no teams');
  const unjoined = { ...round, joined: { ...round.joined, tricks: [] } };
  refuseIf(step === 'tricks' && !isByTeam && countingProblem(game, unjoined));
  const switched = { ...game, byTeam: { ...game.byTeam, [step]: isByTeam } };
  const arranged = arrangeRows(switched, round, step);
  return withBids(switched, arranged, arranged.bids);
}

/** Opens a team's row into its two players for this round, so that one of them can bid nil. */
export function openTeam(game, teamId) {
  const round = roundAt(game, 'bidding');
  const team = game.teams.find(({ id }) => id === teamId);
  refuseIf(!team && NO_SUCH_ROW);
  return replaceRound(game, partTeam(round, 'bids', team));
}

/** Takes `openTeam` back. Partners' bids that do not sum to a team's are dropped. */
export function rejoinTeams(game) {
  const summed = arrangeRows(game, roundAt(game, 'bidding'), 'bids');
  const apart = openedTeamsOf(game, summed).flatMap(({ playerIds }) => playerIds);
  const bids = summed.bids.filter(({ playerId }) => !apart.includes(playerId));
  const joined = arrangeRows(game, { ...summed, bids }, 'bids');
  return withBids(game, joined, joined.bids);
}

export function saveBids(game) {
  const round = roundAt(game, 'bidding');
  refuseIf(bidsProblem(game, round));
  return replaceRound(game, arrangeRows(game, { ...round, state: 'bidsEntered' }, 'tricks'));
}

export function reopenBids(game) {
  const round = roundAt(game, 'bidsEntered');
  refuseIf(bidsItself(game, round) && 'The first hand bids itself');
  return replaceRound(game, { ...round, state: 'bidding' });
}

/** Names the open round's dealer. The deal moves on from there. */
export function chooseDealer(game, playerId) {
  const round = roundAt(game);
  const dealer = playerById(game, playerId);
  refuseIf(!dealer && 'That player is not in this game');
  return replaceRound(game, { ...round, dealerSeat: dealer.seat });
}

/** The open round as it will be stored once finalized. */
export function completedRoundOf(game) {
  const round = roundAt(game, 'bidsEntered');
  refuseIf(tricksProblem(game, round));
  const counts = rowIdsOf(game, round, 'tricks').map((id) => [id, takenBy(id, round.tricks)]);
  return { ...round, state: 'finalized', tricks: Object.fromEntries(counts) };
}

export const finalizeRound = (game) =>
  rescoreAndAdvance(replaceRound(game, completedRoundOf(game)));
