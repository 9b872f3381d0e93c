import { applies, RULES } from '../rules';

/** The rules in force whose values `others` does not share. A hidden value changes no game. */
export default function differingRules(rules, others) {
  return RULES.filter((rule) => applies(rule, rules) && rules[rule.key] !== others[rule.key]);
}
