/**
 * Backs up and restores at the level of the store, through the stand-in file dialogs.
 */

import { FORMAT } from '../../src/game/stored/formats';
import { endGame } from '../../src/game/moves/lifecycle';
import { toTemplate } from '../../src/game/stored/storedTemplate';
import { pickTextFile } from '../../src/services/files';
import backUp from '../../src/store/backup/backUp';
import restore from '../../src/store/backup/restore';
import readPeriod from '../../src/store/players/readPeriod';
import { carryOutRename, planRename } from '../../src/store/players/renaming';
import { datedAt, newGame, PLAIN_HAND, play, setupOf, storedWith } from './games';
import memoryDevice from './memoryDevice';
import memoryFiles from './memoryFiles';
import { launchStore } from './stores';

export const onDay = (day, record) =>
  datedAt(new Date(Date.UTC(2025, 0, day)).toISOString(), record);

export const activeGame = (day) => onDay(day, play(newGame(), PLAIN_HAND));
export const pastGame = (day) => onDay(day, endGame(activeGame(day)));
export const pastGames = (count) =>
  Array.from({ length: count }, (_, index) => pastGame(count - index));
export const template = (day, name = `Table ${day}`) =>
  onDay(day, toTemplate({ ...setupOf(), name }));

/** A backup written without the app's writer. */
export const fileOf = (games, templates = [], fields = {}) =>
  JSON.stringify({ app: 'spades-score', format: FORMAT, templates, games, ...fields });

/** The records of one list on a device, by id. */
export const recordsOn = (device, list) =>
  Object.fromEntries(
    [...device.data.keys()]
      .filter((key) => key.startsWith(`${list}/`))
      .map((key) => [key.slice(list.length + 1), device.record(key)]),
  );

/** A record without what each change sets. */
export const unstamped = ({ changedAt, editIds, ...record }) => record;

export const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

export async function phoneOn(device) {
  const app = await launchStore(device);
  const store = { getState: () => app };
  const work = (given) => ({
    signal: new AbortController().signal,
    onProgress: () => {},
    clearScreen: () => {},
    ...given,
  });
  return {
    app,
    device,
    backUp: (given) => backUp(store, work(given)),
    async rename(from, to, given) {
      const plan = await planRename(store, from, to, work());
      return plan.sharedGame ? 'refused' : (await carryOutRename(store, plan, work(given))).outcome;
    },
    readPeriod: (key) => readPeriod(app.storage.games, work({ key, now: Date.now() })),
    async restore(text, { size, choose = () => [], ...given } = {}) {
      memoryFiles.toPick = { name: 'any name.txt', text, size };
      const result = await restore(store, await pickTextFile(), work(given));
      return result.conflicts ? result.finish(choose(result.conflicts), work(given)) : result;
    },
  };
}

export const phoneWith = (games = [], templates = []) =>
  phoneOn(memoryDevice(storedWith(games, templates)));

export async function backupOf(games, templates) {
  await (await phoneWith(games, templates)).backUp();
  return memoryFiles.saved.at(-1).text;
}
