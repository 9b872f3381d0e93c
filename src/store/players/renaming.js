/**
 * Renaming a player everywhere. Each record is one write, so a stop at any point leaves it whole.
 */

import renamePlayer from '../../game/moves/renamePlayer';
import { nameKeyOf } from '../../game/seating';
import { editStampAfter } from '../../game/stored/changes';
import { isCounted } from '../../game/stats/playerFigures';

const spellingsIn = ({ playerNames }, name) =>
  playerNames.filter((one) => nameKeyOf(one) === nameKeyOf(name));

async function allSummaries(collection, { signal, onProgress }) {
  const summaries = [];
  for await (const page of collection.scanSummaries()) {
    if (signal.aborted) break;
    summaries.push(...page);
    onProgress('Looking for the name', summaries.length / collection.ids().length);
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

/** Resolves to 'done', 'cancelled' or 'full'. */
export async function carryOutRename(store, { from, to, ids }, { signal, onProgress }) {
  const { storage } = store.getState();
  const total = ids.templates.length + ids.games.length;
  let doneCount = 0;

  async function renameAll() {
    for (const [list, listIds] of Object.entries(ids)) {
      for await (const page of storage[list].scan(listIds)) {
        for (const record of page) {
          if (signal.aborted) return 'cancelled';
          if (
            !(await storage[list].put({
              ...renamePlayer(record, from, to),
              ...editStampAfter(record),
            }))
          )
            return 'full';
          doneCount += 1;
          onProgress('Changing the name', doneCount / total);
        }
      }
    }
    return 'done';
  }

  const outcome = await renameAll();
  for (const list of Object.keys(ids)) await storage[list].writeListAndReload();
  return outcome;
}
