/**
 * A static host whose files a test may change.
 */

import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { BUILT_SITE, startBrowser } from './browser.mjs';
import scorekeeper from './scorekeeper.mjs';

export const scratch = await mkdtemp(join(tmpdir(), 'spades-site-'));
after(() => rm(scratch, { recursive: true }));

/** A host with the site in its folder `spades`, and another page beside it. */
export async function makeHost() {
  const root = await mkdtemp(join(scratch, 'host-'));
  await cp(BUILT_SITE, join(root, 'spades'), { recursive: true });
  await writeFile(join(root, 'other.html'), '<!doctype html><title>Other</title>');
  return root;
}

export async function phoneOnHost(t, options, launch) {
  const root = await makeHost();
  const browser = await startBrowser(root, launch);
  t.after(() => browser.stop());
  const page = await browser.newPhone(options);
  const url = `${browser.url}spades/`;
  await page.goto(url);
  return { browser, page, url, folder: join(root, 'spades'), me: scorekeeper(page) };
}

export async function openTab(page, url) {
  const tab = await page.context().newPage();
  await tab.goto(url);
  return tab;
}

export const storedOffline = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
export const markPage = (page) =>
  page.evaluate(() => {
    window.isMarked = true;
  });
export const isSamePage = (page) => page.evaluate(() => window.isMarked === true);
