import assert from 'node:assert/strict';
import { SMALL_PHONE } from './support/browser.mjs';
import eventually from './support/eventually.mjs';
import { games, holding, pastGames, phoneTest } from './support/phoneTest.mjs';
import importSource from './support/source.mjs';
import touchscreenOf from './support/touchscreen.mjs';

const { PLAIN_HAND, newGame, play, setupOf, times } = games;
const { createGame } = await importSource('src/game/moves/lifecycle.js');

const seatNames = (me) =>
  me.page
    .locator('input[data-testid^="name-"]')
    .evaluateAll((inputs) => inputs.map(({ value }) => value.slice(-1)).join(''));

const topOf = async (me, testId) => (await me.byId(testId).boundingBox()).y;

phoneTest(
  'fast taps on a stepper all count, and on a key count as one',
  holding(newGame()),
  async (me) => {
    await me.press('Enter Bids');
    for (const [testId, count] of [
      ['key-0-3', 4],
      ['plus-0', 7],
    ]) {
      const { x, y } = await me.byId(testId).boundingBox();
      for (let done = 0; done < count; done += 1) await me.page.touchscreen.tap(x + 20, y + 20);
    }
    await me.seesEach('value', [10, '', '', '']);
  },
);

phoneTest(
  'a tap counts though the last finger has not lifted yet',
  holding(newGame()),
  async (me) => {
    await me.press('Enter Bids');
    const fingers = await Promise.all(
      ['key-0-2', 'key-1-5'].map(async (testId, id) => {
        const { x, y } = await me.byId(testId).boundingBox();
        return { id, x: x + 20, y: y + 20 };
      }),
    );
    const touch = await touchscreenOf(me.page);
    await touch('touchStart', fingers[0]);
    await touch('touchStart', ...fingers);
    await touch('touchEnd', fingers[0]);
    await touch('touchEnd', fingers[1]);
    await me.seesEach('value', [2, 5, '', '']);
  },
);

const fullTable = play(newGame({ targetScore: 1000 }), ...times(8, PLAIN_HAND));

phoneTest(
  'a toast lies between the page and the dock, and a tap on it presses nothing',
  holding(fullTable),
  async (me) => {
    await me.play(...PLAIN_HAND);
    const toast = await me.byId('toast').boundingBox();
    const total = await me.byId('total-0').boundingBox();
    assert.ok(
      toast.y > total.y + total.height && toast.y + toast.height < (await topOf(me, 'enter-bids')),
    );
    await me.page.touchscreen.tap(toast.x + 20, toast.y + 10);
    await me.press('Enter Bids');
    await me.sees('Round 10 bids');
  },
);

phoneTest(
  'a handle drags a seat, and the rest of the row scrolls',
  { viewport: SMALL_PHONE },
  async (me) => {
    await me.press('New Game');
    const top = await topOf(me, 'name-0');
    const pitch = (await topOf(me, 'name-1')) - top;

    await me.drag('seat-handle-0', { dy: 2 * pitch });
    assert.equal(await seatNames(me), '2314');
    await me.drag('seat-handle-3', { dy: -3.6 * pitch });
    assert.equal(await seatNames(me), '4231');
    assert.equal(await topOf(me, 'name-0'), top);

    await me.drag('name-1', { dy: -2 * pitch });
    assert.equal(await seatNames(me), '4231');
    assert.ok((await topOf(me, 'name-0')) < top - pitch);
    await me.press('Start');
    await me.sees('Player 4 & Player 3');
  },
);

phoneTest(
  'a swipe offers Delete, and does not open the game',
  holding(...pastGames(2)),
  async (me) => {
    await me.openTab('History');
    await me.drag('history-0', { dx: -150 });
    await me.press('Delete');
    await me.answer('Cancel');
    assert.equal(await me.text('Past Game').count(), 0);

    await me.drag('history-1', { dx: -150 });
    await me.press('Delete');
    await me.answer('Delete');
    await me.page.reload();
    await me.openTab('History');
    await me.byId('history-0').waitFor();
    assert.equal(await me.byId('history-1').count(), 0);
    await me.tap('history-0');
    await me.seesEach('total', [120, 10]);
  },
);

phoneTest(
  'a full swipe straight after a short one shows Delete',
  holding(...pastGames(1)),
  async (me) => {
    await me.openTab('History');
    await me.tap('tab-history');
    const { x, y, width } = await me.byId('history-0').boundingBox();
    const touch = await touchscreenOf(me.page);
    async function swipe(distance, restMs) {
      await touch('touchStart', { x: x + width - 20, y: y + 40 });
      for (const part of [0.5, 0.75, 1])
        await touch('touchMove', { x: x + width - 20 - distance * part, y: y + 40 });
      await me.page.waitForTimeout(restMs);
      await touch('touchMove', { x: x + width - 21 - distance, y: y + 40 });
      await touch('touchEnd');
    }
    await swipe(40, 200);
    // The short swipe's spring comes to rest under this one.
    await swipe(200, 700);
    await me.press('Delete');
    await me.sees('Delete this game?');
  },
);

