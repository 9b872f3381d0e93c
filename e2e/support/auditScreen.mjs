/**
 * Checks the screen that is up: its layout at three sizes and with the largest text, and axe-core
 * in light and dark. Set SHOTS_DIR to keep a screenshot of each view.
 */

import axe from 'axe-core';
import { PHONE, SMALL_PHONE } from './browser.mjs';
import layoutProblems from './layoutProblems.mjs';
import scaleText from './scaleText.mjs';

const SCHEMES = ['dark', 'light'];
const LARGEST_TEXT = 3;

const VIEWS = [
  { name: 'small', viewport: SMALL_PHONE },
  { name: 'large-text', viewport: SMALL_PHONE, textScale: LARGEST_TEXT },
  { name: 'tablet', viewport: { width: 820, height: 1180 } },
  { name: 'phone', viewport: PHONE },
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
  for (const { name, viewport, textScale = 1 } of VIEWS) {
    await page.setViewportSize(viewport);
    await page.evaluate(scaleText, textScale);
    await page.waitForTimeout(60);
    report(name, await page.evaluate(layoutProblems));
    await keepScreenshots(page, `${screen}-${name}`);
  }
  for (const colorScheme of SCHEMES) {
    await showIn(page, colorScheme);
    report(
      colorScheme,
      await axeProblems(page, colorScheme === 'dark' && { runOnly: ['color-contrast'] }),
    );
  }
  return problems;
}
