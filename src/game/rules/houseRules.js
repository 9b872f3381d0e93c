/**
 * The rules behind setup's House rules row. `declarations.js` says what each field means.
 */

import { POINTS_PER_BID_TRICK, RENEGE_TRICKS, TEN_BID } from '../../scoring';
import { countOf, totalText } from '../words';
import { allowedNilKinds, hasRisingDeal, hasTarget, LEAST_BLIND_BID } from './ruleQueries';
import exampleScore from './exampleScore';

const DOUBLING = [
  ['off', 'Off'],
  ['made', 'Double if made'],
  ['both', 'Double either way'],
];

const WHEN = { made: ' if made, and as usual if set', both: ', made or set' };

const offOrUpTo = (most) =>
  Array.from({ length: most + 1 }, (_, count) => [count, count ? `${count}` : 'Off']);

const madeAndSet = (rules, kind, amount) =>
  `${amount}, take ${amount}: ${exampleScore(rules, [kind, amount, amount])}. Take ${amount - 1}: ${exampleScore(rules, [kind, amount, amount - 1])}`;

function failedNilExample(rules) {
  const kind = rules.allowNil ? 'nil' : 'blindNil';
  return `${rules.allowNil ? 'Nil' : 'Blind Nil'} takes 1, partner bids 4 and takes 3: ${exampleScore(rules, [kind, 0, 1], ['normal', 4, 3])}`;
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

const RENEGES = {
  off: ['Off', 'The app has no penalty for failing to follow suit.'],
  lose: [
    `Lose ${RENEGE_TRICKS} tricks`,
    `A side that fails to follow suit loses up to ${RENEGE_TRICKS} of its contract’s tricks. Nils are scored as played.`,
  ],
  tricks: [
    `Give ${RENEGE_TRICKS} tricks`,
    `A side that fails to follow suit loses up to ${RENEGE_TRICKS} of its contract’s tricks. With two sides, the other may count them toward its own contract, never as overtricks. Nils are scored as played.`,
  ],
  set: [
    'Set',
    'A side that fails to follow suit is set and its nils fail, whatever it took. It has no overtricks.',
  ],
};

const optionsOf = (choices) => Object.entries(choices).map(([value, [label]]) => [value, label]);

function tenBidRule({ tenBid, tenBidPoints }) {
  const worth = tenBidPoints ? `${tenBidPoints} points` : 'double';
  const rule =
    tenBid === 'off'
      ? 'scores as any other'
      : `counts ${worth}${WHEN[tenBid]}. Overtricks score as usual`;
  return `A contract of ${TEN_BID} or more ${rule}.`;
}

export default [
  {
    key: 'failedNilTricks',
    label: 'A failed nil’s tricks',
    initial: 'bags',
    options: optionsOf(FAILED_NIL_TRICKS),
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
    example: (rules) => `Bid 6, take 8: ${exampleScore(rules, ['normal', 6, 8])}`,
  },
  {
    key: 'setCosts',
    label: 'A set costs',
    initial: 'bid',
    options: [
      ['bid', `${POINTS_PER_BID_TRICK} a trick`],
      ['nothing', 'Nothing'],
    ],
    explain: () => 'You are set if you take fewer tricks than you bid.',
    example: (rules) => `Bid ${madeAndSet(rules, 'normal', 6)}`,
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
    explain: tenBidRule,
    example: (rules) => `Bid ${madeAndSet(rules, 'normal', TEN_BID)}`,
    conflict: needsTricks('tenBid', 'Ten for 200', TEN_BID),
  },
  {
    key: 'tenBidPoints',
    label: 'Flat points for ten',
    initial: 0,
    range: [100, 1000],
    suggestion: 200,
    applies: ({ tenBid }) => tenBid !== 'off',
    explain: ({ tenBidPoints }) =>
      `A contract of ${TEN_BID} or more ${tenBidPoints ? `is worth ${tenBidPoints} points in place of double` : 'is doubled, with no flat amount'}.`,
    example: (rules) => `Bid ${madeAndSet(rules, 'normal', TEN_BID + 1)}`,
  },
  {
    key: 'blindBid',
    label: 'Blind bids',
    initial: 'off',
    options: DOUBLING,
    explain: (rules) =>
      rules.blindBid === 'off'
        ? `No side bids ${LEAST_BLIND_BID} or more unseen.`
        : `A side may bid ${LEAST_BLIND_BID} or more before it sees its cards. That contract counts double${WHEN[rules.blindBid]}.`,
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
    example: (rules) => rules.firstHandBidsItself && `Take 8: ${exampleScore(rules, [null, 0, 8])}`,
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
  {
    key: 'roundLimit',
    label: 'Round limit',
    initial: 0,
    range: [1, 30],
    unit: 'Rounds',
    suggestion: 7,
    applies: hasTarget,
    explain: ({ roundLimit }) =>
      roundLimit
        ? `After round ${roundLimit} the highest total wins, even short of the target. After a tie at the top, play goes on.`
        : 'A game runs to its target, however many rounds that takes.',
  },
  {
    key: 'renege',
    label: 'Renege',
    initial: 'off',
    options: optionsOf(RENEGES),
    explain: ({ renege }) => RENEGES[renege][1],
    example: (rules) =>
      rules.renege !== 'off' &&
      `Bid 4, take 8 and renege: ${exampleScore({ ...rules, hasReneged: true }, ['normal', 4, 8])}`,
  },
].map((rule) => ({ ...rule, isHouse: true }));
