/**
 * Small pieces of wording: numbers, names and labels.
 */

export const BID_LABELS = { nil: 'Nil', blindNil: 'Blind Nil', blind: 'A blind bid' };
export const MODE_LABELS = { teams: 'Teams', individual: 'Individual' };
export const NO_TEMPLATES = 'Save a setup as a template to reuse it';

export const totalText = (points) => (points < 0 ? `−${-points}` : `${points}`);

export const deltaText = (points) => (points > 0 ? `+${points}` : totalText(points));

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const onOrOff = (isOn) => (isOn ? 'On' : 'Off');

export const joinParts = (parts, separator = ' · ') => parts.filter(Boolean).join(separator);

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

const RIGHT_TO_LEFT = /[\u0590-\u08FF\u200F\u202A-\u202E\u2066-\u2069\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/**
 * A name inside a sentence. Unless isolated, a right-to-left name reorders the score beside it;
 * and without the mark before it, one that starts a line turns the whole line.
 */
export const inlineName = (name) => (RIGHT_TO_LEFT.test(name) ? `\u200E\u2068${name}\u2069` : name);

/** The "4" of "Ann 4". A name that ends in a digit needs the `verb`: "Player 1 bid 4". */
export const afterName = (name, verb, number) => (/\d$/.test(name) ? `${verb} ${number}` : number);

export const nameWith = (name, verb, number) =>
  `${inlineName(name)} ${afterName(name, verb, number)}`;

export function listNames(named) {
  const names = named.map(({ name }) => inlineName(name));
  return joinParts([names.slice(0, -1).join(', '), names.at(-1)], ' & ');
}

/** An "&" between two pairs would hide who is with whom. */
export const listSides = (sides) =>
  sides.some((side) => side.isNamedByPlayers)
    ? sides.map(({ name }) => inlineName(name)).join(' and ')
    : listNames(sides);

/**
 * The verb of "Ann wins", "Team A wins" and "Ann & Cy win". Nothing says whether a team's own name
 * is one or many, so it takes words that suit `either`: "The Smiths won".
 */
export function verbFor({ name, playerIds = [], isNamedByPlayers }, one, many, either) {
  if (isNamedByPlayers) return many;
  return playerIds.length < 2 || /^Team \w+$/.test(name) ? one : either;
}

export const sideDoes = (side, ...verbs) => `${inlineName(side.name)} ${verbFor(side, ...verbs)}`;

export function bidText({ kind, amount }) {
  return kind === 'blind' ? `blind ${amount}` : (BID_LABELS[kind] ?? `${amount}`);
}
