/**
 * How many past games are in no backup. Those that are in one are listed, since a count by date
 * would trust the clock. Losing that list only has the app suggest a backup too soon.
 */

import { listingOfGame } from '../../game/stats/gameList';
import { readKeys } from '../../services/storage/reading';
import { PINNED } from '../../services/storage/recordList';
import parseJson from '../../utils/parseJson';

const KEY = 'backedUp';

// A game that is played on has a new time, and so is no longer the one in the backup.
const tagOf = ({ id, time }) => `${id} ${time}`;

export const backupTagOf = (game) => tagOf({ id: game.id, ...listingOfGame(game) });

export default function backedUpSlice(set, get, device) {
  let backedUp = null;

  async function readBackedUp() {
    const stored = parseJson((await readKeys(device, [KEY])).get(KEY));
    backedUp ??= new Set(Array.isArray(stored) ? stored : []);
  }

  // A backup holds only the start of the game in progress, and an empty game is no loss.
  const pastGameTags = () =>
    get()
      .storage.games.entries()
      .filter(({ time, mark }) => time !== PINNED && mark !== 'empty')
      .map(tagOf);

  async function countNotBackedUp() {
    if (!backedUp) await readBackedUp();
    set({ notBackedUpCount: pastGameTags().filter((tag) => !backedUp.has(tag)).length });
  }

  return {
    notBackedUpCount: 0,
    pastGameTags,
    countNotBackedUp,

    async markBackedUp(tags) {
      if (!backedUp) await readBackedUp();
      const marked = new Set([...backedUp, ...tags]);
      backedUp = new Set(pastGameTags().filter((tag) => marked.has(tag)));
      await countNotBackedUp();
      // Not worth a "Not saved" of its own, least of all when storage is full.
      await get().storage.queue.tryWrite(KEY, [...backedUp]);
    },
  };
}