phoneTest(
  'History scrolls by touch through every page, and draws only a part',
  holding(...pastGames(50)),
  async (me) => {
    await me.openTab('History');
    for (let flicks = 0; flicks < 60 && (await me.byId('history-49').count()) === 0; flicks += 1) {
      await me.drag('history-list', { dy: -330 });
    }
    assert.equal(await me.byId('history-49').count(), 1);
    assert.ok((await me.page.getByTestId(/^history-\d/).count()) < 45);
  },
);

const SMALL = { viewport: SMALL_PHONE };

const assertAboveDock = (me, testId, dockTestId) =>
  eventually(async () => {
    const { y, height } = await me.byId(testId).boundingBox();
    assert.ok(y >= 50 && y + height <= (await topOf(me, dockTestId)), `${testId} is out of view`);
  });

const EVEN_HAND = [
  [3, 3, 3, 3],
  [4, 3, 3, 3],
];

const longGame = (shape) => play(newGame({ targetScore: 1000 }, shape), ...times(11, EVEN_HAND));

phoneTest(
  'the newest round is in view on a small phone',
  { ...holding(longGame('2 teams')), ...SMALL },
  async (me) => {
    await assertAboveDock(me, 'round-11', 'dealer');
    await me.bid(EVEN_HAND[0]);
    await assertAboveDock(me, 'round-11', 'dealer');
    await me.count(EVEN_HAND[1]);
    await me.press('Finalize');
    await assertAboveDock(me, 'round-12', 'toast');
  },
);

phoneTest(
  'with four cards on a small phone, each one’s result and contract are in view',
  { ...holding(longGame('4 players')), ...SMALL },
  async (me) => {
    await assertAboveDock(me, 'last-3', 'dealer');
    await me.bid(EVEN_HAND[0]);
    await assertAboveDock(me, 'contract-3', 'dealer');
    await me.count(EVEN_HAND[1]);
    await me.press('Finalize');
    await assertAboveDock(me, 'last-3', 'toast');
  },
);

phoneTest(
  'a correction’s totals stay above its buttons, with three teams',
  holding(
    play(newGame({}, '3 teams'), [
      [4, 4, 4],
      [5, 4, 4],
    ]),
  ),
  async (me) => {
    await me.tap('round-1');
    await me.answer('Correct round');
    await me.fillRows([4, 5]);
    // Each team bid 4, and a bag moves from the first to the second.
    for (const [side, change] of [/41\s→\s40/, /40\s→\s41/, /40\s→\s40/].entries()) {
      await assertAboveDock(me, `stake-${side}`, 'save-correction');
      assert.match(await me.read(`stake-${side}`), change);
    }
  },
);

phoneTest(
  'Start brings back an invalid field that has the focus and was scrolled away',
  SMALL,
  async (me) => {
    await me.press('New Game');
    await me.byId('name-0').fill('');
    await me.byId('house-rules').scrollIntoViewIfNeeded();
    await me.press('Start');
    await assertAboveDock(me, 'name-0', 'start');
  },
);

phoneTest(
  'a right-to-left name does not turn the line that it starts',
  holding(createGame({ ...setupOf(), teamNames: ['ليلى', 'דנה'] })),
  async (me) => {
    await me.play(...PLAIN_HAND);
    assert.equal(
      await me.byId('toast').evaluate((toast) => getComputedStyle(toast).direction),
      'ltr',
    );
  },
);

phoneTest(
  'a focused field and its button stay in view when the keyboard takes half the screen',
  {},
  async (me) => {
    await me.press('New Game');
    await me.tap('rule-bagPenaltyPoints');
    await me.page.setViewportSize({ width: 390, height: 420 });
    await assertAboveDock(me, 'rule-bagPenaltyPoints', 'start');
  },
);

phoneTest(
  'a tap outside a sheet closes it, also after the window has grown',
  holding(newGame()),
  async (me) => {
    await me.tap('game-menu');
    await me.page.setViewportSize({ width: 1180, height: 820 });
    await me.button('Close').tap({ trial: true });
    await me.byId('tap-shield').first().waitFor({ state: 'detached' });
    await me.page.touchscreen.tap(1100, 200);
    await me.text('This game').waitFor({ state: 'detached' });
    assert.equal(await me.page.getByRole('dialog').count(), 0);
  },
);
