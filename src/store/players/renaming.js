/**
 * Renaming a player everywhere. Each record is one write, so a stop at any point leaves it whole.
 */

import renamePlayer from '../../game/moves/renamePlayer';
import { nameKeyOf } from '../../game/seating';
import { isCounted } from '../../game/stats/playerFigures';
import { editStampAfter } from '../../game/stored/changes';
import { skippedIn } from '../slices/listActions';

const spellingsIn = ({ playerNames }, name) =>
  playerNames.filter((one) => nameKeyOf(one) === nameKeyOf(name));

async function allSummaries(collection, { signal, onProgress }) {
  const summaries = [];
  await collection.retrySkipped();
  for await (const page of collection.scanSummaries()) {
    if (signal.aborted) break;
    summaries.push(...page);
    onProgress('Looking for the name', summaries.length / collection.entries().length);
  }
  return summaries;
}

/**
 * Resolves to the `ids` of the templates and games to change, whether `to` `isTaken` by another
 * player, and a `sharedGame` in which the two sat. Resolves to nothing if it was stopped.
 */
export async function planRename(store, from, to, work) {
  const { storage } = store.getState();
  const templates = await allSummaries(storage.templates, work);
  const games = await allSummaries(storage.games, work);
  if (work.signal.aborted) return undefined;

  const isSamePerson = nameKeyOf(from) === nameKeyOf(to);
  const othersGames = games.filter((game) => !isSamePerson && spellingsIn(game, to).length > 0);
  const shared = othersGames.find((game) => spellingsIn(game, from).length > 0);
  const idsToChange = (summaries) =>
    summaries
      .filter((one) => spellingsIn(one, from).some((name) => name !== to))
      .map(({ id }) => id);
  // The latest counted game goes last, so that the old name stays in Players until all is done.
  const inOrder = [
    ...games.filter((game) => !isCounted(game)),
    ...games.filter(isCounted).reverse(),
  ];
  return {
    from,
    to,
    ids: { templates: idsToChange(templates), games: idsToChange(inOrder) },
    isTaken: othersGames.length > 0,
    sharedGame: shared && (await storage.games.read([shared.id]))[0],
  };
}

/**
 * Resolves to an `outcome` of 'done', 'cancelled' or 'full', and how many games and templates were
 * `renamed`, and `missed` because they could not be read.
 */
export async function carryOutRename(store, { from, to, ids }, { signal, onProgress }) {
  const { storage } = store.getState();
  const total = ids.templates.length + ids.games.length;
  const renamed = { games: 0, templates: 0 };

  async function renameAll() {
    for (const [list, listIds] of Object.entries(ids)) {
      for await (const page of storage[list].scan(listIds)) {
        for (const record of page) {
          if (signal.aborted) return 'cancelled';
          const changed = { ...renamePlayer(record, from, to), ...editStampAfter(record) };
          if (!(await storage[list].put(changed))) return 'full';
          renamed[list] += 1;
          onProgress('Changing the name', (renamed.games + renamed.templates) / total);
        }
      }
    }
    return 'done';
  }

  const outcome = await renameAll();
  const missed = {};
  for (const list of Object.keys(ids)) {
    await storage[list].writeListAndReload();
    missed[list] = skippedIn(storage[list].contents());
  }
  return { outcome, renamed, missed };
}
