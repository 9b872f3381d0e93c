import { act, fireEvent, screen } from '@testing-library/react-native';
import { endGame } from '../../src/game/moves/lifecycle';
import { toTemplate } from '../../src/game/stored/storedTemplate';
import { newGame, PLAIN_HAND, play, setupOf, storedWith } from '../support/games';
import memoryDevice, { READS, WRITES } from '../support/memoryDevice';
import {
  isShown,
  launch,
  launchWith,
  press,
  relaunch,
  settle,
  shownTotals,
  tap,
  textOf,
  textsOf,
} from '../support/phone';
import { takeConsoleErrors } from '../support/strictRendering';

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

test('a game in progress that never reads locks nobody out, and holds up no later game', async () => {
  const device = memoryDevice(storedWith([live]));
  device.unreadableKeys.add(`games/${live.id}`);
  await launch(device);
  expect(screen.queryByText('Open anyway')).toBeNull();
  await press('Try again', 'Open anyway', 'History');
  expect(screen.queryByText('No games yet')).toBeNull();
  await tap('tab-games');
  await press('New Game', 'Start');
  await relaunch(device);
  expect(shownTotals()).toEqual(['0', '0']);
  await press('Back', 'History');
  device.unreadableKeys.clear();
  await press('Try again');
  expect(textOf('history-0')).toContain('Ended early');
});

test('data from a newer version is left alone, with a message', async () => {
  const { device } = await launch(memoryDevice({ ...storedWith([live]), schemaVersion: '99' }));
  expect(screen.getByText('Your games were saved by a newer version')).toBeVisible();
  expect(device.writtenKeys()).toEqual([]);
});

test('a failed write keeps the tap on screen, with a toast', async () => {
  const { device } = await launchWith(live);
  await press('Enter Bids');
  device.failNext(WRITES, 2);
  await tap('key-1-4');
  expect(textOf('value-1')).toBe('4');
  expect(textOf('toast')).toContain('Could not save');
});

test('a crash in a screen offers a way back, and the game is still there', async () => {
  const { store } = await launchWith(live);
  const game = store.getState().currentOrLast;
  await act(async () => store.getState().play(() => ({ ...game, bags: null })));
  expect(screen.getByText('Something went wrong')).toBeVisible();
  await act(async () => store.getState().play(() => game));
  await press('Back to Games');
  await tap('active-game');
  expect(shownTotals()).toEqual(['71', '50']);
  expect(takeConsoleErrors().join()).toContain('TypeError');
});

test('History goes on past a long run of damaged games', async () => {
  const games = Array.from({ length: 40 }, () => endGame(newGame()));
  const damage = games.slice(3, 26).map(({ id }) => [`games/${id}`, '{']);
  const { store } = await launch(
    memoryDevice({ ...storedWith(games), ...Object.fromEntries(damage) }),
  );
  await press('History');
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await settle();
  expect(store.getState().history.items).toHaveLength(17);
  expect(isShown('23 saved games could not be read')).toBe(true);
});

test.each([
  ['History', 'game', past.id],
  ['Templates', 'template', 'broken'],
])('%s counts its damaged records, and deletes them after asking', async (tab, noun, id) => {
  const stored = storedWith(
    [live, past],
    [{ ...toTemplate({ ...setupOf(), name: 'Friday' }), id: 'broken' }],
  );
  const { device } = await launch(memoryDevice({ ...stored, [`${noun}s/${id}`]: '{"id":' }));
  await press('Back', tab);
  expect(textsOf('toast')).toEqual([`A saved ${noun} could not be read`]);
  expect(isShown(`1 saved ${noun} could not be read`)).toBe(true);
  await press('Delete', 'Cancel');
  expect(device.writtenKeys()).toEqual([]);
  await press('Delete', 'Delete');
  await relaunch(device);
  await press('Back', tab);
  expect(isShown(/could not be read/)).toBe(false);
  expect(Object.keys(device.snapshot())).toHaveLength(Object.keys(stored).length - 1);
});

test('a damaged schemaVersion is repaired once the records have been read', async () => {
  const { device } = await launch(memoryDevice({ ...storedWith([live]), schemaVersion: 'zz' }));
  await press('Try again', 'Open anyway');
  await relaunch(device);
  expect(shownTotals()).toEqual(['71', '50']);
});

test('a game that was unreadable along with its list appears on Try again', async () => {
  const device = memoryDevice(storedWith([live, past]));
  ['games', `games/${past.id}`].forEach((key) => device.unreadableKeys.add(key));
  await launch(device);
  await press('Try again', 'Open anyway', 'Back', 'History');
  device.unreadableKeys.clear();
  await press('Try again');
  expect(textOf('history-0')).toContain('Ended early');
  expect(device.record('games').map(([id]) => id)).toEqual([live.id, past.id]);
});
