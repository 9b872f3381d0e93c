/**
 * Past games: reading further back, deleting one, the score of a series, and Players' tally.
 */

import { seriesOf } from '../../game/moves/rematch';
import { seriesWins } from '../../game/stats/series';
import createDerivedValue from '../../services/storage/derivedValue';
import listActions from './listActions';

export default function historySlice(get, device) {
  const games = () => get().storage.games;
  const storedTally = createDerivedValue({
    key: 'playerTally',
    device,
    queue: () => get().storage.queue,
    hasUnsaved: () => get().hasUnsaved,
  });

  return {
    storedTally,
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
