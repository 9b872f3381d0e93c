/**
 * The names that setup offers for a seat.
 */

import { isDefaultName, nameKeyOf } from '../seating';
import { nightOf } from './nights';

/** Of a game, or of a game's or template's summary. */
export const playerNamesIn = (record) =>
  record.playerNames ?? record.players.map(({ name }) => name);

/** Each person once, as first spelt, with the `key` that typing is matched against. */
export function distinctNames(names) {
  const seen = new Set();
  return names
    .filter((name) => !isDefaultName(name))
    .map((name) => ({ name, key: nameKeyOf(name) }))
    .filter(({ key }) => !seen.has(key) && seen.add(key));
}

/**
 * The names in these summaries, latest first, for the seats that the `last` game's losers leave:
 * those who have sat out longest tonight, then everyone else, and that game's own players last.
 */
export function longestWaitingFirst(last, summaries) {
  const seen = new Set();
  const lastSeenIn = (record) =>
    playerNamesIn(record).filter((name) => !seen.has(nameKeyOf(name)) && seen.add(nameKeyOf(name)));
  const isTonight = ({ playedAt }) => nightOf(playedAt) === nightOf(last.playedAt);
  const justPlayed = lastSeenIn(last);
  const waiting = summaries.filter(isTonight).map(lastSeenIn).reverse().flat();
  return [...waiting, ...summaries.flatMap(lastSeenIn), ...justPlayed];
}

/** None that is seated already and, once something is typed, those with a word that begins so. */
export function namesForSeat(known, seatedNames, seat) {
  const typed = isDefaultName(seatedNames[seat]) ? '' : nameKeyOf(seatedNames[seat]);
  const taken = new Set(seatedNames.map(nameKeyOf));
  return known.filter(({ key }) => ` ${key}`.includes(` ${typed}`) && !taken.has(key));
}
