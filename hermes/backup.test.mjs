/**
 * Back up, Restore and About, through the file libraries' native modules.
 */

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import writtenToday, { undated } from '../e2e/support/writtenToday.mjs';
import phoneTest from './support/phoneTest.mjs';
import { playRound, seesNumbers } from './support/table.mjs';

const SAMPLE = readFileSync('__tests__/fixtures/backup-2.json', 'utf8');

async function choose(phone, item) {
  await phone.tap('history-menu');
  await phone.tap(item);
  await phone.settle();
}

async function restore(phone, file) {
  await phone.willPick(file && { name: 'copy (1).txt', ...file });
  await choose(phone, 'Restore');
}

async function dismiss(phone, words) {
  await phone.sees(words);
  await phone.tap('Done');
}

phoneTest('a game in progress moves to a new phone', async (phone) => {
  await phone.tap('New Game');
  await phone.type('team-name-0', 'Zoë & 李');
  await phone.tap('Start');
  await playRound(phone, [4, 2, 3, 3], [4, 2, 4, 3]);
  await phone.tap('Back');
  await phone.tap('tab-history');
  await phone.willCancelSave();
  await choose(phone, 'Back up');
  await phone.willCancelSave(false);
  await choose(phone, 'Back up');
  await dismiss(phone, 'In the file: 1 game');
  const [{ text }, ...others] = await phone.savedFiles();
  assert.deepEqual([others, await phone.temporaryFiles()], [[], []]);

  phone.kill();
  await phone.launch();
  await phone.tap('tab-history');
  await restore(phone, { text: `\uFEFF${text.replaceAll('\n', '\r\n')}`, size: null });
  await dismiss(phone, 'Added: 1 game');
  await phone.relaunch();
  await phone.sees('Zoë & 李');
  await seesNumbers(phone, 'total', [71, 50]);
});

phoneTest(
  'the sample that the browser also opens is restored once, and written back the same',
  async (phone) => {
    await phone.tap('tab-history');
    await restore(phone, null);
    await restore(phone, { text: SAMPLE.slice(0, 3000) });
    await dismiss(phone, 'cut off');
    await restore(phone, { text: SAMPLE, size: 2e8 });
    await dismiss(phone, 'over 100 MB');
    await restore(phone, { text: SAMPLE });
    await dismiss(phone, 'Added: 2 games and 1 template');
    await restore(phone, { text: SAMPLE });
    await dismiss(phone, 'Added: nothing');
    await choose(phone, 'Back up');
    const [{ text }] = await phone.savedFiles();
    assert.deepEqual(undated(text), writtenToday(SAMPLE));
  },
);

phoneTest('a file that is not text is refused by its cause', async (phone) => {
  await phone.tap('tab-history');
  await restore(phone, { bytes: 'PK\x03\x04\x14\0\0\0\x08\0\xA7\x9C\xFF' });
  await dismiss(phone, 'This is a zip file');
  await restore(phone, { bytes: '\x89PNG\r\n\x1A\n' });
  await dismiss(phone, 'not a Spades Score backup');
});

phoneTest('a backup that kept the end of an older one is restored', async (phone) => {
  await phone.tap('tab-history');
  await restore(phone, { text: SAMPLE + SAMPLE.slice(-900) });
  await dismiss(phone, 'Added: 2 games and 1 template');
});

phoneTest('About opens a licence notice', async (phone) => {
  await phone.tap('tab-history');
  await choose(phone, 'About');
  await phone.sees('No data is collected');
  await phone.tap('notice-@babel/runtime');
  await phone.sees('Permission is hereby granted');
});
