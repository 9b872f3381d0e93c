/**
 * What follows from the rules' declarations: the defaults, the schema, and which rules apply.
 */

import * as z from 'zod/mini';
import { wholeNumber } from '../valueSchemas';
import RULES, { GROUPS } from './declarations';

export * from './ruleQueries';
export { RULES };

export const byKey = (rules, valueOf) =>
  Object.fromEntries(rules.map((rule) => [rule.key, valueOf(rule)]));

export const DEFAULT_RULES = byKey(RULES, (rule) => rule.initial);

export const applies = (rule, rules) => rule.applies?.(rules) ?? true;

export const isInUse = (rule, rules) => applies(rule, rules) && rules[rule.key] !== rule.initial;

/** `{ title, members }` for each group that has any of these rules, or rows of View Rules. */
export const inGroups = (items) =>
  GROUPS.map((title) => ({
    title,
    members: items.filter(({ group = 'Scoring' }) => group === title),
  })).filter(({ members }) => members.length > 0);

/** What a rule's wording needs to know of a game's or a setup's seats. */
export const tableOf = (mode, sideCount) => ({ hasPartners: mode === 'teams', sideCount });

export const optionsAt = (rule, rules, table) => rule.optionsAt?.(rules, table) || rule.options;

export const houseRulesInUse = (rules) =>
  RULES.filter((rule) => rule.isHouse && isInUse(rule, rules));

function schemaOf({ options, range, suggestion, initial }) {
  if (options) return z.literal(options.map(([value]) => value));
  if (!range) return z.boolean();
  return suggestion ? z.union([wholeNumber(...range), z.literal(initial)]) : wholeNumber(...range);
}

export const RULE_SCHEMAS = byKey(RULES, schemaOf);

/** `[key, message]` for each pair of rules that cannot work together. */
const conflictsIn = (rules) =>
  RULES.flatMap((rule) => Object.entries(rule.conflict?.(rules) ?? {}));

export const rulesSchema = z.object(RULE_SCHEMAS).check(
  z.superRefine((rules, context) => {
    for (const [key, message] of conflictsIn(rules))
      context.addIssue({ code: 'custom', path: [key], message });
  }),
);
