/**
 * The built site in WebKit, the engine of every iPhone browser.
 */

import assert from 'node:assert/strict';
import { readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import webkitTest from './support/webkitTest.mjs';

async function stepTo(me, valuesBySeat) {
  for (const [seat, value] of valuesBySeat.entries()) {
    await me.click(...Array(value).fill(`plus-${seat}`));
    await me.reads(`value-${seat}`, String(value));
  }
}

webkitTest(
  'a round is scored, and is there after a reload with the host emptied',
  async (me, { url, folder }) => {
    await me.driver.get(url);
    await me.click('new-game', 'start', 'enter-bids');
    await stepTo(me, [4, 2, 3, 3]);
    await me.click('save-bids', 'enter-tricks');
    await stepTo(me, [4, 2, 4, 3]);
    await me.click('finalize');
    await me.reads('total-0', '71');

    await me.driver.executeScript(() => navigator.serviceWorker.ready.then(() => true));
    await rename(folder, `${folder}-away`);
    await me.driver.navigate().refresh();
    await me.reads('total-0', '71');
    await me.reads('total-1', '50');
  },
);

webkitTest('Restore opens its chooser', async (me, { url }) => {
  await me.driver.get(url);
  // Under WebDriver a chooser that opens is dismissed at once.
  await me.driver.executeScript(() => {
    window.dismissed = new Promise((resolve) => {
      document.addEventListener('cancel', ({ target }) => resolve(target.type), true);
    });
  });
  await me.click('tab-history', 'history-menu', 'menu-1');
  assert.equal(await me.driver.executeScript(() => window.dismissed), 'file');
});

webkitTest('a screen that did not arrive opens after Try again', async (me, { url, folder }) => {
  const assets = join(folder, 'assets');
  const script = join(
    assets,
    (await readdir(assets)).find((name) => name.startsWith('SetupScreen')),
  );
  await rename(script, `${script}-away`);
  await me.driver.get(url);
  await me.click('new-game');
  await me.reads('try-again', 'Try again');

  await rename(`${script}-away`, script);
  await me.click('try-again', 'new-game', 'start');
  await me.reads('total-0', '0');
});
