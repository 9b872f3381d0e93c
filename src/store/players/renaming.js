/**
 * Renaming a player everywhere. Each record is one write, so a stop at any point leaves it whole.
 */

import renamePlayer from '../../game/moves/renamePlayer';
import { summariseRenamed } from '../../game/stats/gameSummary';
import renamePlan from '../../game/stats/renamePlan';
import { editStampAfter } from '../../game/stored/changes';
import { skippedIn } from '../slices/listActions';

const SUMMARISERS = { games: summariseRenamed };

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

/** Resolves to what `renamePlan` gives, with its `sharedGame` read, or to nothing if stopped. */
export async function planRename(store, from, to, work) {
  const { storage } = store.getState();
  const templates = await allSummaries(storage.templates, work);
  const games = await allSummaries(storage.games, work);
  if (work.signal.aborted) return undefined;
  const { sharedGameId, ...plan } = renamePlan({ templates, games }, from, to);
  const [sharedGame] = sharedGameId ? await storage.games.read([sharedGameId]) : [];
  return { ...plan, from, to, sharedGame };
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
          if (!(await storage[list].put(changed, SUMMARISERS[list]))) return 'full';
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
