/**
 * Visits to a host while one build of the site is being replaced by another.
 */

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, readdir, rename, rm, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { openTab, phoneOnHost, scratch, storedOffline } from './support/host.mjs';
import { games, holding } from './support/phoneTest.mjs';
import scorekeeper from './support/scorekeeper.mjs';

// A version is known by its folder of assets, so the two builds share no script.
const OLD = 'assets';
const NEXT = 'next-assets';

const nextSite = join(scratch, 'next');
execFileSync('npm', ['run', 'build:web', '--', '--outDir', nextSite, '--assetsDir', NEXT], {
  env: { ...process.env, NODE_ENV: 'production' },
  stdio: 'pipe',
});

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

/** Opens the site and closes it again. `phone` is a tab that rests on the host's other page. */
async function visit({ url }, phone) {
  const tab = await openTab(phone, url);
  await tab.evaluate(considerWorker);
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
  const script = await me.page.locator('script[type=module]').getAttribute('src');
  assert.equal(script.split('/')[1], version);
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
    const newcomers = [];
    for (const part of order.slice(0, -1)) {
      await upload(host, part);
      await visit(host, phone);
      await assertInstalled(host, phone, OLD);

      newcomers.push(await restOnOtherPage(host, await host.browser.newPhone(AFTER_ONE_ROUND)));
      await visit(host, newcomers.at(-1));
    }

    await makeWhole(host);
    for (const visitor of [phone, ...newcomers]) {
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
