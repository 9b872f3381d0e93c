/**
 * Past games: reading further back, deleting one, and the score of a series.
 */

import { seriesOf } from '../../game/moves/rematch';
import { seriesWins } from '../../game/stats/series';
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

    /** Resolves to each side's wins in the series that `game` belongs to. */
    async countSeries(game) {
      const { id, startedAt } = seriesOf(game);
      const isAtItsStart = (one) => Date.parse(one.createdAt) <= Date.parse(startedAt);
      const played = [];
      for await (const page of games().scan()) {
        played.push(...page.filter((one) => seriesOf(one).id === id));
        if (page.some(isAtItsStart)) break;
      }
      return seriesWins(game, played);
    },
  };
}
