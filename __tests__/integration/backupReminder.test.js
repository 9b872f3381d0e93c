/**
 * History's line about the games that are in no backup.
 */

import { fireEvent, screen } from '@testing-library/react-native';
import { endGame } from '../../src/game/moves/lifecycle';
import { activeGame, fileOf, onDay, pastGames } from '../support/backups';
import { newGame, PLAIN_HAND, play, storedWith } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import memoryFiles from '../support/memoryFiles';
import { isShown, launch, press, relaunch, settle, tap } from '../support/phone';

const line = () => screen.queryByText(/not in a backup/)?.props.children ?? null;

async function historyOf(games, alsoStored = {}) {
  const { device } = await launch(memoryDevice({ ...storedWith(games), ...alsoStored }));
  if (games[0]?.status === 'active') await press('Back');
  await press('History');
  return device;
}

async function backUpFromLine() {
  await tap('back-up-now');
  await settle();
}

const notedFor = (games) => games.map(({ id, playedAt }) => `${id} ${Date.parse(playedAt)}`);
const holding = (games) => ({ backedUp: JSON.stringify(notedFor(games)) });

test.each([
  [9, null],
  [10, '10 games are not in a backup'],
  [40, '40 games are not in a backup'],
])('with %i past games and an empty one, it reads: %s', async (count, words) => {
  await historyOf([activeGame(99), endGame(newGame()), ...pastGames(count)]);
  expect(line()).toBe(words);
});

test('it is on no other screen', async () => {
  await launch(memoryDevice(storedWith([activeGame(99), ...pastGames(12)])));
  for (const next of ['Enter Bids', 'Back', 'Back', 'New Game']) {
    await press(next);
    expect(line()).toBeNull();
  }
});

test('its button saves every game, and the line stays away after a restart', async () => {
  const device = await historyOf(pastGames(14));
  await backUpFromLine();
  expect([isShown('Backup saved'), line()]).toEqual([true, null]);
  expect(JSON.parse(memoryFiles.saved[0].text).games).toHaveLength(14);
  await press('Done');
  await relaunch(device);
  await press('History');
  expect(line()).toBeNull();
});

test.each([
  ['cancelled', { cancelsSave: true }],
  ['not written', { saveError: 'No output stream' }],
])('a backup that was %s counts for nothing, and can be tried again', async (_, fault) => {
  await historyOf(pastGames(10));
  Object.assign(memoryFiles, fault);
  await backUpFromLine();
  if (fault.saveError) await press('Done');
  expect(line()).toBe('10 games are not in a backup');
  Object.assign(memoryFiles, { cancelsSave: false, saveError: null });
  await backUpFromLine();
  expect(line()).toBeNull();
});

test('it counts the games that the backup lacks, whatever their dates, and follows a deletion', async () => {
  const games = pastGames(15);
  await historyOf(games, holding(games.slice(1, 5)));
  expect(line()).toBe('11 games are not in a backup');
  fireEvent(screen.getByTestId('history-0'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await press('Delete');
  expect(line()).toBe('10 games are not in a backup');
});

test('the game in progress, and games since deleted, are not noted as backed up', async () => {
  const games = pastGames(10);
  const device = await historyOf([activeGame(99), ...games], holding(pastGames(2)));
  await backUpFromLine();
  expect(device.record('backedUp')).toEqual(notedFor(games));
});

test('games that a backup had to leave out are still not in one', async () => {
  const games = pastGames(40);
  const device = await historyOf(games);
  games.slice(-10).forEach(({ id }) => device.unreadableKeys.add(`games/${id}`));
  await backUpFromLine();
  expect(JSON.parse(memoryFiles.saved[0].text).games).toHaveLength(30);
  expect(line()).toBe('10 games are not in a backup');
});

test('a game that was played on since its backup is not in one', async () => {
  const games = pastGames(10);
  const device = await historyOf(games);
  await backUpFromLine();
  const playedOn = games.map(({ id }, at) => ({
    ...onDay(50 - at, endGame(play(newGame(), PLAIN_HAND, PLAIN_HAND))),
    id,
  }));
  await relaunch(memoryDevice({ ...device.snapshot(), ...storedWith(playedOn) }));
  await press('History');
  expect(line()).toBe('10 games are not in a backup');
});

test('restored games are in a backup, and the phone’s own still are not', async () => {
  const own = pastGames(12);
  await historyOf(own, holding(own.slice(0, 2)));
  memoryFiles.toPick = { name: 'backup.json', text: fileOf(pastGames(11)) };
  await press('History menu', 'Restore');
  await settle();
  expect([isShown('Added: 11 games'), line()]).toEqual([true, '10 games are not in a backup']);
});

test.each(['{"id":', '7'])('a damaged note, %s, counts as no backup', async (backedUp) => {
  await historyOf(pastGames(10), { backedUp });
  expect(line()).toBe('10 games are not in a backup');
});

test('a full device still backs up, with no error', async () => {
  const device = await historyOf(pastGames(10));
  device.quota = device.size();
  await backUpFromLine();
  expect([isShown('Backup saved'), isShown('Not saved'), line()]).toEqual([true, false, null]);
});

test('History’s menu cannot start a second job while a backup waits', async () => {
  const device = await historyOf(pastGames(30));
  device.beforeCall = () => new Promise(() => {});
  await press('History menu');
  await tap('menu-0');
  expect(screen.getByTestId('history-menu', { includeHiddenElements: true })).toBeDisabled();
});
