/**
 * Past games: reading further back, deleting one, and the score of a series.
 */

import { wasPlayedBy } from '../../game/stats/gameList';
import { continuesSeries, scoreSeries } from '../../game/stats/series';
import listActions from './listActions';

export default function historySlice(get) {
  const games = () => get().storage.games;

  return {
    historyActions: listActions(games),

    async deleteGame(id) {
      if (get().history.items.some((past) => past.id === id)) await games().remove(id);
    },

    /** Resolves to the score of this game's series, up to and with it. */
    async countSeries(gameId) {
      const series = await games().summariesOf([gameId]);
      const entries = games().entries();
      const earlier = entries
        .slice(entries.findIndex(({ id }) => id === gameId) + 1)
        .filter((entry) => wasPlayedBy(series[0].playedAt, entry))
        .map(({ id }) => id);
      const joins = (game) => continuesSeries(series.at(-1), game) && series.push(game);
      // Most games follow no other, which one read shows.
      if ((await games().summariesOf(earlier.slice(0, 1))).every(joins)) {
        for await (const page of games().scanSummaries(earlier.slice(1))) {
          if (!page.every(joins)) break;
        }
      }
      return scoreSeries(series);
    },
  };
}
