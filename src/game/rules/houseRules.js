/**
 * The rules behind setup's House rules row. `declarations.js` says what each field means.
 */

import { itemiseRound, TEN_BID } from '../../scoring';
import { countOf, deltaText, totalText } from '../words';
import { allowedNilKinds, hasRisingDeal, LEAST_BLIND_BID } from './ruleQueries';

const DOUBLING = [
  ['off', 'Off'],
  ['made', 'Double if made'],
  ['both', 'Double either way'],
];

const offOrUpTo = (most) =>
  Array.from({ length: most + 1 }, (_, count) => [count, count ? `${count}` : 'Off']);

/** What the engine gives a side whose players each bid and took `[kind, amount, taken]`. */
function worked(rules, ...hands) {
  const { side } = itemiseRound({
    sides: [{ id: 'side', playerIds: [...hands.keys()] }],
    bids: hands.flatMap(([kind, amount], playerId) => (kind ? [{ playerId, kind, amount }] : [])),
    tricks: hands.map(([, , taken]) => taken),
    rules: { ...rules, bagPenaltyOn: false },
    bags: {},
  });
  return `${deltaText(side.delta)}${side.bagsAdded > 0 ? ` and ${countOf(side.bagsAdded, 'bag')}` : ''}`;
}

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

const FAILED_NIL_TRICKS = {
  bags: ['Bags', 'They earn no points and never count toward a partner’s contract.'],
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
    explain: failedNilExample,
    view({ failedNilTricks }) {
      const [value, detail] = FAILED_NIL_TRICKS[failedNilTricks];
      return [{ label: 'A failed nil’s tricks', value, detail }];
    },
  },
  {
    key: 'overtricksScore',
    label: 'Overtricks score',
    initial: true,
    options: [
      [true, '1 each'],
      [false, 'Nothing'],
    ],
    explain: (rules) => `Bid 6, take 8: ${worked(rules, ['normal', 6, 8])}`,
  },
  {
    key: 'minimumBid',
    label: 'Minimum bid',
    initial: 0,
    options: offOrUpTo(6),
    explain: ({ minimumBid }) =>
      minimumBid
        ? `Each side bids at least ${minimumBid}, unless it bids only nils`
        : 'Any bid is allowed',
  },
  {
    key: 'tenBid',
    label: 'Ten for 200',
    initial: 'off',
    options: DOUBLING,
    explain: (rules) => `Bid ${madeAndSet(rules, 'normal', TEN_BID)}`,
    conflict: needsTricks('tenBid', 'Ten for 200', TEN_BID),
  },
  {
    key: 'blindBid',
    label: 'Blind bids',
    initial: 'off',
    options: DOUBLING,
    explain: (rules) =>
      rules.blindBid === 'off'
        ? `No side bids ${LEAST_BLIND_BID} or more unseen`
        : `Blind ${madeAndSet(rules, 'blind', LEAST_BLIND_BID)}`,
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
        ? `A side may go blind from ${blindDeficit} behind the leader`
        : 'Anyone may go blind',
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
        ? `Round 1 has no bids. Take 8: ${worked(rules, [null, 0, 8])}, and no bags`
        : 'Round 1 is bid as usual',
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
        ? `A side at ${totalText(losingScore)} or lower is out`
        : 'No score is too low to play on',
  },
  {
    key: 'setLimit',
    label: 'Sets that lose',
    initial: 0,
    options: offOrUpTo(5),
    explain: ({ setLimit }) =>
      setLimit
        ? `A side that is set ${countOf(setLimit, 'time')} is out`
        : 'Any number of sets plays on',
  },
].map((rule) => ({ ...rule, isHouse: true }));
