/**
 * How many past games are in no backup. The ids of those that are in one are stored, since a count
 * by date would trust the clock. Losing that list only has the app suggest a backup too soon.
 */

import { readKeys } from '../../services/storage/reading';
import { PINNED } from '../../services/storage/recordList';
import parseJson from '../../utils/parseJson';

const KEY = 'backedUp';

export default function backedUpSlice(set, get, device) {
  let backedUp = null;

  async function readBackedUp() {
    const stored = parseJson((await readKeys(device, [KEY])).get(KEY));
    backedUp ??= new Set(Array.isArray(stored) ? stored : []);
  }

  // A backup holds only the start of the game in progress, and an empty game is no loss.
  const pastGameIds = () =>
    get()
      .storage.games.entries()
      .filter(({ time, mark }) => time !== PINNED && mark !== 'empty')
      .map(({ id }) => id);

  async function countNotBackedUp() {
    if (!backedUp) await readBackedUp();
    set({ notBackedUpCount: pastGameIds().filter((id) => !backedUp.has(id)).length });
  }

  return {
    notBackedUpCount: 0,
    pastGameIds,
    countNotBackedUp,

    async markBackedUp(ids) {
      if (!backedUp) await readBackedUp();
      const marked = new Set([...backedUp, ...ids]);
      backedUp = new Set(pastGameIds().filter((id) => marked.has(id)));
      await countNotBackedUp();
      // Not worth a "Not saved" of its own, least of all when storage is full.
      await get().storage.queue.tryWrite(KEY, [...backedUp]);
    },
  };
}
