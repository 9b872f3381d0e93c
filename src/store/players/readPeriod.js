/**
 * Reads what Players needs for one period, from the games' collection, and no further back.
 */

import { isWithin, nightOf, periodsFor, yearOf } from '../../game/stats/periods';
import { PAGE_SIZE } from '../../services/storage/collection';

// Fewer games than this in a row may be dated too early only because the clock was wrong.
const OLDER_GAMES_TO_STOP = 6;

/** Some of the games' nights, with at least one from each year, found by halving the list. */
async function sampleNights(games) {
  const ids = games.ids();
  const nights = [];
  // Two at a time, in case one has a wrong date.
  async function yearsAt(start, count = 2) {
    const found = (await games.peekDates(ids.slice(start, start + count))).map(nightOf);
    nights.push(...found);
    return { start, years: found.map(yearOf) };
  }
  async function searchBetween(newer, older) {
    const years = [...newer.years, ...older.years];
    if (older.start - newer.start <= 2 || Math.max(...years) - Math.min(...years) <= 1) return;
    const middle = await yearsAt(Math.floor((newer.start + older.start) / 2));
    await searchBetween(newer, middle);
    await searchBetween(middle, older);
  }
  if (ids.length > 0)
    await searchBetween(await yearsAt(0, PAGE_SIZE), await yearsAt(Math.max(0, ids.length - 2)));
  return nights;
}

/**
 * Resolves to the `periods` on offer, the `period` of this key or else the one to open on, and the
 * `summaries` of its games. Once the `signal` is aborted it stops, and resolves to nothing.
 */
export default async function readPeriod(games, { key, now, signal, onProgress }) {
  const { periods, opening } = periodsFor(await sampleNights(games), now);
  const period = periods.find((one) => one.key === key) ?? opening;
  const read = [];
  for await (const page of games.scanSummaries()) {
    if (signal.aborted) return undefined;
    read.push(...page);
    const older = read.slice(-OLDER_GAMES_TO_STOP).filter(({ night }) => night < period.from);
    if (older.length === OLDER_GAMES_TO_STOP) break;
    onProgress({ periods, period, progress: read.length / games.ids().length });
  }
  return { periods, period, summaries: read.filter(({ night }) => isWithin(period, night)) };
}
