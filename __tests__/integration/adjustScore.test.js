import { fireEvent, screen, within } from '@testing-library/react-native';
import { adjustScore } from '../../src/game/moves/adjustments';
import { newGame, PLAIN_HAND, play, toAdjustment } from '../support/games';
import {
  isShown,
  launchWith,
  press,
  relaunch,
  settle,
  shownBags,
  shownTotals,
  tap,
  textOf,
  textsOf,
  type,
  valueOf,
} from '../support/phone';

async function subtract(amount) {
  fireEvent.press(within(screen.getByTestId(`amount-${amount}`)).getByLabelText('Subtract'));
  await settle();
}

test('each side has a row, and all are saved in one write', async () => {
  const game = newGame();
  const { device } = await launchWith(game);
  await press('Adjust score');
  await type('adjust-points-0', '237');
  await type('adjust-points-1', '180');
  await type('adjust-bags-1', '4');
  await type('adjust-note', 'From paper');
  expect(textsOf(/^change-\d/)).toEqual(['0 → 237', '0 → 180']);
  await press('Save');
  expect(device.writtenKeys().filter((key) => key === `games/${game.id}`)).toHaveLength(1);
  expect(device.record(`games/${game.id}`).adjustments).toMatchObject([
    { sideId: game.teams[0].id, points: 237, bags: 0, note: 'From paper' },
    { sideId: game.teams[1].id, points: 180, bags: 4, note: 'From paper' },
  ]);
  await relaunch(device);
  expect([shownTotals(), shownBags()]).toEqual([
    ['237', '180'],
    [0, 4],
  ]);
});

test('the rows are judged together, so the first past the target does not win', async () => {
  await launchWith(newGame());
  await press('Adjust score');
  await type('adjust-points-0', '510');
  await type('adjust-points-1', '540');
  expect(textOf('consequence')).toBe('This ends the game: Ben & Di win');
  await press('Save');
  expect(textOf('winner')).toBe('Ben & Di win');
});

test('one bad row saves none, and an empty row adds no line', async () => {
  const { store } = await launchWith(newGame({}, '3 players'));
  await press('Adjust score', 'Save');
  expect(isShown('Enter points, bags or both')).toBe(true);
  await subtract('points-0');
  await type('adjust-points-0', '40');
  await type('adjust-bags-0', '3');
  await type('adjust-points-2', '1001');
  await press('Save');
  expect([
    isShown('Enter a whole number from 0 to 1000'),
    store.getState().currentOrLast.adjustments,
  ]).toEqual([true, []]);
  await type('adjust-points-2', '100');
  await press('Save');
  expect([shownTotals(), shownBags()]).toEqual([
    ['−40', '0', '100'],
    [3, 0, 0],
  ]);
  expect(store.getState().currentOrLast.adjustments).toHaveLength(2);
});

test('an edit keeps its place among the rounds, and can move to another side or gain one', async () => {
  const game = play(newGame(), { side: 1, points: -30 }, PLAIN_HAND);
  const [{ id }] = game.adjustments;
  const { store } = await launchWith(game);
  const edit = async (typed) => {
    await tap(`adjustment-${store.getState().currentOrLast.adjustments.length}`);
    await press('Edit');
    for (const [testId, text] of Object.entries(typed)) await type(testId, text);
  };
  const lines = () =>
    store
      .getState()
      .currentOrLast.adjustments.map((one) => [one.id === id, one.points, one.afterRound]);

  await edit({ 'adjust-points-0': '5' });
  expect(valueOf('adjust-points-1')).toBe('30');
  await press('Save');
  expect(lines()).toEqual([
    [false, 5, 0],
    [true, -30, 0],
  ]);
  await edit({ 'adjust-points-0': '7', 'adjust-points-1': '' });
  await press('Save');
  expect([lines(), shownTotals()]).toEqual([
    [
      [false, 5, 0],
      [true, 7, 0],
    ],
    ['83', '50'],
  ]);
});

test('two rows are refused together where only one more would fit', () => {
  const game = newGame();
  const rows = [0, 1].map((side) => toAdjustment(game, { side, points: side ? 1 : -1 }));
  const nearlyFull = adjustScore(game, Array(499).fill(rows[0]));
  expect(() => adjustScore(nearlyFull, rows)).toThrow('A game holds at most 500 adjustments');
  expect(adjustScore(nearlyFull, rows[1]).adjustments).toHaveLength(500);
});

test.each([
  [{}, 'For a fine or a renege. To carry on a paper game, add each side’s total and bags.'],
  [{ renege: 'set' }, 'For a fine or a bonus. To carry on a paper game, add'],
  [
    { roundStyle: 'progressive' },
    'counts its rounds, so to carry on a paper game, enter each hand as a round.',
  ],
  [{ roundLimit: 7 }, 'counts its rounds'],
  [{ firstHandBidsItself: true }, 'counts its rounds'],
  [{ setLimit: 2 }, 'counts its sets, so to carry on a paper game, enter each hand as a round.'],
])('with %j it says "%s"', async (rules, advice) => {
  await launchWith(newGame(rules));
  await press('Adjust score');
  expect(textOf('adjust-advice')).toContain(advice);
});
