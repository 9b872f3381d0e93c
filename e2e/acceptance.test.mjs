import assert from 'node:assert/strict';
import { games, holding, phoneTest } from './support/phoneTest.mjs';

const { BIG_HAND, NINE_BAGS, PLAIN_HAND, newGame, play, times } = games;

phoneTest('1. Empty app', {}, async (me) => {
  await me.sees('No game in progress');
  await me.openTab('History');
  await me.sees('No games yet');
  await me.openTab('Templates');
  await me.sees('Save a setup as a template to reuse it');
});

async function tapsFor(me, hand) {
  await me.page.evaluate(() => {
    window.taps = 0;
    window.addEventListener(
      'touchend',
      () => {
        window.taps += 1;
      },
      true,
    );
  });
  await me.play(...hand);
  return me.page.evaluate(() => window.taps);
}

phoneTest('2. Standard teams round, in 12 taps', {}, async (me) => {
  await me.start();
  assert.equal(
    await tapsFor(me, [
      [4, 2, 3, 3],
      [4, 2, 4, 3],
    ]),
    12,
  );
  await me.seesEach('total', [71, 50]);
  await me.seesEach('bags', ['1 bag', '0 bags']);
});

phoneTest('2. The same round by team, in 8 taps', holding(newGame()), async (me) => {
  await me.press('Enter Bids');
  await me.choose('By team');
  await me.press('Back');
  assert.equal(
    await tapsFor(me, [
      [7, 5],
      [8, 5],
    ]),
    8,
  );
  await me.seesEach('total', [71, 50]);
});

phoneTest(
  '3. Successful nil, 4. Failed blind nil, 5. Bag penalty, and the lock after a reload',
  {},
  async (me) => {
    await me.start();
    await me.play(['nil', 4, 4, 4], [0, 4, 5, 4]);
    await me.seesEach('total', [141, 80]);
    await me.play(['blindNil', 4, 3, 4], [2, 4, 3, 4]);
    await me.seesEach('total', [-29, 160]);
    await me.seesEach('bags', ['3 bags', '0 bags']);
    await me.play([1, 3, 1, 2], [4, 3, 4, 2]);
    await me.seesEach('bags', ['9 bags', '0 bags']);
    await me.sees('1 more costs 100');
    await me.play([2, 4, 2, 3], [3, 4, 3, 3]);
    await me.page.reload();
    await me.seesEach('total', [-61, 280]);
    await me.seesEach('bags', ['1 bag', '0 bags']);
    assert.match(await me.read('round-4'), /Bag penalty −100/);
    await me.menu('Update Rules');
    await me.sees('Rules are locked after the first round');
  },
);

phoneTest(
  '6. Trick validation blocks finalizing',
  holding(play(newGame(), NINE_BAGS)),
  async (me) => {
    await me.bid([3, 3, 3, 3]);
    await me.count([3, 3, 3, 3]);
    await me.sees('Tricks must total 13');
    assert.equal(await me.button('Finalize').isDisabled(), true);
  },
);

phoneTest(
  '7. Progressive end',
  holding(play(newGame({ roundStyle: 'progressive' }), ...times(12, BIG_HAND))),
  async (me) => {
    await me.play(...BIG_HAND);
    await me.sees('Game Over');
    await me.press('Back to Games');
    await me.openTab('History');
    assert.match(await me.read('history-0'), /Ann & Cy.*1560.*130/s);
    const trophiesOf = (side) => me.byId('history-0').getByTestId(`won-${side}`).count();
    assert.deepEqual([await trophiesOf(0), await trophiesOf(1)], [1, 0]);
  },
);

phoneTest('8. Fixed target end', holding(play(newGame(), ...times(4, BIG_HAND))), async (me) => {
  await me.seesEach('total', [480, 40]);
  await me.play([2, 5, 2, 4], [2, 5, 2, 4]);
  await me.sees('Game Over');
  await me.sees('Ann & Cy win');
  await me.seesEach('total', [520, 130]);
});

phoneTest('9. Edit Names validation', holding(play(newGame(), PLAIN_HAND)), async (me) => {
  await me.menu('Edit Names');
  for (const [name, error] of [
    ['', 'Name cannot be empty'],
    ['x'.repeat(21), 'Name must be 20 characters or fewer'],
  ]) {
    await me.byId('name-0').fill(name);
    await me.sees(error);
    assert.equal(await me.button('Save').isDisabled(), true);
  }
  await me.byId('name-0').fill('  Ann  ');
  await me.page.keyboard.press('Enter');
  // The next field selects its text a moment after it takes the focus.
  await me.page.waitForFunction(
    () => document.activeElement.selectionEnd > document.activeElement.selectionStart,
  );
  await me.page.keyboard.type('<b>Zoë</b> 🂡');
  await me.press('Save');
  await me.sees('<b>Zoë</b> 🂡 & Di');
  await me.seesEach('total', [71, 50]);
  await me.menu('Edit Names');
  assert.equal(await me.byId('name-0').inputValue(), 'Ann');
});

phoneTest('10. Update Rules lock', holding(newGame()), async (me) => {
  await me.menu('Update Rules');
  await me.byId('target-score').fill('300');
  await me.press('Save');
  await me.play(...PLAIN_HAND);
  await me.sees('229 points to go');
  await me.menu('Update Rules');
  await me.sees('Rules are locked after the first round');
  assert.equal(await me.page.locator('input, [role=switch]').count(), 0);
});

phoneTest('11. Template reuse', {}, async (me) => {
  await me.press('New Game');
  await me.byId('name-2').fill('Cy');
  await me.byId('target-score').fill('350');
  await me.press('Save as template');
  await me.byId('template-name').fill('Friday');
  await me.answer('Save');
  await me.press('Back');
  await me.openTab('Templates');
  await me.press('Start game');
  assert.equal(await me.byId('name-2').inputValue(), 'Cy');
  assert.equal(await me.byId('target-score').inputValue(), '350');
});

phoneTest('12. Resume after kill', holding(play(newGame(), PLAIN_HAND)), async (me) => {
  await me.bid([4, 'nil', 3, 5]);
  await me.page.reload();
  await me.sees('Round 2');
  await me.seesEach('contract', ['Bid 7', 'Bid 5 + Nil']);
  assert.equal(await me.button('Enter Tricks').isEnabled(), true);
});
