import { endGame, finishGame } from '../../src/game/moves/lifecycle';
import { onDay } from '../support/backups';
import {
  BIG_HAND,
  BOTH_SET,
  newGame,
  NINE_BAGS,
  PLAIN_HAND,
  play,
  totalsOf,
  withBids,
} from '../support/games';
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
import { B_WINS } from '../support/players';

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
  expect(textsOf(/^menu-/)).toEqual(
    ['View Rules', 'Edit Names', 'Correct scores'].map(expect.stringContaining),
  );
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

test('an older game is resumed once the one in progress is ended, and keeps its place', async () => {
  const current = play(newGame(), NINE_BAGS);
  const { device } = await launchWith(current, onDay(2, won()), onDay(1, stopped()));
  await press('Back');
  await openPastMenu(1);
  await press('Resume');
  expect(textOf('ending-totals')).toBe('Ann & Cy29Ben & Di20');
  await press('Cancel');
  expect(device.writtenKeys()).toEqual([]);
  await press('Past game menu', 'Resume', 'End Game');
  const { store } = await relaunch(device);
  expect([shownTotals(), isShown('Enter Tricks')]).toEqual([['71', '50'], true]);
  await press('Game menu', 'End Game', 'End Game', 'History');
  expect(store.getState().history.items.map((game) => totalsOf(game)[1])).toEqual([20, 10, 50]);
});

test('a named win is taken back only after both questions', async () => {
  const open = play(newGame(), PLAIN_HAND);
  const { device } = await launchWith(newGame(), finishGame(open, [open.teams[1].id]));
  await press('Back');
  await openPastMenu(0);
  await press('Resume', 'Resume', 'Cancel');
  expect(device.writtenKeys()).toEqual([]);
  await press('Past game menu', 'Resume', 'Resume', 'End Game');
  expect([shownTotals(), isShown('Enter Bids')]).toEqual([['71', '50'], true]);
});

async function correctTo([bids, tricks]) {
  await tap('round-1');
  await press('Correct round', 'Back to bids');
  await fillRows(bids);
  await press('Save bids');
  await fillRows(tricks);
}

test('a game that was ended early and is corrected past its target is won', async () => {
  await launchWith(stopped({ targetScore: 100 }));
  await tap('last-game');
  await correctTo(BIG_HAND);
  expect(isShown('This wins the game for Ann & Cy')).toBe(true);
  await press('Save correction');
  expect(textOf('winner')).toBe('Ann & Cy win');
  await press('Back to Games', 'History', 'Players');
  expect(textOf('record-0')).toContain('Ann1 of 1');
});

test('Resume asks if a game that an older release left ended is already won', async () => {
  await launchWith({ ...won(), status: 'ended', winnerSideIds: [] });
  await tap('last-game');
  await press('Resume');
  expect(isShown('The score ends the game at once: Ann & Cy win.')).toBe(true);
  await press('Cancel');
  expect(textOf('winner')).toBe('Ended early');
  await press('Resume', 'Resume');
  expect(textOf('winner')).toBe('Ann & Cy win');
});

describe('a slip that ended the game, noticed after Rematch', () => {
  let store;
  let rematch;

  beforeEach(async () => {
    ({ store } = await launchWith(won()));
    await press('Rematch', 'Same table');
    rematch = store.getState().currentOrLast;
    expect(textOf('subtitle')).toMatch(/Ann & Cy lead 1–0/);
    await press('Back');
    await openPastMenu(0);
    await press('Correct scores');
  });

  test('is corrected to the other winner, and the series and records follow', async () => {
    await correctTo(B_WINS);
    expect(isShown('This changes the result: Ben & Di win')).toBe(true);
    await press('Save correction');
    expect([textOf('winner'), store.getState().currentOrLast]).toEqual(['Ben & Di win', rematch]);
    await press('Back', 'Back', 'Players');
    expect(textOf('record-0')).toContain('Ben1 of 1');
    await tap('tab-games');
    await press('Resume');
    expect(textOf('subtitle')).toMatch(/Ben & Di lead 1–0/);
  });

  test('becomes undecided, leaves the game in progress alone, and can be resumed', async () => {
    await correctTo(PLAIN_HAND);
    expect(isShown(/^The game becomes undecided/)).toBe(true);
    await press('Save correction');
    expect([textOf('winner'), store.getState().currentOrLast]).toEqual(['Ended early', rematch]);
    await press('Resume', 'End Game');
    expect([shownTotals(), isShown('Enter Bids')]).toEqual([['71', '50'], true]);
  });

  test('has its round deleted', async () => {
    await tap('round-1');
    await press('Delete round');
    expect(isShown(/The game becomes undecided/)).toBe(true);
    await press('Delete');
    expect([textOf('winner'), store.getState().currentOrLast]).toEqual(['Ended early', rematch]);
  });
});

test('with the clock set back, a game shows its own Game Over, and is the last game', async () => {
  jest.setSystemTime(new Date(2026, 2, 14, 20));
  const { device } = await launchWith(newGame({ targetScore: 100 }), stopped());
  jest.setSystemTime(new Date(2026, 2, 14, 19));
  await playHand(BIG_HAND);
  expect(textOf('winner')).toBe('Ann & Cy win');
  const game = (await relaunch(device)).store.getState().currentOrLast;
  expect([totalsOf(game), game.endedAt]).toEqual([[120, 10], game.createdAt]);
});

test.each([
  [0, '-30', 'The game is no longer over: play goes on', ['90', '10'], 'Round 2'],
  [1, '200', 'This changes the result: Ben & Di win', ['120', '210'], 'Ben & Di win'],
])(
  'on Game Over, adjusting side %i by %s says what it does, and does it',
  async (side, points, said, totals, shown) => {
    await launchWith(won());
    await tap('last-game');
    await press('Adjust score');
    await type(`adjust-points-${side}`, points);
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
