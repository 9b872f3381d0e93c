/**
 * The score chart, Share and Players, in Chromium.
 */

import assert from 'node:assert/strict';
import auditScreen from './support/auditScreen.mjs';
import eventually from './support/eventually.mjs';
import { games, holding, phoneTest } from './support/phoneTest.mjs';
import importSource from './support/source.mjs';

const { createGame, endGame } = await importSource('src/game/moves/lifecycle.js');
const { A_WINS, B_WINS, copiesOf, gameOf } = await importSource('__tests__/support/players.js');

const LONG_NAMES = [
  'WWWWWWWWWWWWWWWWWWWW',
  'Maximiliana Wolfgang',
  'Wilhelmina Featherby',
  'Åsa 李雷 Østergaard 🃏!',
  'Christopher Montague',
  'דנה כהן',
];
const TABLE = ['Ann', 'Ben', 'Cy', 'Di'];
const WON = gameOf(TABLE, [A_WINS], new Date(2026, 2, 14, 20).toISOString());
const MESSAGE =
  'Spades: Ann & Cy win\nAnn & Cy: 120\nBen & Di: 10\nAfter 1 round · Reached 100 points\nSaturday, Mar 14, 2026';

async function openPlayers(me) {
  await me.openTab('History');
  await me.choose('Players');
  await me.byId('record-0').waitFor();
}

for (const shape of ['3 teams', '4 players']) {
  const { playerNames } = games.SHAPES[shape];
  const perSeat = (first, second, rest) =>
    playerNames.map((_, seat) => [first, second][seat] ?? rest);
  const game = games.play(
    createGame({
      ...games.setupOf({ targetScore: 300 }, shape),
      playerNames: LONG_NAMES.slice(0, playerNames.length),
    }),
    [perSeat('blindNil', 12, 0), perSeat(1, 12, 0)],
    { side: 0, points: 60 },
    [perSeat(13, 'nil', 0), perSeat(13, 0, 0)],
    [perSeat(0, 13, 0), perSeat(0, 13, 0)],
  );

  phoneTest(`Players with ${shape} and long names`, holding(...copiesOf(game, 120)), async (me) => {
    const problems = [];
    const check = async (screen) =>
      problems.push(...(await auditScreen(me.page, `${shape}-${screen}`)));
    await openPlayers(me);
    await check('players');
    await me.tap('record-0');
    assert.equal(await me.read('player-wins'), '120');
    await check('player');
    await me.press('Rename');
    await me.byId('player-name').fill(LONG_NAMES[2]);
    await check('rename');
    await me.press('Save');
    await me.sees('These are two people');
    await check('rename-refused');
    assert.deepEqual(problems, []);
  });
}

const { BIG_HAND, BOTH_SET, PLAIN_HAND } = games;
const CHARTS = {
  'a usual game': games.play(
    games.newGame(),
    PLAIN_HAND,
    B_WINS,
    PLAIN_HAND,
    BOTH_SET,
    BIG_HAND,
    B_WINS,
    BIG_HAND,
    PLAIN_HAND,
    B_WINS,
    B_WINS,
  ),
  'one round': WON,
  'four equal totals and no target': endGame(
    games.play(games.newGame({ roundStyle: 'progressive' }, '4 players'), BOTH_SET),
  ),
  '500 rounds': endGame(
    games.play(games.newGame(), ...games.times(250, [BOTH_SET, PLAIN_HAND]).flat()),
  ),
};

for (const [name, game] of Object.entries(CHARTS)) {
  phoneTest(`the chart of ${name}`, holding(game), async (me) => {
    await me.tap('last-game');
    const pointCount = await me.page
      .getByTestId('chart-line-1')
      .evaluate((line) => line.points.length);
    assert.equal(pointCount, game.rounds.filter(({ state }) => state === 'finalized').length + 1);
    assert.deepEqual(await auditScreen(me.page, `chart-${name}`), []);
  });
}

phoneTest('Share hands the result to the browser’s share sheet', holding(WON), async (me) => {
  await me.page.evaluate(() => {
    navigator.share = async (data) => {
      window.shared = data;
    };
  });
  await me.tap('last-game');
  await me.press('Share');
  assert.deepEqual(await me.page.evaluate(() => window.shared), { text: MESSAGE });
  assert.equal(await me.byId('toast').count(), 0);

  await me.page.evaluate(() => {
    navigator.share = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await me.byId('tap-shield').waitFor({ state: 'detached' });
  await me.press('Share');
  await me.sees('Could not share the result');
});

phoneTest(
  'without a share sheet, Share copies the result and says so',
  { ...holding(WON), permissions: ['clipboard-read', 'clipboard-write'] },
  async (me) => {
    await me.page.evaluate(() => {
      navigator.share = undefined;
    });
    await me.openTab('History');
    await me.tap('history-0');
    await me.press('Share');
    await me.sees('Result copied, to paste into a chat');
    assert.equal(await me.page.evaluate(() => navigator.clipboard.readText()), MESSAGE);
  },
);

const CROWD = Array.from({ length: 75 }, (_, index) =>
  gameOf(
    TABLE.map((name) => `${name} ${index}`),
    [A_WINS],
  ),
);

phoneTest(
  '300 names scroll to the last partnership, and counting them reloads no other tab',
  holding(...CROWD),
  async (me) => {
    const other = await me.page.context().newPage();
    await other.goto(me.page.url());
    await other.getByTestId('last-game').waitFor();
    await other.evaluate(() => {
      window.isSamePage = true;
    });
    await me.page.bringToFront();

    await openPlayers(me);
    await eventually(async () => {
      await me.byId('records-list').evaluate((list) => list.scrollBy(0, 1500));
      assert.equal(await me.byId('partnership-149').count(), 1);
    });
    assert.match(await me.read('partnership-149'), /^76=\s+Ben 9 & Di 9\s+0 of 1\s+0%\s+Lost 1$/);
    assert.deepEqual(await other.evaluate(() => window.isSamePage), true);
  },
);
