import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { endGame } from '../../src/game/moves/lifecycle';
import { storedWith } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import {
  isShown,
  launch,
  launchWith,
  playHand,
  press,
  settle,
  tap,
  textOf,
  textsOf,
  wait,
} from '../support/phone';
import { A_WINS, B_WINS, copiesOf, gameOf } from '../support/players';

const TABLE = ['Ann', 'Ben', 'Cy', 'Di'];
const LONG_AGO = '2001-06-01T12:00:00.000Z';
const rows = (testId) =>
  screen.queryAllByTestId(testId).map(({ props }) => props.accessibilityLabel.split(' (')[0]);
const best = () => rows('record-0')[0];

test('Players shows this year or all time, and a player’s page adds the rounds', async () => {
  // Ann's nil fails and her side is set; then her nil is made, and Cy takes a bag.
  const ended = endGame(
    gameOf(TABLE, [
      [
        ['nil', 3, 7, 3],
        [2, 3, 5, 3],
      ],
      [
        ['nil', 7, 3, 7],
        [0, 5, 4, 4],
      ],
    ]),
  );
  await launchWith(
    ended,
    gameOf(TABLE, [A_WINS]),
    ...copiesOf(gameOf(TABLE, [B_WINS], LONG_AGO), 2),
  );
  await press('History', 'Players');
  expect(best()).toBe('Ann, 1 of 1, 100%, 1 of 2');
  expect(screen.getByTestId('record-0')).toHaveAccessibleName(
    /\(games won, win rate, nils made\)$/,
  );
  await tap('record-0');
  expect(
    ['games', 'wins', 'win-rate', 'rounds', 'contracts', 'nils', 'bags'].map((id) =>
      textOf(`player-${id}`),
    ),
  ).toEqual(['1', '1', '100%', '3', '2 of 3', '1 of 2', '1.0']);
  expect(rows(/^(partner|opponent)-/)).toEqual(
    ['Cy', 'Ben', 'Di'].map((name) => `${name}, 1 of 1, 100%`),
  );
  await press('Back', 'All time');
  expect(rows(/^partnership/)).toEqual(['Ben & Di, 2 of 3, 67%', 'Ann & Cy, 1 of 3, 33%']);
});

test('an empty Players says what to do', async () => {
  await launchWith(gameOf(['Player 1', 'Player 2', 'Player 3', 'Player 4'], [A_WINS]));
  await press('History', 'Players');
  expect(isShown('No players yet')).toBe(true);
});

test('Players follows a game played on another tab, and older games restored while it is shown', async () => {
  const { store } = await launchWith(gameOf(TABLE, [A_WINS], LONG_AGO));
  await press('History', 'Players');
  expect([screen.getByLabelText('2001').props.accessibilityState.checked, best()]).toEqual([
    true,
    'Ann, 1 of 1, 100%, 0 of 0',
  ]);
  await tap('tab-games');
  await press('Rematch', 'Same table');
  await playHand(B_WINS);
  await press('Back to Games', 'History');
  await press('Players', 'All time');
  expect(best()).toBe('Ann, 1 of 2, 50%, 0 of 0');

  const { games } = store.getState().storage;
  await act(() =>
    games.adopt(gameOf(TABLE, [B_WINS], '2000-06-01T12:00:00.000Z')).then(games.tidy),
  );
  await settle();
  expect(best()).toBe('Ben, 2 of 3, 67%, 0 of 0');
});

test('a long count shows its progress, owns up to a game it could not read, and tries again', async () => {
  const games = copiesOf(gameOf(TABLE, [A_WINS]), 100);
  const { device } = await launch(memoryDevice(storedWith(games)));
  await press('History');
  device.unreadableKeys.add(`games/${games[99].id}`);
  device.beforeCall = () =>
    new Promise((resume) => {
      setTimeout(resume, 300);
    });
  await press('Players');
  await wait(1000);
  expect(screen.getByTestId('players-progress')).toBeTruthy();
  device.beforeCall = () => {};
  await wait(1000);
  expect([best(), isShown('Not counted: 1 saved game that could not be read')]).toEqual([
    'Ann, 99 of 99, 100%, 0 of 0',
    true,
  ]);
  device.unreadableKeys.clear();
  await press('Try again');
  expect([best(), isShown(/^Not counted/)]).toEqual(['Ann, 100 of 100, 100%, 0 of 0', false]);
});

test('of hundreds of names, only the first rows are drawn', async () => {
  await launchWith(
    ...Array.from({ length: 75 }, (_, index) =>
      gameOf(
        TABLE.map((name) => name + index),
        [A_WINS],
      ),
    ),
  );
  await press('History', 'Players');
  expect([best(), textsOf(/^record-\d/).length < 60]).toEqual(['Ann0, 1 of 1, 100%, 0 of 0', true]);
});

test('the periods are tonight, each year with games, and all time; a night ends at 5 a.m.', async () => {
  const at = (...time) => gameOf(TABLE, [A_WINS], new Date(...time).toISOString());
  jest.setSystemTime(new Date(2027, 0, 2, 4, 59));
  await launchWith(at(2027, 0, 2, 1), at(2027, 0, 1, 5), at(2027, 0, 1, 4, 59), at(2024, 5, 1, 20));
  await press('History');
  expect(textsOf('night')).toEqual(['Tonight', 'Thursday, Dec 31, 2026', 'Saturday, Jun 1, 2024']);
  await press('Players');
  const played = {};
  for (const label of textsOf(/^period-/)) {
    await press(label);
    played[`in ${label}`] = Number(/of (\d)/.exec(best())[1]);
  }
  expect(Object.entries(played)).toEqual([
    ['in Tonight', 2],
    ['in This year', 2],
    ['in 2026', 1],
    ['in 2024', 1],
    ['in All time', 4],
  ]);
});

test('a guest with one win stands under Fewer games', async () => {
  await launchWith(
    gameOf(['Flo', 'Ben', 'Cy', 'Di'], [A_WINS]),
    ...copiesOf(gameOf(TABLE, [B_WINS]), 5),
  );
  await press('History', 'Players');
  expect(rows(/^record-/).map((row) => row.split(',')[0])).toEqual([
    'Ben',
    'Di',
    'Cy',
    'Ann',
    'Flo',
  ]);
  expect(textOf('records-list')).toMatch(/Ann.*Fewer games.*Flo.*Partners.*Fewer games.*Cy & Flo/);
});

test('Share sends the standings shown', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await launchWith(
    gameOf(TABLE, [
      [
        ['nil', 1, 9, 1],
        [0, 2, 9, 2],
      ],
    ]),
    gameOf(TABLE, [B_WINS], LONG_AGO),
  );
  await press('History', 'Players', 'Tonight', 'Share');
  expect(share.mock.lastCall[0].message.split('\n')).toEqual([
    'Spades standings: Tonight',
    '',
    'Ann: won 1 of 1 (100%), nils made 1 of 1',
    'Cy: won 1 of 1 (100%)',
    'Ben: won 0 of 1 (0%)',
    'Di: won 0 of 1 (0%)',
    '',
    'Partners',
    'Ann & Cy: won 1 of 1 (100%)',
    'Ben & Di: won 0 of 1 (0%)',
  ]);
});
