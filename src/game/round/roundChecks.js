/**
 * What can be wrong with a round's numbers, in words for the scorekeeper. Entry, corrections and
 * stored records all answer to these. Each check gives undefined when all is well.
 */

import { bidsOfSide, contractOf, isNil, rowIdOf, sumOf } from '../../scoring';
import {
  allowsRenege,
  bidOf,
  bidsItself,
  emptyRowsOf,
  isSideEntered,
  rowIdsOf,
  sideOfRow,
  tricksInRound,
} from './roundShape';
import { pointsBehind } from './lead';
import { allowsBid, LEAST_BLIND_BID } from '../rules';
import { sideById, sidesOf } from '../seating';
import { BID_LABELS, inlineName, listSides } from '../words';
import { rangeMessage } from '../valueSchemas';

export const NO_SUCH_ROW = 'That player or team has no row in this round';
export const NO_SUCH_SIDE = 'That side is not in this game';

const firstOf = (items, problemOf) => items.map(problemOf).find(Boolean);

export function countProblem(game, round, count) {
  const most = tricksInRound(game, round);
  return Number.isInteger(count) && count >= 0 && count <= most ? undefined : rangeMessage(0, most);
}

export function bidProblem(game, round, bid) {
  const isWholeSide = sideOfRow(game, rowIdOf(bid)).id === rowIdOf(bid);
  if (!allowsBid(game.rules, bid))
    return `${BID_LABELS[bid.kind] ?? 'That bid'} is not allowed in this game`;
  if (isNil(bid) && bid.teamId) return 'A nil is one player’s bid';
  if (isNil(bid) && bid.amount !== 0) return 'A nil bid is for 0 tricks';
  if (bid.kind === 'blind' && !isWholeSide) return 'A team bids blind as one';
  if (bid.kind === 'blind' && bid.amount < LEAST_BLIND_BID)
    return `A blind bid is ${LEAST_BLIND_BID} or more`;
  return countProblem(game, round, bid.amount);
}

export function renegeProblem(game, round) {
  if (round.renegedSideId === null) return undefined;
  if (!allowsRenege(game, round)) return 'This round cannot have a renege';
  return sideById(game, round.renegedSideId) ? undefined : NO_SUCH_SIDE;
}

/** Whether what has been entered so far fits the round's rows and the game's rules. */
export function entriesProblem(game, round) {
  const fitRows = (ids, step) => {
    const rowIds = new Set(rowIdsOf(game, round, step));
    return ids.every((id) => rowIds.delete(id));
  };
  const bidRowIds = round.bids.map(rowIdOf);
  const namesItsRow = (bid) => round.joined.bids.includes(rowIdOf(bid)) === 'teamId' in bid;
  const fits =
    fitRows(bidRowIds, 'bids') &&
    fitRows(Object.keys(round.tricks), 'tricks') &&
    round.bids.every(namesItsRow) &&
    !(bidsItself(game, round) && bidRowIds.length > 0);
  if (!fits) return NO_SUCH_ROW;
  return (
    renegeProblem(game, round) ??
    firstOf(round.bids, (bid) => bidProblem(game, round, bid)) ??
    firstOf(Object.values(round.tricks), (count) => countProblem(game, round, count))
  );
}

/** Whether each team's tricks are counted as its bids require. */
export function countingProblem({ teams }, { bids, joined }) {
  return firstOf(teams, (team) => {
    if (joined.tricks.includes(team.id)) {
      return bidsOfSide(team, bids).some(isNil) && 'A team with a nil is entered player by player';
    }
    return joined.bids.includes(team.id) && 'A team that bid as one counts its tricks as one';
  });
}

/** A bid that `game.standingBids` or the round holds was fair when made, so it stands. */
export function blindProblem(game, round, rowId, kind) {
  const { blindDeficit } = game.rules;
  const side = sideOfRow(game, rowId);
  const behind = pointsBehind(game, side.id);
  const stands = [bidOf(round, rowId), ...bidsOfSide(side, game.standingBids ?? [])].some(
    (bid) => bid?.kind === kind,
  );
  const isTooClose = ['blind', 'blindNil'].includes(kind) && behind < blindDeficit && !stands;
  return isTooClose ? `Blind only when ${blindDeficit} points behind` : undefined;
}

/** Names the first side whose bids are all in and fall short of the minimum. */
export function minimumProblem(game, round) {
  const least = Math.min(game.rules.minimumBid, tricksInRound(game, round));
  const short = sidesOf(game).find((side) => {
    const bids = bidsOfSide(side, round.bids);
    return isSideEntered(side, round, 'bids') && !bids.every(isNil) && contractOf(bids) < least;
  });
  return short && `${inlineName(short.name)} must bid at least ${least}`;
}

/** What keeps the round's bids from being saved. */
export function bidsProblem(game, round) {
  if (bidsItself(game, round)) return undefined;
  const missing = emptyRowsOf(game, round, 'bids');
  return (
    minimumProblem(game, round) ??
    (missing.length > 0 ? `Waiting for ${listSides(missing)}` : undefined)
  );
}

export const tricksCounted = (round) => sumOf(Object.values(round.tricks));

/** What keeps the round from being finalized. */
export function tricksProblem(game, round) {
  const dealt = tricksInRound(game, round);
  return game.rules.validateTricks && tricksCounted(round) !== dealt
    ? `Tricks must total ${dealt}`
    : undefined;
}
