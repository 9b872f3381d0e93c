/**
 * Files that are not UTF-8. Android and browsers replace such bytes, and iOS refuses to read them.
 */

import { deflateRawSync } from 'node:zlib';
import { Platform } from 'react-native';
import { pickTextFile } from '../../../src/services/files';
import restore from '../../../src/store/backup/restore';
import { backupOf, fileOf, pastGames, phoneWith } from '../../support/backups';
import memoryFiles from '../../support/memoryFiles';

const BACKUP = fileOf(pastGames(1));
const zipOf = (contents) => `${'PK\x03\x04\x14\0\xA7\x9C'.padEnd(30, '\0')}backup.json${contents}`;

function pickOn(platform, bytes) {
  if (platform === 'web') {
    const blob = new Blob([Buffer.from(bytes, 'latin1')]);
    return { size: blob.size, read: () => blob.text(), release: async () => {} };
  }
  jest.replaceProperty(Platform, 'OS', platform);
  memoryFiles.toPick = { name: 'renamed.json', bytes };
  return pickTextFile();
}

async function restoreOn(platform, bytes) {
  const { app } = await phoneWith();
  const work = { signal: new AbortController().signal, onProgress: () => {} };
  return restore({ getState: () => app }, await pickOn(platform, bytes), work);
}

const reasonOn = async (platform, bytes) => (await restoreOn(platform, bytes)).reason;

afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios', 'web'])('on %s', (platform) => {
  test.each([
    ['a zipped backup', zipOf(deflateRawSync(BACKUP).toString('latin1')), /^This is a zip file/],
    ['a backup zipped without compression', zipOf(BACKUP), /^This is a zip file/],
    ['a picture', '\x89PNG\r\n\x1A\n', /^This file is not a Spades Score backup/],
    ['a backup with a broken byte', BACKUP.replace('[', '\xFF'), /^This backup is damaged/],
  ])('%s is refused as such', async (_, bytes, reason) => {
    expect(await reasonOn(platform, bytes)).toMatch(reason);
    expect(memoryFiles.isPickedOpen).toBe(false);
  });
});

test.each(['android', 'ios'])('on %s a failed read shows no system message', async (platform) => {
  memoryFiles.readError = "Failed to read 'file:///private/var/mobile/backup.json'.";
  expect(await reasonOn(platform, BACKUP)).toBe(
    'This file could not be opened. If it is in a cloud drive, download it first.',
  );
});

test.each([
  ['android', { outcome: 'done', added: { games: 1 } }],
  ['web', { outcome: 'done', added: { games: 1 } }],
  ['ios', { outcome: 'refused', reason: expect.stringMatching(/^This backup is damaged/) }],
])('on %s, an older tail that begins inside a character', async (platform, report) => {
  const bytes = `${await backupOf(pastGames(1))}\xAB"}]}`;
  expect(await restoreOn(platform, bytes)).toMatchObject(report);
});
