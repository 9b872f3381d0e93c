/**
 * What follows from the rules' declarations: the defaults, the schema, and which rules apply.
 */

import * as z from 'zod/mini';
import { wholeNumber } from '../valueSchemas';
import RULES from './declarations';

export * from './ruleQueries';
export { RULES };

const byKey = (valueOf) => Object.fromEntries(RULES.map((rule) => [rule.key, valueOf(rule)]));

export const DEFAULT_RULES = byKey((rule) => rule.initial);

export const applies = (rule, rules) => rule.applies?.(rules) ?? true;

export const isInUse = (rule, rules) => applies(rule, rules) && rules[rule.key] !== rule.initial;

export const houseRulesInUse = (rules) =>
  RULES.filter((rule) => rule.isHouse && isInUse(rule, rules));

function schemaOf({ options, range, suggestion, initial }) {
  if (options) return z.literal(options.map(([value]) => value));
  if (!range) return z.boolean();
  return suggestion ? z.union([wholeNumber(...range), z.literal(initial)]) : wholeNumber(...range);
}

export const RULE_SCHEMAS = byKey(schemaOf);

/** `[key, message]` for each pair of rules that cannot work together. */
const conflictsIn = (rules) =>
  RULES.flatMap((rule) => Object.entries(rule.conflict?.(rules) ?? {}));

export const rulesSchema = z.object(RULE_SCHEMAS).check(
  z.superRefine((rules, context) => {
    for (const [key, message] of conflictsIn(rules))
      context.addIssue({ code: 'custom', path: [key], message });
  }),
);
