/**
 * A tour of screens on each platform. `check(name)` lays out the screen that is up in every window,
 * at each text size. With PICTURES_DIR set, it also keeps pictures of them there.
 */

import assert from 'node:assert/strict';
import { after } from 'node:test';
import phoneTest from '../support/phoneTest.mjs';
import { topModal, visibleViews } from '../support/screen.mjs';
import { drawWindow, sheetOf } from './picture.mjs';
import problemsOf from './problems.mjs';
import { TYPED } from './tables.mjs';
import { WINDOW_NAMES } from './windows.mjs';

const TEXT_SIZES = [2, 1];
const { PICTURES_DIR } = process.env;

async function startCamera() {
  const { chromium } = await import('playwright-core');
  const { launchOptions } = await import('../../e2e/support/browser.mjs');
  const browser = await chromium.launch(launchOptions());
  after(() => browser.close());
  return async (name, svg) => {
    const page = await browser.newPage();
    await page.setContent(svg);
    const path = `${PICTURES_DIR}/${name.replace(/\W+/g, '-')}.png`;
    await page.locator('body > svg').screenshot({ path });
    await page.close();
  };
}

const keepPicture = PICTURES_DIR && (await startCamera());

export default function layoutTest(title, tour, options) {
  async function scenario(phone) {
    const windowsByProblem = new Map();

    async function check(screen) {
      const before = phone.laidOut().window;
      for (const size of TEXT_SIZES) {
        const drawn = [];
        for (const name of WINDOW_NAMES) {
          await phone.turn(name, size);
          const { tree, window } = phone.laidOut();
          for (const problem of new Set(problemsOf(visibleViews(tree), window, TYPED))) {
            const line = `${screen}: ${problem}`;
            windowsByProblem.set(line, [...(windowsByProblem.get(line) ?? []), `${name} ${size}×`]);
          }
          if (keepPicture) drawn.push(drawWindow([tree, topModal(tree)].filter(Boolean), window));
        }
        if (keepPicture)
          await keepPicture(`${title} ${screen} ${phone.platform} ${size}x`, sheetOf(drawn));
      }
      await phone.turn(before.name, before.fontScale);
    }

    await tour(phone, check);
    const problems = [...windowsByProblem].map(([line, where]) => `${line} (${where.join(', ')})`);
    assert.ok(problems.length === 0, problems.join('\n'));
  }

  phoneTest(title, scenario, options);
}
