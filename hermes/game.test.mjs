/**
 * The main job. Team A has seats 0 and 2, and Team B seats 1 and 3.
 */

import assert from 'node:assert/strict';
import phoneTest from './support/phoneTest.mjs';
import { bid, fillRows, playRound, seesNumbers } from './support/table.mjs';

async function seesScore(phone, { totals, bags }) {
  await seesNumbers(phone, 'total', totals);
  await seesNumbers(phone, 'bags', bags);
}

async function startTo300(phone) {
  await phone.tap('New Game');
  await phone.type('team-name-0', 'Zoë & Al');
  await phone.type('target-score', '300');
  await phone.tap('Start');
  await seesScore(phone, { totals: [0, 0], bags: [0, 0] });
}

async function makeANil(phone) {
  // A: 40 + 2 overtricks + 100 for the Nil. B: 40 + 3 overtricks.
  await playRound(phone, ['nil', 2, 4, 2], [0, 4, 6, 3]);
  await seesScore(phone, { totals: [142, 43], bags: [2, 3] });
}

async function relaunchWhileCountingTricks(phone) {
  await bid(phone, [3, 1, 3, 1]);
  await phone.tap('Enter Tricks');
  await fillRows(phone, { 0: 2, 1: 5 });
  await phone.relaunch();
  await seesScore(phone, { totals: [142, 43], bags: [2, 3] });
  await phone.tap('Enter Tricks');
  await seesNumbers(phone, 'value', [2, 5]);
  await fillRows(phone, { 2: 3, 3: 3 });
  await phone.tap('Finalize');
  // A is set: −60. B: 20 + 6 overtricks.
  await seesScore(phone, { totals: [82, 69], bags: [2, 9] });
}

async function thinkBetterOfEnding(phone) {
  await phone.tap('game-menu');
  await phone.tap('End Game');
  await phone.sees('End this game?');
  await phone.tap('Cancel');
  await seesScore(phone, { totals: [82, 69], bags: [2, 9] });
}

async function payABagPenalty(phone) {
  // A: 80. B: 30 + 2 overtricks, and its tenth bag costs 100.
  await playRound(phone, [4, 2, 4, 1], [4, 3, 4, 2]);
  await seesScore(phone, { totals: [162, 1], bags: [2, 1] });
}

async function win(phone) {
  // A: 50 + 1 overtrick + 100 for the Nil. B: 60, and −100 for a failed Nil.
  await phone.tap('Enter Bids');
  await fillRows(phone, [5, 'nil', 'nil', 5]);
  for (const name of ['plus-3', 'Save bids', 'Enter Tricks']) await phone.tap(name);
  await fillRows(phone, [6, 1, 0, 6]);
  await phone.tap('Finalize');
  await phone.sees('Game Over');
  assert.match(await phone.read('winner'), /Zoë & Al won/);
  await seesNumbers(phone, 'total', [313, -39]);
}

for (const window of ['large', 'largeSideways']) {
  phoneTest(
    `a teams game is played to Game Over in the ${window} window`,
    async (phone) => {
      await startTo300(phone);
      await makeANil(phone);
      await relaunchWhileCountingTricks(phone);
      await thinkBetterOfEnding(phone);
      await payABagPenalty(phone);
      await win(phone);
    },
    { window },
  );
}

phoneTest('a game ended from its menu is in History after a relaunch', async (phone) => {
  await startTo300(phone);
  await makeANil(phone);
  await phone.tap('game-menu');
  await phone.tap('End Game');
  await phone.sees('End this game?');
  await phone.tap('End Game');
  await phone.relaunch();
  await phone.tap('tab-history');
  await phone.tap('history-0');
  await seesNumbers(phone, 'total', [142, 43]);
});
