/**
 * The open round in words: its bids and its dealer.
 */

import { bidsOfSide, contractOf, isBlind, isNil } from '../../scoring';
import { dealerOf, emptyRowsOf, hasEntries, stepOf, tricksInRound } from '../round/roundShape';
import { hasRisingDeal } from '../rules';
import { bidText, countOf, inlineName, joinParts, verbFor } from '../words';

/** "Bid 5 + Nil", or '' before the side has bid. */
export function contractText(side, round) {
  const bids = bidsOfSide(side, round.bids);
  const blind = bids.find(isBlind);
  const contract = !bids.every(isNil) && `Bid ${bidText(blind ?? { amount: contractOf(bids) })}`;
  return joinParts([contract, ...bids.filter(isNil).map(bidText)], ' + ');
}

/** Without validation a table may deal any number, so no count is "of" anything. */
const outOfDeal = (game, round, count) =>
  game.rules.validateTricks ? `${count} of ${tricksInRound(game, round)}` : `${count}`;

/** A line of the dock is a `name`, which may be cut short, and the `rest`. */
export const dealerLine = (game, round) => ({
  name: inlineName(dealerOf(game, round).name),
  rest: hasEntries(round) ? 'dealt' : 'deals',
});

function biddingLine(game, round) {
  if (stepOf(round) === 'tricks') {
    const bid = outOfDeal(game, round, contractOf(round.bids));
    return { rest: round.bids.length > 0 ? `${bid} bid` : 'No bids this round' };
  }
  const [row] = emptyRowsOf(game, round);
  if (!row) return { rest: 'Bids not saved' };
  return {
    name: inlineName(row.name),
    rest:
      round.bids.length > 0 ? 'to bid' : verbFor(row, 'bids first', 'bid first', 'to bid first'),
  };
}

/** What is to be dealt, and who is to bid or what was bid. */
export function dealLines(game, round) {
  const isDealing = hasRisingDeal(game.rules) && round.bids.length === 0;
  return [
    isDealing && { rest: `Deal ${countOf(tricksInRound(game, round), 'card')}` },
    biddingLine(game, round),
  ].filter(Boolean);
}
