/**
 * Setup, templates, the rules and the other forms, with their sheets and dialogs.
 */

import assert from 'node:assert/strict';
import { LONG_NAMES, LONG_NOTE, LONG_TEMPLATE_NAME } from '../../../e2e/support/longText.mjs';
import layoutTest from '../layoutTest.mjs';
import { games, holding, longNamedGame } from '../tables.mjs';

const EVERY_HOUSE_RULE = {
  minimumBid: 6,
  blindBid: 'both',
  blindDeficit: 1000,
  firstHandBidsItself: true,
  tenBid: 'both',
  tenBidPoints: 1000,
  overtricksScore: false,
  failedNilTricks: 'points',
  renege: 'tricks',
  losingScore: -1000,
  setLimit: 5,
  roundLimit: 30,
};

const won = (game) => games.play(game, { side: 0, points: 500 });

layoutTest('setup', async (phone, check) => {
  await phone.tap('New Game');
  assert.equal(phone.box('2 teams').y, phone.box('Teams').y, 'The paired choices stack');
  await phone.tap('3 teams');
  for (const [seat, name] of LONG_NAMES.entries()) await phone.type(`name-${seat}`, name);
  await check('three teams');
  await phone.tap('Save as template');
  await phone.type('template-name', LONG_TEMPLATE_NAME);
  await check('template name');
  await phone.tap('Save');
  await phone.tap('Save as template');
  await phone.tap('Save');
  await check('replace template');
  await phone.tap('Cancel');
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
  'setup with its notes and errors',
  async (phone, check) => {
    await phone.tap('New Game');
    await phone.tap('last-rules');
    for (const seat of [0, 1, 2]) await phone.type(`name-${seat}`, LONG_NAMES[0]);
    await phone.type('name-3', '');
    await phone.type('team-name-0', '');
    await phone.type('target-score', '5');
    await check('notes and errors');
  },
  holding([won(longNamedGame({ ...EVERY_HOUSE_RULE, tricksPerRound: 17 }, '2 teams'))]),
);

layoutTest(
  'house rules',
  async (phone, check) => {
    await phone.tap('New Game');
    await phone.tap('House rules');
    await check('all off');
    await phone.tap('Back');
    await phone.tap('last-rules');
    await phone.tap('House rules');
    await phone.type('number-roundLimit', '99');
    await check('all on');
    await phone.tap('Back');
    await check('mistyped number');
  },
  holding([won(games.newGame(EVERY_HOUSE_RULE))]),
);

layoutTest(
  'rematch',
  async (phone, check) => {
    await phone.tap('Rematch');
    await check('rematch');
    await phone.tap('Winners stay');
    await check('winners stay');
  },
  holding([won(longNamedGame({}, '3 teams'))]),
);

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
    await phone.type('adjust-points-0', '1000');
    await phone.type('adjust-bags-1', '101');
    await phone.type('adjust-note', LONG_NOTE);
    await check('adjust score');
  },
  holding([games.play(longNamedGame(EVERY_HOUSE_RULE, '3 teams'), { side: 0, points: -999 })]),
);
