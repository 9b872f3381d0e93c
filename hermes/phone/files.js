/**
 * The native modules of the two file libraries, over files kept in memory. Jest uses them too.
 * The app's own files are held to the stricter platform's rules.
 */

import { bytesOf, textOf, toBase64 } from './bytes';

const CACHE = '/app data/cache';
const PICKED_URI = 'content://documents/picked';
const SAVED_URI = 'content://documents/saved';

const byteCount = (text) => bytesOf(text).length;
const pathOf = (uri) => decodeURIComponent(uri.match(/^file:\/\/([^\s?#]+)$/)[1]);

function fail(code, message) {
  throw Object.assign(new Error(message), { code });
}

const promising = (methods) =>
  Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      (...args) => Promise.resolve().then(() => method(...args)),
    ]),
  );

/** What a test reads and sets. */
export const emptyDevice = () => ({
  /** The app's own files by path. A folder's text is null. */
  appFiles: new Map(),
  /** Each `{ name, text }` that left through the save dialog. */
  saved: [],
  /** The `{ name, size? }` that the user picks, with its `text` or `bytes`. With null, they cancel. */
  toPick: null,
  cancelsSave: false,
  /** The text of the file that the user chooses to replace. */
  savesOver: '',
  /** The app's writes fail once they pass this many bytes. */
  freeBytes: Infinity,
  /** What Android answers when it cannot write to the chosen place. */
  saveError: null,
  /** What Android answers, in place of any `saveError`, when it cannot read the saved file's name. */
  metadataError: null,
  /** Why the saved file cannot be written a second time. */
  rewriteError: null,
  /** Why a file outside the app cannot be read. */
  readError: null,
  isPickedOpen: false,
});

export function fileModules(device, currentPlatform, onDialog = () => {}) {
  const textAt = (path) => device.appFiles.get(path) ?? fail('ERR', `No file at ${path}`);
  let androidRequest;

  function write(path, before, added) {
    if (!device.appFiles.has(path.replace(/\/[^/]*$/, ''))) fail('ERR', `No folder for ${path}`);
    const freeBytes = device.freeBytes - byteCount(added);
    if (freeBytes < 0) fail('ERR', 'No space left on device');
    Object.assign(device, { freeBytes }).appFiles.set(path, before + added);
  }

  const pickedBytes = () => device.toPick.bytes ?? bytesOf(device.toPick.text);

  function readPicked(encoding) {
    if (device.readError) fail('ERR', device.readError);
    if (encoding === 'base64') return toBase64(pickedBytes());
    const whenInvalid = () =>
      currentPlatform() === 'ios'
        ? fail('ERR', `Failed to read '${PICKED_URI}'. Its text encoding can’t be determined.`)
        : '\uFFFD';
    return device.toPick.text ?? textOf(pickedBytes(), whenInvalid);
  }

  function savedText() {
    if (device.readError) fail('ERR', device.readError);
    return device.saveError ? device.savesOver : device.saved.at(-1).text;
  }

  function showDialog(isCancelled) {
    onDialog('A file dialog');
    if (isCancelled) fail('OPERATION_CANCELED', 'user canceled');
  }

  // Android opens a document in mode "w", which does not truncate it.
  const writtenOver = (beneath, text) =>
    text + textOf(bytesOf(beneath).slice(byteCount(text)), () => '?');

  function exportFile({ sourceUris: [uri], fileName }, beneath = '') {
    const path = pathOf(uri);
    const name = fileName ?? path.split('/').pop();
    const text = writtenOver(beneath, textAt(path));
    if (!device.saveError) device.saved.push({ name, text });
    return [{ uri: SAVED_URI, name, error: device.metadataError ?? device.saveError }];
  }

  const FileAccess = {
    getConstants: () => ({ CacheDir: CACHE }),
    ...promising({
      exists: (path) => device.appFiles.has(path),
      mkdir: (path) =>
        device.appFiles.has(path) ? fail('EEXIST', path) : device.appFiles.set(path, null) && path,
      writeFile: (path, text) => write(path, '', text),
      appendFile: (path, text) => write(path, textAt(path), text),
      readFile: (path, encoding) =>
        path === PICKED_URI && device.isPickedOpen ? readPicked(encoding) : textAt(path),
      // Only as Android does it: a short file is padded with zeros.
      readFileChunk(uri, offset, length, encoding) {
        if (encoding !== 'base64') fail('ERR', 'A chunk can end inside a character');
        const bytes = bytesOf(uri === SAVED_URI ? savedText() : textAt(pathOf(uri)));
        return toBase64(bytes.slice(offset, offset + length).padEnd(length, '\0'));
      },
      stat: (path) => ({ size: byteCount(path === SAVED_URI ? savedText() : textAt(path)) }),
      cp(path, uri) {
        if (uri !== SAVED_URI || device.rewriteError) fail('ERR', device.rewriteError);
        const file = device.saved.at(-1);
        file.text = writtenOver(file.text, textAt(path));
      },
      unlink(path) {
        if (!device.appFiles.delete(path)) fail('ERR', `Nothing at ${path}`);
        [...device.appFiles.keys()]
          .filter((inner) => inner.startsWith(`${path}/`))
          .forEach((inner) => device.appFiles.delete(inner));
      },
    }),
  };

  const RNDocumentPicker = promising({
    pick({ mode, type }) {
      if (!['*/*', 'public.item'].includes(type[0])) fail('ERR', 'The file is greyed out');
      showDialog(!device.toPick);
      const { name, text, size = pickedBytes().length } = device.toPick;
      if (mode === 'import') device.appFiles.set(`/app data/inbox/${name}`, text);
      Object.assign(device, { isPickedOpen: true });
      return [{ uri: PICKED_URI, name, size }];
    },
    releaseSecureAccess(uris) {
      if (uris.includes(PICKED_URI)) Object.assign(device, { isPickedOpen: false });
    },
    // Android asks where, and then writes. iOS does both in writeDocuments, and takes no name.
    saveDocument(request) {
      showDialog(device.cancelsSave);
      androidRequest = request;
      return { uri: SAVED_URI };
    },
    writeDocuments({ uri, sourceUris }) {
      if (uri) return exportFile(androidRequest, device.savesOver);
      showDialog(device.cancelsSave);
      return exportFile({ sourceUris });
    },
  });

  return { FileAccess, RNDocumentPicker };
}
