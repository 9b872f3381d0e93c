/**
 * A table's own game: house rules, entry by team, and putting things right.
 */

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import phoneTest from './support/phoneTest.mjs';
import { seesNumbers } from './support/table.mjs';

async function tapEach(phone, ...names) {
  for (const name of names) await phone.tap(name);
}

const playByTeam = (phone, bids, tricks) =>
  tapEach(
    phone,
    'Enter Bids',
    'By team',
    ...bids.map((bid, team) => `key-team-${team}-${bid}`),
    'Save bids',
    'Enter Tricks',
    ...tricks.map((count, team) => `key-team-${team}-${count}`),
    'Finalize',
  );

phoneTest(
  'a game with house rules is adjusted, corrected, resumed and played again',
  async (phone) => {
    await phone.tap('New Game');
    await phone.type('name-0', 'The Rodriguezes👨‍👩‍👧‍👦');
    await phone.type('target-score', '٣٠٠');
    await phone.flip('rule-allowBlindNil');
    await phone.tap('House rules');
    await phone.tap('If made', { within: 'rule-tenBid' });
    await tapEach(phone, 'Back', 'Start', 'dealer', 'Player 2');
    assert.match(await phone.read('dealer'), /^Player 2\s+deals/);

    await playByTeam(phone, [10, 2], [10, 3]);
    await seesNumbers(phone, 'total', [200, 21]);
    await phone.tap('Adjust score');
    await phone.type('adjust-points-0', '100');
    await phone.tap('Save');
    await phone.sees('Game Over');

    await phone.relaunch();
    await tapEach(phone, 'last-game', 'round-1', 'Delete round', 'Delete');
    await seesNumbers(phone, 'total', [100, 0]);
    await playByTeam(phone, [10, 2], [9, 4]);
    await tapEach(phone, 'game-menu', 'End Game', 'End Game', 'Resume');
    await seesNumbers(phone, 'total', [0, 22]);
    await tapEach(
      phone,
      'round-1',
      'Correct round',
      'plus-team-0',
      'minus-team-1',
      'Save correction',
    );
    await seesNumbers(phone, 'total', [300, 21]);

    await tapEach(phone, 'Rematch', 'Same table');
    await playByTeam(phone, [10, 2], [11, 2]);
    await playByTeam(phone, [10, 2], [11, 2]);
    assert.equal(await phone.read('subtitle'), 'Game 2. Team A leads 2–0');
  },
);

phoneTest(
  'format 1 opens in the middle of its round',
  async (phone) => {
    await seesNumbers(phone, 'total', [71, 50]);
    await tapEach(phone, 'Enter Tricks', 'key-2-4', 'key-3-5', 'Finalize');
    await seesNumbers(phone, 'total', [141, 0]);
  },
  { stored: JSON.parse(readFileSync('__tests__/fixtures/format-1.json', 'utf8')) },
);

phoneTest(
  'format 3 plays on with its renege, is finished by the table, and has a player renamed',
  async (phone) => {
    await phone.sees('Game 3. The series is tied 1–1');
    await tapEach(phone, 'Enter Tricks', 'key-team-1-4', 'Finalize');
    await seesNumbers(phone, 'total', [-18, 91]);
    await tapEach(phone, 'game-menu', 'End Game', 'Pick a winner', 'Finish');
    assert.equal(await phone.read('subtitle'), 'Game 3. Ben & Di lead 2–1');

    await tapEach(
      phone,
      'Back to Games',
      'tab-history',
      'Players',
      'All time',
      'record-0',
      'Rename',
    );
    await phone.type('player-name', 'D’Andre');
    await phone.tap('Save');
    await phone.settle();
    await phone.sees('Renamed in 4 games');
    await phone.relaunch();
    await tapEach(phone, 'tab-history', 'history-1', 'past-menu', 'Resume', 'Resume');
    await phone.sees('D’Andre & Di');
    await seesNumbers(phone, 'contract', [4, 6]);
  },
  {
    stored: JSON.parse(readFileSync('__tests__/fixtures/format-3.json', 'utf8')),
    time: Date.UTC(2027, 0, 10),
  },
);
