import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startBrowser } from './browser.mjs';
import scorekeeper from './scorekeeper.mjs';
import importSource from './source.mjs';

export const games = await importSource('__tests__/support/games.js');

const browser = await startBrowser();
after(() => browser.stop());

/** A test on a fresh phone. It also fails on any page error, or a request that leaves the site. */
export function phoneTest(name, options, run) {
  test(name, async () => {
    // Storing the site is a fifth of a test's work, and has its own tests.
    const page = await browser.newPhone({ serviceWorkers: 'block', ...options });
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on(
      'request',
      (request) => !request.url().startsWith(browser.url) && problems.push(request.url()),
    );
    try {
      await page.goto(browser.url);
      await run(scorekeeper(page));
      assert.deepEqual(problems, []);
    } finally {
      await page.context().close();
    }
  });
}

export const holding = (...stored) => ({ stored: games.storedWith(stored) });

export const pastGames = (count) =>
  Array.from({ length: count }, () =>
    games.play(games.newGame({ targetScore: 100 }), games.BIG_HAND),
  );
