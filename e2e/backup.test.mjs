/**
 * Back up, Restore and About in Chromium, with a real download and a real file chooser.
 */

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import auditScreen from './support/auditScreen.mjs';
import { backUp, choose, dismiss, restore, SAMPLE, sampleWithGames } from './support/backups.mjs';
import { games, holding, pastGames, phoneTest } from './support/phoneTest.mjs';
import writtenToday, { undated } from './support/writtenToday.mjs';

phoneTest(
  'the sample that the phones also open is restored once, and written back the same',
  {},
  async (me) => {
    const problems = [];
    const check = async (screen) => problems.push(...(await auditScreen(me.page, screen)));
    await me.openTab('History');
    await me.tap('history-menu');
    await check('history-menu');
    await me.answer('Close');

    await restore(me, SAMPLE.slice(0, 3000));
    await me.sees(/cut off/);
    await check('restore-refused');
    await me.answer('Done');
    await restore(me, `\uFEFF${SAMPLE.replaceAll('\n', '\r\n')}`);
    await me.sees('Added: 2 games and 1 template');
    await check('restore-report');
    await me.answer('Done');
    await me.byId('history-1').waitFor();
    await restore(me, SAMPLE);
    await dismiss(me, 'Added: nothing');

    assert.deepEqual(undated(await backUp(me)), writtenToday(SAMPLE));
    await me.sees('Check your downloads');
    await check('backup-report');
    assert.deepEqual(problems, []);
  },
);

phoneTest('the file chooser opens while the tap still counts as the user’s', {}, async (me) => {
  await me.openTab('History');
  await me.page.evaluate(() => {
    const { showPicker } = HTMLInputElement.prototype;
    HTMLInputElement.prototype.showPicker = function watched() {
      window.wasActivated = navigator.userActivation.isActive;
      showPicker.call(this);
    };
  });
  await restore(me, '');
  await me.sees(/is empty/);
  assert.equal(await me.page.evaluate(() => window.wasActivated), true);
});

/**
 * Backs up in a browser with a share sheet, which Chromium on Linux lacks. This one is as strict as
 * any: it opens only during a tap, and takes only text. It first fails with each of `errorNames`.
 */
async function backUpWithShareSheet(me, ...errorNames) {
  await me.page.evaluate((names) => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      const isText = file.type === 'text/plain' && file.name.endsWith('.txt');
      const name = isText && window.event?.type === 'click' ? names.shift() : 'NotAllowedError';
      if (name) throw new DOMException('Not shared', name);
      window.sharedText = await file.text();
    };
  }, errorNames);
  await me.press('Back');
  await me.openTab('History');
  await choose(me, 'Back up');
  await me.sees('Backup ready');
}

phoneTest(
  'a backup goes to the share sheet, and what was shared restores',
  holding(games.newGame()),
  async (me) => {
    await backUpWithShareSheet(me, 'AbortError');
    await me.press('Share');
    assert.deepEqual(await auditScreen(me.page, 'backup-ready'), []);
    await me.sees('Backup ready');
    await me.press('Share');
    await dismiss(me, 'Backup shared');

    const file = await me.page.evaluate(() => window.sharedText);
    await me.page.evaluate(() => localStorage.clear());
    await me.page.reload();
    await me.openTab('History');
    await restore(me, file);
    await me.sees('Added: 1 game');
  },
);

phoneTest(
  'a backup that the share sheet refuses can be downloaded',
  holding(games.newGame()),
  async (me) => {
    await backUpWithShareSheet(me, 'NotAllowedError');
    await me.press('Share');
    await me.sees('Could not share');
    const [download] = await Promise.all([me.page.waitForEvent('download'), me.press('Download')]);
    assert.equal(JSON.parse(await readFile(await download.path(), 'utf8')).games.length, 1);
    await dismiss(me, 'Check your downloads');
  },
);

phoneTest(
  'a backup that waits for the share sheet counts only once it has gone',
  holding(games.newGame(), ...pastGames(10)),
  async (me) => {
    await backUpWithShareSheet(me, 'AbortError');
    await me.press('Share');
    await me.answer('Cancel');
    await me.sees('10 games are not in a backup');
    assert.deepEqual(await auditScreen(me.page, 'backup-reminder'), []);
    await me.tap('back-up-now');
    await me.press('Share');
    await dismiss(me, 'Backup shared');
    assert.equal(await me.byId('back-up-now').count(), 0);
  },
);

phoneTest('the browser’s Back cancels a restore', {}, async (me) => {
  await me.openTab('History');
  await me.page.evaluate(() => {
    Blob.prototype.text = () => new Promise(() => {});
  });
  await restore(me, SAMPLE);
  await me.sees('Reading the file');
  assert.deepEqual(await auditScreen(me.page, 'restore-progress'), []);
  await me.page.goBack();
  await dismiss(me, 'Restore cancelled');
});

phoneTest(
  'a backup too large for the browser leaves room to play on',
  holding(games.newGame()),
  async (me) => {
    await me.press('Back');
    await me.openTab('History');
    await restore(me, sampleWithGames(2500));
    await dismiss(me, 'Storage is full');
    await me.page.reload();
    await me.play(...games.PLAIN_HAND);
    await me.page.reload();
    await me.seesEach('total', [71, 50]);
  },
);

phoneTest('About', {}, async (me) => {
  await me.openTab('History');
  await choose(me, 'About');
  await me.byId('notice-Inter').waitFor();
  const problems = await auditScreen(me.page, 'about');
  await me.tap('notice-Inter');
  await me.sees(/SIL OPEN FONT LICENSE/);
  assert.deepEqual([...problems, ...(await auditScreen(me.page, 'about-notice'))], []);
});

phoneTest(
  'a best of three by rematch is backed up, and a fresh profile shows the same History and Players',
  {},
  async (me) => {
    const B_WINS = [
      [1, 6, 0, 6],
      [1, 6, 0, 6],
    ];
    const names = Object.fromEntries(
      ['Ann', 'Ben', 'Cy', 'Di'].map((name, seat) => [`name-${seat}`, name]),
    );
    await me.start({ fields: { ...names, 'target-score': '100' } });
    await me.play(...games.BIG_HAND);
    for (const score of ['Game 2. The series is tied 1–1', 'Game 3. Ben & Di lead 2–1']) {
      await me.press('Rematch');
      await me.answer('Same table');
      await me.play(...B_WINS);
      await me.sees(score);
    }
    await me.press('Back to Games');
    await me.openTab('History');

    async function shown() {
      await me.choose('Games');
      const history = [
        await me.read('history-0'),
        await me.read('history-1'),
        await me.read('history-2'),
      ];
      await me.choose('Players');
      await me.byId('record-3').waitFor();
      return [...history, await me.read('records-list')];
    }
    const before = await shown();
    assert.match(await me.read('record-0'), /^1=\s+Ben\s+2 of 3\s+67%/);
    const file = await backUp(me);

    await me.page.evaluate(() => localStorage.clear());
    await me.page.reload();
    await me.openTab('History');
    await me.sees('No games yet');
    await restore(me, file);
    await dismiss(me, 'Added: 3 games');
    assert.deepEqual(await shown(), before);
    await me.openTab('Games');
    await me.tap('last-game');
    await me.sees('Game 3. Ben & Di lead 2–1');
  },
);
