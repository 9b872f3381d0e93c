/**
 * The scoreboard as the table reads it: sideways, and on a tablet.
 */

import assert from 'node:assert/strict';
import { PHONE, SIDEWAYS_PHONE, SIDEWAYS_TABLET, SMALL_PHONE } from './support/browser.mjs';
import eventually from './support/eventually.mjs';
import { games, holding, phoneTest } from './support/phoneTest.mjs';
import importSource from './support/source.mjs';

const { BOTH_SET, PLAIN_HAND, SHAPES, newGame, play, setupOf, times, withBids } = games;
const { createGame } = await importSource('src/game/moves/lifecycle.js');

const measure = (me, prefix) =>
  me
    .byId(new RegExp(`^${prefix}-\\d`))
    .evaluateAll((all) =>
      all.map((one) => ({
        ...one.getBoundingClientRect().toJSON(),
        size: parseFloat(getComputedStyle(one).fontSize),
      })),
    );

async function assertShownAtLeast(me, sizes, below) {
  const dock = await me.byId(below).boundingBox();
  for (const [prefix, least] of Object.entries(sizes)) {
    const shown = await measure(me, prefix);
    assert.equal(shown.length, 2);
    shown.forEach(({ size, bottom }) =>
      assert.ok(size >= least && bottom <= dock.y, `${prefix}: ${size} px, down to ${bottom}`),
    );
  }
}

for (const [viewport, sizes] of [
  [SIDEWAYS_PHONE, { total: 135, contract: 32, bags: 22 }],
  [SIDEWAYS_TABLET, { total: 250, contract: 48, bags: 32 }],
]) {
  phoneTest(
    `a game is played and read at ${viewport.width}×${viewport.height}`,
    { viewport },
    async (me) => {
      await me.start({ fields: { 'target-score': '140' } });
      await me.play(...PLAIN_HAND);
      await me.bid(PLAIN_HAND[0]);
      await assertShownAtLeast(me, sizes, 'enter-tricks');
      await me.count(PLAIN_HAND[1]);
      const [first, second, third] = await measure(me, 'entry');
      assert.ok(
        first.top === second.top && first.right <= second.left && third.left === first.left,
      );
      await me.press('Finalize');
      await me.seesEach('total', [142, 100]);
      const [result, toast] = await Promise.all(
        ['result', 'toast'].map((id) => me.byId(id).boundingBox()),
      );
      const [winner] = await measure(me, 'total');
      assert.ok(winner.size >= 100 && result.y + result.height < toast.y, `${winner.size} px`);
    },
  );
}

for (const shape of ['2 teams', '3 teams', '4 players']) {
  const playerNames = SHAPES[shape].playerNames.map((name, seat) =>
    seat ? name : 'Maximiliana Wolfgang',
  );
  const low = play(
    createGame({ ...setupOf({}, shape), playerNames }),
    { side: 1, points: -700, bags: 9 },
    { side: 1, points: -700 },
  );
  const game = withBids(
    low,
    playerNames.map((_, seat) => (seat ? 13 : 'blindNil')),
  );

  phoneTest(
    `the totals of ${shape} share a size and a baseline, and −1400 takes all the room`,
    holding(game),
    async (me) => {
      for (const viewport of [
        SIDEWAYS_PHONE,
        SIDEWAYS_TABLET,
        ...(shape === '2 teams' ? [SMALL_PHONE] : []),
      ]) {
        await me.page.setViewportSize(viewport);
        await me.page.reload();
        const filled = await me.byId('total-1').evaluate(async (total) => {
          await document.fonts.ready;
          const figures = new Range();
          figures.selectNodeContents(total);
          return figures.getBoundingClientRect().width / total.clientWidth;
        });
        const totals = await measure(me, 'total');
        assert.equal(new Set(totals.map(({ size, bottom }) => `${size} ${bottom}`)).size, 1);
        const [card, dock] = await Promise.all(
          ['score-1', 'dock-words'].map((id) => me.byId(id).boundingBox()),
        );
        const spareHeight = dock.y - card.y - card.height;
        assert.ok(filled <= 1 && spareHeight > 0, `${filled}, ${spareHeight}`);
        assert.ok(filled > 0.9 || spareHeight < 24, `${filled}, ${spareHeight}`);
      }
    },
  );
}

phoneTest(
  'sideways, everything stays clear of the notch, and turning loses nothing',
  holding(play(newGame(), PLAIN_HAND)),
  async (me) => {
    const NOTCH = 47;
    await me.tap('round-1');
    await me.answer('Correct round');
    await me.fillRows({ 0: 5 });
    await me.page.setViewportSize(SIDEWAYS_PHONE);
    const session = await me.page.context().newCDPSession(me.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { left: NOTCH, right: NOTCH, bottom: 21 },
    });
    await me.page.waitForFunction(
      (notch) =>
        [...document.querySelectorAll('button')]
          .filter((one) => one.checkVisibility())
          .map((one) => one.getBoundingClientRect())
          .every(({ left, right }) => left >= notch && right <= window.innerWidth - notch),
      NOTCH,
    );
    await me.fillRows({ 1: 1 });
    await me.page.setViewportSize(PHONE);
    await me.seesEach('value', [5, 1, 4, 3]);
  },
);

phoneTest(
  'a scored round brings the totals back into view, and its toast then leaves the page alone',
  {
    ...holding(
      withBids(play(newGame(), ...times(5, [BOTH_SET, PLAIN_HAND]).flat()), PLAIN_HAND[0]),
    ),
    viewport: SMALL_PHONE,
  },
  async (me) => {
    const top = async () => (await me.byId('total-0').boundingBox()).y;
    const atRest = await top();
    await me.byId('round-1').scrollIntoViewIfNeeded();
    assert.ok((await top()) < 0);
    await me.count(PLAIN_HAND[1]);
    await me.press('Finalize');
    await me.byId('last-0').waitFor();
    await eventually(async () => assert.equal(await top(), atRest));
    await me.byId('round-1').scrollIntoViewIfNeeded();
    await me.byId('toast').waitFor({ state: 'detached' });
    await me.page.waitForTimeout(300);
    assert.ok((await top()) < 0);
  },
);
