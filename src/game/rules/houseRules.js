/**
 * The rules behind setup's House rules row. `declarations.js` says what each field means.
 */

import { POINTS_PER_BID_TRICK, TEN_BID } from '../../scoring';
import { countOf, totalText } from '../words';
import { allowedNilKinds, hasRisingDeal, LEAST_BLIND_BID } from './ruleQueries';
import worked from './worked';

const DOUBLING = [
  ['off', 'Off'],
  ['made', 'Double if made'],
  ['both', 'Double either way'],
];

const DOUBLES = {
  made: 'counts double if made, and single if set',
  both: 'counts double, made or set',
};

const offOrUpTo = (most) =>
  Array.from({ length: most + 1 }, (_, count) => [count, count ? `${count}` : 'Off']);

const madeAndSet = (rules, kind, amount) =>
  `${amount}, take ${amount}: ${worked(rules, [kind, amount, amount])}. Take ${amount - 1}: ${worked(rules, [kind, amount, amount - 1])}`;

function failedNilExample(rules) {
  const kind = rules.allowNil ? 'nil' : 'blindNil';
  return `${rules.allowNil ? 'Nil' : 'Blind Nil'} takes 1, partner bids 4 and takes 3: ${worked(rules, [kind, 0, 1], ['normal', 4, 3])}`;
}

const needsTricks = (key, name, least) => (rules) =>
  rules[key] !== 'off' && !hasRisingDeal(rules) && rules.tricksPerRound < least
    ? { tricksPerRound: `${name} needs at least ${least} tricks per round` }
    : undefined;

const AFTER_AN_OUT = 'The game then ends, and the highest total among the others wins.';

const FAILED_NIL_TRICKS = {
  bags: ['Bags', 'They are bags. They earn no points and never count toward a partner’s contract.'],
  points: [
    'Bags and points',
    'They are bags that score as overtricks do, even if the partner is set.',
  ],
  help: ['Help partner', 'They count toward the contract, and only the surplus are overtricks.'],
  ignored: ['Ignored', 'They are neither bags nor points.'],
};

export default [
  {
    key: 'failedNilTricks',
    label: 'A failed nil’s tricks',
    initial: 'bags',
    options: Object.entries(FAILED_NIL_TRICKS).map(([value, [label]]) => [value, label]),
    applies: (rules) => allowedNilKinds(rules).length > 0,
    explain: ({ failedNilTricks }) => FAILED_NIL_TRICKS[failedNilTricks][1],
    example: failedNilExample,
    isAlwaysViewed: true,
  },
  {
    key: 'overtricksScore',
    label: 'Overtricks score',
    initial: true,
    options: [
      [true, '1 each'],
      [false, 'Nothing'],
    ],
    explain: ({ overtricksScore }) =>
      `Each overtrick is a bag, and earns ${overtricksScore ? '1' : 'no'} point.`,
    example: (rules) => `Bid 6, take 8: ${worked(rules, ['normal', 6, 8])}`,
  },
  {
    key: 'minimumBid',
    label: 'Minimum bid',
    initial: 0,
    options: offOrUpTo(6),
    explain: ({ minimumBid }) =>
      minimumBid
        ? `Each side bids at least ${minimumBid}, unless it bids only nils. A nil’s partner must reach it alone.`
        : 'Any bid is allowed.',
  },
  {
    key: 'tenBid',
    label: 'Ten for 200',
    initial: 'off',
    options: DOUBLING,
    explain: ({ tenBid }) =>
      `A contract of ${TEN_BID} or more ${tenBid === 'off' ? 'scores as any other' : `${DOUBLES[tenBid]}. Overtricks score as usual`}.`,
    example: (rules) => `Bid ${madeAndSet(rules, 'normal', TEN_BID)}`,
    conflict: needsTricks('tenBid', 'Ten for 200', TEN_BID),
  },
  {
    key: 'blindBid',
    label: 'Blind bids',
    initial: 'off',
    options: DOUBLING,
    explain: (rules) =>
      rules.blindBid === 'off'
        ? `No side bids ${LEAST_BLIND_BID} or more unseen.`
        : `A side may bid ${LEAST_BLIND_BID} or more before it sees its cards. That contract ${DOUBLES[rules.blindBid]}.`,
    example: (rules) =>
      rules.blindBid !== 'off' && `Blind ${madeAndSet(rules, 'blind', LEAST_BLIND_BID)}`,
    conflict: needsTricks('blindBid', 'A blind bid', LEAST_BLIND_BID),
  },
  {
    key: 'blindDeficit',
    label: 'Blind only when behind',
    initial: 0,
    range: [1, 1000],
    suggestion: 100,
    isLoss: true,
    applies: (rules) => rules.allowBlindNil || rules.blindBid !== 'off',
    explain: ({ blindDeficit }) =>
      blindDeficit
        ? `A side may bid Blind Nil or blind only when it is ${countOf(blindDeficit, 'point')} or more behind the leader.`
        : 'Any side may bid blind, whatever the score.',
  },
  {
    key: 'firstHandBidsItself',
    label: 'First hand bids itself',
    initial: false,
    options: [
      [false, 'Off'],
      [true, 'On'],
    ],
    explain: (rules) =>
      rules.firstHandBidsItself
        ? `Round 1 has no bids. Each trick is ${POINTS_PER_BID_TRICK} points, and none is a bag.`
        : 'Round 1 is bid as usual.',
    example: (rules) => rules.firstHandBidsItself && `Take 8: ${worked(rules, [null, 0, 8])}`,
  },
  {
    key: 'losingScore',
    label: 'Losing score',
    initial: null,
    range: [-1000, -50],
    suggestion: -200,
    isLoss: true,
    explain: ({ losingScore }) =>
      losingScore
        ? `A side at ${totalText(losingScore)} points or lower is out. ${AFTER_AN_OUT}`
        : 'No score is too low to play on.',
  },
  {
    key: 'setLimit',
    label: 'Sets that lose',
    initial: 0,
    options: offOrUpTo(5),
    explain: ({ setLimit }) =>
      setLimit
        ? `A side that is set ${countOf(setLimit, 'time')} is out. ${AFTER_AN_OUT}`
        : 'A side plays on however often it is set.',
  },
].map((rule) => ({ ...rule, isHouse: true }));
