/**
 * The built site as a phone's browser meets it: installing, offline, updates, storage, the screen.
 */

import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { chromium } from 'playwright-core';
import { launchOptions, PHONE, serve } from './support/browser.mjs';
import eventually from './support/eventually.mjs';
import {
  isSamePage,
  makeHost,
  markPage,
  openTab,
  phoneOnHost,
  scratch,
  storedOffline,
} from './support/host.mjs';
import makeUnsavedBid from './support/makeUnsavedBid.mjs';
import { games, holding, phoneTest } from './support/phoneTest.mjs';
import scorekeeper from './support/scorekeeper.mjs';

const { PLAIN_HAND, newGame } = games;

/** A browser with a profile on disk, which private windows lack. */
async function phoneWithProfile(t, preferences = {}) {
  const profile = await mkdtemp(join(scratch, 'profile-'));
  await mkdir(join(profile, 'Default'));
  await writeFile(join(profile, 'Default', 'Preferences'), JSON.stringify(preferences));
  const server = await serve(await makeHost());
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions({ isWhole: true }),
    viewport: PHONE,
    hasTouch: true,
  });
  t.after(() => context.close().then(server.close));
  return { page: await context.newPage(), url: `${server.url}spades/` };
}

test('the site can be installed from a sub-folder', async (t) => {
  const { page, url } = await phoneWithProfile(t);
  await page.goto(url);
  await storedOffline(page);
  const session = await page.context().newCDPSession(page);
  assert.deepEqual(await session.send('Page.getInstallabilityErrors'), {
    installabilityErrors: [],
  });
  const { manifest } = await session.send('Page.getAppManifest');
  assert.deepEqual([manifest.startUrl, manifest.scope], [url, url]);
  const appleIconWidth = await page.evaluate(async () => {
    const response = await fetch(document.querySelector('[rel=apple-touch-icon]').href);
    return (await createImageBitmap(await response.blob())).width;
  });
  assert.equal(appleIconWidth, 180);
});

test('with the server stopped, a reload plays a round and every file is at hand', async (t) => {
  const { browser, page, folder, me } = await phoneOnHost(t);
  await storedOffline(page);
  await browser.stopServer();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await me.start();
  await me.play(...PLAIN_HAND);
  await me.seesEach('total', [71, 50]);

  const files = await readdir(join(folder, 'assets'));
  const served = await page.evaluate(
    (names) =>
      Promise.all(
        names.map((name) =>
          fetch(`assets/${name}`).then(
            ({ ok }) => ok && name,
            () => false,
          ),
        ),
      ),
    files,
  );
  assert.deepEqual(served, files);
});

test('only our own keys reload the app', async (t) => {
  const { browser, page, me } = await phoneOnHost(t);
  await me.press('New Game');
  await me.byId('name-0').fill('Maya');
  const other = await openTab(page, `${browser.url}other.html`);
  await other.evaluate(() =>
    ['theme', 'gamesPlayed', 'my/games'].forEach((key) => localStorage.setItem(key, '1')),
  );
  await page.waitForFunction(() => localStorage.getItem('my/games'));
  await page.waitForTimeout(500);
  assert.equal(await me.byId('name-0').inputValue(), 'Maya');

  for (const write of [() => localStorage.setItem('templates', '[]'), () => localStorage.clear()]) {
    await Promise.all([page.waitForEvent('load'), other.evaluate(write)]);
    await me.button('New Game').waitFor();
  }
});

phoneTest('a second tab takes up the first one’s round', holding(newGame()), async (me) => {
  await me.bid(PLAIN_HAND[0]);
  await me.count(PLAIN_HAND[1]);
  const second = scorekeeper(await openTab(me.page, me.page.url()));
  await second.button('Enter Tricks').waitFor();
  await me.press('Finalize');
  await second.button('Enter Bids').waitFor();
  await me.page.close();
  await second.seesEach('total', [71, 50]);
  await second.play(...PLAIN_HAND);
  await second.seesEach('total', [142, 100]);
});

test('a tab out of the back/forward cache reloads only if its game has moved on', async (t) => {
  const withCache = { isWhole: true, ignoreDefaultArgs: ['--disable-back-forward-cache'] };
  const { browser, page, url, me } = await phoneOnHost(t, holding(newGame()), withCache);
  await storedOffline(page);
  // Playwright loses track of a restored page, so the page is asked directly.
  const session = await page.context().newCDPSession(page);
  const ask = async (expression) =>
    (await session.send('Runtime.evaluate', { expression })).result.value;
  const comesTo = (expression, value) =>
    eventually(async () => assert.equal(await ask(expression), value));
  async function awayAndBack(meanwhile) {
    await ask(`location.href = '${browser.url}other.html'`);
    await comesTo('document.title', 'Other');
    await meanwhile();
    await ask('history.back()');
    await comesTo('document.title', 'Spades Score');
  }

  await me.button('Enter Bids').waitFor();
  await markPage(page);
  await awayAndBack(() => {});
  // A page that is about to reload is inert.
  assert.equal(await ask('window.isMarked && !document.body.inert'), true);
  await awayAndBack(async () => scorekeeper(await openTab(page, url)).play(...PLAIN_HAND));
  await comesTo('document.querySelector("[data-testid=total-0]").textContent', '71');
});

