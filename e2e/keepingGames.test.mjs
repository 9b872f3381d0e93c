/**
 * A browser that fills up, and long work while another tab is open.
 */

import assert from 'node:assert/strict';
import auditScreen from './support/auditScreen.mjs';
import { backUp, dismiss, restore, SAMPLE, sampleWithGames } from './support/backups.mjs';
import { isSamePage, markPage, openTab } from './support/host.mjs';
import { games, holding, pastGames, phoneTest } from './support/phoneTest.mjs';
import scorekeeper from './support/scorekeeper.mjs';

const CURE = /In History, back up, then delete old games/;

/** Runs in the page: fills the browser's real storage, but for `room` characters. */
function leaveRoom(room) {
  let filler = '';
  for (let step = 2 ** 23; step >= 1; step /= 2) {
    try {
      localStorage.setItem('filler', filler + ' '.repeat(step));
      filler += ' '.repeat(step);
    } catch {
      // That step was too long.
    }
  }
  localStorage.setItem('filler', filler.slice(room));
}

phoneTest(
  'a nearly full browser says so before a game starts, and the game still fits',
  holding(...pastGames(1)),
  async (me) => {
    await me.page.evaluate(leaveRoom, 160000);
    await me.press('New Game');
    await me.button('Start').waitFor();
    assert.equal(await me.byId('low-room').count(), 0);
    await me.press('Back');

    await me.page.evaluate(leaveRoom, 140000);
    await me.press('New Game');
    await me.sees(CURE);
    const problems = await auditScreen(me.page, 'low-room-setup');
    await me.press('Back');
    await me.press('Rematch');
    await me.sees(CURE);
    assert.deepEqual([...problems, ...(await auditScreen(me.page, 'low-room-rematch'))], []);
    await me.answer('Same table');
    await me.play(...games.PLAIN_HAND);
    await me.page.reload();
    await me.seesEach('total', [71, 50]);
  },
);

phoneTest(
  'a full browser names the cure, and the cure saves the round',
  holding(games.newGame(), ...pastGames(10)),
  async (me) => {
    await me.button('Enter Bids').waitFor();
    await me.page.evaluate(leaveRoom, 0);
    await me.play(...games.PLAIN_HAND);
    await me.sees(CURE);
    await me.press('Back');
    await me.openTab('History');
    await me.sees('10 games are not in a backup');
    const file = JSON.parse(await backUp(me, () => me.tap('back-up-now')));
    assert.deepEqual([file.games.length, Object.values(file.games[0].totals)], [11, [71, 50]]);
    await dismiss(me, 'Check your downloads');
    assert.equal(await me.byId('back-up-now').count(), 0);

    await me.drag('history-0', { dx: -160 });
    await me.press('Delete');
    await me.answer('Delete');
    await me.byId('not-saved').waitFor({ state: 'detached' });
    await me.page.reload();
    await me.seesEach('total', [71, 50]);
  },
);

async function withSecondTab(me) {
  await me.openTab('History');
  const other = scorekeeper(await openTab(me.page, me.page.url()));
  await other.button('New Game').waitFor();
  return other;
}

phoneTest(
  'a long restore finishes beside another tab, which then has the games',
  {},
  async (me) => {
    const other = await withSecondTab(me);
    await markPage(me.page);
    // Each write takes 10 ms, so that the other tab could launch many times meanwhile.
    await me.page.evaluate(() => {
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = function slowly(...args) {
        for (const end = performance.now() + 10; performance.now() < end;);
        setItem.apply(this, args);
      };
    });
    await restore(me, sampleWithGames(300));
    await other.sees(/Another tab is changing your games/);
    await me.text('Added: 300 games and 1 template').waitFor({ timeout: 60000 });
    await other.byId('last-game').waitFor();
    await me.answer('Done');
    assert.ok(await isSamePage(me.page));
  },
);

phoneTest('a restore that another tab’s change stops says so, once', {}, async (me) => {
  const other = await withSecondTab(me);
  await me.page.evaluate(() => {
    Blob.prototype.text = () => new Promise(() => {});
  });
  await restore(me, SAMPLE);
  await me.sees('Reading the file');
  await other.start();
  await me.sees('Restoring stopped');
  assert.deepEqual(await auditScreen(me.page, 'restore-stopped'), []);
  await me.answer('Done');
  await me.page.reload();
  await me.bid(games.PLAIN_HAND[0]);
  await other.button('Enter Tricks').waitFor();
});

phoneTest('so does one that was asking about two copies', holding(...pastGames(1)), async (me) => {
  const other = await withSecondTab(me);
  const file = JSON.parse(await backUp(me));
  await me.answer('Done');
  file.games = file.games.map((game) => games.play(game, { side: 0, points: 5 }));
  await restore(me, JSON.stringify(file));
  await me.button('Use backup').waitFor();
  await other.start();
  await me.sees('Restoring stopped');
});
