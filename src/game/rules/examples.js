/**
 * Worked hands, scored by the engine. Each keeps to the table's deal and its minimum bid.
 */

import { itemiseRound, PROGRESSIVE_ROUNDS, RENEGE_TRICKS } from '../../scoring';
import { countOf, deltaText } from '../words';
import { hasRisingDeal } from './ruleQueries';

const COMMON_BID = 4;

export const largestDeal = (rules) =>
  hasRisingDeal(rules) ? PROGRESSIVE_ROUNDS : rules.tricksPerRound;

export const leastBid = (rules) => Math.min(rules.minimumBid, largestDeal(rules));

export const commonBid = (rules) => Math.max(COMMON_BID, leastBid(rules));

/** A hand is `[kind, amount, taken]`, and a side a list of hands. The first side's result. */
function resultOf(rules, sides, renegedSideId) {
  const hands = sides.flat();
  return itemiseRound({
    sides: sides.map((side, id) => ({
      id: `side ${id}`,
      playerIds: side.map((hand) => hands.indexOf(hand)),
    })),
    bids: hands.flatMap(([kind, amount], playerId) => (kind ? [{ playerId, kind, amount }] : [])),
    tricks: hands.map(([, , taken]) => taken),
    rules,
    bags: {},
    renegedSideId,
  })['side 0'];
}

function scoreText({ delta, bagsAdded }) {
  const points = delta === 0 ? 'no points' : deltaText(delta);
  return bagsAdded > 0 ? `${points} and ${countOf(bagsAdded, 'bag')}` : points;
}

export const exampleScore = (rules, ...hands) => scoreText(resultOf(rules, [hands]));

/** A bid that is made with up to `over` tricks to spare. */
export function madeExample(rules, amount, { kind = 'normal', over = 0 } = {}) {
  const taken = Math.min(amount + over, largestDeal(rules));
  const score = exampleScore(rules, [kind, amount, taken]);
  return `${kind === 'blind' ? 'Blind' : 'Bid'} ${amount}, take ${taken}: ${score}`;
}

export function madeAndSetExample(rules, amount, { kind = 'normal', over = 0 } = {}) {
  const set = exampleScore(rules, [kind, amount, amount - 1]);
  return `${madeExample(rules, amount, { kind, over })}. Take ${amount - 1}: ${set}`;
}

export function failedNilExample(rules, { hasPartners }) {
  const [kind, name] = rules.allowNil ? ['nil', 'Nil'] : ['blindNil', 'Blind Nil'];
  if (!hasPartners) return `Bid ${name}, take 2: ${exampleScore(rules, [kind, 0, 2])}`;
  const bid = commonBid(rules);
  const score = exampleScore(rules, [kind, 0, 1], ['normal', bid, bid - 1]);
  return `${name} takes 1, partner bids ${bid} and takes ${bid - 1}: ${score}`;
}

export function minimumExample(rules, { hasPartners }) {
  const least = leastBid(rules);
  if (!hasPartners) return `You may bid ${least}, but not ${least - 1}`;
  const half = Math.floor(least / 2);
  return `Partners may bid ${half} and ${least - half}, but not ${half} and ${least - half - 1}`;
}

/** The offender takes just what it bid. Its opponents fall short, which a gift may put right. */
export function renegeExample(rules, { sideCount }) {
  const deal = largestDeal(rules);
  const bid = Math.max(leastBid(rules), Math.floor(deal / sideCount));
  const offender = ['normal', bid, bid];
  const change = (sides, renegedSideId) =>
    `${scoreText(resultOf(rules, sides, renegedSideId))} instead of ${scoreText(resultOf(rules, sides))}`;
  const own = `Bid ${bid}, take ${bid} and renege: ${change([[offender]], 'side 0')}`;
  if (rules.renege !== 'tricks' || sideCount > 2) return own;
  const left = deal - bid;
  const theirs = Math.max(leastBid(rules), left + 1);
  if (theirs > left + Math.min(RENEGE_TRICKS, bid)) return own;
  const gain = change([[['normal', theirs, left]], [offender]], 'side 1');
  return `${own}. The other side bids ${theirs} and takes ${left}: ${gain}`;
}
