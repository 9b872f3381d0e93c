import { endGame } from '../../src/game/moves/lifecycle';
import { BIG_HAND, BOTH_SET, newGame, PLAIN_HAND, play, withBids } from '../support/games';
import {
  fillRows,
  isShown,
  launchWith,
  playHand,
  press,
  relaunch,
  shownTotals,
  tap,
  textOf,
  textsOf,
  type,
} from '../support/phone';

const won = () => play(newGame({ targetScore: 100 }), BIG_HAND);
const stopped = (rules) => endGame(withBids(play(newGame(rules), PLAIN_HAND), [1, 2, 3, 4]));

async function openPastMenu(row) {
  await press('History');
  await tap(`history-${row}`);
  await tap('past-menu');
}

test('a game that the rules ended shows its own rules, and its names can be put right', async () => {
  const { device } = await launchWith(stopped(), won());
  await openPastMenu(1);
  expect(textsOf(/^menu-/)).toEqual(['View Rules', 'Edit Names'].map(expect.stringContaining));
  await press('View Rules');
  expect(isShown('100 points')).toBe(true);
  await press('Back', 'Past game menu', 'Edit Names');
  await type('name-0', 'Anne');
  await press('Save');
  expect([isShown('Anne & Cy win'), shownTotals()]).toEqual([true, ['120', '10']]);
  await relaunch(device);
  await press('History');
  expect(textsOf(/^history-\d/).map((text) => text.includes('Anne'))).toEqual([false, true]);
});

test('an older game is resumed once the one in progress is ended, and returns at the top', async () => {
  const { device } = await launchWith(newGame(), won(), stopped());
  await press('Back');
  await openPastMenu(1);
  await press('Resume', 'Cancel');
  expect(device.writtenKeys()).toEqual([]);
  await press('Past game menu', 'Resume', 'End Game');
  await relaunch(device);
  expect([shownTotals(), textsOf(/^contract-/)]).toEqual([
    ['71', '50'],
    ['Bid 4', 'Bid 6'],
  ]);
  await press('Game menu', 'End Game', 'End Game', 'History');
  expect(textsOf(/^history-\d/).map((text) => /\d+$/.exec(text)[0])).toEqual(['50', '0', '10']);
});

test('Resume asks if the game, as corrected, is already won', async () => {
  await launchWith(stopped({ targetScore: 100 }));
  await tap('last-game');
  await press('Correct round', 'Back to bids');
  await fillRows(BIG_HAND[0]);
  await press('Save bids');
  await fillRows(BIG_HAND[1]);
  await press('Save correction', 'Resume');
  expect(
    isShown('This ends the game: Ann & Cy win. The bids and tricks of round 2 are dropped.'),
  ).toBe(true);
  await press('Cancel');
  expect(textOf('winner')).toBe('Ended early');
  await press('Resume', 'Resume');
  expect(textOf('winner')).toBe('Ann & Cy win');
});

test('with the clock set back, a game does not end before it starts, and is the last game', async () => {
  jest.setSystemTime(new Date(2026, 2, 14, 20));
  const { device } = await launchWith(newGame({ targetScore: 100 }), stopped());
  jest.setSystemTime(new Date(2026, 2, 14, 19));
  await playHand(BIG_HAND);
  const { store } = await relaunch(device);
  expect(store.getState().game.endedAt).toBe(store.getState().game.createdAt);
  expect(textOf('last-game')).toContain('Winner120');
  await press('History');
  expect(textOf('history-0')).toMatch(/8:00 PMAnn & Cy · Winner120/);
});

test.each([
  ['Ann & Cy', '-30', 'The game is no longer over: play goes on', ['90', '10'], 'Round 2'],
  ['Ben & Di', '200', 'This changes the result: Ben & Di win', ['120', '210'], 'Ben & Di win'],
])(
  'on Game Over, adjusting %s by %s says what it does, and does it',
  async (side, points, said, totals, shown) => {
    await launchWith(won());
    await tap('last-game');
    await press('Adjust score', side);
    await type('adjust-points', points);
    expect(textOf('consequence')).toBe(said);
    await press('Save');
    expect([shownTotals(), isShown(shown)]).toEqual([totals, true]);
  },
);

test('a correction says that a side had reached the target back then, and play goes on', async () => {
  await launchWith(play(newGame({ targetScore: 100 }), [BIG_HAND[0], [6, 2, 5, 0]], BOTH_SET));
  await tap('round-1');
  await press('Correct round');
  await fillRows(BIG_HAND[1]);
  expect(textOf('entry-hint')).toBe(
    'Ann & Cy reached the target in round 1, but only the latest totals decide. End Game offers Pick a winner',
  );
  await press('Save correction');
  expect([shownTotals(), isShown('Round 3')]).toEqual([['−20', '−130'], true]);
  await tap('round-2');
  await press('Correct round');
  expect(textOf('entry-hint')).toBe('All 13 tricks counted');
});

test('a lower bag limit shows what it does to a score that was written in, and asks', async () => {
  await launchWith(play(newGame(), { side: 0, points: 337, bags: 7 }));
  await press('Game menu', 'Update Rules');
  await type('rule-bagLimit', '5');
  await press('Save');
  expect(isShown('Ann & Cy go from 337 to 237 points.')).toBe(true);
  await press('Change rules');
  expect(shownTotals()).toEqual(['237', '0']);
});
