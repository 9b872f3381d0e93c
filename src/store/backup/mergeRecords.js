/**
 * Adds a backup's records to what is stored. Each is one write under its own key, so a stop at any
 * point leaves storage whole.
 */

import { isActive } from '../../game/gameState';
import { endGame } from '../../game/moves/lifecycle';
import { isNewerFormat, LISTS } from '../../game/stored/backupFile';
import { justAfter } from '../../game/stored/changes';
import { isSameOrEarlier } from '../../game/stored/copies';
import createSpareRoom from '../../services/storage/spareRoom';
import createPacer from '../../utils/createPacer';
import listActions from '../slices/listActions';

// In characters: 100 rounds of three teams, and an entry in its list.
const LONG_GAME = 130000;
const LIST_ENTRY = 66;

// Under the dialog only Cancel can be pressed, and this is soon enough for that.
const TURN_MS = 50;

const COUNTED = ['added', 'alreadyThere', 'replaced', 'kept', 'notCompared', 'newer', 'unreadable'];

/** Only the first game can be in progress. One that could not be read may be. */
async function isTableFreeFor({ id }, { currentOrLast: game, storage: { games } }) {
  const [first] = games.entries();
  if (isActive(game)) return game.id === id;
  return !first || Number.isFinite(first.time) || games.isVacant(first.id, isNewerFormat);
}

/** Later than the file's copy, but not than any change that its own table has made since. */
const endedForNow = (game) => ({ ...endGame(game), changedAt: justAfter(game.changedAt) });

/**
 * Resolves to an `outcome` of 'done', 'cancelled' or 'full'; the games and templates of each kind
 * in `COUNTED`; and `gameInProgress`, the status that the file's game in progress came back with.
 * Where copies differ, it first resolves to their `conflicts`, each a `{ mine, theirs }`, and to
 * `finish(chosen, work)`, which takes those of which the backup's is wanted.
 */
export default async function mergeRecords(store, entries, firstWork) {
  const { storage } = store.getState();
  const room = createSpareRoom(storage.queue, LONG_GAME + LIST_ENTRY * entries.length);
  const report = Object.fromEntries(COUNTED.map((kind) => [kind, { games: 0, templates: 0 }]));
  const conflicts = [];
  const waitingForTable = [];

  async function adopt({ list, mine, theirs }) {
    const mustEnd = isActive(theirs) && !(await isTableFreeFor(theirs, store.getState()));
    const adopted = mustEnd ? endedForNow(theirs) : theirs;
    if (!(await room.hold()) || !(await storage[list].put(adopted))) return false;
    report[mine ? 'replaced' : 'added'][list] += 1;
    if (isActive(theirs)) report.gameInProgress ??= adopted.status;
    // The next game in progress must find out whether the table is taken.
    if (isActive(adopted) || isActive(mine)) await storage.games.writeListAndReload();
    return true;
  }

  async function merge({ list, isNewer, read }) {
    const theirs = read();
    const [mine] = theirs ? await storage[list].read([theirs.id]) : [];
    if (!theirs) report[isNewer ? 'newer' : 'unreadable'][list] += 1;
    else if (mine && !isSameOrEarlier(theirs, mine)) conflicts.push({ list, mine, theirs });
    else if (mine) report.alreadyThere[list] += 1;
    else if (!(await storage[list].isVacant(theirs.id, isNewerFormat)))
      report.notCompared[list] += 1;
    // The backup may hold the end of the game that is at the table now.
    else if (isActive(theirs) && isActive(store.getState().currentOrLast))
      waitingForTable.push({ list, theirs });
    else return adopt({ list, theirs });
    return true;
  }

  /** `step` resolves false if there was no room. */
  async function run(items, step, { signal, onProgress }) {
    const pause = createPacer(TURN_MS);
    let hasRoom = true;
    for (let at = 0; at < items.length && hasRoom && !signal.aborted; at += 1) {
      hasRoom = await step(items[at]);
      onProgress('Adding games', (at + 1) / items.length);
      await pause();
    }
    await room.release();
    for (const list of LISTS) await storage[list].writeListAndReload();
    await storage.queue.flush();
    if (!hasRoom) return 'full';
    return signal.aborted ? 'cancelled' : 'done';
  }

  async function reportOf(outcome) {
    // A list that was short enough to show whole does not ask for more by itself.
    for (const list of LISTS) await listActions(() => storage[list]).readMore(2);
    return { outcome, ...report };
  }

  async function finish(chosen, work) {
    const wanted = new Set(chosen);
    for (const conflict of conflicts) report.kept[conflict.list] += Number(!wanted.has(conflict));
    const pastFirst = [...chosen].sort((a, b) => isActive(a.theirs) - isActive(b.theirs));
    return reportOf(await run([...pastFirst, ...waitingForTable], adopt, work));
  }

  for (const list of LISTS) await storage[list].retrySkipped();
  const outcome = await run(entries, merge, firstWork);
  if (outcome !== 'done') return reportOf(outcome);
  return conflicts.length > 0 ? { conflicts, finish } : finish([], firstWork);
}
