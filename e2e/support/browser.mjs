/**
 * Chromium as a touch phone, on the built site served from localhost.
 */

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';
import { preview } from 'vite';
import { PATIENCE_MS } from './eventually.mjs';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };
export const SIDEWAYS_PHONE = { width: 844, height: 390 };
export const SIDEWAYS_TABLET = { width: 1180, height: 820 };

export const BUILT_SITE =
  process.env.SITE_DIR ?? fileURLToPath(new URL('../../dist/web', import.meta.url));

const CHROMIUM_FLAGS = [
  '--disable-quic',
  // As on a phone, a letter's width is not rounded to whole pixels.
  '--font-render-hinting=none',
  // Nothing but localhost is reached, whichever site is served.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

const WHOLE_BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(names) {
  const folders = process.env.PATH.split(delimiter);
  const onPath = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

/**
 * The headless shell takes half the processor time, since it draws no window of its own. It has no
 * settings and no back/forward cache: a browser that `isWhole` does.
 */
export const launchOptions = ({ isWhole = false, ...options } = {}) => ({
  executablePath: findChromium([
    ...(isWhole ? [] : ['chromium-headless-shell']),
    ...WHOLE_BROWSERS,
  ]),
  args: CHROMIUM_FLAGS,
  ...options,
});

export async function serve(site = BUILT_SITE) {
  if (!existsSync(site)) throw new Error(`${site} is missing. Run "npm run build:web" first.`);
  const server = await preview({
    configFile: false,
    build: { outDir: site },
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}

const keyCountOf = ({ origins }) => origins.flatMap((origin) => origin.localStorage).length;

/** On a busy machine, Playwright can close the page that fills the storage before all is in. */
async function seededContext(browser, options, triesLeft = 5) {
  const context = await browser.newContext(options);
  const wanted = keyCountOf(options.storageState);
  if (wanted === 0 || keyCountOf(await context.storageState()) === wanted) return context;
  await context.close();
  if (triesLeft === 0) throw new Error('The browser did not take the stored data.');
  return seededContext(browser, options, triesLeft - 1);
}

export async function startBrowser(site = BUILT_SITE, launch = {}) {
  const server = await serve(site);
  const { url } = server;
  const browser = await chromium.launch(launchOptions(launch));

  return {
    url,
    newSession: () => browser.newBrowserCDPSession(),
    stopServer: server.close,

    /** A blank page on a phone whose storage holds `stored`, an object of key to text. */
    async newPhone({ stored = {}, viewport = PHONE, ...options } = {}) {
      const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
      const context = await seededContext(browser, {
        viewport,
        hasTouch: true,
        isMobile: true,
        storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
        ...options,
      });
      context.setDefaultTimeout(PATIENCE_MS);
      return context.newPage();
    },

    async stop() {
      await browser.close();
      await server.close();
    },
  };
}
