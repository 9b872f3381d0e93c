/**
 * Adds a backup's records to what is stored. Each is one write under its own key, so a stop at any
 * point leaves storage whole.
 */

import { isNewerFormat, LISTS } from '../../game/stored/backupFile';
import { endGame } from '../../game/moves/lifecycle';
import { isActive } from '../../game/gameState';
import createPacer from '../../utils/createPacer';
import listActions from '../slices/listActions';

// Storage filled to the brim could save neither the list of games nor the next bid.
const SHARE_GIVEN_BACK = 0.05;

const noRecords = () => ({ games: 0, templates: 0 });

/** Only the first game can be in progress. One that could not be read may be. */
async function isTableFree({ game, storage: { games } }) {
  const [firstId] = games.ids();
  return !isActive(game) && (firstId === game?.id || games.isVacant(firstId, isNewerFormat));
}

/**
 * Resolves to an `outcome` of 'done', 'cancelled' or 'full'; the counts `added`, `alreadyThere` and
 * `unreadable`; and `gameInProgress`, the status that the file's game in progress came back with.
 */
export default async function mergeRecords(store, entries, { signal, onProgress }) {
  const { storage } = store.getState();
  const pause = createPacer();
  const report = { added: noRecords(), alreadyThere: noRecords(), unreadable: noRecords() };
  const newPastGameIds = [];

  async function adoptGameInProgress(game) {
    const restored = (await isTableFree(store.getState())) ? game : endGame(game);
    if (!(await storage.games.adopt(restored))) return false;
    report.gameInProgress ??= restored.status;
    // It takes the table at once, so that a second one finds the table taken.
    if (isActive(restored)) await storage.games.tidy();
    return true;
  }

  async function adopt(list, record) {
    if (isActive(record)) return adoptGameInProgress(record);
    const isNewGame = list === 'games' && !storage.games.has(record.id);
    const isStored = await storage[list].adopt(record);
    if (isStored && isNewGame) newPastGameIds.push(record.id);
    return isStored;
  }

  async function mergeAll() {
    for (let index = 0; index < entries.length && !signal.aborted; index += 1) {
      const { list, read } = entries[index];
      const record = read();
      if (!record) report.unreadable[list] += 1;
      else if (!(await storage[list].isVacant(record.id, isNewerFormat))) {
        report.alreadyThere[list] += 1;
      } else if (await adopt(list, record)) report.added[list] += 1;
      else return 'full';
      onProgress('Adding games', (index + 1) / entries.length);
      await pause();
    }
    return signal.aborted ? 'cancelled' : 'done';
  }

  async function giveBackRoom() {
    const kept = Math.ceil(newPastGameIds.length * (1 - SHARE_GIVEN_BACK));
    for (const id of newPastGameIds.slice(kept)) {
      storage.games.remove(id);
      report.added.games -= 1;
      await storage.queue.flush();
      await pause();
    }
  }

  const outcome = await mergeAll();
  if (outcome === 'full') await giveBackRoom();
  for (const list of LISTS) {
    await storage[list].tidy();
    // A list that was short enough to show whole does not ask for more by itself.
    await listActions(() => storage[list]).readMore();
  }
  await storage.queue.flush();
  return { outcome, ...report };
}
