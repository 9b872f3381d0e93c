/**
 * Small pieces of wording: numbers, names and labels.
 */

export const NIL_LABELS = { nil: 'Nil', blindNil: 'Blind Nil' };
export const MODE_LABELS = { teams: 'Teams', individual: 'Individual' };
export const ROUND_STYLE_LABELS = { fixed: 'Fixed Target', progressive: 'Progressive' };
export const NOT_ENTERED = '–';
export const NO_TEMPLATES = 'Save a setup as a template to reuse it';

export const totalText = (points) => (points < 0 ? `−${-points}` : `${points}`);

export const deltaText = (points) => (points > 0 ? `+${points}` : totalText(points));

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const joinParts = (parts) => parts.filter(Boolean).join(' · ');

const RIGHT_TO_LEFT = /[\u0590-\u08FF\u200F\u202A-\u202E\u2066-\u2069\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** A name inside a sentence. Unless isolated, a right-to-left name reorders the score beside it. */
export const inlineName = (name) => (RIGHT_TO_LEFT.test(name) ? `\u2068${name}\u2069` : name);

export function listNames(named) {
  const names = named.map(({ name }) => inlineName(name));
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' & ');
}

export const bidText = (bid) => (bid ? NIL_LABELS[bid.kind] ?? `${bid.amount}` : NOT_ENTERED);
