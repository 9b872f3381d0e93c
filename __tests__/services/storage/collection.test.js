import { FORMAT } from '../../../src/game/stored/formats';
import { onDay, pastGame } from '../../support/backups';
import { newGame, storedWith } from '../../support/games';
import memoryDevice from '../../support/memoryDevice';
import { launchStore, readAll, settled } from '../../support/stores';

const idsOf = (records) => records.map(({ id }) => id);

const active = onDay(300, newGame());
const past = Array.from({ length: 30 }, (_, age) => pastGame(200 - 2 * age));

test('a new install writes its schemaVersion', async () => {
  const device = memoryDevice();
  await launchStore(device);
  expect(device.snapshot()).toEqual({ schemaVersion: `${FORMAT}` });
});

test.each([
  [400, 0],
  [199, 1],
  [161, 20],
  [1, 30],
])('a game of day %i is put in date order, and the live game stays live', async (day, position) => {
  const device = memoryDevice(storedWith([active, ...past]));
  const app = await launchStore(device);
  const older = pastGame(day);
  await app.storage.games.put(older);
  await app.storage.games.writeListAndReload();
  expect(app.currentOrLast).toEqual(active);
  await settled();

  const expected = [...past.slice(0, position), older, ...past.slice(position)];
  for (const opened of [app, await launchStore(device)]) {
    expect(idsOf(await readAll(opened, 'history'))).toEqual(idsOf(expected));
    expect(opened.currentOrLast).toEqual(active);
  }
});

test('a scan meets every game, and keeps none', async () => {
  const app = await launchStore(memoryDevice(storedWith([active, ...past])));
  const met = [];
  for await (const page of app.storage.games.scan()) met.push(...page);
  expect(met).toEqual([active, ...past]);
  expect(app.storage.games.contents().items).toEqual([active]);
});

test('deleting the last game makes the one before it the last', async () => {
  const app = await launchStore(memoryDevice(storedWith(past)));
  await app.deleteGame(past[0].id);
  expect(app.currentOrLast).toEqual(past[1]);
});

test('a game that was only misread survives the deletion of damaged ones', async () => {
  const device = memoryDevice({ ...storedWith(past), [`games/${past[2].id}`]: '{' });
  device.corruptNextRead(`games/${past[1].id}`);
  const app = await launchStore(device);
  await readAll(app, 'history');
  expect(app.history.damagedCount).toBe(2);
  await app.historyActions.deleteDamaged();
  await settled();
  expect(app.history.items).toEqual(past.filter((game) => game !== past[2]));
  expect(device.record('games').map(([id]) => id)).toEqual(idsOf(app.history.items));
});

test('a live game that was unreadable, with its list, is not ended by a launch in between', async () => {
  const device = memoryDevice(storedWith([active, ...past]));
  ['games', `games/${active.id}`].forEach((key) => device.unreadableKeys.add(key));
  const app = await launchStore(device);
  await app.load({ skipUnreadable: true });
  await settled();
  device.unreadableKeys.clear();
  expect((await launchStore(device)).currentOrLast).toEqual(active);
});
