import assert from 'node:assert/strict';
import { games, holding, phoneTest } from './support/phoneTest.mjs';
import importSource from './support/source.mjs';

const { default: paperSheet } = await importSource('__tests__/support/paperSheet.js');
const { BIG_HAND, NINE_BAGS, PLAIN_HAND, newGame, play, setupOf, storedWith } = games;

phoneTest('a teams game is played to 500, with a reload mid-round', {}, async (me) => {
  await me.start();
  for (const [bids, tricks, totals] of [
    [
      [4, 2, 3, 3],
      [4, 2, 4, 3],
      [71, 50],
    ],
    [
      ['nil', 3, 4, 3],
      [0, 4, 6, 3],
      [213, 111],
    ],
    [
      [2, 3, 3, 3],
      [4, 2, 4, 3],
      [266, 51],
    ],
    [
      [2, 'nil', 3, 4],
      [4, 2, 3, 4],
      [318, -9],
    ],
    [
      [4, 5, 'nil', 3],
      [4, 4, 2, 3],
      [158, -89],
    ],
    [
      ['blindNil', 2, 7, 3],
      [0, 2, 8, 3],
      [429, -39],
    ],
  ]) {
    await me.play(bids, tricks);
    await me.seesEach('total', totals);
  }
  await me.bid([4, 3, 4, 2]);
  await me.press('Enter Tricks');
  await me.fillRows({ 0: 4, 1: 3 });
  await me.page.reload();
  await me.press('Enter Tricks');
  await me.seesEach('value', [4, 3, '', '']);
  await me.fillRows({ 2: 4, 3: 2 });
  await me.sees('This ends the game: Team A wins');
  await me.press('Finalize');
  await me.sees('Game Over');
  await me.seesEach('total', [509, 11]);
});

phoneTest('a rising Progressive game is played to round 13', {}, async (me) => {
  await me.start({ choices: ['Individual', '3 players', 'Progressive'], switches: ['risingDeal'] });
  const hands = [];
  for (let dealt = 1; dealt <= 13; dealt += 1) {
    await me.sees(`Round ${dealt} of 13`);
    await me.sees(new RegExp(`^Deal ${dealt} card`));
    const [half, third] = [Math.floor(dealt / 2), Math.floor(dealt / 3)];
    hands.push([
      [third, dealt % 4 === 0 ? 'nil' : Math.min(2, dealt), 1],
      [half, third, dealt - half - third],
    ]);
    await me.play(...hands.at(-1));
    await me.seesEach('total', paperSheet({ sideCount: 3, rules: setupOf().rules, hands }).totals);
  }
  await me.sees('Game Over');
  await me.sees('Player 1 wins');
});

phoneTest('three players at 17 tricks play to Game Over', {}, async (me) => {
  await me.start({ choices: ['Individual', '3 players', '17'], fields: { 'target-score': '200' } });
  await me.play([6, 5, 5], [7, 5, 5]);
  await me.seesEach('total', [61, 50, 50]);
  await me.bid([13, 'nil', 3]);
  await me.count([13, 0, 2]);
  await me.sees('Tricks must total 17');
  await me.tap('plus-0');
  await me.tap('plus-0');
  await me.press('Finalize');
  await me.seesEach('total', [193, 150, 20]);
  await me.play([5, 4, 8], [5, 4, 8]);
  await me.sees('Player 1 wins');
  await me.seesEach('total', [243, 190, 100]);
});

phoneTest('a table with team bids and four house rules plays to Game Over', {}, async (me) => {
  await me.start({
    houseRules: [
      ['minimumBid', '4'],
      ['tenBid', 'If made'],
      ['firstHandBidsItself'],
      ['setLimit', '2'],
    ],
  });
  await me.press('Enter Tricks');
  await me.choose('By team');
  await me.fillRows([8, 5]);
  await me.press('Finalize');
  await me.seesEach('total', [80, 50]);

  await me.press('Enter Bids');
  await me.choose('By team');
  await me.fillRows([10, 3]);
  await me.sees('Team B must bid at least 4');
  await me.tap('plus-team-1');
  await me.press('Save bids');
  await me.count([10, 3]);
  await me.press('Finalize');
  await me.seesEach('total', [280, 10]);
  await me.sees('Out if set again');

  await me.play([6, 7], [7, 6]);
  await me.sees('After 3 rounds · Team B is out: set 2 times');
  await me.seesEach('total', [341, -60]);
});

phoneTest(
  'an early slip that decided a game is undone after a reload',
  holding(newGame({ targetScore: 300 })),
  async (me) => {
    await me.play(['blindNil', 3, 4, 3], [0, 4, 6, 3]);
    await me.play(...PLAIN_HAND);
    await me.sees('Ann & Cy win');
    await me.page.reload();
    await me.tap('last-game');
    await me.tap('round-1');
    await me.answer('Correct round');
    await me.press('Back to bids');
    await me.tap('nil-0');
    await me.press('Save bids');
    await me.seesEach('change', ['313 → 213', '111 → 111']);
    await me.press('Save correction');
    await me.page.reload();
    await me.sees('Round 3');
    await me.seesEach('total', [213, 111]);
  },
);

phoneTest(
  'correcting an early round removes a later bag penalty',
  holding(play(newGame(), NINE_BAGS, PLAIN_HAND)),
  async (me) => {
    assert.match(await me.read('round-2'), /Bag penalty/);
    await me.tap('round-1');
    await me.answer('Correct round');
    await me.fillRows({ 0: 5, 1: 2 });
    await me.seesEach('change', ['0 → 99', '70 → 71']);
    await me.press('Save correction');
    await me.seesEach('total', [99, 71]);
    assert.doesNotMatch(await me.read('round-2'), /Bag penalty/);
  },
);

phoneTest('a game-ending slip is undone', holding(newGame({ targetScore: 100 })), async (me) => {
  await me.play(...BIG_HAND);
  await me.press('Correct round');
  await me.fillRows({ 0: 5, 1: 2 });
  await me.press('Save correction');
  await me.sees('Round 2');
  await me.page.reload();
  await me.seesEach('total', [-120, 11]);
});

const damaged = newGame();
const beside = storedWith([damaged, play(newGame(), PLAIN_HAND)]);

phoneTest(
  'a damaged record is skipped and kept',
  { stored: { ...beside, [`games/${damaged.id}`]: '{"id":' } },
  async (me) => {
    await me.sees('A saved game could not be read');
    await me.play(...PLAIN_HAND);
    await me.page.reload();
    await me.seesEach('total', [142, 100]);
    assert.equal(
      await me.page.evaluate((id) => localStorage.getItem(`games/${id}`), damaged.id),
      '{"id":',
    );
  },
);

phoneTest(
  'a second tab follows the first, and never saves over it',
  holding(newGame()),
  async (me) => {
    const other = await me.page.context().newPage();
    await other.goto(me.page.url());
    await me.page.bringToFront();
    await me.play(...PLAIN_HAND);
    await other.bringToFront();
    await other.getByText('Round 2', { exact: true }).waitFor();
    assert.equal(await other.getByTestId('total-0').innerText(), '71');
  },
);
