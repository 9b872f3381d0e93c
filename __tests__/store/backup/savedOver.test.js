/**
 * A backup that Android saved over a longer file. Up to release 3, that file's end stayed in it.
 */

import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { readBackup } from '../../../src/game/stored/backupFile';
import { backupOf, pastGames, phoneWith, template } from '../../support/backups';
import memoryFiles from '../../support/memoryFiles';

const RELEASE_2 = readFileSync('__tests__/fixtures/backup-2.json', 'utf8');

const games = pastGames(1);
const templates = [template(1, ']}')];
const reindented = (text, indent) => JSON.stringify(JSON.parse(text), null, indent);
const listsIn = (text) => readBackup(text).map(({ list }) => list);
const recordsIn = (text) => readBackup(text).map(({ read }) => read());

afterEach(() => jest.restoreAllMocks());

test('holds nothing of the old backup, and restores the new', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  memoryFiles.savesOver = await backupOf(pastGames(4));
  const text = await backupOf(games, templates);
  expect(text).toHaveLength(memoryFiles.savesOver.length);
  expect(JSON.parse(text)).toMatchObject({ games, templates });
  const phone = await phoneWith();
  await phone.restore(text);
  expect([phone.app.history.items, phone.app.templates.items]).toEqual([games, templates]);
});

test.each([
  ['of this release', () => backupOf(pastGames(2), templates)],
  ['of release 2', () => RELEASE_2],
  ['re-indented', () => reindented(RELEASE_2, 1)],
  ['on one line', () => reindented(RELEASE_2)],
])('opens with every tail of an older backup %s', async (_, olderText) => {
  const [text, older] = [await backupOf(games, templates), await olderText()];
  const results = new Set();
  for (let from = 1; from < older.length; from += 1) {
    results.add(listsIn(text + older.slice(from)).join());
  }
  expect([...results]).toEqual(['templates,games']);
});

test.each([
  ['LF', '\n'],
  ['CRLF', '\r\n'],
])('opens whole if release 2 saved it, with %s', (_, lineEnd) => {
  const text = (RELEASE_2 + RELEASE_2.slice(-900)).replaceAll('\n', lineEnd);
  expect(recordsIn(text)).toEqual(recordsIn(RELEASE_2));
});

test.each([
  ['lacks a quote', (text) => text.replace('"Ann"', '"Ann') + text.slice(-900)],
  ['lacks a brace', (text) => text.replace('},', ',') + text.slice(-900)],
  ['was cut off above the old end', (text) => text.slice(0, -20) + text.slice(-4)],
  ['is followed by a whole backup', (text) => text + RELEASE_2],
])('is refused if it %s', async (_, damage) => {
  const text = damage(await backupOf(games, templates));
  expect(() => readBackup(text)).toThrow('damaged');
});
