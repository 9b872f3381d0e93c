import assert from 'node:assert/strict';
import auditScreen from './support/auditScreen.mjs';
import eventually from './support/eventually.mjs';
import { games, holding, phoneTest } from './support/phoneTest.mjs';
import importSource from './support/source.mjs';
import touchscreenOf from './support/touchscreen.mjs';

const { endGame } = await importSource('src/game/moves/lifecycle.js');

const afterAGame = (rules) =>
  holding(endGame(games.play(games.newGame(rules), { side: 0, points: 10 })));

const seatNumbers = (me) =>
  me.page
    .getByTestId(/^name-/)
    .evaluateAll((fields) => fields.map(({ value }) => value.slice(-1)).join(''));

async function middleOfHandle(me, seat) {
  const { x, y, width, height } = await me.byId(`seat-handle-${seat}`).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

// A drag starts only once the finger has moved, and the row trails it by that much.
const DRAG_SLOP = 12;
const DRAG_STEPS = 30;

for (const [where, namingSeat, from, to, order] of [
  ['above it', 0, 2, 3, '1243'],
  ['on its way', 1, 3, 1, '1423'],
  ['in it', 0, 0, 1, '2134'],
]) {
  phoneTest(
    `a dragged row stays under the finger, with recent names ${where}`,
    afterAGame(),
    async (me) => {
      await me.press('New Game');
      const pitch = (await middleOfHandle(me, 1)).y - (await middleOfHandle(me, 0)).y;
      await me.tap(`name-${namingSeat}`);
      await me.byId('recent-names').waitFor();
      const { x, y } = await middleOfHandle(me, from);
      const distance = from === namingSeat ? pitch : (await middleOfHandle(me, to)).y - y;

      const touch = await touchscreenOf(me.page);
      await touch('touchStart', { x, y });
      for (let step = 1; step <= DRAG_STEPS; step += 1) {
        const finger = { x, y: y + (distance * step) / DRAG_STEPS };
        await touch('touchMove', finger);
        await me.page.evaluate(
          () =>
            new Promise((drawn) => {
              requestAnimationFrame(() => setTimeout(drawn));
            }),
        );
        const gap = Math.abs((await middleOfHandle(me, from)).y - finger.y);
        assert.ok(gap <= DRAG_SLOP, `the row is ${gap} from the finger at step ${step}`);
      }
      await me.sees(new RegExp(`^Player\\s${order[0]} plays with Player\\s${order[2]},`));
      await touch('touchEnd');
      await eventually(async () => {
        assert.equal(await seatNumbers(me), order);
        assert.equal((await middleOfHandle(me, to)).y, y + distance);
      });
    },
  );
}

const KEYBOARD_HEIGHT = 190;

for (const viewport of [
  { width: 844, height: 390 },
  { width: 640, height: 360 },
]) {
  phoneTest(
    `a template is named above the keyboard at ${viewport.width}×${viewport.height}`,
    { viewport },
    async (me) => {
      await me.press('New Game');
      await me.press('Save as template');
      const room = viewport.height - KEYBOARD_HEIGHT;
      await me.page.setViewportSize({ ...viewport, height: room });
      await me.byId('template-name').fill('Friday');
      for (const control of [me.byId('template-name'), me.button('Save')]) {
        await eventually(async () => {
          await control.scrollIntoViewIfNeeded();
          const { y, height } = await control.boundingBox();
          assert.ok(y >= 0 && y + height <= room, `${control} is out of view`);
        });
      }
      await me.answer('Save');
      await me.page.setViewportSize(viewport);
      await me.sees('Template “Friday”');
    },
  );
}

phoneTest(
  'setup with every note showing passes the audit',
  afterAGame({ tricksPerRound: 17, minimumBid: 4 }),
  async (me) => {
    await me.press('New Game');
    await me.tap('last-rules');
    for (const seat of [0, 1]) await me.byId(`name-${seat}`).fill('Maximiliana Wolfgang');
    await me.byId('name-2').fill('W'.repeat(20));
    await me.byId('team-name-0').fill('Sharks');
    await me.tap('name-3');
    for (const testId of ['usual-deal', 'shared-names', 'recent-names'])
      await me.byId(testId).waitFor();
    assert.deepEqual(await auditScreen(me.page, 'setup-notes'), []);
  },
);
