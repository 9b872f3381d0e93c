/**
 * The browser's twin of files.js: a download or the share sheet, and a file chooser.
 */

/* eslint-env browser */

// The browser reads the blob after the click, and never says when it has finished.
const DOWNLOAD_MS = 60000;

function download(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  return 'downloading';
}

const share = (files) =>
  navigator.share({ files }).then(
    () => 'shared',
    ({ name }) => (name === 'AbortError' ? 'ready' : 'notShared'),
  );

/**
 * A page is never told whether a file was kept, so the `outcome` is never 'done'.
 * With no share sheet that is 'downloading'. A share sheet opens only straight after a tap, so
 * there it is 'ready', with `ways` whose `share()` and `download()` give the next outcome.
 */
export async function saveTextFile(fileName, pieces) {
  const parts = [];
  // Encoding all the text at once would hold up the screen.
  for await (const piece of pieces) parts.push(new TextEncoder().encode(piece));
  const file = new File(parts, fileName, { type: 'application/json' });
  // Chromium refuses to share JSON, whatever `canShare` says.
  const files = [new File([file], fileName.replace(/json$/, 'txt'), { type: 'text/plain' })];
  if (!navigator.canShare?.({ files })) return { outcome: download(file) };
  return { outcome: 'ready', ways: { share: () => share(files), download: () => download(file) } };
}

export async function pickTextFile() {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari may drop an input that is not in the page before it has answered.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    // WebKit ignores `click()` once the tap's own event is over.
    input.showPicker();
  }).finally(() => input.remove());
  const [file] = input.files;
  if (!file) return null;
  return { name: file.name, size: file.size, read: () => file.text(), release: async () => {} };
}
