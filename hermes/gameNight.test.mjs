/**
 * After a game: its chart, sharing it, and the players' records.
 */

import assert from 'node:assert/strict';
import phoneTest from './support/phoneTest.mjs';
import { playRound } from './support/table.mjs';

const MESSAGE =
  'Spades: Team A wins\nTeam A (Zoë & Player 3): 142\nZOE\u0308 & Al: 43\nAfter 1 round · Reached 100 points\nFriday, Jan 9, 2026\n\nZoë made Nil in round 1';

async function seesRecords(phone) {
  await phone.tap('tab-history');
  await phone.tap('Players');
  assert.match(await phone.read('record-0'), /^1\nZoë\n1 of 1\n100%\nWon 1/);
  assert.match(await phone.read('record-1'), /^2\nAl\n0 of 1\n0%/);
  assert.equal(await phone.has('record-2'), false);
}

phoneTest('a result is charted, shared and counted', async (phone) => {
  await phone.tap('New Game');
  await phone.type('name-0', 'Zoë');
  await phone.type('name-1', 'ZOE\u0308');
  await phone.type('name-3', 'Al');
  await phone.type('target-score', '100');
  await phone.tap('Start');
  // A: 40 + 2 overtricks + 100 for the Nil. B: 40 + 3 overtricks.
  await playRound(phone, ['nil', 2, 4, 2], [0, 4, 6, 3]);
  assert.match((await phone.props('score-chart')).accessibilityLabel, /Team A ended on 142/);
  assert.match((await phone.props('chart-line-1')).d, /^M[\d. ]+$/);

  await phone.tap('Share');
  assert.deepEqual(await phone.sharedTexts(), [MESSAGE]);
  await phone.willDismissShare();
  await phone.tap('Share');
  assert.doesNotMatch(await phone.screenText(), /Could not share|copied/);

  await phone.tap('Back to Games');
  await seesRecords(phone);
  await phone.relaunch();
  await seesRecords(phone);
  await phone.tap('record-0');
  assert.deepEqual(
    [await phone.read('player-contracts'), await phone.read('player-bags')],
    ['1 of 1', '2.0'],
  );
});
