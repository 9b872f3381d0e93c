/**
 * The form of House rules. A number keeps its text while its switch, in `isOn`, is off.
 */

import * as z from 'zod/mini';
import { applies, byKey, RULES } from '../rules';
import { wholeNumber } from '../valueSchemas';
import { totalText } from '../words';
import { readRuleNumber } from './formValues';

export const HOUSE_RULES = RULES.filter((rule) => rule.isHouse);
const NUMBERS = HOUSE_RULES.filter((rule) => rule.range);

const NUMBER_SCHEMAS = byKey(NUMBERS, ({ range }) => wholeNumber(...range));

export const houseNumbersSchema = z.object({ rules: z.partial(z.object(NUMBER_SCHEMAS)) });

export function houseRulesForm(rules) {
  const isOn = ({ key, initial, suggestion }) => !suggestion || rules[key] !== initial;
  const texts = byKey(NUMBERS, (rule) => totalText(isOn(rule) ? rules[rule.key] : rule.suggestion));
  return { rules: { ...rules, ...texts, isOn: byKey(NUMBERS, isOn) } };
}

const shownNumbers = (typed) =>
  NUMBERS.filter((rule) => typed.isOn[rule.key] && applies(rule, typed));

export const houseNumberPaths = ({ rules }) => shownNumbers(rules).map(({ key }) => `rules.${key}`);

/** The numbers whose fields are shown, for `houseNumbersSchema`. */
export const readHouseNumbers = ({ rules: typed }) => ({
  rules: byKey(shownNumbers(typed), (rule) => readRuleNumber(rule, typed[rule.key])),
});

const isValid = (rule, typed) =>
  NUMBER_SCHEMAS[rule.key].safeParse(readRuleNumber(rule, typed[rule.key])).success;

export const mistypedRules = (typed) => shownNumbers(typed).filter((rule) => !isValid(rule, typed));

/** Each house rule's value. A mistyped number leaves its rule as it was `before`. */
export const readHouseRules = (typed, before) =>
  byKey(HOUSE_RULES, (rule) => {
    if (!rule.range) return typed[rule.key];
    if (!typed.isOn[rule.key]) return rule.initial;
    return isValid(rule, typed) ? readRuleNumber(rule, typed[rule.key]) : before[rule.key];
  });
