/**
 * The browser's twin of files.js: a download, and a file chooser.
 */

/* eslint-env browser */

// The browser reads the blob after the click, and never says when it has finished.
const DOWNLOAD_MS = 60000;

/** Always resolves true: a page is not told whether a download was kept. */
export async function saveTextFile(fileName, pieces) {
  const parts = [];
  // One blob of all the text at once would hold up the screen.
  for await (const piece of pieces) parts.push(new Blob([piece]));
  const href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  return true;
}

export async function pickTextFile() {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari may drop an input that is not in the page before it has answered.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const [file] = input.files;
  if (!file) return null;
  return { name: file.name, size: file.size, read: () => file.text(), release: async () => {} };
}
