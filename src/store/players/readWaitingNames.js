import { nightOf } from '../../game/stats/nights';
import { longestWaitingFirst } from '../../game/stats/recentNames';
import { PAGE_SIZE } from '../../services/storage/collection';

/** Who might take a seat after `game`: from all of its night, and the latest games and templates. */
export default async function readWaitingNames({ games, templates }, game) {
  const night = nightOf(game.playedAt);
  const gameIds = games
    .entries()
    .filter(({ time }, place) => place < PAGE_SIZE || time >= night)
    .map(({ id }) => id);
  const played = await games.summariesOf(gameIds);
  const saved = await templates.summariesOf(templates.ids().slice(0, PAGE_SIZE));
  return longestWaitingFirst(game, [...played, ...saved]);
}
