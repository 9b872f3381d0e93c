import { screen } from '@testing-library/react-native';
import { newGame, play } from '../support/games';
import {
  fillRows,
  isShown,
  launchWith,
  press,
  relaunch,
  shownTotals,
  shownValues,
  tap,
  textOf,
  textsOf,
} from '../support/phone';

const rowIds = () =>
  screen
    .getAllByTestId(/^entry-(team-)?\d/)
    .map(({ props }) => props.testID.slice('entry-'.length));

let device;

beforeEach(async () => {
  ({ device } = await launchWith(newGame()));
  await press('Enter Bids');
});

test('switching sums what is there, and switching back clears it after asking', async () => {
  await fillRows([4, 1, 3, 1]);
  await press('By team');
  expect([rowIds(), shownValues()]).toEqual([
    ['team-0', 'team-1'],
    ['7', '2'],
  ]);
  await press('By player', 'Cancel');
  expect(shownValues()).toEqual(['7', '2']);
  await press('By player', 'Clear');
  expect(shownValues()).toEqual(['', '', '', '']);
});

test('a nil opens its team for that round only, and the breakdown invents no split', async () => {
  await press('By team');
  await tap('key-team-0-6', 'nil-team-1');
  expect(rowIds()).toEqual(['team-0', '1', '3']);
  await tap('key-1-5', 'nil-3');
  await press('Save bids');
  expect(textsOf(/^contract-/)).toEqual(['Bid 6', 'Bid 5 + Nil']);
  await press('Enter Tricks');
  await tap('key-team-0-8', 'key-1-5', 'key-3-0');
  await press('Finalize');
  expect(shownTotals()).toEqual(['62', '150']);
  await tap('round-1');
  expect(textOf('breakdown-0')).toContain('Ann & Cy bid 6, took 8Made 6');
  expect(textOf('breakdown-1')).toContain('Ben bid 5, took 5\nDi bid Nil, took 0');

  await relaunch(device);
  await press('Enter Bids');
  expect(rowIds()).toEqual(['team-1', 'team-0']);
});

test('a stray touch on Nil… loses nothing', async () => {
  await press('By team');
  await tap('key-team-0-7', 'nil-team-0');
  expect(isShown(/^The bids entered for Ann & Cy/)).toBe(true);
  await press('Cancel');
  expect([shownValues(), isShown('Bid as one')]).toEqual([['7', ''], false]);
});

test('Bid as one is the way back from Nil…, for as long as the team has no nil', async () => {
  await press('By team');
  await tap('nil-team-0');
  await tap('nil-0');
  expect(isShown('Bid as one')).toBe(false);
  await tap('key-0-4', 'key-2-3');
  await press('Bid as one');
  expect([rowIds(), shownValues(), isShown('Bid as one')]).toEqual([
    ['team-0', 'team-1'],
    ['7', ''],
    false,
  ]);
});

test('Bid as one asks before it drops half a team’s bid', async () => {
  await press('By team');
  await tap('key-team-0-7', 'nil-team-1');
  await tap('key-1-4');
  await press('Bid as one', 'Cancel');
  expect(shownValues()).toEqual(['7', '4', '']);
  await press('Bid as one', 'Clear');
  expect(shownValues()).toEqual(['7', '']);
});

test('tricks can be counted by team after bids by player', async () => {
  await fillRows([4, 2, 3, 3]);
  await press('Save bids', 'Enter Tricks', 'By team');
  await tap('key-team-0-8');
  expect(screen.getByHintText('Completes the hand').props.testID).toBe('key-team-1-5');
  await tap('key-team-1-5');
  await press('Finalize');
  await tap('round-1');
  expect(textOf('breakdown-0')).toContain('Ann bid 4\nCy bid 3\nAnn & Cy took 8');
});

test('a team that bid as one is told why it counts as one', async () => {
  await press('By team');
  await tap('key-team-0-7', 'key-team-1-5');
  await press('Save bids', 'Enter Tricks', 'By player');
  expect(textOf('toast')).toBe('A team that bid as one counts its tricks as one');
});

test('a correction opens as the round was entered, and leaves the game’s switches alone', async () => {
  screen.unmount();
  const { store } = await launchWith(
    play(
      newGame(),
      [
        [7, 5],
        [8, 5],
      ],
      [
        [3, 3, 3, 3],
        [4, 3, 3, 3],
      ],
    ),
  );
  await tap('round-1');
  await press('Correct round');
  await tap('key-team-0-7', 'key-team-1-6');
  await press('Save correction');
  expect(shownTotals()).toEqual(['131', '111']);
  expect(store.getState().currentOrLast.byTeam.bids).toBe(false);
});

test('an individual game has no switch', async () => {
  screen.unmount();
  await launchWith(newGame({}, '4 players'));
  await press('Enter Bids');
  expect(isShown('By team')).toBe(false);
});
