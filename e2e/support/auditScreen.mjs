/**
 * Checks the screen that is up: its layout on phones and tablets, upright and sideways, and
 * axe-core in light and dark. Set SHOTS_DIR to keep a screenshot of each view.
 */

import axe from 'axe-core';
import { PHONE, SIDEWAYS_PHONE, SIDEWAYS_TABLET, SMALL_PHONE } from './browser.mjs';
import layoutProblems from './layoutProblems.mjs';

const SCHEMES = ['dark', 'light'];

const VIEWS = [
  { name: 'small', viewport: SMALL_PHONE },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, isAxed: true },
  { name: 'tablet-sideways', viewport: SIDEWAYS_TABLET },
  { name: 'small-sideways', viewport: { width: 640, height: 360 } },
  { name: 'sideways', viewport: SIDEWAYS_PHONE, isAxed: true },
  { name: 'phone', isAxed: true, viewport: PHONE },
];

/** Runs in the page, and ends after three frames in a row that changed nothing. */
async function comeToRest() {
  let stillFrames = 0;
  const observer = new MutationObserver(() => {
    stillFrames = 0;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (; stillFrames < 3; stillFrames += 1) await new Promise(requestAnimationFrame);
  observer.disconnect();
}

async function showIn(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(comeToRest);
}

async function keepScreenshots(page, name) {
  for (const colorScheme of process.env.SHOTS_DIR ? SCHEMES : []) {
    await showIn(page, colorScheme);
    await page.screenshot({ path: `${process.env.SHOTS_DIR}/${name}-${colorScheme}.png` });
  }
}

async function axeProblems(page, options) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate((all) => window.axe.run(all), {
    resultTypes: ['violations'],
    ...options,
  });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
}

/** A screen that `isRepeat` was audited at another table, so axe-core sees it in one size only. */
export default async function auditScreen(page, screen, { isRepeat = false } = {}) {
  const problems = [];
  const report = (where, found) =>
    problems.push(...found.map((problem) => `${screen}, ${where}: ${problem}`));
  for (const { name, viewport, isAxed } of VIEWS) {
    await page.setViewportSize(viewport);
    await page.evaluate(comeToRest);
    report(name, await page.evaluate(layoutProblems));
    await keepScreenshots(page, `${screen}-${name}`);
    if (isRepeat ? viewport === PHONE : isAxed) report(name, await axeProblems(page));
  }
  await showIn(page, 'dark');
  report('dark', await axeProblems(page, { runOnly: ['color-contrast'] }));
  await showIn(page, 'light');
  return problems;
}
