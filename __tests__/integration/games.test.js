import { screen } from '@testing-library/react-native';
import { palettes } from '../../src/design-system/palettes';
import { newGame, PLAIN_HAND, play, storedWith } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import {
  button,
  isShown,
  launch,
  launchWith,
  press,
  settle,
  tap,
  testIdsOf,
  textsOf,
} from '../support/phone';
import { A_WINS, B_WINS, gameOf } from '../support/players';
import wordsOf from '../support/wordsOf';

const TABLE = ['Ann', 'Ben', 'Cy', 'Di'];
const at = (day, hour) => new Date(2027, 0, day, hour).toISOString();
const twoNights = () => [
  gameOf(['Ann', 'Cy', 'Ben', 'Di'], [B_WINS], at(9, 22)),
  gameOf(TABLE, [B_WINS], at(9, 21)),
  gameOf(TABLE, [A_WINS], at(2, 21)),
];
const STANDINGS = ['1DiWon 2 of 2', '2=BenWon 1 of 2', '2=CyWon 1 of 2', '4AnnWon 0 of 2'];

test('with a game in progress, Resume is the main button', async () => {
  await launchWith(play(newGame(), PLAIN_HAND), ...twoNights());
  await press('Back');
  const main = { backgroundColor: palettes.light.primary };
  expect(button('Resume')).toHaveStyle(main);
  expect(button('New Game')).not.toHaveStyle(main);
  expect(wordsOf('active-game')).toMatch(/Ann & Cy71Ben & Di50Ann & Cy lead by 21/);
  expect([isShown('No game in progress'), testIdsOf('night-standings')]).toEqual([false, []]);
  await press('Resume');
  expect(isShown('Enter Bids')).toBe(true);
});

test.each([
  [new Date(2027, 0, 10, 4), 'Standings, tonight', 'Tonight'],
  [new Date(2027, 0, 10, 6), 'Standings, Sat, Jan 9', 'Jan 9'],
])('at %s the latest night’s standings show, and open Players', async (now, heading, period) => {
  jest.setSystemTime(now);
  await launchWith(...twoNights());
  expect([isShown(heading), textsOf(/^standing-/)]).toEqual([true, STANDINGS]);
  expect([isShown('No game in progress'), isShown('New Game')]).toEqual([true, true]);
  await tap('night-standings');
  expect(textsOf(/^period-/)[0]).toBe(period);
  expect(screen.getByTestId('period-night')).toBeChecked();
  expect(wordsOf('record-0')).toBe('1Di2 of 2100%Won 2');
});

test('Games is drawn whole before the standings are read, and they come after all else', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 12));
  const games = twoNights();
  const device = memoryDevice(storedWith(games));
  const held = [];
  const { multiGet } = device;
  device.multiGet = async (keys) => {
    if (keys.includes(`games/${games[1].id}`)) {
      await new Promise((release) => {
        held.push(release);
      });
    }
    return multiGet(keys);
  };
  await launch(device);
  const parts = () => testIdsOf(/^(last-game|rematch|night-standings|new-game)$/);
  expect([parts(), held.length > 0]).toEqual([['last-game', 'rematch', 'new-game'], true]);
  expect(wordsOf('last-game')).toContain('Yesterday, 10:00 PM');
  held.forEach((release) => release());
  await settle();
  expect(parts()).toEqual(['last-game', 'rematch', 'night-standings', 'new-game']);
});
