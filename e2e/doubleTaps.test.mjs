/**
 * A second tap on the same spot, whatever has come to lie there, does nothing.
 */

import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import eventually from './support/eventually.mjs';
import { games, holding, phoneTest } from './support/phoneTest.mjs';
import touchscreenOf from './support/touchscreen.mjs';

const { BIG_HAND, PLAIN_HAND, newGame, play, setupOf, storedWith, withBids, withTricks } = games;

const friday = {
  ...setupOf(),
  format: newGame().format,
  id: 'friday',
  name: 'Friday',
  createdAt: new Date().toISOString(),
  changedAt: new Date().toISOString(),
  editIds: [],
};

// Playwright refuses a time that has passed before its call arrives.
const stopClock = (page) =>
  eventually(async () => page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000)));

for (const gapMs of [150, 400]) {
  /** On a busy machine the second tap could be late, so the page's clock stops for the two. */
  const doubleTap = async (me, name) => {
    const target = typeof name === 'string' ? me.button(name).last() : name;
    await target.tap({ trial: true });
    const box = await target.boundingBox();
    const point = { x: box.x + box.width * 0.9, y: box.y + box.height / 2 };
    const touch = await touchscreenOf(me.page);
    const tap = (at) => touch('touchStart', at).then(() => touch('touchEnd'));
    await stopClock(me.page);
    await tap(point);
    await me.page.clock.runFor(gapMs);
    await sleep(100);
    await tap({ x: point.x + 6, y: point.y - 6 });
    await me.page.clock.resume();
    await sleep(600);
  };

  const twiceTest = (name, options, run) =>
    phoneTest(`${name}, ${gapMs} ms apart`, options, async (me) => {
      await me.page.clock.install();
      await me.page.reload();
      await run(me);
    });

  twiceTest('a round tapped twice at every step is scored once', {}, async (me) => {
    await me.press('New Game');
    await me.tap('rule-validateTricks');
    await doubleTap(me, 'Start');
    await me.press('Enter Bids');
    await me.fillRows(PLAIN_HAND[0]);
    await doubleTap(me, 'Save bids');
    await doubleTap(me, 'Enter Tricks');
    await me.fillRows(PLAIN_HAND[1]);
    await doubleTap(me, 'Finalize');
    await me.seesEach('total', [71, 50]);
  });

  twiceTest(
    'Update Rules switches nothing, and End Game keeps its dialog',
    holding(newGame()),
    async (me) => {
      await me.tap('game-menu');
      await doubleTap(me, 'Update Rules');
      await me.press('Back');
      await me.tap('game-menu');
      await doubleTap(me, 'End Game');
      await me.sees('End this game?');
    },
  );

  twiceTest(
    'Nil… opens its team and calls no nil, and a Nil stays on',
    holding(newGame()),
    async (me) => {
      await me.press('Enter Bids');
      await me.choose('By team');
      await doubleTap(me, me.byId('nil-team-0'));
      await doubleTap(me, me.byId('nil-2'));
      assert.deepEqual([await me.read('value-0'), await me.read('value-2')], ['', 'Nil']);
    },
  );

  twiceTest('Correct round saves nothing', holding(play(newGame(), PLAIN_HAND)), async (me) => {
    await me.tap('round-1');
    await doubleTap(me, 'Correct round');
    await me.button('Save correction').waitFor();
  });

  twiceTest(
    'a template’s Start game changes nothing in setup',
    { stored: storedWith([], [friday]) },
    async (me) => {
      await me.openTab('Templates');
      await doubleTap(me, 'Start game');
      assert.equal(await me.page.evaluate(() => document.activeElement.tagName), 'BODY');
      await me.press('Back');
      await me.button('New template').waitFor();
    },
  );

  const aboutToWin = withTricks(withBids(newGame({ targetScore: 100 }), BIG_HAND[0]), BIG_HAND[1]);

  twiceTest(
    'the last Finalize shows Game Over, and Back to Games shows Games',
    holding(aboutToWin),
    async (me) => {
      await me.press('Enter Tricks');
      await doubleTap(me, 'Finalize');
      await me.sees('Game Over');
      assert.equal(await me.text('Same table').count(), 0);
      await doubleTap(me, 'Back to Games');
      await me.page.getByRole('tab', { name: 'Games', selected: true }).waitFor();
    },
  );
}

phoneTest('a tap elsewhere counts at once', holding(newGame()), async (me) => {
  await me.page.clock.install();
  await me.page.reload();
  // Once beforehand, since a screen that has not arrived yet needs the clock.
  await me.press('Enter Bids');
  await me.press('Back');
  await me.byId('dock-shield').waitFor({ state: 'detached' });
  await stopClock(me.page);
  await me.press('Enter Bids');
  await me.fillRows([10, 'nil', 10, 10]);
  await me.seesEach('value', [10, 'Nil', 10, 10]);
});
