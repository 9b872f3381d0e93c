import { fireEvent, screen } from '@testing-library/react-native';
import { endGame } from '../../src/game/moves/lifecycle';
import { toTemplate } from '../../src/game/stored/storedTemplate';
import { BIG_HAND, newGame, play, setupOf, storedWith } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import {
  isShown,
  launch,
  launchWith,
  playHand,
  press,
  relaunch,
  settle,
  shownTotals,
  tap,
  textOf,
  textsOf,
  type,
  valueOf,
} from '../support/phone';
import { gameOf } from '../support/players';

const B_WINS = [
  [1, 6, 0, 6],
  [1, 6, 0, 6],
];
const won = () => play(newGame({ targetScore: 100 }), BIG_HAND);

test('games at the same table are a series, whose score follows a restart and a deletion', async () => {
  const { device } = await launchWith(won(), gameOf(['Ann', 'Ben', 'Cy', 'Ed'], [BIG_HAND]));
  await press('Rematch', 'Same table');
  expect([shownTotals(), textOf('dealer')]).toEqual([
    ['0', '0'],
    expect.stringContaining('Ann deals'),
  ]);
  await playHand(B_WINS);
  expect(textOf('subtitle')).toBe('Game 2. The series is tied 1–1');
  await press('Rematch', 'Same table');
  await playHand(B_WINS);
  await relaunch(device);
  await tap('last-game');
  expect(textOf('subtitle')).toBe('Game 3. Ben & Di lead 2–1');

  await press('Back to Games', 'History');
  fireEvent(screen.getByTestId('history-2'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await press('Delete');
  await tap('tab-games');
  await tap('last-game');
  expect(textOf('subtitle')).toBe('Game 2. Ben & Di lead 2–0');
});

test('new partners start no series, and keep the rules and the By team switch', async () => {
  await launchWith(
    play(newGame({ targetScore: 100 }), [
      [12, 1],
      [12, 1],
    ]),
  );
  await press('Rematch', 'New partners');
  expect(['Ann & Di', 'Cy & Ben', '100 points to go'].every(isShown)).toBe(true);
  await press('Enter Bids');
  await tap('key-team-0-12', 'key-team-1-1');
  await press('Save bids', 'Enter Tricks');
  await tap('key-team-0-12', 'key-team-1-1');
  await press('Finalize');
  expect([isShown('Game Over'), textsOf('subtitle')]).toEqual([true, []]);
});

test('Change setup opens the last table, and individuals get no new partners', async () => {
  await launchWith(
    play(newGame({ targetScore: 100 }, '2 players'), [
      [12, 1],
      [12, 1],
    ]),
  );
  await tap('last-game');
  await press('Rematch');
  expect(isShown(/New partners|Winners stay/)).toBe(false);
  await press('Change setup');
  expect(['name-1', 'target-score'].map(valueOf)).toEqual(['Ben', '100']);
  await press('Start', 'Back');
  expect(isShown('In progress · Round 1')).toBe(true);
});

test('Live Game shows the series through Change setup, and a newcomer inherits none of it', async () => {
  await launchWith(won());
  await press('Rematch', 'Change setup');
  await type('target-score', '300');
  await press('Start');
  expect(textOf('subtitle')).toBe('Game 2. Ann & Cy lead 1–0');
  await press('Game menu', 'Edit Names');
  await type('name-0', 'Flo');
  await press('Save');
  expect(textsOf('subtitle')).toEqual([]);
});

test('a series runs past a page of History, whatever the seats, back to another table', async () => {
  const played = Array.from({ length: 30 }, (_, age) =>
    gameOf(
      age % 3 ? ['Ann', 'Ben', 'Cy', 'Di'] : ['di', 'CY', 'Ben', 'Ann'],
      [BIG_HAND],
      new Date(2026, 1, 28 - age).toISOString(),
    ),
  );
  await launchWith(
    newGame(),
    endGame(newGame()),
    ...played,
    gameOf(['Ann', 'Cy', 'Ben', 'Di'], [BIG_HAND], '2025-12-02T20:00:00.000Z'),
    gameOf(['Ann', 'Ben', 'Cy', 'Di'], [BIG_HAND], '2025-12-01T20:00:00.000Z'),
  );
  expect(textOf('subtitle')).toBe('Game 31. Ann & Cy lead 20–10');
});

test.each([
  [undefined, ['Game 2. Team A leads 1–0']],
  ['2020-01-01T20:00:00.000Z', []],
])('a table with no names, after a game at %s, has the series %j', async (time, shown) => {
  const unnamed = [1, 2, 3, 4].map((seat) => `Player ${seat}`);
  await launchWith(gameOf(unnamed, []), gameOf(unnamed, [BIG_HAND], time));
  expect(textsOf('subtitle')).toEqual(shown);
});

test('Winners stay empties the losers’ seats, with recent names at hand', async () => {
  await launchWith(won(), gameOf(['Ed', 'Ben', 'Flo', 'Di'], [BIG_HAND]));
  await press('Rematch', 'Winners stay');
  expect([0, 1, 2, 3].map((seat) => valueOf(`name-${seat}`))).toEqual(['Ann', '', 'Cy', '']);
  await press('Ed', 'Flo', 'Start');
  expect([isShown('Ann & Cy'), isShown('Ed & Flo'), textsOf('subtitle')]).toEqual([true, true, []]);
});

describe('after a long evening, Winners stay', () => {
  const at = (day, minutes) => new Date(2026, 5, day, 23, minutes).toISOString();
  const against = (one, other, time) => gameOf(['Ann', one, 'Cy', other], [BIG_HAND], time);
  // More than a page of games, which run past midnight.
  const evening = [
    against('Ben', 'Di', at(2, 90)),
    ...Array.from({ length: 12 }, (_, age) => against('Ed', 'Gus', at(2, 80 - age))),
    against('Ed', 'Flo', at(2, 20)),
    against('Hal', 'di', at(2, 10)),
    against('Ivy', 'Jo', at(1, 0)),
  ];

  test('offers those who have waited longest first, and the pair that just lost last', async () => {
    await launchWith(...evening);
    await press('Rematch', 'Winners stay');
    expect(textOf('recent-names')).toBe('HalFloEdGusBenDi');
  });

  test('finds older names once a seat is typed in', async () => {
    await launchWith(...evening);
    await press('Rematch', 'Winners stay');
    fireEvent(screen.getByTestId('name-1'), 'focus');
    await settle();
    expect(textOf('recent-names')).toBe('HalFloEdGusBenDiIvyJo');
  });

  test('with nobody waiting offers earlier nights and templates before the losers', async () => {
    const club = toTemplate({
      ...setupOf(),
      name: 'Club',
      playerNames: ['Kim', 'Ben', 'Cy', 'Di'],
    });
    await launch(memoryDevice(storedWith([evening[0], evening.at(-1)], [club])));
    await press('Rematch', 'Winners stay');
    expect(textOf('recent-names')).toBe('IvyJoKimBenDi');
  });
});
