/**
 * What renaming a player would touch, from the summaries of the templates and games.
 */

import { nameKeyOf } from '../seating';
import { isCounted } from './playerFigures';

const spellingsIn = ({ playerNames }, key) => playerNames.filter((one) => nameKeyOf(one) === key);

/**
 * The `ids` to change, whether `to` `isTaken` by another player, and the `sharedGameId` of a game
 * in which the two sat.
 */
export default function renamePlan({ templates, games }, from, to) {
  const [fromKey, toKey] = [from, to].map(nameKeyOf);
  const othersGames = games.filter(
    (one) => fromKey !== toKey && spellingsIn(one, toKey).length > 0,
  );
  const idsToChange = (summaries) =>
    summaries
      .filter((one) => spellingsIn(one, fromKey).some((name) => name !== to))
      .map(({ id }) => id);
  // The latest counted game goes last, so that the old name stays in Players until all is done.
  const inOrder = [
    ...games.filter((game) => !isCounted(game)),
    ...games.filter(isCounted).reverse(),
  ];
  return {
    ids: { templates: idsToChange(templates), games: idsToChange(inOrder) },
    isTaken: othersGames.length > 0,
    sharedGameId: othersGames.find((game) => spellingsIn(game, fromKey).length > 0)?.id,
  };
}
