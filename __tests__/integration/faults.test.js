import { act, screen } from '@testing-library/react-native';
import { endGame } from '../../src/game/lifecycle';
import {
  newGame, PLAIN_HAND, play, storedWith,
} from '../support/games';
import memoryDevice, { READS, WRITES } from '../support/memoryDevice';
import {
  launch, launchWith, press, shownTotals, tap, textOf, textsOf,
} from '../support/phone';

const live = play(newGame(), PLAIN_HAND);
const past = endGame(newGame());

test('a damaged record gives one toast, and the rest opens', async () => {
  await launch(memoryDevice({ ...storedWith([past, live]), [`games/${past.id}`]: '{"id":' }));
  expect(shownTotals()).toEqual(['71', '50']);
  await press('Back', 'History');
  expect(textsOf('toast')).toEqual(['A saved game could not be read']);
});

test('a failed read at launch says so and can be tried again', async () => {
  const device = memoryDevice(storedWith([live]));
  device.failNext(READS);
  await launch(device);
  expect(screen.getByText('Saved games could not be loaded')).toBeVisible();
  await press('Try again');
  expect(shownTotals()).toEqual(['71', '50']);
});

test('a record that never reads does not lock the user out, nor pass for an empty History', async () => {
  const device = memoryDevice(storedWith([past]));
  device.unreadableKeys.add(`games/${past.id}`);
  await launch(device);
  expect(screen.queryByText('Open anyway')).toBeNull();
  await press('Try again', 'Open anyway', 'History');
  expect(screen.queryByText('No games yet')).toBeNull();
  device.unreadableKeys.clear();
  await press('Try again');
  expect(textOf('history-0')).toContain('Ended early');
});

test('data from a newer version is left alone, with a message', async () => {
  const { device } = await launch(memoryDevice({ ...storedWith([live]), schemaVersion: '2' }));
  expect(screen.getByText('Your games were saved by a newer version')).toBeVisible();
  expect(device.writtenKeys()).toEqual([]);
});

test('a failed write keeps the tap on screen, with a toast', async () => {
  const { device } = await launchWith(live);
  await press('Enter Bids');
  device.failNext(WRITES, 2);
  await tap('pad-4');
  expect(textOf('value-1')).toBe('4');
  expect(textOf('toast')).toContain('Could not save');
});

test('a crash in a screen offers a way back, and the game is still there', async () => {
  const silenced = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { store } = await launchWith(live);
  const { game } = store.getState();
  act(() => store.setState({ game: { ...game, bags: null } }));
  expect(screen.getByText('Something went wrong')).toBeVisible();
  act(() => store.setState({ game }));
  await press('Back to Games');
  await tap('active-game');
  expect(shownTotals()).toEqual(['71', '50']);
  silenced.mockRestore();
});
