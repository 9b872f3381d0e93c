/**
 * What the stored list says of each game, and the questions that the list alone answers. Its
 * entries are `{ id, time, mark }`: the game in progress, then the latest played.
 */

import { finalizedRoundsOf, hasScores, isActive, openRoundOf } from '../gameState';
import { hasEntries } from '../round/roundShape';
import { nightOf } from './nights';

// The game in progress has no date in the list, so Finalize need not rewrite the list.
const IN_PROGRESS = Infinity;

function markOf(game) {
  if (game.status === 'finished' || finalizedRoundsOf(game).length > 0) return undefined;
  const round = openRoundOf(game);
  return hasScores(game) || (round && hasEntries(round)) ? 'unplayed' : 'empty';
}

/** A past game with no winner and no round scored is marked: 'empty' if nothing was entered. */
export const listingOfGame = (game) =>
  isActive(game) ? { time: IN_PROGRESS } : { time: Date.parse(game.playedAt), mark: markOf(game) };

export const wasPlayedBy = (latest, { time, mark }) =>
  Number.isFinite(time) && time <= latest && mark !== 'empty';

/** The first entry that passes is the game in progress, or else the Last game. */
export const isInProgressOrLast = (entry, now) =>
  entry.time === IN_PROGRESS || wasPlayedBy(now, entry);

export const countsInStandings = ({ time, mark }) => Number.isFinite(time) && !mark;

/** The latest night, up to tonight, with a game that counts in the standings. */
export function latestNightOf(entries, now) {
  const tomorrow = nightOf(now, 1);
  const latest = entries.find((entry) => countsInStandings(entry) && entry.time < tomorrow);
  return latest && nightOf(latest.time);
}
