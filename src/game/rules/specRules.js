/**
 * The rules on the setup form, in its order. `declarations.js` says what each field means.
 */

import { POINTS_PER_BID_TRICK, POINTS_PER_OVERTRICK, PROGRESSIVE_ROUNDS } from '../../scoring';
import { countOf, deltaText, onOrOff } from '../words';
import { commonBid, madeAndSetExample } from './examples';
import { hasRisingDeal, hasTarget, USUAL_TRICKS } from './ruleQueries';

const POINT_VALUES = [1, 1000];

const ROUND_STYLES = { fixed: 'Fixed Target', progressive: 'Progressive' };

const nilRules = (name, meaning, allowKey, valueKey, initial) => [
  {
    key: allowKey,
    label: `${name} allowed`,
    group: 'Bidding',
    initial: true,
    isUpdatable: true,
    view: ({ [allowKey]: isAllowed, [valueKey]: worth }, table) => [
      {
        label: name,
        value: isAllowed ? 'Allowed' : 'Not allowed',
        detail: isAllowed ? meaning(table) : '',
        example: isAllowed ? `${deltaText(worth)} if made, ${deltaText(-worth)} if failed` : '',
      },
    ],
    summary: (rules) => (rules[allowKey] ? `${name} ${rules[valueKey]}` : `No ${name}`),
  },
  {
    key: valueKey,
    label: `${name} value`,
    initial,
    range: POINT_VALUES,
    beside: allowKey,
    applies: (rules) => rules[allowKey],
  },
];

function validationText(rules) {
  if (!rules.validateTricks) return 'Any total is accepted.';
  return `Each round’s tricks must total ${hasRisingDeal(rules) ? 'its deal' : rules.tricksPerRound}.`;
}

export default [
  {
    key: 'roundStyle',
    label: 'Round style',
    group: 'Ending',
    initial: 'fixed',
    options: Object.entries(ROUND_STYLES),
    isUpdatable: true,
    captions: [
      'The first side to the target score wins',
      `The highest total after ${PROGRESSIVE_ROUNDS} rounds wins`,
    ],
    view: (rules) => [
      { label: 'Round style', value: ROUND_STYLES[rules.roundStyle] },
      hasTarget(rules)
        ? {
            label: 'End condition',
            value: `${rules.targetScore} points`,
            detail:
              'The highest total at or above the target wins. After a tie at the top, play goes on.',
          }
        : {
            label: 'End condition',
            value: countOf(PROGRESSIVE_ROUNDS, 'round'),
            detail: `The game ends after round ${PROGRESSIVE_ROUNDS}. The highest total wins, and ties are shared.`,
          },
      {
        label: 'Contract',
        group: 'Scoring',
        value: `${POINTS_PER_BID_TRICK} points a trick`,
        detail: `Make your bid, and each trick bid scores ${POINTS_PER_BID_TRICK}. Fall short, and ${rules.setCosts === 'nothing' ? 'the bid scores nothing' : `each costs ${POINTS_PER_BID_TRICK}`}. Each overtrick is ${rules.overtricksScore ? `${countOf(POINTS_PER_OVERTRICK, 'point')} and ` : ''}a bag.`,
        example: madeAndSetExample(rules, commonBid(rules), { over: 1 }),
      },
    ],
    summary: (rules) =>
      hasTarget(rules) ? `To ${rules.targetScore} points` : ROUND_STYLES.progressive,
  },
  {
    key: 'targetScore',
    label: 'Target score',
    initial: 500,
    range: [100, 1000],
    beside: 'roundStyle',
    testID: 'target-score',
    isUpdatable: true,
    applies: hasTarget,
  },
  {
    key: 'risingDeal',
    label: 'Rising deal',
    group: 'Bidding',
    initial: false,
    isUpdatable: true,
    applies: (rules) => !hasTarget(rules),
    explain: () => 'Deal 1 card in round 1, 2 in round 2, and so on.',
  },
  ...nilRules(
    'Nil',
    ({ hasPartners }) =>
      `A bid to take no tricks${hasPartners ? ', scored apart from a partner’s bid' : ''}.`,
    'allowNil',
    'nilValue',
    100,
  ),
  ...nilRules(
    'Blind Nil',
    () => 'A bid to take no tricks, made before you see your cards.',
    'allowBlindNil',
    'blindNilValue',
    200,
  ),
  {
    key: 'bagPenaltyOn',
    label: 'Bag penalty',
    initial: true,
    isUpdatable: true,
    view: ({ bagPenaltyOn, bagLimit, bagPenaltyPoints }) => [
      {
        label: 'Bag penalty',
        value: onOrOff(bagPenaltyOn),
        detail: bagPenaltyOn
          ? `Every ${bagLimit} bags: ${deltaText(-bagPenaltyPoints)} points, bags reduced by ${bagLimit}`
          : 'Bags are counted, and cost nothing.',
      },
      { label: 'Bag limit', value: bagPenaltyOn ? `${bagLimit}` : 'None' },
    ],
    summary: ({ bagPenaltyOn, bagLimit, bagPenaltyPoints }) =>
      bagPenaltyOn ? `${bagLimit} bags cost ${bagPenaltyPoints}` : 'No bag penalty',
  },
  {
    key: 'bagPenaltyPoints',
    label: 'Penalty points',
    initial: 100,
    range: POINT_VALUES,
    isLoss: true,
    beside: 'bagPenaltyOn',
    applies: (rules) => rules.bagPenaltyOn,
  },
  {
    key: 'bagLimit',
    label: 'Bag limit',
    initial: 10,
    range: [5, 20],
    isUpdatable: true,
    applies: (rules) => rules.bagPenaltyOn,
    view: () => [],
    summary: () => '',
  },
  {
    key: 'validateTricks',
    label: 'Validate tricks total',
    initial: true,
    isUpdatable: true,
    view: (rules) => [
      {
        label: 'Trick validation',
        value: onOrOff(rules.validateTricks),
        detail: validationText(rules),
      },
    ],
    summary: (rules) => (rules.validateTricks ? '' : 'Tricks not validated'),
  },
  {
    key: 'tricksPerRound',
    label: 'Tricks per round',
    group: 'Bidding',
    initial: USUAL_TRICKS,
    range: [5, 18],
    isUpdatable: true,
    applies: (rules) => !hasRisingDeal(rules),
  },
];
