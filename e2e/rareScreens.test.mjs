/**
 * Audits what a table on the defaults never sees: house rules, team rows and faults.
 */

import assert from 'node:assert/strict';
import auditScreen from './support/auditScreen.mjs';
import { restore } from './support/backups.mjs';
import { games, holding, phoneTest } from './support/phoneTest.mjs';

const { PLAIN_HAND, newGame, play, storedWith } = games;

const audit = async (me, screen) => assert.deepEqual(await auditScreen(me.page, screen), []);

phoneTest('house rules', {}, async (me) => {
  await me.press('New Game');
  await me.byId('rule-tricksPerRound').fill('8');
  await me.press('House rules');
  await me.setHouseRule('tenBid', 'Made or set');
  await me.setHouseRule('losingScore');
  await me.byId('number-losingScore').fill('5');
  await audit(me, 'house-rules');
});

const houseTable = newGame(
  {
    blindBid: 'both',
    blindDeficit: 100,
    losingScore: -300,
    setLimit: 1,
    minimumBid: 4,
    renege: 'tricks',
    roundLimit: 7,
  },
  '3 teams',
);

phoneTest(
  'team rows, blind bids and warnings',
  holding(play(houseTable, { side: 0, points: -250, bags: 9 })),
  async (me) => {
    await me.press('Enter Bids');
    await me.tap('blind-bid-team-0');
    await me.tap('key-team-0-10');
    await me.tap('nil-team-1');
    await me.tap('nil-1');
    await me.tap('key-4-4');
    await me.tap('key-team-2-2');
    await audit(me, 'team-bids');
    await me.tap('key-team-2-4');
    await me.press('Save bids');
    await audit(me, 'team-live');
    await me.press('Enter Tricks');
    await me.fillRows({ 'team-0': 9, 1: 1, 4: 4, 'team-2': 3 });
    await me.button('Play 17 tricks').waitFor();
    await audit(me, 'another-deal');
    await me.fillRows({ 'team-0': 5 });
    await me.press('Renege');
    await audit(me, 'renege');
    await me.pick('Ben & Ed');
    await audit(me, 'team-tricks');
  },
);

const firstOfSeries = play(newGame(), { side: 0, points: 500 });

phoneTest('a series', holding(newGame(), firstOfSeries), async (me) => {
  await me.sees('Game 2. Ann & Cy lead 1–0');
  await audit(me, 'series');
});

const onTwoDevices = play(newGame(), PLAIN_HAND);

phoneTest('two copies of a game', holding(onTwoDevices), async (me) => {
  const backup = {
    app: 'spades-score',
    format: onTwoDevices.format,
    templates: [],
    games: [play(onTwoDevices, PLAIN_HAND)],
  };
  await me.press('Back');
  await me.openTab('History');
  await restore(me, JSON.stringify(backup));
  await me.sees('Two copies of a game');
  await audit(me, 'two-copies');
  await me.press('Use backup');
  await me.sees('Restore finished');
  await me.page.reload();
  await me.seesEach('total', [142, 100]);
});

phoneTest('data of a newer version', { stored: { schemaVersion: '99' } }, async (me) => {
  await me.sees('Your games were saved by a newer version');
  await audit(me, 'newer-version');
});

phoneTest(
  'storage that cannot be read, a damaged game, and a write that fails',
  {
    stored: {
      ...storedWith([play(newGame(), PLAIN_HAND)]),
      schemaVersion: 'zz',
      'games/broken': '{',
    },
  },
  async (me) => {
    await me.press('Try again');
    await me.button('Open anyway').waitFor();
    await audit(me, 'unreadable');
    await me.press('Open anyway');
    await me.press('Enter Bids');
    await me.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });
    await me.tap('key-0-3');
    await me.sees('Not saved');
    await audit(me, 'not-saved');
    await me.press('Back');
    await me.press('Back');
    await me.openTab('History');
    await me.sees('1 saved game could not be read');
    await audit(me, 'damaged');
  },
);

phoneTest('a crash', holding(newGame()), async (me) => {
  await me.press('Back');
  // Setup reads its numbers with this, so it throws while it is drawn, and React logs that.
  await me.page.evaluate(() => {
    window.normalize = String.prototype.normalize;
    delete String.prototype.normalize;
    console.error = () => {};
  });
  await me.press('New Game');
  await me.sees('Something went wrong');
  await audit(me, 'crash');
  await me.page.evaluate(() => Object.assign(String.prototype, { normalize: window.normalize }));
  await me.press('Back to Games');
  await me.byId('active-game').waitFor();
});
