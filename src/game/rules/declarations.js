/**
 * Every rule, declared once. The schemas, the forms, View Rules and the summaries are made from it.
 *
 * key, label, initial  its name in a record and on screen, and its default
 * options              `[value, label]` pairs, for a choice
 * range                `[least, most]`, for a number. With neither, the rule is a switch
 * suggestion           for a number whose default means off: what to offer when it is turned on
 * unit                 what such a number counts, if not points
 * isLoss               a number that people type with or without a minus
 * beside               the rule whose line this number shares
 * testID               of its control, where that is not `rule-<key>`
 * isUpdatable          Update Rules offers it
 * applies(rules)       false hides it, and keeps its value
 * explain(rules)       the rule in words, under its control and in View Rules
 * example(rules)       a worked hand, which follows those words
 * isAlwaysViewed       View Rules lists it even at its default
 * view(rules)          its rows in View Rules; by default one, once it differs from the default
 * summary(rules)       its words in a one-line summary; likewise
 * conflict(rules)      `{ [key of the field to blame]: message }`, if it cannot work with the rest
 */

import houseRules from './houseRules';
import specRules from './specRules';

export default [...specRules, ...houseRules];
