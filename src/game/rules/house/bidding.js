/**
 * The house rules of bidding. `declarations.js` says what each field means.
 */

import { POINTS_PER_BID_TRICK, TEN_BID } from '../../../scoring';
import { joinParts, totalText } from '../../words';
import {
  exampleScore,
  largestDeal,
  leastBid,
  madeAndSetExample,
  minimumExample,
} from '../examples';
import { allowsNils, hasRisingDeal, LEAST_BLIND_BID } from '../ruleQueries';
import { offOrUpTo, raising } from './sharedParts';

function minimumNote(rules, { hasPartners }) {
  const ofNils = hasPartners
    ? 'A nil’s partner must reach it alone, unless both bid nil.'
    : 'You may still bid nil.';
  const passesDeal = hasRisingDeal(rules) || leastBid(rules) < rules.minimumBid;
  return joinParts(
    [allowsNils(rules) && ofNils, passesDeal && 'It is never more than the tricks in the round.'],
    ' ',
  );
}

function blindTenNote(rules) {
  const { tenBid, tenBidPoints } = rules;
  if (tenBid === 'off') return '';
  const blindTen = `blind bid of ${TEN_BID} or more`;
  if (!tenBidPoints) return `A ${blindTen} is doubled only once.`;
  const holdsIfSet = tenBid === 'both' && rules.setCosts === 'bid';
  return `A ${blindTen} ${holdsIfSet ? 'wins or loses' : 'wins'} just the flat ${tenBidPoints} points.`;
}

function deficitSubject({ allowBlindNil, blindBid }) {
  if (blindBid === 'off') return 'Blind Nil is';
  return allowBlindNil ? 'Blind Nil and blind bids are' : 'Blind bids are';
}

export default [
  {
    key: 'minimumBid',
    label: 'Minimum bid',
    initial: 0,
    options: offOrUpTo(6),
    explain: () => 'The least that a side may bid.',
    note: minimumNote,
    example: minimumExample,
  },
  {
    ...raising('blindBid', 'A blind bid', LEAST_BLIND_BID),
    label: 'Blind bids',
    explain: ({ tenBid, tenBidPoints }) => {
      const isFlatTable = tenBid !== 'off' && tenBidPoints > 0;
      const worth = isFlatTable ? `${2 * POINTS_PER_BID_TRICK} points a trick` : 'double points';
      return `Bid ${LEAST_BLIND_BID} or more before you see your cards, for ${worth}.`;
    },
    note: blindTenNote,
    example: (rules) => madeAndSetExample(rules, LEAST_BLIND_BID, { kind: 'blind' }),
  },
  {
    key: 'blindDeficit',
    label: 'Blind only when behind',
    initial: 0,
    range: [1, 1000],
    suggestion: 100,
    numberLabel: 'Points behind',
    unit: 'point',
    isLoss: true,
    applies: (rules) => rules.allowBlindNil || rules.blindBid !== 'off',
    explain: (rules) => `${deficitSubject(rules)} only for a side that trails the leader.`,
    example({ blindDeficit, targetScore }) {
      const lead = Math.floor(targetScore / 2);
      const most = lead - blindDeficit;
      return `Against ${lead} points, you may bid blind on ${totalText(most)}, but not on ${totalText(most + 1)}`;
    },
  },
  {
    key: 'firstHandBidsItself',
    label: 'First hand bids itself',
    initial: false,
    explain: () =>
      `Round 1 has no bids and no bags, and each trick is ${POINTS_PER_BID_TRICK} points.`,
    example(rules, { sideCount }) {
      const taken = hasRisingDeal(rules) ? 1 : Math.ceil(largestDeal(rules) / sideCount);
      return `Take ${taken}: ${exampleScore(rules, [null, 0, taken])}`;
    },
  },
];
