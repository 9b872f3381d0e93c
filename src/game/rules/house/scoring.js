/**
 * The house rules of scoring. `declarations.js` says what each field means.
 */

import { POINTS_PER_BID_TRICK, RENEGE_TRICKS, TEN_BID } from '../../../scoring';
import { joinParts } from '../../words';
import {
  commonBid,
  failedNilExample,
  largestDeal,
  madeAndSetExample,
  madeExample,
  renegeExample,
} from '../examples';
import { allowsNils } from '../ruleQueries';
import { raising } from './sharedParts';

const FAILED_NIL_OPTIONS = [
  ['bags', 'Bags'],
  ['points', 'Bags and points'],
  ['help', 'Help partner'],
  ['ignored', 'Ignored'],
];

const RENEGE_OPTIONS = [
  ['off', 'Off'],
  ['lose', `Lose ${RENEGE_TRICKS} tricks`],
  ['tricks', `Give ${RENEGE_TRICKS} tricks`],
  ['set', 'Set'],
];

/** An option that makes no sense at this table stays only while it is the one `chosen`. */
const without = (options, senseless, chosen) =>
  options.filter(([value]) => value !== senseless || value === chosen);

const failedNilNote = ({ failedNilTricks }, { hasPartners }) =>
  ({
    bags: `They are bags that earn no points${hasPartners ? ', and never help a partner' : ''}.`,
    points: `They score as overtricks do${hasPartners ? ', even if the partner is set' : ''}.`,
    help: hasPartners
      ? 'They count toward the partner’s bid, and any left over are overtricks.'
      : 'With no partner to help, they are overtricks.',
    ignored: 'They are neither bags nor points.',
  })[failedNilTricks];

function renegeNote(rules, { sideCount }) {
  const hasNils = allowsNils(rules);
  if (rules.renege === 'set')
    return `The side is set${hasNils ? ' and any nil fails' : ''}, whatever it took.`;
  const gift =
    sideCount > 2
      ? 'With more than two sides, nobody gets them.'
      : 'The other side may use them to make its bid, never as overtricks.';
  return joinParts(
    [
      `Up to ${RENEGE_TRICKS} of the side’s tricks do not count.`,
      rules.renege === 'tricks' && gift,
      hasNils && 'Nils score as played.',
    ],
    ' ',
  );
}

export default [
  {
    ...raising('tenBid', 'Ten for 200', TEN_BID),
    label: 'Ten for 200',
    explain: ({ tenBidPoints }) =>
      `Bid ${TEN_BID} or more, ${tenBidPoints ? `for a flat ${tenBidPoints} points` : 'and it counts double'}.`,
    example: (rules) => madeAndSetExample(rules, TEN_BID),
  },
  {
    key: 'tenBidPoints',
    label: 'Flat points for ten',
    initial: 0,
    range: [100, 1000],
    suggestion: 200,
    numberLabel: 'Flat points',
    unit: 'point',
    applies: ({ tenBid }) => tenBid !== 'off',
    explain: () => `Bids of ${TEN_BID} or more all win the same.`,
    example: (rules) => largestDeal(rules) > TEN_BID && madeAndSetExample(rules, TEN_BID + 1),
  },
  {
    key: 'setCosts',
    label: 'A set costs',
    initial: 'bid',
    options: [
      ['bid', `${POINTS_PER_BID_TRICK} a trick`],
      ['nothing', 'Nothing'],
    ],
    explain: () => 'You are set if you fall short of your bid.',
    note: (rules) => allowsNils(rules) && 'A failed nil still loses its points.',
    example: (rules) => madeAndSetExample(rules, commonBid(rules)),
  },
  {
    key: 'overtricksScore',
    label: 'Overtricks score',
    initial: true,
    options: [
      [true, '1 each'],
      [false, 'Nothing'],
    ],
    explain: () => 'Each trick over your bid is still a bag.',
    example: (rules) =>
      commonBid(rules) < largestDeal(rules) && madeExample(rules, commonBid(rules), { over: 2 }),
  },
  {
    key: 'failedNilTricks',
    label: 'A failed nil’s tricks',
    initial: 'bags',
    options: FAILED_NIL_OPTIONS,
    optionsAt: ({ failedNilTricks }, { hasPartners }) =>
      !hasPartners && without(FAILED_NIL_OPTIONS, 'help', failedNilTricks),
    applies: allowsNils,
    explain: () => 'How a nil bidder’s tricks count.',
    note: failedNilNote,
    example: failedNilExample,
    isAlwaysViewed: true,
  },
  {
    key: 'renege',
    label: 'Renege',
    initial: 'off',
    options: RENEGE_OPTIONS,
    optionsAt: ({ renege }, { sideCount }) =>
      sideCount > 2 && without(RENEGE_OPTIONS, 'tricks', renege),
    explain: () => 'The penalty for failing to follow suit.',
    note: renegeNote,
    example: renegeExample,
  },
];
