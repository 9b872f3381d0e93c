/**
 * Restores a backup file: checks all of it, then merges its records.
 */

import { readBackup, refuseUnread, requireReadableSize } from '../../game/stored/backupFile';
import Refusal from '../../game/Refusal';
import mergeRecords from './mergeRecords';

const whenAborted = (signal) =>
  new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', resolve);
  });

/** The file's entries, or none if cancelled. */
async function entriesOf(file, { signal, onProgress, shown }) {
  let text;
  try {
    requireReadableSize(file.size);
    onProgress('Reading the file', 0);
    // A file in a cloud drive can take minutes to arrive.
    text = await Promise.race([file.read().catch(refuseUnread), whenAborted(signal)]);
  } finally {
    await file.release();
  }
  // The parse holds the screen, so the dialog must be there to say why.
  await Promise.race([shown, whenAborted(signal)]);
  return signal.aborted ? [] : readBackup(text);
}

export const refusedFor = (error) => ({
  outcome: 'refused',
  reason:
    error instanceof Refusal ? error.message : `This file could not be read. (${error.message})`,
});

/** `file` is from `pickTextFile`. Resolves as `mergeRecords` does, or 'refused' with a `reason`. */
export default function restore(store, file, work) {
  return entriesOf(file, work).then((entries) => mergeRecords(store, entries, work), refusedFor);
}
