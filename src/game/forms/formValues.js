/**
 * A form holds what was typed, as typed. Reading it gives the values to validate.
 */

import { applies, byKey, DEFAULT_RULES, RULE_SCHEMAS, RULES } from '../rules';
import { defaultNameAt, seatCount, SIDE_COUNTS, defaultTeamNameAt } from '../seating';
import readNumber from './typedNumber';

const TYPED_RULES = RULES.filter((rule) => rule.range && !rule.isHouse);
const MOST_TEAMS = Math.max(...SIDE_COUNTS.teams);

export function readRuleNumber({ isLoss, range }, typed) {
  const number = readNumber(typed);
  return isLoss ? Math.abs(number) * Math.sign(range[0]) : number;
}

const mapTyped = (rules, convert) => ({ ...rules, ...byKey(TYPED_RULES, convert) });

export const rulesForm = (rules) => ({
  ...mapTyped(rules, ({ key }) => String(rules[key])),
  startedFrom: rules,
});

/** A hidden field cannot show an error, so a bad value in one gives way to its starting value. */
export function readRules({ startedFrom, ...form }, isShown = (rule) => applies(rule, form)) {
  return mapTyped(form, (rule) => {
    const value = readRuleNumber(rule, form[rule.key]);
    const isKept = isShown(rule) || RULE_SCHEMAS[rule.key].safeParse(value).success;
    return isKept ? value : startedFrom[rule.key];
  });
}

const NEW_SETUP = { mode: 'teams', teamNames: [], playerNames: [], rules: DEFAULT_RULES };

/** The form has a name for every possible seat and team, so a change of mode loses none. */
export function setupForm({ name = '', mode, teamNames, playerNames, rules } = NEW_SETUP) {
  return {
    name,
    mode,
    sideCounts: {
      teams: teamNames.length || 2,
      individual: mode === 'individual' ? playerNames.length : 4,
    },
    teamNames: Array.from(
      { length: MOST_TEAMS },
      (_, index) => teamNames[index] ?? defaultTeamNameAt(index),
    ),
    playerNames: Array.from(
      { length: seatCount('teams', MOST_TEAMS) },
      (_, seat) => playerNames[seat] ?? defaultNameAt(seat),
    ),
    rules: rulesForm(rules),
  };
}

export const shapeOf = ({ mode, sideCounts }) => ({ mode, sideCount: sideCounts[mode] });

function seatedNames(form) {
  const { mode, sideCount } = shapeOf(form);
  return {
    teamNames: mode === 'teams' ? form.teamNames.slice(0, sideCount) : [],
    playerNames: form.playerNames.slice(0, seatCount(mode, sideCount)),
  };
}

export const readSetup = (form) => ({
  name: form.name,
  mode: form.mode,
  ...seatedNames(form),
  rules: readRules(form.rules),
});

/** The paths of a form's text fields, from top to bottom. */
export const namePaths = ({ teamNames, playerNames }) => [
  ...playerNames.map((_, seat) => `playerNames.${seat}`),
  ...teamNames.map((_, index) => `teamNames.${index}`),
];

export const rulePaths = (rules, isOffered = () => true) =>
  TYPED_RULES.filter((rule) => isOffered(rule) && applies(rule, rules)).map(
    ({ key }) => `rules.${key}`,
  );

export const setupPaths = (form) => [...namePaths(seatedNames(form)), ...rulePaths(form.rules)];
