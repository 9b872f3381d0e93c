/**
 * Visits to a host that cannot be reached, or on which one build is being replaced by another.
 */

import assert from 'node:assert/strict';
import { cp, readdir, rename, rm, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import auditScreen from './support/auditScreen.mjs';
import { isSamePage, markPage, openTab, phoneOnHost, storedOffline } from './support/host.mjs';
import makeUnsavedBid from './support/makeUnsavedBid.mjs';
import { NEXT, nextSite, OLD } from './support/nextVersion.mjs';
import { games, holding } from './support/phoneTest.mjs';
import scorekeeper from './support/scorekeeper.mjs';

const AFTER_ONE_ROUND = holding(games.play(games.newGame(), games.PLAIN_HAND));

const ordersOf = (parts) =>
  parts.length === 0
    ? [[]]
    : parts.flatMap((first, at) =>
        ordersOf(parts.toSpliced(at, 1)).map((rest) => [first, ...rest]),
      );

const upload = ({ folder }, part) =>
  cp(join(nextSite, part), join(folder, part), { recursive: true });

async function makeWhole(host) {
  await upload(host, '.');
  await rm(join(host.folder, OLD), { recursive: true });
}

/** Runs in the page, and ends once the host's worker has been installed or turned down. */
async function considerWorker() {
  const ended = ({ installing }) =>
    installing &&
    new Promise((resolve) => {
      installing.addEventListener('statechange', resolve);
    });
  const registration = await navigator.serviceWorker.register('sw.js');
  await ended(registration);
  if (navigator.serviceWorker.controller) await ended(await registration.update());
}

const versionIn = async (tab) =>
  (await tab.locator('script[type=module]').getAttribute('src')).split('/')[1];

/** Opens the site and closes it again. `phone` is a tab that rests on the host's other page. */
async function visit({ url }, phone, meanwhile = (tab) => tab.evaluate(considerWorker)) {
  const tab = await openTab(phone, url);
  await meanwhile(tab);
  await tab.close();
  const registration = await phone.evaluateHandle(
    (scope) => navigator.serviceWorker.getRegistration(scope),
    url,
  );
  await phone.waitForFunction(
    (found) => !found?.waiting && found?.active?.state !== 'activating',
    registration,
  );
}

/** With the host emptied, the phone must open `version` with its game, and go on to the bids. */
async function assertInstalled({ url, folder }, phone, version) {
  await rename(folder, `${folder}-away`);
  const me = scorekeeper(await openTab(phone, url));
  await me.seesEach('total', [71, 50]);
  await me.press('Enter Bids');
  await me.byId('plus-0').waitFor();
  assert.equal(await versionIn(me.page), version);
  await me.page.close();
  await rename(`${folder}-away`, folder);
}

async function restOnOtherPage({ browser }, phone) {
  await phone.goto(`${browser.url}other.html`);
  return phone;
}

async function installOldVersion(t) {
  const host = await phoneOnHost(t, AFTER_ONE_ROUND);
  await storedOffline(host.page);
  return { host, phone: await restOnOtherPage(host, host.page) };
}

for (const order of ordersOf(['index.html', 'sw.js', NEXT])) {
  test(`a version is installed whole or not at all: ${order.join(', then ')}`, async (t) => {
    const { host, phone } = await installOldVersion(t);
    const newcomer = await restOnOtherPage(host, await host.browser.newPhone(AFTER_ONE_ROUND));
    for (const part of order.slice(0, -1)) {
      await upload(host, part);
      await visit(host, phone);
      await assertInstalled(host, phone, OLD);
      await visit(host, newcomer);
    }

    await makeWhole(host);
    for (const visitor of [phone, newcomer]) {
      await visit(host, visitor);
      await assertInstalled(host, visitor, NEXT);
    }
  });
}

test('a version is not installed while one of its files is half written', async (t) => {
  const { host, phone } = await installOldVersion(t);
  await upload(host, NEXT);
  const script = (await readdir(join(nextSite, NEXT))).find((name) => /^index.*js$/.test(name));
  await truncate(join(host.folder, NEXT, script), 1000);
  await upload(host, 'index.html');
  await upload(host, 'sw.js');
  await visit(host, phone);
  await assertInstalled(host, phone, OLD);

  await makeWhole(host);
  await visit(host, phone);
  await assertInstalled(host, phone, NEXT);
});

test('a host that was emptied, and has only the new worker, leaves the old version', async (t) => {
  const { host, phone } = await installOldVersion(t);
  await rm(host.folder, { recursive: true });
  await upload(host, 'sw.js');
  await visit(host, phone);
  await assertInstalled(host, phone, OLD);
});

test('an update that is not taken waits for the next launch', async (t) => {
  const { host, phone } = await installOldVersion(t);
  await makeWhole(host);
  await visit(host, phone, async (tab) => {
    await markPage(tab);
    await tab.evaluate(considerWorker);
    await scorekeeper(tab).play(...games.PLAIN_HAND);
    assert.ok(await isSamePage(tab));
    await tab.reload();
    assert.equal(await versionIn(tab), OLD);
  });
  const relaunched = await openTab(phone, host.url);
  assert.equal(await versionIn(relaunched), NEXT);
  await scorekeeper(relaunched).seesEach('total', [142, 100]);
});

// Chromium can leave a worker that was busy 30 s to fall idle.
const reloadBy = (me, label) =>
  Promise.all([me.page.waitForEvent('load', { timeout: 60000 }), me.press(label)]);

// A worker gives way only when it is idle, and a launch goes on fetching screens.
const allLoaded = (page) =>
  page.waitForFunction(() => {
    const fetched = performance.getEntriesByType('resource');
    const isQuiet = fetched.every(({ responseEnd }) => performance.now() > responseEnd + 1500);
    return isQuiet && fetched.some(({ name }) => name.includes('AppInfoScreen'));
  });

/** The old version's first visit, on Live Game, after a return from another app has found the next. */
async function withUpdateWaiting(t) {
  const host = await phoneOnHost(t, AFTER_ONE_ROUND);
  await storedOffline(host.page);
  await markPage(host.page);
  await makeWhole(host);
  await host.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await host.page.getByTestId('update-offer').waitFor({ state: 'attached' });
  return host;
}

test('Games offers the waiting update, and one tap takes it', async (t) => {
  const { me, page } = await withUpdateWaiting(t);
  await me.play(...games.PLAIN_HAND);
  await me.press('Back');
  await me.sees(/A new version is ready/);
  assert.deepEqual(await auditScreen(page, 'update-offer'), []);
  assert.ok(await isSamePage(page));

  await reloadBy(me, 'Update');
  assert.equal(await versionIn(page), NEXT);
  await me.seesEach('total', [142, 100]);
  await me.press('Back');
  await me.button('New Game').waitFor();
  assert.equal(await me.byId('update-offer').count(), 0);
});

test('an update that one tab takes reloads no other, which can still take it', async (t) => {
  const { me, page, url } = await withUpdateWaiting(t);
  const other = scorekeeper(await openTab(page, url));
  await other.press('Back');
  await other.button('Update').waitFor();
  await markPage(other.page);
  await allLoaded(other.page);
  await me.press('Back');
  await reloadBy(me, 'Update');
  await me.seesEach('total', [71, 50]);

  await other.press('New Game');
  await other.button('Start').waitFor();
  await other.press('Back');
  assert.ok(await isSamePage(other.page));
  await reloadBy(other, 'Update');
  assert.equal(await versionIn(other.page), NEXT);
});

test('an update cannot be taken while a change is not saved', async (t) => {
  const { me, page } = await withUpdateWaiting(t);
  const freeStorage = await makeUnsavedBid(me);
  await me.press('Back');
  await me.press('Back');
  await me.sees(/Your changes must be saved first/);
  assert.ok(await me.button('Update').isDisabled());

  await freeStorage();
  await reloadBy(me, 'Update');
  assert.equal(await versionIn(page), NEXT);
  await me.press('Enter Bids');
  await me.seesEach('value', [1]);
});

/** A first visit, with `mishap` run just as it asks for Setup's script. */
async function interruptedFirstVisit(t, options, mishap) {
  const host = await phoneOnHost(t);
  // Its worker has stored nothing yet.
  const page = await host.browser.newPhone({ ...options, serviceWorkers: 'block' });
  const held = new Promise((resolve) => {
    page.route('**/SetupScreen-*.js', resolve, { times: 1 });
  });
  await page.goto(host.url);
  const request = await held;
  await mishap({ ...host, page, request });
  return scorekeeper(page);
}

async function loseConnection({ page, request }) {
  await page.context().setOffline(true);
  await request.abort('internetdisconnected');
}

async function replaceSite(host) {
  await makeWhole(host);
  await host.request.continue();
}

test('a screen lost with the connection says so, and opens once the site can be reached', async (t) => {
  const me = await interruptedFirstVisit(t, {}, loseConnection);
  await me.press('New Game');
  await me.sees('Part of the app did not load');
  assert.deepEqual(await auditScreen(me.page, 'not-loaded'), []);
  await markPage(me.page);
  await me.press('Try again');
  await me.sees(/The site cannot be reached/);
  assert.ok(await isSamePage(me.page));

  await me.page.context().setOffline(false);
  await reloadBy(me, 'Try again');
  await me.start();
  await me.seesEach('total', [0, 0]);
});

test('a screen lost to an update opens from the new version', async (t) => {
  const me = await interruptedFirstVisit(t, {}, replaceSite);
  await me.press('New Game');
  await me.sees(/the site may have been updated/);
  await reloadBy(me, 'Try again');
  await me.start();
  await me.seesEach('total', [0, 0]);
});

test('a lost screen leaves the game playable, and an unsaved change is not dropped unasked', async (t) => {
  const me = await interruptedFirstVisit(t, AFTER_ONE_ROUND, loseConnection);
  const freeStorage = await makeUnsavedBid(me);
  await me.press('Back');
  await me.press('Back');
  await me.press('New Game');
  await me.press('Back to Games');
  await me.sees('Not saved');
  await me.press('New Game');
  await me.button('Discard and try again').waitFor();
  assert.equal(await me.button('Try again').count(), 0);
  assert.deepEqual(await auditScreen(me.page, 'not-loaded-unsaved'), []);

  await me.page.context().setOffline(false);
  await freeStorage();
  await reloadBy(me, 'Try again');
  await me.press('Enter Bids');
  await me.seesEach('value', [1]);
});
