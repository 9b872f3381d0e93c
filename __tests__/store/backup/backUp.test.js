import { FORMAT } from '../../../src/game/stored/formats';
import { writeBackup } from '../../../src/game/stored/backupFile';
import {
  activeGame,
  backupOf,
  pastGames,
  phoneOn,
  phoneWith,
  template,
} from '../../support/backups';
import { storedWith } from '../../support/games';
import memoryDevice from '../../support/memoryDevice';
import memoryFiles from '../../support/memoryFiles';

const expectNoFile = () => expect([memoryFiles.saved, memoryFiles.appFiles.size]).toEqual([[], 0]);

test('the file is plain JSON with every game and template, and no record is written', async () => {
  const games = [activeGame(99), ...pastGames(30)];
  const templates = [template(2), template(1)];
  const phone = await phoneWith(games, templates);
  expect(await phone.backUp()).toEqual({
    outcome: 'done',
    saved: { games: 31, templates: 2 },
    leftOut: { games: 0, templates: 0 },
  });
  const [{ name, text }] = memoryFiles.saved;
  expect(name).toMatch(/^spades-score-\d{4}-\d\d-\d\d\.json$/);
  expect(JSON.parse(text)).toEqual({
    app: 'spades-score',
    format: FORMAT,
    savedAt: expect.any(String),
    games,
    templates,
  });
  expect(phone.device.writtenKeys()).toEqual(['backedUp']);
});

test('any name is written in ASCII', async () => {
  const text = await backupOf([], [template(1, 'Zoë 李雷 🃏 "]}\\')]);
  expect(text).toMatch(/^[ -~\n]+$/);
  expect(JSON.parse(text).templates[0].name).toBe('Zoë 李雷 🃏 "]}\\');
});

test('damaged and unreadable records are counted and left out', async () => {
  const games = pastGames(4);
  const templates = [template(1)];
  const device = memoryDevice(storedWith(games, templates));
  device.data.set(`games/${games[1].id}`, '{"id":');
  device.data.set(`templates/${templates[0].id}`, '7');
  device.unreadableKeys.add(`games/${games[2].id}`);
  expect(await (await phoneOn(device)).backUp()).toMatchObject({
    leftOut: { games: 2, templates: 1 },
  });
  expect(JSON.parse(memoryFiles.saved[0].text)).toMatchObject({
    games: [games[0], games[3]],
    templates: [],
  });
});

test('an empty phone saves no file', async () => {
  expect(await (await phoneWith()).backUp()).toEqual({
    outcome: 'refused',
    reason: expect.stringMatching(/no games/),
  });
  expectNoFile();
});

test('cancelling halfway stops reading, and leaves no file', async () => {
  const phone = await phoneWith(pastGames(60));
  const controller = new AbortController();
  const report = await phone.backUp({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  expect(report.outcome).toBe('cancelled');
  expect(phone.device.readKeys().length).toBeLessThan(30);
  expectNoFile();
});

test('a full disk is named, and leaves no file', async () => {
  memoryFiles.freeBytes = 30000;
  expect((await (await phoneWith(pastGames(60))).backUp()).reason).toMatch(
    /Storage may be full.*No space left/,
  );
  expectNoFile();
});

test('a backup stops before it passes 100 MB', async () => {
  const megabyte = [{ filler: 'x'.repeat(1e6) }];
  let size = 0;
  const writeAll = async () => {
    for await (const piece of writeBackup(() => Array(101).fill(megabyte))) size += piece.length;
  };
  await expect(writeAll()).rejects.toThrow('would be over 100 MB');
  expect(Math.floor(size / 1e6)).toBe(99);
});
