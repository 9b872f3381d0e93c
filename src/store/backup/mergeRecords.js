/**
 * Adds a backup's records to what is stored. Each is one write under its own key, so a stop at any
 * point leaves storage whole.
 */

import { isActive } from '../../game/gameState';
import { endGame } from '../../game/moves/lifecycle';
import { isNewerFormat, LISTS } from '../../game/stored/backupFile';
import isSameOrEarlier from '../../game/stored/gameCopies';
import createSpareRoom from '../../services/storage/spareRoom';
import createPacer from '../../utils/createPacer';
import listActions from '../slices/listActions';

// In characters: 100 rounds of three teams, and an id in its list.
const LONG_GAME = 130000;
const LISTED_ID = 39;

const COUNTED = ['added', 'alreadyThere', 'replaced', 'kept', 'newer', 'unreadable'];

/** Only the first game can be in progress. One that could not be read may be. */
async function isTableFreeFor({ id }, { game, storage: { games } }) {
  const [first] = games.entries();
  if (isActive(game)) return game.id === id;
  return !first || Number.isFinite(first.time) || games.isVacant(first.id, isNewerFormat);
}

/**
 * Resolves to an `outcome` of 'done', 'cancelled' or 'full'; the games and templates of each kind
 * in `COUNTED`; and `gameInProgress`, the status that the file's game in progress came back with.
 * `choose` is given a `{ mine, theirs }` for each game whose copies differ, and resolves to those
 * of which the backup's is wanted.
 */
export default async function mergeRecords(store, entries, { signal, onProgress, choose }) {
  const { storage } = store.getState();
  const room = createSpareRoom(storage.queue, LONG_GAME + LISTED_ID * entries.length);
  const report = Object.fromEntries(COUNTED.map((kind) => [kind, { games: 0, templates: 0 }]));
  const conflicts = [];
  const waitingForTable = [];

  async function adopt(list, record, kind) {
    const mustEnd = isActive(record) && !(await isTableFreeFor(record, store.getState()));
    const adopted = mustEnd ? endGame(record) : record;
    if (!(await room.hold()) || !(await storage[list].put(adopted))) return false;
    report[kind][list] += 1;
    if (isActive(record)) report.gameInProgress ??= adopted.status;
    // The next game in progress must find out whether the table is taken.
    if (isActive(adopted) || kind === 'replaced') await storage.games.writeListAndReload();
    return true;
  }

  /** Resolves false if there was no room. */
  async function merge({ list, isNewer, read }) {
    const record = read();
    if (!record) {
      report[isNewer ? 'newer' : 'unreadable'][list] += 1;
    } else if (!(await storage[list].isVacant(record.id, isNewerFormat))) {
      const [mine] = list === 'games' ? await storage.games.read([record.id]) : [];
      if (mine && !isSameOrEarlier(record, mine)) conflicts.push({ mine, theirs: record });
      else report.alreadyThere[list] += 1;
    } else if (isActive(record) && isActive(store.getState().game)) {
      // The backup may hold the end of the game that is at the table now.
      waitingForTable.push(record);
    } else {
      return adopt(list, record, 'added');
    }
    return true;
  }

  async function mergeEntries() {
    const pause = createPacer();
    for (const [index, entry] of entries.entries()) {
      if (signal.aborted) break;
      if (!(await merge(entry))) return 'full';
      onProgress('Adding games', (index + 1) / entries.length);
      await pause();
    }
    return signal.aborted ? 'cancelled' : 'done';
  }

  async function mergeTheRest() {
    const chosen = conflicts.length > 0 ? await choose(conflicts) : [];
    report.kept.games = conflicts.length - chosen.length;
    const pastFirst = chosen.map(({ theirs }) => theirs).sort((a, b) => isActive(a) - isActive(b));
    for (const game of [...pastFirst, ...waitingForTable]) {
      if (!(await adopt('games', game, pastFirst.includes(game) ? 'replaced' : 'added')))
        return 'full';
    }
    return 'done';
  }

  async function runAndShow(step) {
    const outcome = await step();
    await room.release();
    for (const list of LISTS) await storage[list].writeListAndReload();
    await storage.queue.flush();
    return outcome;
  }

  const first = await runAndShow(mergeEntries);
  const outcome = first === 'done' ? await runAndShow(mergeTheRest) : first;
  // A list that was short enough to show whole does not ask for more by itself.
  for (const list of LISTS) await listActions(() => storage[list]).readMore();
  return { outcome, ...report };
}
