/**
 * Back up and Restore from History's menu, with a real download and a real file chooser.
 */

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

export const SAMPLE = await readFile('__tests__/fixtures/backup-2.json', 'utf8');

export function sampleWithGames(count) {
  const file = JSON.parse(SAMPLE);
  const copies = Array.from({ length: count }, (_, index) => ({
    ...file.games.find(({ status }) => status !== 'active'),
    id: `copy-${index}`,
  }));
  return JSON.stringify({ ...file, games: copies });
}

export async function choose(me, item) {
  await me.tap('history-menu');
  await me.button(item, me.page.getByRole('dialog')).tap();
}

export async function restore(me, text) {
  const [chooser] = await Promise.all([me.page.waitForEvent('filechooser'), choose(me, 'Restore')]);
  await chooser.setFiles({
    name: 'copy (1).txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}

export async function backUp(me, start = () => choose(me, 'Back up')) {
  const [download] = await Promise.all([me.page.waitForEvent('download'), start()]);
  assert.match(download.suggestedFilename(), /^spades-score-[\d-]+\.json$/);
  return readFile(await download.path(), 'utf8');
}

export async function dismiss(me, words) {
  await me.sees(words);
  await me.answer('Done');
}
