/**
 * Saves every game and template as one file.
 */

import moment from 'moment';
import { LISTS, writeBackup } from '../../game/stored/backupFile';
import Refusal, { refuseIf } from '../../game/Refusal';
import { saveTextFile } from '../../services/files';
import { backupTagOf } from '../slices/backedUpSlice';

const NOTHING_TO_SAVE = 'There are no games or templates to back up.';

// A browser is never told more than that the file was handed over.
const SENT = ['done', 'downloading', 'shared'];

const totalOf = ({ games, templates }) => games + templates;

/**
 * Resolves to an `outcome`: 'done' with the counts `saved` and `leftOut`, 'cancelled', or 'refused'
 * with a `reason`. It never rejects. The system's dialog opens once `clearScreen()` has resolved.
 * A browser cannot know 'done', and gives the outcome of its `saveTextFile` with the counts. If
 * that is 'ready', `handOver('share' | 'download')` resolves to the next.
 */
export default async function backUp(store, { signal, onProgress, clearScreen }) {
  const { storage, markBackedUp } = store.getState();
  const stored = { games: storage.games.ids().length, templates: storage.templates.ids().length };
  const saved = { games: 0, templates: 0 };
  const savedTags = [];

  async function* pagesOf(list) {
    for await (const page of storage[list].scan()) {
      saved[list] += page.length;
      if (list === 'games') savedTags.push(...page.map(backupTagOf));
      onProgress('Gathering games', totalOf(saved) / totalOf(stored));
      yield page;
    }
  }

  // Throwing here keeps the system's dialog from opening.
  async function* pieces() {
    for await (const piece of writeBackup(pagesOf)) {
      yield piece;
      refuseIf(signal.aborted && 'Cancelled');
    }
    // On a new phone, an empty backup could replace the one that its owner meant to restore.
    refuseIf(totalOf(saved) === 0 && NOTHING_TO_SAVE);
    await clearScreen();
  }

  async function markIfSent(outcome) {
    if (SENT.includes(outcome)) await markBackedUp(savedTags);
    return outcome;
  }

  try {
    const fileName = `spades-score-${moment().format('YYYY-MM-DD')}.json`;
    const { ways, ...delivery } = await saveTextFile(fileName, pieces());
    await markIfSent(delivery.outcome);
    const leftOut = Object.fromEntries(LISTS.map((list) => [list, stored[list] - saved[list]]));
    const handOver = ways && (async (way) => markIfSent(await ways[way]()));
    return { ...delivery, saved, leftOut, handOver };
  } catch (error) {
    if (error instanceof Refusal)
      return { outcome: signal.aborted ? 'cancelled' : 'refused', reason: error.message };
    return {
      outcome: 'refused',
      reason: `The file could not be written. Storage may be full. (${error.message})`,
    };
  }
}
