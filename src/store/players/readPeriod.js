/**
 * Reads what Players needs for one period: the games that the list dates within it, and no others.
 */

import { countsInStandings } from '../../game/stats/gameList';
import { isWithin, periodsFor } from '../../game/stats/periods';

/**
 * Resolves to the `periods` on offer, the `period` of this key or else the one to open on, and the
 * `summaries` of its games. Once the `signal` is aborted it stops, and resolves to nothing.
 */
export default async function readPeriod(games, { key, now, signal, onProgress }) {
  const { periods, opening } = periodsFor(games.entries(), now);
  const period = periods.find((one) => one.key === key) ?? opening;
  const ids = games
    .entries()
    .filter((entry) => countsInStandings(entry) && isWithin(period, entry.time))
    .map(({ id }) => id);
  const summaries = [];
  for await (const page of games.scanSummaries(ids)) {
    if (signal?.aborted) return undefined;
    summaries.push(...page.filter(({ playedAt }) => isWithin(period, playedAt)));
    onProgress?.({ periods, period, progress: summaries.length / ids.length });
  }
  return { periods, period, summaries };
}
