/**
 * Walks every screen in each table shape, with the widest names and totals. Each is checked for
 * layout at three sizes, and by axe-core. Set SHOTS_DIR to keep a screenshot of each.
 */

import assert from 'node:assert/strict';
import axe from 'axe-core';
import { PHONE } from './support/browser.mjs';
import layoutProblems from './support/layoutProblems.mjs';
import { games, phoneTest } from './support/phoneTest.mjs';

const SIZES = [{ width: 360, height: 640 }, { width: 820, height: 1180 }, PHONE];

const LONG_NAMES = [
  'WWWWWWWWWWWWWWWWWWWW', 'Maximiliana Wolfgang', 'Bartholomew-Johansen', 'Åsa 李雷 Østergaard 🃏!', 'Christopher Montague', 'Wilhelmina Featherby',
];
const LONG_TEAMS = ['MMMMMMMMMMMMMMMMMMMM', 'The Sandbagging Aces', 'Wednesday Night Club'];

const TABLES = [
  ['2 teams', 'light', ['2 teams']],
  ['3 teams', 'dark', ['3 teams']],
  ['2 players', 'dark', ['Individual', '2 players']],
  ['3 players', 'light', ['Individual', '3 players']],
  ['4 players', 'light', ['Individual', '4 players']],
];

async function axeProblems(page) {
  if (!await page.evaluate(() => 'axe' in window)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
}

for (const [shape, colorScheme, choices] of TABLES) {
  phoneTest(`every screen with ${shape}, ${colorScheme}`, { colorScheme }, async (me) => {
    const { page } = me;
    const { playerNames, teamNames } = games.SHAPES[shape];
    const perSeat = (first, second, rest) => playerNames.map((_, seat) => [first, second][seat] ?? rest);
    const problems = [];

    async function check(screen) {
      await page.waitForTimeout(200);
      for (const size of SIZES) {
        await page.setViewportSize(size);
        await page.waitForTimeout(60);
        const found = await page.evaluate(layoutProblems);
        problems.push(...found.map((problem) => `${screen} at ${size.width}: ${problem}`));
        if (process.env.SHOTS_DIR) {
          await page.screenshot({ path: `${process.env.SHOTS_DIR}/${shape}-${size.width}-${screen}.png` });
        }
      }
      problems.push(...(await axeProblems(page)).map((problem) => `${screen}: ${problem}`));
    }

    async function visitMenuItem(item, screen) {
      await me.menu(item);
      await check(screen);
      await me.press('Back');
    }

    await check('games-empty');
    await me.press('New Game');
    for (const choice of choices) await me.choose(choice);
    for (const seat of playerNames.keys()) await me.byId(`name-${seat}`).fill(LONG_NAMES[seat]);
    for (const team of teamNames.keys()) await me.byId(`team-name-${team}`).fill(LONG_TEAMS[team]);
    await me.byId('blind-nil-value').fill('1001');
    await check('setup');
    await me.byId('blind-nil-value').fill('1000');
    await me.press('Save as template');
    await me.byId('template-name').fill('W'.repeat(30));
    await check('template-name');
    await me.answer('Save');
    await me.press('Load template');
    await check('load-template');
    await me.answer(/^W{30}/);
    await me.press('Start');
    await visitMenuItem('Update Rules', 'update-rules');

    await me.press('Enter Bids');
    await check('bids-empty');
    await me.fillRows(perSeat('blindNil', 13, 0));
    await check('bids');
    await me.press('Save bids');
    await me.count(perSeat(12, 1, 0));
    await check('tricks');
    await me.press('Finalize');
    await me.play(perSeat(13, 'nil', 1), perSeat(6, 7, 0));
    await me.bid(perSeat(1, 'blindNil', 1));
    await check('live');

    await me.tap('round-1');
    await check('breakdown');
    await me.answer('Correct round');
    await check('correct');
    await me.press('Back');
    await me.tap('game-menu');
    await check('menu');
    await me.answer('Close');
    await visitMenuItem('Edit Names', 'edit-names');
    await visitMenuItem('View Rules', 'view-rules');
    await visitMenuItem('Update Rules', 'locked');
    await me.menu('End Game');
    await check('end-game');
    await me.answer('Cancel');
    await me.press('Back');
    await check('games');
    await me.tap('active-game');

    await me.count(perSeat(13, 0, 0));
    await me.press('Finalize');
    await me.sees('Game Over');
    await check('game-over');
    await me.press('Back to Games');
    await me.openTab('History');
    await check('history');
    await me.tap('history-0');
    await check('past-game');
    await me.press('Back');
    await me.openTab('Templates');
    await check('templates');
    await me.press('Edit');
    await check('template-editor');

    assert.deepEqual(problems, []);
  });
}
