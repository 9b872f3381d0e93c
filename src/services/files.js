/**
 * Text files, through the system's dialogs. iOS cannot present one while a modal is closing.
 */

import {
  errorCodes,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

const DRAFT_FOLDER = `${Dirs.CacheDir}/saving`;
const METADATA_ERROR = 'Could not read file metadata';
// Enough to hold the time at which a backup was saved.
const START_BYTES = 120;
const BLANKS_AT_ONCE = 1e6;

const OLD_END_REMAINS =
  'The end of the file that you replaced could not be erased. Delete that file, and back up under a new name.';

function nullIfCancelled(error) {
  if (error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

async function removeDraft() {
  if (await FileSystem.exists(DRAFT_FOLDER)) await FileSystem.unlink(DRAFT_FOLDER);
}

async function writeDraft(fileName, pieces) {
  // iOS offers the draft under its own name.
  const path = `${DRAFT_FOLDER}/${fileName}`;
  // A kill during an earlier save leaves its draft.
  await removeDraft();
  await FileSystem.mkdir(DRAFT_FOLDER);
  // iOS appends only to a file that exists.
  await FileSystem.writeFile(path, '');
  for await (const piece of pieces) await FileSystem.appendFile(path, piece);
  return path;
}

const uriOf = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

const startOf = (uri) => FileSystem.readFileChunk(uri, 0, START_BYTES, 'base64');

/**
 * Android has one `error` for a write that never began and for a saved file whose name it could not
 * read back. The second hides the first, so the file itself is asked, where it can be read.
 */
async function requireWritten({ uri, error }, draftUri) {
  if (!error) return;
  if (!error.startsWith(METADATA_ERROR)) throw new Error(error);
  const start = await startOf(uri).catch(() => null);
  if (start !== null && start !== (await startOf(draftUri))) throw new Error('Nothing was written');
}

// A place that can only be written tells no size.
const sizeOf = (uri) =>
  FileSystem.stat(uri).then(
    ({ size }) => size,
    () => 0,
  );

/**
 * Android saves over a longer file without shortening it, and neither library can truncate one. So
 * the file is written again, with spaces to the old end.
 */
async function blankOldEnd(uri, draft) {
  const excess = (await sizeOf(uri)) - (await FileSystem.stat(draft)).size;
  if (excess <= 0) return;
  for (let left = excess; left > 0; left -= BLANKS_AT_ONCE)
    await FileSystem.appendFile(draft, ' '.repeat(Math.min(left, BLANKS_AT_ONCE)));
  await FileSystem.cp(draft, uri);
}

/**
 * Saves an async iterable of strings as one JSON file. Resolves to an `outcome` of 'done',
 * 'cancelled', or 'refused' with a `reason`.
 */
export async function saveTextFile(fileName, pieces) {
  try {
    const draft = await writeDraft(fileName, pieces);
    const saved = await saveDocuments({
      sourceUris: [uriOf(draft)],
      fileName,
      mimeType: 'application/json',
      copy: true,
    }).catch(nullIfCancelled);
    if (!saved) return { outcome: 'cancelled' };
    await requireWritten(saved[0], uriOf(draft));
    return await blankOldEnd(saved[0].uri, draft).then(
      () => ({ outcome: 'done' }),
      () => ({ outcome: 'refused', reason: OLD_END_REMAINS }),
    );
  } finally {
    await removeDraft();
  }
}

/** iOS gives one error code for a file that it cannot open and for one that is not text. */
async function withFirstBytes(error, uri) {
  // Its call for a part of a file would crash the app if the read failed.
  const base64 = await FileSystem.readFile(uri, 'base64');
  return Object.assign(error, { firstBytes: atob(base64.slice(0, (START_BYTES / 3) * 4)) });
}

async function readText(uri) {
  try {
    return await FileSystem.readFile(uri);
  } catch (error) {
    throw Platform.OS === 'ios' ? await withFirstBytes(error, uri) : error;
  }
}

/**
 * Resolves null if the user cancels. The file is read where it lies, so no copy is made; call
 * `release` when done with it. `size` is in bytes, or null if the file's provider does not tell.
 * Android reads any bytes as text. On iOS `read` rejects for other files, with their `firstBytes`.
 */
export async function pickTextFile() {
  const picked = await pick({ mode: 'open' }).catch(nullIfCancelled);
  if (picked === null) return null;
  const [{ name, size, uri }] = picked;
  return { name, size, read: () => readText(uri), release: () => releaseSecureAccess([uri]) };
}
