import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createGame, endGame } from '../../src/game/moves/lifecycle';
import { toTemplate } from '../../src/game/stored/storedTemplate';
import { play, setupOf, storedWith, times } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import { launch, launchWith, press, settle, textOf, textsOf, type } from '../support/phone';

const gameOf = (...playerNames) =>
  endGame(play(createGame({ ...setupOf(), playerNames }), { side: 0, points: 10 }));
const LAST_GAME = gameOf('Ann', 'Ben', 'Cy', 'Di');

const seatNames = () => screen.getAllByTestId(/^name-/).map(({ props }) => props.value);

async function focus(seat) {
  fireEvent(screen.getByTestId(`name-${seat}`), 'focus');
  await settle();
}

async function drag(seat, translationY) {
  act(() => fireGestureHandler(getByGestureTestId(`drag-${seat}`), [{ translationY }]));
  await settle();
}

test('a drag allows for the row that recent names have made taller, and leaves them with it', async () => {
  await launchWith(LAST_GAME);
  await press('New Game');
  await focus(1);
  fireEvent(screen.getByTestId('seat-row-1'), 'layout', {
    nativeEvent: { layout: { height: 92 } },
  });
  await settle();
  await drag(2, -100);
  expect(seatNames()).toEqual(['Player 1', 'Player 3', 'Player 2', 'Player 4']);
  expect(textOf('seat-row-2')).toContain('AnnBenCyDi');
});

test('a line says who plays with whom, and follows typing, a drag and the table', async () => {
  await launch();
  await press('New Game');
  for (const [seat, name] of ['Ann', ' Ben ', 'Cy', 'Di'].entries())
    await type(`name-${seat}`, name);
  expect(textOf('partners')).toBe('Ann plays with Cy, and Ben with Di.');
  await drag(1, 52);
  expect(textOf('partners')).toBe('Ann plays with Ben, and Cy with Di.');
  await press('3 teams');
  await type('name-5', '');
  expect(textOf('partners')).toBe('Ann plays with Ben, Cy with Di, and Player 3 with Seat 6.');
  await press('Individual');
  expect(textsOf('partners')).toEqual([]);
});

describe('with years of games', () => {
  const stored = storedWith(
    [
      ...times(40).map((_, age) => gameOf('Ann', 'Ben', 'Cy', `Guest ${age}`)),
      gameOf('Zoe', 'ANN', 'Mary Zane', 'Liz'),
    ],
    [toTemplate({ ...setupOf(), name: 'Club', playerNames: ['Zed', 'ZOE', 'Cy', 'Player 4'] })],
  );

  test('typing narrows the names of every game and template', async () => {
    await launch(memoryDevice(stored));
    await press('New Game');
    await focus(0);
    expect(textOf('recent-names')).toMatch(/^AnnBenCyGuest 0.*Guest 6/);
    await type('name-0', 'z');
    expect(textOf('recent-names')).toBe('ZoeMary ZaneZed');
    await press('Zed');
    expect(seatNames()[0]).toBe('Zed');
  });

  test('setup opens without reading any, and works while they are slow to come', async () => {
    const { device } = await launch(memoryDevice(stored));
    const readAtLaunch = device.readKeys();
    await press('New Game');
    expect(device.readKeys()).toEqual(readAtLaunch);

    device.beforeCall = () => new Promise(() => {});
    await focus(0);
    await press('Ben');
    expect(seatNames()[0]).toBe('Ben');
  });
});

test('seats that share a name get a note, which does not block Start', async () => {
  const { store } = await launch();
  await press('New Game');
  for (const name of ['', 'Player 1']) {
    await type('name-0', name);
    await type('name-3', name);
    expect(textsOf('shared-names')).toEqual([]);
  }
  await type('name-0', 'Sam');
  await type('name-3', 'Sam B');
  expect(textsOf('shared-names')).toEqual([]);
  await type('name-3', ' SAM');
  expect(textOf('shared-names')).toBe(
    '2 seats are named Sam. Players, in History, will count them as one person.',
  );
  await press('Individual', '3 players');
  expect(textsOf('shared-names')).toEqual([]);
  await press('4 players', 'Start');
  expect(store.getState().currentOrLast.players.map(({ name }) => name)).toEqual([
    'Sam',
    'Player 2',
    'Player 3',
    'SAM',
  ]);
});
