import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { endGame } from '../../src/game/moves/lifecycle';
import { PLAIN_HAND, storedWith } from '../support/games';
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
  expect(best()).toBe('1=, Ann, 1 of 1, 100%, Won 1');
  expect(screen.getByTestId('record-0')).toHaveAccessibleName(
    /\(tied rank, games won, win rate, streak\)$/,
  );
  await tap('record-0');
  expect(
    ['games', 'wins', 'win-rate', 'streak', 'score', 'rounds', 'contracts', 'nils', 'bags'].map(
      (id) => textOf(`player-${id}`),
    ),
  ).toEqual(['1', '1', '100%', '1 game', '120', '3', '2 of 3', '1 of 2', '1.0']);
  expect(rows(/^(partner|opponent)-/)).toEqual(
    ['Cy', 'Ben', 'Di'].map((name) => `${name}, 1 of 1, 100%, Won 1`),
  );
  await press('Back', 'All time');
  expect(rows(/^partnership/)).toEqual([
    '1, Ben & Di, 2 of 3, 67%, Lost 1',
    '2, Ann & Cy, 1 of 3, 33%, Won 1',
  ]);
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
    '1=, Ann, 1 of 1, 100%, Won 1',
  ]);
  await tap('tab-games');
  await press('Rematch', 'Same table');
  await playHand(B_WINS);
  await press('Back to Games', 'History');
  await press('Players', 'All time');
  expect(best()).toBe('1=, Ann, 1 of 2, 50%, Lost 1');

  const { games } = store.getState().storage;
  await act(() =>
    games.put(gameOf(TABLE, [B_WINS], '2000-06-01T12:00:00.000Z')).then(games.writeListAndReload),
  );
  await settle();
  expect(best()).toBe('1=, Ben, 2 of 3, 67%, Won 1');
});

test('a long count shows its progress, owns up to a game it could not read, and tries again', async () => {
  jest.setSystemTime(new Date(2027, 5, 9, 22));
  const earlier = gameOf(TABLE, [A_WINS], new Date(2027, 5, 2, 22).toISOString());
  const games = [gameOf(TABLE, [A_WINS]), ...copiesOf(earlier, 99)];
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
    '1=, Ann, 99 of 99, 100%, Won 99',
    true,
  ]);
  device.unreadableKeys.clear();
  await press('Try again');
  expect([best(), isShown(/^Not counted/)]).toEqual(['1=, Ann, 100 of 100, 100%, Won 100', false]);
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
  expect([best(), textsOf(/^record-\d/).length < 60]).toEqual([
    '1=, Ann0, 1 of 1, 100%, Won 1',
    true,
  ]);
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
  expect(rows(/^record-/).map((row) => row.split(/, \d+ of/)[0])).toEqual([
    '1=, Ben',
    '1=, Di',
    '3, Cy',
    '4, Ann',
    'Flo',
  ]);
  expect(textOf('records-list')).toMatch(/Ann.*Fewer games.*Flo.*Partners.*Fewer games.*Cy & Flo/);
});

test('a player with no finished game has no rank, and dashes for figures', async () => {
  await launchWith(endGame(gameOf(TABLE, [PLAIN_HAND])));
  expect(screen.queryByTestId('night-standings')).toBeNull();
  await press('History', 'Players');
  expect(best()).toBe('Ann, –, –, –');
  await tap('record-0');
  expect(textsOf(/^player-(streak|score|nils)/)).toEqual(['–', '–', '–']);
});

test('Share sends the standings shown, under their date, with each list named', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  jest.setSystemTime(new Date(2027, 0, 9, 23));
  await launchWith(
    gameOf(
      ['Flo', 'Ben', 'Cy', 'Di'],
      [
        [
          ['nil', 1, 9, 1],
          [0, 2, 9, 2],
        ],
      ],
    ),
    ...copiesOf(gameOf(TABLE, [B_WINS]), 5),
    gameOf(TABLE, [A_WINS], LONG_AGO),
  );
  await press('History', 'Players', 'Tonight', 'Share');
  expect(share.mock.lastCall[0].message.split('\n\n')).toEqual([
    'Spades standings: Saturday, Jan 9, 2027',
    '1= Ben: won 5 of 6 (83%)\n1= Di: won 5 of 6 (83%)\n3. Cy: won 1 of 6 (17%)\n4. Ann: won 0 of 5 (0%)',
    'Players with fewer games\nFlo: won 1 of 1 (100%), nils made 1 of 1',
    'Partners\n1. Ben & Di: won 5 of 6 (83%)\n2. Ann & Cy: won 0 of 5 (0%)',
    'Partners with fewer games\nCy & Flo: won 1 of 1 (100%)',
  ]);
  await press('This year', 'Share');
  expect(share.mock.lastCall[0].message).toMatch(/^Spades standings: 2027\n/);
});
