/**
 * The open round in words: its bids and its dealer.
 */

import { bidsOfSide, contractOf, isBlind, isNil, rowIdOf } from '../../scoring';
import { dealerOf, hasEntries, rowsOf, stepOf, tricksInRound } from '../round/roundShape';
import { hasRisingDeal } from '../rules';
import { playerById } from '../seating';
import { bidText, countOf, inlineName, joinParts, nameWith, sideDoes } from '../words';

/** "Bid 5 + Nil", or '' before the side has bid. */
export function contractText(side, round) {
  const bids = bidsOfSide(side, round.bids);
  const blind = bids.find(isBlind);
  const contract = !bids.every(isNil) && `Bid ${bidText(blind ?? { amount: contractOf(bids) })}`;
  return joinParts([contract, ...bids.filter(isNil).map(bidText)], ' + ');
}

/** Each partner's own bid. A side that is one row has none. */
export function partnerBidsText(game, side, round) {
  const bids = bidsOfSide(side, round.bids).filter((bid) => rowIdOf(bid) !== side.id);
  return bids
    .map((bid) => nameWith(playerById(game, bid.playerId).name, 'bid', bidText(bid)))
    .join(', ');
}

/** Without validation a table may deal any number, so no count is "of" anything. */
const outOfDeal = (game, round, count) =>
  game.rules.validateTricks ? `${count} of ${tricksInRound(game, round)}` : `${count}`;

export const dealerText = (game, round) =>
  `${inlineName(dealerOf(game, round).name)} ${hasEntries(round) ? 'dealt' : 'deals'}`;

const firstBidderText = (row) =>
  row.isTeam
    ? sideDoes(row, 'bids first', 'bid first', 'to bid first')
    : `${inlineName(row.name)} bids first`;

export function dealText(game, round) {
  if (stepOf(round) === 'tricks' && round.bids.length > 0)
    return `${outOfDeal(game, round, contractOf(round.bids))} bid`;
  return joinParts([
    hasRisingDeal(game.rules) && `Deal ${countOf(tricksInRound(game, round), 'card')}`,
    stepOf(round) === 'bids' ? firstBidderText(rowsOf(game, round)[0]) : 'No bids this round',
  ]);
}
