/**
 * Rules in words, from their declarations and the values in force.
 */

import { applies, houseRulesInUse, inGroups, isInUse, optionsAt, RULES, tableOf } from '../rules';
import { goesByPlayers, seatedOnSide } from '../seating';
import { countOf, inlineName, joinParts, listNames, onOrOff, totalText } from '../words';

export const LOCK_NOTICE = 'Finalizing round 1 will lock the rules';

const USUAL_TABLE = tableOf('teams', 2);

export function ruleValueText(rule, rules, table = USUAL_TABLE) {
  const value = rules[rule.key];
  if (rule.options) return optionsAt(rule, rules, table).find(([option]) => option === value)[1];
  if (!rule.range) return onOrOff(value);
  if (rule.suggestion && value === rule.initial) return 'Off';
  return joinParts([totalText(value), rule.unit && `${rule.unit}${value === 1 ? '' : 's'}`], ' ');
}

export const ruleConflictText = (rule, rules) => Object.values(rule.conflict?.(rules) ?? {})[0];

/** The rest of a rule that is in force, and its example. */
export const ruleInForceText = (rule, rules, table) => ({
  note: rule.note?.(rules, table) || '',
  example: rule.example?.(rules, table) || '',
});

/** Before House rules is left with numbers that its rules do not take. */
export const mistypedQuestion = (mistyped, before) => ({
  title: 'Discard what you typed?',
  message: mistyped
    .map((rule) => {
      const [least, most] = rule.range.map(totalText);
      return `${rule.label} takes a whole number from ${least} to ${most}, so it stays as it was: ${ruleValueText(rule, before)}.`;
    })
    .join('\n'),
  confirmLabel: 'Discard',
});

const isListed = (rule, rules) => !rule.beside && (rule.isAlwaysViewed || isInUse(rule, rules));

function plainView(rule, rules, table) {
  if (!isListed(rule, rules)) return [];
  const { note, example } = ruleInForceText(rule, rules, table);
  const detail = joinParts([rule.explain?.(rules, table), note], ' ');
  return [{ label: rule.label, value: ruleValueText(rule, rules, table), detail, example }];
}

/** View Rules: `{ label, value, detail, example }` for each row, in their groups. */
export const describeRules = (rules, table) =>
  inGroups(
    RULES.filter((rule) => applies(rule, rules)).flatMap((rule) =>
      (rule.view?.(rules, table) ?? plainView(rule, rules, table)).map((row) => ({
        group: rule.group,
        ...row,
      })),
    ),
  );

function summaryOf(rule, rules) {
  if (rule.summary) return rule.summary(rules);
  if (!isListed(rule, rules)) return '';
  const value = ruleValueText(rule, rules);
  return value === 'On' ? rule.label : `${rule.label} ${value}`;
}

export function ruleSummary(rules) {
  const { length } = houseRulesInUse(rules);
  return joinParts([
    ...RULES.filter((rule) => !rule.isHouse).map((rule) => summaryOf(rule, rules)),
    length > 0 && countOf(length, 'house rule'),
  ]);
}

/** One line for each side of a setup. */
export function setupSidesText({ mode, teamNames, playerNames }) {
  const players = playerNames.map((name) => ({ name }));
  if (mode !== 'teams') return [listNames(players)];
  return teamNames.map((name, index) => {
    const partners = seatedOnSide(players, index, teamNames.length);
    return joinParts(
      [!goesByPlayers(name, index, partners) && inlineName(name), listNames(partners)],
      ': ',
    );
  });
}
