/**
 * Rules in words, always made from the values in force.
 */

import {
  POINTS_PER_BID_TRICK, POINTS_PER_OVERTRICK, PROGRESSIVE_ROUNDS, TRICKS_PER_HAND,
} from '../../scoring';
import { allowedNilKinds, hasTarget } from '../rules';
import { seatedOnSide } from '../seating';
import {
  countOf, deltaText, inlineName, joinParts, listNames, NIL_LABELS, ROUND_STYLE_LABELS,
} from './words';

export const LOCK_NOTICE = 'Finalizing round 1 will lock the rules';
export const PROGRESSIVE_ENDING = `The game ends after round ${PROGRESSIVE_ROUNDS}. The highest total wins, and ties are shared.`;

const onOrOff = (isOn) => (isOn ? 'On' : 'Off');

const nilRule = (label, isAllowed, value) => ({
  label,
  value: isAllowed ? 'Allowed' : 'Not allowed',
  detail: isAllowed ? `${deltaText(value)} if made, ${deltaText(-value)} if failed` : '',
});

export function describeRules(rules) {
  const { bagLimit, bagPenaltyOn, validateTricks } = rules;
  return [
    { label: 'Round style', value: ROUND_STYLE_LABELS[rules.roundStyle] },
    hasTarget(rules) ? {
      label: 'End condition',
      value: `${rules.targetScore} points`,
      detail: 'The highest total at or above the target wins. After a tie at the top, play goes on.',
    } : {
      label: 'End condition',
      value: countOf(PROGRESSIVE_ROUNDS, 'round'),
      detail: PROGRESSIVE_ENDING,
    },
    {
      label: 'Contract',
      value: `${POINTS_PER_BID_TRICK} points a trick`,
      detail: `Won if made, lost if set. Each overtrick is ${countOf(POINTS_PER_OVERTRICK, 'point')} and a bag.`,
    },
    nilRule(NIL_LABELS.nil, rules.allowNil, rules.nilValue),
    nilRule(NIL_LABELS.blindNil, rules.allowBlindNil, rules.blindNilValue),
    allowedNilKinds(rules).length > 0 && {
      label: 'A failed nil’s tricks',
      value: 'Bags',
      detail: 'They earn no points and never count toward a partner’s contract.',
    },
    {
      label: 'Bag penalty',
      value: onOrOff(bagPenaltyOn),
      detail: bagPenaltyOn
        ? `Every ${bagLimit} bags: ${deltaText(-rules.bagPenaltyPoints)} points, bags reduced by ${bagLimit}`
        : 'Bags are counted, and cost nothing.',
    },
    { label: 'Bag limit', value: bagPenaltyOn ? `${bagLimit}` : 'None' },
    {
      label: 'Trick validation',
      value: onOrOff(validateTricks),
      detail: validateTricks ? `Each round’s tricks must total ${TRICKS_PER_HAND}.` : 'Any total is accepted.',
    },
  ].filter(Boolean);
}

export const ruleSummary = (rules) => joinParts([
  hasTarget(rules) ? `To ${rules.targetScore}` : ROUND_STYLE_LABELS.progressive,
  rules.allowNil ? `Nil ${rules.nilValue}` : 'No Nil',
  rules.allowBlindNil ? `Blind Nil ${rules.blindNilValue}` : 'No Blind Nil',
  rules.bagPenaltyOn ? `${rules.bagLimit} bags ${deltaText(-rules.bagPenaltyPoints)}` : 'No bag penalty',
  !rules.validateTricks && 'Tricks not validated',
]);

/** Three players, three teams and progressive tables often deal another number of tricks. */
export function validationAdvice(rules, sideCount) {
  if (sideCount !== 3 && hasTarget(rules)) return `A round’s tricks must add up to ${TRICKS_PER_HAND}.`;
  const tables = sideCount === 3 ? 'Tables of three players or three teams' : 'Progressive tables';
  return `${tables} often deal other than ${TRICKS_PER_HAND} tricks. If yours does, turn this off.`;
}

/** One line for each side of a setup. */
export function setupSidesText({ mode, teamNames, playerNames }) {
  const players = playerNames.map((name) => ({ name }));
  if (mode !== 'teams') return [listNames(players)];
  return teamNames.map((name, index) => (
    `${inlineName(name)}: ${listNames(seatedOnSide(players, index, teamNames.length))}`
  ));
}
