/**
 * Past games: reading further back, deleting one, and the score of a series.
 */

import { continuesSeries, scoreSeries } from '../../game/stats/series';
import listActions from './listActions';

export default function historySlice(get) {
  const games = () => get().storage.games;

  return {
    historyActions: listActions(games),

    async deleteGame(id) {
      if (!get().history.items.some((past) => past.id === id)) return;
      games().remove(id);
      // The game before it may now be the last game.
      await games().readFirst(1);
    },

    /** Resolves to the score of the series that the game at the table belongs to. */
    async countSeries() {
      const ids = games().ids();
      const [latest, ...earlier] = ids.slice(ids.indexOf(get().game.id));
      const series = await games().summariesOf([latest]);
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
