/**
 * Entry stands still: no control moves when a number goes in, and four rows fit a small phone.
 */

import assert from 'node:assert/strict';
import { PHONE, SMALL_PHONE } from './support/browser.mjs';
import { games, holding, phoneTest } from './support/phoneTest.mjs';
import importSource from './support/source.mjs';

const { newGame, play, setupOf, SHAPES } = games;
const { createGame } = await importSource('src/game/moves/lifecycle.js');

const SMALL = { viewport: SMALL_PHONE };

/** Runs in the page. Presses each control in turn, and lists those whose press moved any. */
async function pressesThatMove(testIds) {
  const controls = [
    ...document.querySelectorAll('button, [role=checkbox], [role=radio], [role=slider]'),
  ].filter((one) => one.checkVisibility());
  const places = () => JSON.stringify(controls.map((one) => one.getBoundingClientRect()));
  await document.fonts.ready;
  const before = places();
  const moved = [];
  for (const testId of testIds) {
    document.querySelector(`[data-testid="${testId}"]`).click();
    await new Promise((resolve) => {
      requestAnimationFrame(resolve);
    });
    if (places() !== before) moved.push(testId);
  }
  return moved;
}

for (const [shape, { playerNames }] of Object.entries(SHAPES)) {
  const longNames = playerNames.map((name) => `${name} Featherby-Wolfe`);
  const game = play(createGame({ ...setupOf({}, shape), playerNames: longNames }), {
    side: 0,
    points: 490,
    bags: 9,
  });
  const inEachRow = (...controls) =>
    playerNames.flatMap((_, seat) => controls.map((control) => control.replace('S', seat)));

  phoneTest(
    `nothing moves as numbers go in, with ${shape}`,
    { ...holding(game), ...SMALL },
    async (me) => {
      await me.press('Enter Bids');
      await me.byId('value-0').waitFor();
      const bids = [
        ...inEachRow('minus-S', 'nil-S', 'blind-S', 'key-S-5', 'plus-S', 'plus-S', 'key-S-1'),
        'blind-0',
      ];
      assert.deepEqual(await me.page.evaluate(pressesThatMove, bids), []);
      await me.press('Save bids');
      await me.press('Enter Tricks');
      await me.byId('value-0').waitFor();
      const tricks = [
        ...inEachRow('key-S-6', 'plus-S'),
        ...inEachRow('key-S-0'),
        ...Array(13).fill('plus-1'),
      ];
      assert.deepEqual(await me.page.evaluate(pressesThatMove, tricks), []);
      await me.sees(/This ends the game/);
    },
  );
}

for (const [shape, viewport] of [
  ['2 teams', SMALL_PHONE],
  ['4 players', SMALL_PHONE],
  ['2 teams', PHONE],
  ['3 teams', PHONE],
]) {
  const game = newGame({}, shape);
  phoneTest(
    `the rows and cards of ${shape} fit ${viewport.width}×${viewport.height}, on keys of 52 points`,
    { ...holding(game), viewport },
    async (me) => {
      const assertInView = async () => {
        await me.byId('stake-1').waitFor();
        const hidden = await me
          .byId('entry-rows')
          .evaluate((rows) => rows.scrollHeight - rows.clientHeight);
        assert.equal(hidden, 0);
        assert.ok((await me.byId('key-0-1').boundingBox()).height >= 52);
      };
      await me.press('Enter Bids');
      await assertInView();
      await me.fillRows(game.players.map(() => 2));
      await me.press('Save bids');
      await me.press('Enter Tricks');
      await assertInView();
    },
  );
}

phoneTest(
  'a tap that misses the last row’s keys clears nothing',
  { ...holding(newGame()), ...SMALL },
  async (me) => {
    await me.bid([3, 3, 3, 3]);
    await me.count([4, 3, 3]);
    for (const key of ['key-3-6', 'key-3-0']) {
      const { x, y, width, height } = await me.byId(key).boundingBox();
      await me.page.mouse.click(x + width / 2, y + height + 6);
    }
    await me.seesEach('value', [4, 3, 3, '']);
    assert.equal(await me.page.getByRole('dialog').count(), 0);
  },
);

const sixPlayers = play(newGame({}, '3 teams'), [
  [2, 2, 2, 2, 2, 2],
  [3, 2, 2, 2, 2, 2],
]);

phoneTest(
  'scrolled to the end, two taps on + land on one row',
  { ...holding(sixPlayers), ...SMALL },
  async (me) => {
    await me.tap('round-1');
    await me.answer('Correct round');
    await me.byId('key-5-0').scrollIntoViewIfNeeded();
    await me.byId('tap-shield').waitFor({ state: 'detached' });
    const { x, y } = await me.byId('plus-5').boundingBox();
    await me.page.touchscreen.tap(x + 22, y + 22);
    await me.sees('1 too many');
    await me.page.touchscreen.tap(x + 22, y + 22);
    await me.seesEach('value', [3, 2, 2, 2, 2, 4]);
  },
);
