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

async function showIn(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(60);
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

export default async function auditScreen(page, screen) {
  const problems = [];
  const report = (where, found) =>
    problems.push(...found.map((problem) => `${screen}, ${where}: ${problem}`));
  await page.waitForTimeout(200);
  for (const { name, viewport, isAxed } of VIEWS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(60);
    report(name, await page.evaluate(layoutProblems));
    await keepScreenshots(page, `${screen}-${name}`);
    if (isAxed) report(name, await axeProblems(page));
  }
  await showIn(page, 'dark');
  report('dark', await axeProblems(page, { runOnly: ['color-contrast'] }));
  await showIn(page, 'light');
  return problems;
}
