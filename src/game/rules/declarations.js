/**
 * Every rule, declared once. The schemas, the forms, View Rules and the summaries are made from it.
 * Each function is given the `rules`, and those of wording also the `table`: see `tableOf`.
 *
 * key, label, initial  its name in a record and on screen, and its default
 * group                its heading, one of GROUPS; Scoring if it has none
 * options              `[value, label]` pairs, for a choice
 * captions             on the main form, a few words beneath each option
 * optionsAt()          the pairs to show instead, where some make no sense
 * range                `[least, most]`, for a number. With neither, the rule is a switch
 * suggestion           for a number whose default means off: what to offer when it is turned on
 * numberLabel, unit    the label of such a number's field, and what it counts
 * isLoss               a number that people type with or without a minus
 * beside               the rule whose line this number shares
 * testID               of its control, where that is not `rule-<key>`
 * isUpdatable          Update Rules offers it
 * applies()            false hides it, and keeps its value
 * explain()            what it does when on, in a short sentence that holds for every option
 * note(), example()    once it is on: the rest of the rule, and a hand that can happen
 * isAlwaysViewed       View Rules lists it even at its default
 * view()               its rows in View Rules; by default one, once it differs from the default
 * summary()            its words in a one-line summary; likewise
 * conflict()           `{ [key of the field to blame]: message }`, if it cannot work with the rest
 */

import bidding from './house/bidding';
import ending from './house/ending';
import scoring from './house/scoring';
import specRules from './specRules';

const HOUSE_RULES = { Bidding: bidding, Scoring: scoring, Ending: ending };

export const GROUPS = Object.keys(HOUSE_RULES);

export default [
  ...specRules,
  ...GROUPS.flatMap((group) =>
    HOUSE_RULES[group].map((rule) => ({ ...rule, group, isHouse: true })),
  ),
];
