/**
 * Two copies of a game or a template, for choosing between them.
 */

import isEqual from 'fast-deep-equal';
import moment from 'moment';
import { isFinalized, rowIdOf } from '../../scoring';
import { startedText } from '../../utils/dates';
import { finalizedRoundsOf, isActive } from '../gameState';
import { namesOf } from '../moves/lifecycle';
import { RULES } from '../rules';
import { playerById, sideById } from '../seating';
import { adjustmentsOf, differingRounds, isGame, isOlder, resultOf } from '../stored/copies';
import { bidText, countOf, deltaText, inlineName, joinParts, nameWith } from '../words';
import { outcomeText, totalsText } from './gameText';
import { ruleValueText } from './ruleText';

const MOST_ROUNDS_NAMED = 3;

const inWords = (parts) => joinParts([parts.slice(0, -1).join(', '), parts.at(-1)], ' and ');

const lineOf = (label, parts) => parts.length > 0 && `${label}: ${parts.join(', ')}`;

function ownNames(copy, other) {
  const [own, others] = [copy, other].map((one) => {
    const { teamNames, playerNames } = isGame(one) ? namesOf(one) : one;
    return [one.name, ...playerNames, ...teamNames];
  });
  return own.filter((name, at) => name !== others[at]).map(inlineName);
}

const ownRules = (copy, other) => RULES.filter(({ key }) => copy.rules[key] !== other.rules[key]);

const ownAdjustments = (copy, other) =>
  adjustmentsOf(copy).filter((one) => !adjustmentsOf(other).some((held) => isEqual(held, one)));

function roundsText(indexes) {
  if (indexes.length > MOST_ROUNDS_NAMED) return `${indexes.length} rounds`;
  return indexes.length > 0 && `round${indexes.length > 1 ? 's' : ''} ${inWords(indexes)}`;
}

export function differenceText(mine, theirs) {
  const eitherHas = (own) => own(mine, theirs).length + own(theirs, mine).length > 0;
  const parts = [
    !isGame(mine) && mine.mode !== theirs.mode && 'the mode',
    eitherHas(ownNames) && 'names',
    eitherHas(ownRules) && 'rules',
    ...(isGame(mine)
      ? [
          roundsText(differingRounds(mine, theirs)),
          eitherHas(ownAdjustments) && 'adjustments',
          !isEqual(resultOf(mine), resultOf(theirs)) && 'the result',
        ]
      : []),
  ];
  return `They differ in ${inWords(parts.filter(Boolean))}.`;
}

export const originText = (record) =>
  `It ${isGame(record) ? 'began' : 'was made'} on ${startedText(record)}.`;

function roundLines(game, index) {
  const round = game.rounds[index - 1];
  if (!round) return [];
  const nameOf = (id) => (playerById(game, id) ?? sideById(game, id)).name;
  const label = `Round ${index}${isFinalized(round) ? '' : ' (not scored)'}`;
  return [
    lineOf(
      `${label} bids`,
      round.bids.map((bid) => nameWith(nameOf(rowIdOf(bid)), 'bid', bidText(bid))),
    ),
    lineOf(
      `${label} tricks`,
      [...game.players, ...game.teams]
        .filter(({ id }) => id in round.tricks)
        .map(({ id }) => nameWith(nameOf(id), 'took', `${round.tricks[id]}`)),
    ),
    round.renegedSideId && `${label}: ${inlineName(nameOf(round.renegedSideId))} reneged`,
    round.dealerSeat !== null &&
      `Round ${index} dealer: ${inlineName(game.players[round.dealerSeat].name)}`,
  ];
}

const adjustmentText = (game, { sideId, points, bags, note }) =>
  joinParts(
    [
      `Adjustment for ${inlineName(sideById(game, sideId).name)}: ${deltaText(points)} points`,
      bags !== 0 && `${deltaText(bags)} bags`,
      inlineName(note),
    ],
    ', ',
  );

const playLines = (game, other) => [
  joinParts([
    isActive(game) ? 'In progress' : outcomeText(game),
    `${countOf(finalizedRoundsOf(game).length, 'round')} scored`,
  ]),
  totalsText(game),
  ...roundLines(game, differingRounds(game, other)[0]),
  ...ownAdjustments(game, other).map((one) => adjustmentText(game, one)),
];

/** Records of older formats can differ and have one time, which then says nothing. */
export const changedText = (copy, other) =>
  copy.changedAt === other.changedAt
    ? ''
    : `Changed ${moment(copy.changedAt).format('lll')}${isOlder(other, copy) ? ' (later)' : ''}`;

/** How a copy stands, and what it has that the `other` does not. Of rounds, the first to differ. */
export const copyLines = (copy, other) =>
  [
    ...(isGame(copy) ? playLines(copy, other) : []),
    isGame(copy) && lineOf('Names', ownNames(copy, other)),
    ...ownRules(copy, other).map((rule) => `${rule.label}: ${ruleValueText(rule, copy.rules)}`),
  ].filter(Boolean);
