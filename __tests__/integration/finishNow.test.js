import { screen } from '@testing-library/react-native';
import { newGame, PLAIN_HAND, play, withBids } from '../support/games';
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
  textOf,
  textsOf,
} from '../support/phone';

const underWay = withBids(play(newGame(), PLAIN_HAND), [1, 2, 3, 4]);
const chosen = () =>
  screen.getAllByTestId(/^winner-\d/).map(({ props }) => props.accessibilityState.checked);

test('there is no Finish now until something is scored', async () => {
  await launchWith(newGame());
  await openMenuItem('End Game');
  expect([isShown('End this game?'), isShown('Finish now')]).toEqual([true, false]);
});

test('the leaders start chosen, the table can name others, and the win counts', async () => {
  const { device } = await launchWith(underWay);
  await press('Game menu', 'End Game', 'Finish now');
  expect([chosen(), textOf('winner-1')]).toEqual([
    [true, false],
    expect.stringContaining('Ben & Di50'),
  ]);
  await tap('winner-0');
  expect(button('Finish')).toBeDisabled();
  await tap('winner-1');
  await press('Finish');
  expect([textOf('winner'), textOf('end-reason')]).toEqual([
    'Ben & Di win',
    'After 1 round · The table named the winner',
  ]);
  await relaunch(device);
  await press('History', 'Players');
  expect(textOf('record-0')).toContain('Ben1 of 1');
  await tap('tab-games');
  await press('Resume');
  expect([shownTotals(), textsOf(/^contract-/)]).toEqual([
    ['71', '50'],
    ['Bid 4', 'Bid 6'],
  ]);
});

test('closing the sheet finishes nothing', async () => {
  const { store } = await launchWith(underWay);
  await press('Game menu', 'End Game', 'Finish now', 'Close');
  expect(store.getState().game).toEqual(underWay);
});

test('a new game can finish the current one first, and a tie is shared', async () => {
  await launchWith(play(underWay, { side: 1, points: 21 }));
  await press('Back', 'New Game', 'Start', 'Finish now', 'Finish');
  expect(shownTotals()).toEqual(['0', '0']);
  await press('Back', 'History');
  expect(textOf('history-0')).toContain('Ann & Cy and Ben & Di share the win');
});

test('a correction keeps the named winner, and says that the lead changed', async () => {
  await launchWith(underWay);
  await press('Game menu', 'End Game', 'Finish now', 'Finish', 'Correct round');
  await fillRows({ 0: 2, 1: 4 });
  expect(textOf('entry-hint')).toBe('Ben & Di now lead. The table’s result stands: Ann & Cy win');
  await press('Save correction');
  expect([textOf('winner'), shownTotals()]).toEqual(['Ann & Cy win', ['−70', '52']]);
  await press('Resume');
  expect(isShown('Enter Tricks')).toBe(true);
});
