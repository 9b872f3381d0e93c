/**
 * Setup, templates, the rules and the other forms, with their sheets and dialogs.
 */

import assert from 'node:assert/strict';
import layoutTest from '../layoutTest.mjs';
import {
  games,
  holding,
  LONG_NAMES,
  LONG_NOTE,
  LONG_TEMPLATE_NAME,
  longNamedGame,
} from '../tables.mjs';

layoutTest('setup', async (phone, check) => {
  await phone.tap('New Game');
  assert.equal(phone.box('2 teams').y, phone.box('Teams').y, 'The paired choices stack');
  await phone.tap('3 teams');
  for (const [seat, name] of LONG_NAMES.entries()) await phone.type(`name-${seat}`, name);
  await check('three teams');
  await phone.tap('House rules');
  await check('house rules');
  await phone.tap('Back');
  await phone.tap('Save as template');
  await phone.type('template-name', LONG_TEMPLATE_NAME);
  await check('template name');
  await phone.tap('Save');
  await phone.tap('Load template');
  await check('load template');
  await phone.tap('Close');
  await phone.tap('Individual');
  await check('four players');
  await phone.tap('Back');
  await check('discard');
  await phone.tap('Discard');
  await phone.tap('tab-templates');
  await check('templates');
  await phone.tap('Edit');
  await check('template editor');
});

layoutTest(
  'a game’s forms',
  async (phone, check) => {
    for (const item of ['Edit Names', 'View Rules', 'Update Rules']) {
      await phone.tap('game-menu');
      await phone.tap(item);
      await check(item);
      await phone.tap('Back');
    }
    await phone.tap('Adjust score');
    await phone.type('adjust-note', LONG_NOTE);
    await check('adjust score');
  },
  holding([games.play(longNamedGame({}, '3 teams'), { side: 0, points: -1000 })]),
);
