/**
 * The open round in words: its bids, its dealer, and what entry asks for next.
 */

import { bidsOfSide, contractOf, isNil, isNilMade } from '../../scoring';
import { bidsProblem, minimumProblem, tricksCounted, tricksProblem } from '../round/roundChecks';
import {
  bidOf,
  dealerOf,
  emptyRowsOf,
  hasEntries,
  isEntered,
  rowsOf,
  sideOfRow,
  stepOf,
  tricksInRound,
} from '../round/roundShape';
import { allowedNilKinds, hasRisingDeal } from '../rules';
import { playerById, sidesOf } from '../seating';
import { nilOutcome } from './resultText';
import { bidText, countOf, inlineName, joinParts, listNames } from '../words';

/** "Bid 5 + Nil", or '' before the side has bid. */
export function contractText(side, round) {
  const bids = bidsOfSide(side, round.bids);
  const blind = bids.find(({ kind }) => kind === 'blind');
  const contract = !bids.every(isNil) && `Bid ${bidText(blind ?? { amount: contractOf(bids) })}`;
  return joinParts([contract, ...bids.filter(isNil).map(bidText)], ' + ');
}

/** Each partner's own bid. A side that is one row has none. */
export const partnerBidsText = (game, side, round) =>
  game.mode === 'teams'
    ? bidsOfSide(side, round.bids)
        .filter((bid) => bid.playerId)
        .map((bid) => `${inlineName(playerById(game, bid.playerId).name)}: ${bidText(bid)}`)
        .join(', ')
    : '';

/** A row's bid beside its tricks. `made` is set for a nil once its tricks are in. */
export function bidStatus(game, round, rowId) {
  if (!playerById(game, rowId)) return { text: contractText(sideOfRow(game, rowId), round) };
  const bid = bidOf(round, rowId);
  if (!bid) return { text: '' };
  if (!isNil(bid) || !isEntered(round, rowId)) return { text: `Bid ${bidText(bid)}` };
  const made = isNilMade(round.tricks[rowId]);
  return { text: nilOutcome({ kind: bid.kind, made }), made };
}

/** Without validation a table may deal any number, so no count is "of" anything. */
const outOfDeal = (game, round, count) =>
  game.rules.validateTricks ? `${count} of ${tricksInRound(game, round)}` : `${count}`;

export const dealerText = (game, round) =>
  `${inlineName(dealerOf(game, round).name)} ${hasEntries(round) ? 'dealt' : 'deals'}`;

export function dealText(game, round) {
  if (stepOf(round) === 'tricks' && round.bids.length > 0)
    return `${outOfDeal(game, round, contractOf(round.bids))} bid`;
  return joinParts([
    hasRisingDeal(game.rules) && `Deal ${countOf(tricksInRound(game, round), 'card')}`,
    stepOf(round) === 'bids'
      ? `${inlineName(rowsOf(game, round)[0].name)} bids first`
      : 'No bids this round',
  ]);
}

/** Who the pad is for, and how far the step has come. */
export function promptText(game, round, highlightedId) {
  const isBidding = stepOf(round) === 'bids';
  const row = rowsOf(game, round).find(({ id }) => id === highlightedId);
  const count = outOfDeal(game, round, isBidding ? contractOf(round.bids) : tricksCounted(round));
  if (!row)
    return { lead: '', rest: `${count} ${isBidding ? 'bid' : 'counted'}. Tap a row to change it.` };
  return {
    lead: `${inlineName(row.name)} ${isBidding ? 'bids' : 'took'}…`,
    rest: `${count} so far`,
  };
}

/** A plain 0 where a nil could have been bid is most often a slip, and costs the bonus. */
export const isPlainZero = (game, bid) =>
  bid?.kind === 'normal' && bid.amount === 0 && allowedNilKinds(game.rules).length > 0;

function plainZeroText(game, round) {
  const rows = rowsOf(game, round).filter(({ id }) => isPlainZero(game, bidOf(round, id)));
  return rows.length > 0 && `${listNames(rows)} bid 0, not Nil: no bonus`;
}

function overbidText(game, round) {
  const dealt = tricksInRound(game, round);
  const side = sidesOf(game).find((one) => contractOf(bidsOfSide(one, round.bids)) > dealt);
  return side && `${inlineName(side.name)} bid more than ${countOf(dealt, 'trick')}`;
}

/**
 * What stands in the step's way: `{ text, isWrong }`. What is only not entered yet is not wrong,
 * and goes unsaid while the pad is on its way to it.
 */
export function hintOf(game, round, highlightedId) {
  const isBidding = stepOf(round) === 'bids';
  const problem = isBidding ? bidsProblem(game, round) : tricksProblem(game, round);
  const isCountOff =
    emptyRowsOf(game, round).length === 0 || tricksCounted(round) > tricksInRound(game, round);
  const wrong = isBidding
    ? (minimumProblem(game, round) ?? overbidText(game, round) ?? plainZeroText(game, round))
    : isCountOff && problem;
  if (wrong) return { text: wrong, isWrong: true };
  const isUnderWay = highlightedId && !isEntered(round, highlightedId);
  return { text: isUnderWay ? '' : (problem ?? ''), isWrong: false };
}

export const dealOfferText = ({ risingDeal, tricksPerRound }) =>
  risingDeal ? 'Use a rising deal' : `Play ${tricksPerRound} tricks`;
