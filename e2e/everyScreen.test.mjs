/**
 * Walks every screen in each table shape, with the widest names and totals, and audits each.
 */

import assert from 'node:assert/strict';
import auditScreen from './support/auditScreen.mjs';
import { LONG_NAMES, LONG_NOTE, LONG_TEAMS, LONG_TEMPLATE_NAME } from './support/longText.mjs';
import { games, phoneTest } from './support/phoneTest.mjs';

const TABLES = [
  ['2 teams', ['2 teams']],
  ['3 teams', ['3 teams']],
  ['2 players', ['Individual', '2 players']],
  ['3 players', ['Individual', '3 players']],
  ['4 players', ['Individual', '4 players']],
];

const ALIKE_IN_EVERY_SHAPE = [
  'games-empty',
  'template-name',
  'update-rules',
  'menu',
  'view-rules',
  'locked',
  'end-game',
  'past-menu',
];

for (const [shape, choices] of TABLES) {
  phoneTest(`every screen with ${shape}`, {}, async (me) => {
    const { playerNames, teamNames } = games.SHAPES[shape];
    const perSeat = (first, second, rest) =>
      playerNames.map((_, seat) => [first, second][seat] ?? rest);
    const problems = [];
    const check = async (screen) => {
      const isRepeat = shape !== TABLES[0][0];
      if (isRepeat && ALIKE_IN_EVERY_SHAPE.includes(screen)) return;
      problems.push(...(await auditScreen(me.page, `${shape}-${screen}`, { isRepeat })));
    };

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
    await me.byId('rule-blindNilValue').fill('1001');
    await check('setup');
    await me.byId('rule-blindNilValue').fill('1000');
    await me.press('Save as template');
    await me.byId('template-name').fill(LONG_TEMPLATE_NAME);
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
    await me.press('Adjust score');
    await me.byId('adjust-bags-0').fill('12');
    await me.byId('adjust-note').fill(LONG_NOTE);
    await check('adjust');
    await me.press('Save');
    await me.bid(perSeat(1, 'blindNil', 1));
    await check('live');
    await me.tap('dealer');
    await check('dealer');
    await me.answer('Close');
    await me.tap('round-2');
    await me.button('Delete round').tap();
    await me.sees('Delete round 2?');
    await check('delete-round');
    await me.answer('Cancel');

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
    await me.press('Pick a winner');
    await me.sees('Who won?');
    await check('pick-a-winner');
    await me.answer('Close');
    await me.press('Back');
    await check('games');
    await me.tap('active-game');

    await me.count(perSeat(13, 0, 0));
    await me.press('Finalize');
    await me.sees('Game Over');
    await check('game-over');
    await me.press('Rematch');
    await check('rematch');
    await me.answer('Close');
    await me.press('Back to Games');
    await check('last-game');
    await me.openTab('History');
    await check('history');
    await me.tap('history-0');
    await check('past-game');
    await me.tap('past-menu');
    await check('past-menu');
    await me.answer('Close');
    await me.press('Back');
    await me.openTab('Templates');
    await check('templates');
    await me.press('Edit');
    await check('template-editor');

    assert.deepEqual(problems, []);
  });
}