test('with site data blocked, the page says so and how to allow it', async (t) => {
  const blockAll = { profile: { default_content_setting_values: { cookies: 2 } } };
  const { page, url } = await phoneWithProfile(t, blockAll);
  const errors = [];
  page.on('pageerror', ({ message }) => errors.push(message));
  await page.goto(url);
  const me = scorekeeper(page);
  await me.sees('Site data is blocked');
  await me.sees(/Allow cookies and site data for this site/);
  await Promise.all([page.waitForEvent('load'), me.press('Reload')]);
  assert.deepEqual(errors, []);
});

phoneTest('the site asks for persistent storage once a game exists', {}, async (me) => {
  const { page } = me;
  await page.addInitScript(() => {
    window.timesAsked = 0;
    navigator.storage.persist = async () => {
      window.timesAsked += 1;
    };
  });
  await page.reload();
  await me.press('New Game');
  await me.button('Start').waitFor();
  assert.equal(await page.evaluate(() => window.timesAsked), 0);
  await me.press('Start');
  await me.play(...PLAIN_HAND);
  assert.equal(await page.evaluate(() => window.timesAsked), 1);
  await page.reload();
  await page.waitForFunction(() => window.timesAsked === 1);
});

/** Runs `leave`, and answers the browser's question with Stay. */
async function stayDespite(page, leave) {
  await markPage(page);
  const answered = page.waitForEvent('dialog').then(async (question) => {
    await question.dismiss();
    return question.type();
  });
  await leave();
  assert.equal(await answered, 'beforeunload');
  assert.ok(await isSamePage(page));
}

phoneTest(
  'the browser asks before leaving only while a change is not saved',
  holding(newGame()),
  async (me) => {
    const { page } = me;
    const freeStorage = await makeUnsavedBid(me);
    await stayDespite(page, () => page.evaluate(() => window.location.reload()));
    await stayDespite(page, () => page.close({ runBeforeUnload: true }));

    await freeStorage();
    await me.tap('plus-0');
    await me.byId('not-saved').waitFor({ state: 'detached' });
    page.on('dialog', (question) => question.dismiss());
    await page.reload();
    await me.press('Enter Bids');
    await me.seesEach('value', [2]);
  },
);

phoneTest(
  'a tab that stays for its unsaved change, when another writes, still works',
  holding(newGame()),
  async (me) => {
    await makeUnsavedBid(me);
    const other = await openTab(me.page, me.page.url());
    await stayDespite(me.page, () => other.evaluate(() => localStorage.removeItem('games')));
    await me.tap('plus-0');
    await me.seesEach('value', [2]);
  },
);

phoneTest('the site turns with the phone, and a form stays above the keyboard', {}, async (me) => {
  const { page } = me;
  const { manifest } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  assert.equal(manifest.orientation, 'DEFAULT');
  assert.match(
    await page.locator('meta[name=viewport]').getAttribute('content'),
    /interactive-widget=resizes-content/,
  );

  await me.press('New Game');
  await me.byId('target-score').fill('300');
  async function keepsInSight(viewport, ...testIds) {
    await page.setViewportSize(viewport);
    for (const testId of testIds)
      await page.waitForFunction(
        (control) => {
          const { x, width, bottom } = control.getBoundingClientRect();
          return control.contains(document.elementFromPoint(x + width / 2, bottom - 1));
        },
        await me.byId(testId).elementHandle(),
      );
  }
  const sideways = { width: PHONE.height, height: PHONE.width };
  await keepsInSight(sideways, 'target-score', 'start');
  // No keyboard opens here. With that setting, one shortens the page like this.
  await keepsInSight({ ...sideways, height: 130 }, 'target-score');
  await keepsInSight({ ...PHONE, height: 340 }, 'target-score', 'start');
  assert.equal(await me.byId('target-score').inputValue(), '300');
});

phoneTest(
  'the screen stays awake in a game, also after the page was hidden',
  { permissions: ['screen-wake-lock'] },
  async (me) => {
    const { page } = me;
    await page.addInitScript(() => {
      const request = navigator.wakeLock.request.bind(navigator.wakeLock);
      window.locks = [];
      navigator.wakeLock.request = async (type) => {
        const lock = await request(type);
        window.locks.push(lock);
        return lock;
      };
    });
    await page.reload();
    const holds = (count) =>
      page.waitForFunction(
        (wanted) => window.locks.filter(({ released }) => !released).length === wanted,
        count,
      );

    await me.start();
    await holds(1);
    await me.press('Enter Bids');
    await holds(1);
    // A headless page cannot be hidden, so this does what hiding and showing it would.
    await page.evaluate(async () => {
      await Promise.all(window.locks.map((lock) => lock.release()));
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await holds(1);
    await me.press('Back');
    await me.press('Back');
    await holds(0);
  },
);
