/**
 * Drafts hold what was typed, as typed. Reading one gives the values to validate.
 */

import { DEFAULT_RULES, numbersInUse, rulesSchema } from './rules';
import { seatCount, SIDE_COUNTS } from './seating';

const NUMBER_RULES = Object.keys(numbersInUse(DEFAULT_RULES));
const MOST_TEAMS = Math.max(...SIDE_COUNTS.teams);

/** Accepts spaces around, leading zeros, full-width digits and "1,000". Otherwise NaN. */
function readNumber(typed) {
  const text = typed.normalize('NFKC').trim();
  return /^(\d+|[1-9],\d{3})$/.test(text) ? Number(text.replace(',', '')) : NaN;
}

const mapNumbers = (rules, convert) => (
  { ...rules, ...Object.fromEntries(NUMBER_RULES.map((key) => [key, convert(key)])) }
);

export const draftRules = (rules) => ({
  ...mapNumbers(rules, (key) => String(rules[key])),
  startedFrom: rules,
});

/** A hidden field cannot show an error, so a bad value in one gives way to its starting value. */
export function readRules({ startedFrom, ...draft }) {
  const inUse = numbersInUse(draft);
  return mapNumbers(draft, (key) => {
    const value = readNumber(draft[key]);
    return inUse[key] || rulesSchema.shape[key].safeParse(value).success ? value : startedFrom[key];
  });
}

const NEW_SETUP = {
  mode: 'teams', teamNames: [], playerNames: [], rules: DEFAULT_RULES,
};

/** The draft has a name for every possible seat and team, so a change of mode loses none. */
export function draftSetup({
  name = '', mode, teamNames, playerNames, rules,
} = NEW_SETUP) {
  return {
    name,
    mode,
    sideCounts: {
      teams: teamNames.length || 2,
      individual: mode === 'individual' ? playerNames.length : 4,
    },
    teamNames: Array.from({ length: MOST_TEAMS }, (_, index) => teamNames[index] ?? `Team ${'ABC'[index]}`),
    playerNames: Array.from(
      { length: seatCount('teams', MOST_TEAMS) },
      (_, seat) => playerNames[seat] ?? `Player ${seat + 1}`,
    ),
    rules: draftRules(rules),
  };
}

export function readSetup(draft) {
  const { name, mode } = draft;
  const sideCount = draft.sideCounts[mode];
  return {
    name,
    mode,
    teamNames: mode === 'teams' ? draft.teamNames.slice(0, sideCount) : [],
    playerNames: draft.playerNames.slice(0, seatCount(mode, sideCount)),
    rules: readRules(draft.rules),
  };
}

export function moveSeat(playerNames, from, to) {
  const moved = playerNames.filter((_, seat) => seat !== from);
  moved.splice(to, 0, playerNames[from]);
  return moved;
}

/** The paths of a form's text fields, from top to bottom. */
export const namePaths = ({ teamNames, playerNames }) => [
  ...teamNames.map((_, index) => `teamNames.${index}`),
  ...playerNames.map((_, seat) => `playerNames.${seat}`),
];

export const rulePaths = (rules, offered = NUMBER_RULES) => NUMBER_RULES
  .filter((key) => offered.includes(key) && numbersInUse(rules)[key])
  .map((key) => `rules.${key}`);

export const setupPaths = (setup) => [...namePaths(setup), ...rulePaths(setup.rules)];
