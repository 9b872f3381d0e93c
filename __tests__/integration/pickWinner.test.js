import { screen } from '@testing-library/react-native';
import { newGame, PLAIN_HAND, play, winnersOf, withBids, withTricks } from '../support/games';
import {
  button,
  fillRows,
  isShown,
  launchWith,
  openMenuItem,
  press,
  relaunch,
  shownTotals,
  tap,
  testIdsOf,
  textOf,
  textsOf,
} from '../support/phone';

const underWay = withBids(play(newGame(), PLAIN_HAND), [1, 2, 3, 4]);
const chosen = () =>
  screen
    .getAllByTestId(/^(winner-\d|share-the-win)/)
    .map(({ props }) => props.accessibilityState.checked);

const openSheet = () => press('Game menu', 'End Game', 'Pick a winner');

test('a forfeit is named before anything is scored, and counts', async () => {
  await launchWith(newGame());
  await openSheet();
  expect(chosen()).toEqual([false, false, false]);
  expect(button('Finish')).toBeDisabled();
  await tap('winner-1');
  await press('Finish', 'Back to Games', 'History', 'Players');
  expect(textOf('record-0')).toContain('Ben1 of 1');
});

test('a hand that was counted but not finalized is named, and no side starts chosen', async () => {
  await launchWith(withTricks(underWay, [0, 6, 1, 6]));
  await openMenuItem('End Game');
  const said = 'Round 2 is not scored, because it has not been finalized.';
  expect([textOf('ending-totals'), isShown(said)]).toEqual(['Ann & Cy71Ben & Di50', true]);
  await press('Pick a winner');
  expect([chosen(), isShown(said)]).toEqual([[false, false, false], true]);
});

test('End Game speaks of no open round while that is blank', async () => {
  await launchWith(play(newGame(), PLAIN_HAND));
  await openMenuItem('End Game');
  expect(isShown(/not scored/)).toBe(false);
});

test('at a table of three, any two can share the win', async () => {
  const { store } = await launchWith(play(newGame({}, '3 players'), { side: 2, points: 10 }));
  await openSheet();
  await press('Share the win');
  await tap('sharer-0', 'share-the-win');
  await tap('sharer-1');
  expect(button('Finish')).toBeDisabled();
  await tap('sharer-0');
  await press('Finish');
  expect(winnersOf(store.getState().currentOrLast)).toEqual(['Ann', 'Cy']);
});

test('the leader starts chosen, a tap picks one side alone, and the win counts', async () => {
  const { device } = await launchWith(underWay);
  await openSheet();
  expect([chosen(), textOf('winner-1')]).toEqual([
    [true, false, false],
    expect.stringContaining('Ben & Di50'),
  ]);
  await press('Share the win');
  expect([chosen(), screen.queryByTestId('sharer-0')]).toEqual([[false, false, true], null]);
  await tap('winner-1');
  expect(chosen()).toEqual([false, true, false]);
  await press('Finish');
  expect([textOf('winner'), textOf('end-reason')]).toEqual([
    'Ben & Di win',
    'After 1 round · The table named the winner',
  ]);
  const { store } = await relaunch(device);
  await press('History', 'Players');
  expect(textOf('record-0')).toContain('Ben1 of 1');
  await tap('tab-games');
  await press('Resume');
  expect(isShown('This takes back the win that the table gave to Ben & Di.')).toBe(true);
  await press('Cancel');
  expect(winnersOf(store.getState().currentOrLast)).toEqual(['Team B']);
  await press('Resume', 'Resume');
  expect([shownTotals(), textsOf(/^contract-/)]).toEqual([
    ['71', '50'],
    ['Bid 4', 'Bid 6'],
  ]);
});

test('closing the sheet finishes nothing', async () => {
  const { store } = await launchWith(underWay);
  await press('Game menu', 'End Game', 'Pick a winner', 'Close');
  expect(store.getState().currentOrLast).toEqual(underWay);
});

test('a new game can finish the current one first, and a tie is shared', async () => {
  await launchWith(play(underWay, { side: 1, points: 21 }));
  await press('Back', 'New Game', 'Start', 'Pick a winner', 'Finish');
  expect(shownTotals()).toEqual(['0', '0']);
  await press('Back', 'History');
  expect(testIdsOf(/^won-/)).toEqual(['won-0', 'won-1']);
});

test('a correction keeps the named winner, and says that the lead changed', async () => {
  await launchWith(underWay);
  await press('Game menu', 'End Game', 'Pick a winner', 'Finish', 'Correct round');
  await fillRows({ 0: 2, 1: 4 });
  expect(textOf('entry-hint')).toBe('Ben & Di now lead. The table’s result stands: Ann & Cy win');
  await press('Save correction');
  expect([textOf('winner'), shownTotals()]).toEqual(['Ann & Cy win', ['−70', '52']]);
  await press('Resume', 'Resume');
  expect(isShown('Enter Tricks')).toBe(true);
});
