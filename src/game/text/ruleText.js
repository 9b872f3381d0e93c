/**
 * Rules in words, from their declarations and the values in force.
 */

import { applies, houseRulesInUse, isInUse, RULES } from '../rules';
import { goesByPlayers, seatedOnSide } from '../seating';
import { countOf, inlineName, joinParts, listNames, onOrOff, totalText } from '../words';

export const LOCK_NOTICE = 'Finalizing round 1 will lock the rules';

export function ruleValueText({ options, range, suggestion, initial }, value) {
  if (options) return options.find(([option]) => option === value)[1];
  if (!range) return onOrOff(value);
  return suggestion && value === initial ? 'Off' : totalText(value);
}

export const ruleWithExample = (rule, rules) =>
  joinParts([rule.explain?.(rules), rule.example?.(rules)], '\n');

function plainView(rule, rules) {
  if (rule.beside || !(rule.isAlwaysViewed || isInUse(rule, rules))) return [];
  const value = ruleValueText(rule, rules[rule.key]);
  return [
    { label: rule.label, value, detail: rule.explain?.(rules), example: rule.example?.(rules) },
  ];
}

export const describeRules = (rules) =>
  RULES.filter((rule) => applies(rule, rules)).flatMap(
    (rule) => rule.view?.(rules) ?? plainView(rule, rules),
  );

function summaryOf(rule, rules) {
  if (rule.summary) return rule.summary(rules);
  return plainView(rule, rules).map(({ label, value }) =>
    value === 'On' ? label : `${label} ${value}`,
  )[0];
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
