import { fireEvent, screen } from '@testing-library/react-native';
import { BIG_HAND, newGame, play } from '../support/games';
import {
  isShown,
  launchWith,
  playHand,
  press,
  relaunch,
  shownTotals,
  tap,
  textOf,
  textsOf,
  valueOf,
} from '../support/phone';

const B_WINS = [
  [1, 6, 0, 6],
  [1, 6, 0, 6],
];
const won = () => play(newGame({ targetScore: 100 }), BIG_HAND);

test('games at the same table are a series, whose score follows a restart and a deletion', async () => {
  const { device } = await launchWith(won(), won());
  await press('Rematch', 'Same table');
  expect([shownTotals(), textOf('dealer')]).toEqual([
    ['0', '0'],
    expect.stringContaining('Ann deals'),
  ]);
  await playHand(B_WINS);
  expect(textOf('series')).toBe('The series is tied 1–1');
  await press('Rematch', 'Same table');
  await playHand(B_WINS);
  await relaunch(device);
  await tap('last-game');
  expect(textOf('series')).toBe('Ben & Di lead 2–1');

  await press('Back to Games', 'History');
  fireEvent(screen.getByTestId('history-2'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await press('Delete');
  await tap('tab-games');
  await tap('last-game');
  expect(textOf('series')).toBe('Ben & Di lead 2–0');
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
  expect([isShown('Game Over'), textsOf('series')]).toEqual([true, []]);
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
  expect(isShown('New partners')).toBe(false);
  await press('Change setup');
  expect(['name-1', 'target-score'].map(valueOf)).toEqual(['Ben', '100']);
  await press('Start', 'Back');
  expect(isShown('In progress · Round 1')).toBe(true);
});
