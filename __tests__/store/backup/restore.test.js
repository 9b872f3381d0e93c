import { FORMAT } from '../../../src/game/stored/formats';
import restore from '../../../src/store/backup/restore';
import format1 from '../../fixtures/format-1.json';
import {
  activeGame,
  backupOf,
  byId,
  fileOf,
  pastGame,
  pastGames,
  phoneOn,
  phoneWith,
  recordsOn,
  template,
} from '../../support/backups';
import { newGame, play, storedWith, times } from '../../support/games';
import memoryDevice from '../../support/memoryDevice';
import memoryFiles from '../../support/memoryFiles';
import { killPointsOf, readAll } from '../../support/stores';

const NONE = { games: 0, templates: 0 };

describe('a file that was handled', () => {
  const games = pastGames(3);
  const templates = [template(1, 'Zoë "]} \\')];

  test.each([
    ['re-indented', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
    ['on one line', (text) => JSON.stringify(JSON.parse(text))],
    [
      'with its keys reordered',
      (text) => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse())),
    ],
    ['with a byte-order mark', (text) => `\uFEFF${text}`],
    ['with CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ])('restores the same %s', async (_, handle) => {
    const phone = await phoneWith();
    await phone.restore(handle(await backupOf(games, templates)));
    expect([phone.app.history.items, phone.app.templates.items]).toEqual([games, templates]);
    expect(memoryFiles.isPickedOpen).toBe(false);
  });
});

describe('a file that is refused changes nothing', () => {
  const sound = fileOf(pastGames(2));

  test.each(
    [
      ['empty', '', /is empty/],
      ['blank', '\uFEFF \r\n', /is empty/],
      ['another app’s', '{"games":[],"templates":[],"format":2}', /not a Spades Score backup/],
      [
        'another app’s, naming ours',
        '{"app":"notes","title":"spades-score"}',
        /not a Spades Score backup/,
      ],
      ['a picture', '\uFFFDPNG\r\n\u001A', /not a Spades Score backup/],
      ['newer', fileOf(undefined, undefined, { format: FORMAT + 1 }), /newer version/],
      ['without its games', fileOf(undefined), /damaged/],
      [
        'missing a quote',
        JSON.stringify(JSON.parse(sound), null, 1).replace('"Ann"', '"Ann'),
        /damaged/,
      ],
      ['followed by another', sound + sound, /damaged/],
      ['said to be over 100 MB', sound, /over 100 MB/, 100000001],
      ['over 100 MB, of unknown size', sound.padEnd(100000001), /over 100 MB/, null],
    ].map(([name, text, reason, size]) => ({ name, text, reason, size })),
  )('$name', async ({ text, reason, size }) => {
    const phone = await phoneWith([activeGame(9)]);
    expect(await phone.restore(text, { size })).toEqual({
      outcome: 'refused',
      reason: expect.stringMatching(reason),
    });
    expect([phone.device.writtenKeys(), memoryFiles.isPickedOpen]).toEqual([[], false]);
  });

  test('cut off at any character', async () => {
    const text = (await backupOf([pastGame(1)], [template(1)])).trimEnd();
    const phone = await phoneWith();
    for (let length = 1; length < text.length; length += 1) {
      expect((await phone.restore(text.slice(0, length))).reason).toMatch(/cut off/);
    }
    expect(phone.device.writtenKeys()).toEqual([]);
  });

  test('one that the device cannot read is still released', async () => {
    const file = { size: 9, read: () => Promise.reject(new Error('Offline')), release: jest.fn() };
    const report = await restore(null, file, {
      signal: new AbortController().signal,
      onProgress: () => {},
    });
    expect(report.reason).toMatch(/^This file could not be opened/);
    expect(file.release).toHaveBeenCalledTimes(1);
  });
});

test('format-1 records come back as a launch would open them', async () => {
  const stored = (list) =>
    JSON.parse(format1[list]).map((id) => JSON.parse(format1[`${list}/${id}`]));
  const launched = await phoneOn(memoryDevice(format1));
  const phone = await phoneWith();
  const report = await phone.restore(fileOf(stored('games'), stored('templates'), { format: 1 }));
  expect(report.added).toEqual({
    games: stored('games').length,
    templates: stored('templates').length,
  });
  expect(phone.app.currentOrLast).toEqual(launched.app.currentOrLast);
  for (const list of ['history', 'templates']) {
    expect(byId(await readAll(phone.app, list))).toEqual(byId(await readAll(launched.app, list)));
  }
});

test('records that cannot be opened or stored are counted, and the rest come back', async () => {
  const [sound, other] = pastGames(2);
  const unreadable = [
    null,
    7,
    [1, 2],
    { ...other, players: [] },
    { ...other, format: FORMAT + 1 },
    { ...other, id: 'x'.repeat(65) },
    { ...other, rounds: [{ ...other.rounds[0], id: 'x'.repeat(2e6) }] },
  ];
  const phone = await phoneWith();
  expect(await phone.restore(fileOf([...unreadable, sound, sound], [sound]))).toEqual({
    outcome: 'done',
    added: { games: 1, templates: 0 },
    alreadyThere: { games: 1, templates: 0 },
    replaced: NONE,
    kept: NONE,
    notCompared: NONE,
    newer: { games: 1, templates: 0 },
    unreadable: { games: 6, templates: 1 },
  });
  expect(recordsOn(phone.device, 'games')).toEqual(byId([sound]));
});

test.each(['constructor', '__proto__', 'toString'])(
  'a game with "%s" for an id is unreadable',
  async (id) => {
    const games = [activeGame(2), pastGame(1), newGame()].flatMap((game) =>
      [game.teams[0], game.players[1]].map((one) =>
        JSON.parse(JSON.stringify(game).replaceAll(one.id, id)),
      ),
    );
    expect(await (await phoneWith()).restore(fileOf(games))).toMatchObject({
      added: NONE,
      unreadable: { games: 6 },
    });
  },
);

test('only a record that is surely damaged is replaced', async () => {
  const games = pastGames(5);
  const [, damaged, misread, unreadable, newer] = games.map(({ id }) => `games/${id}`);
  const device = memoryDevice(storedWith(games));
  device.data.set(damaged, '{');
  device.data.set(newer, JSON.stringify({ ...games[4], format: FORMAT + 1 }));
  device.corruptNextRead(misread);
  device.unreadableKeys.add(unreadable);
  const phone = await phoneOn(device);
  expect(await phone.restore(fileOf(games))).toMatchObject({
    added: { games: 1 },
    alreadyThere: { games: 1 },
    notCompared: { games: 3 },
  });
  expect(device.writtenKeys().filter((key) => key.includes('/'))).toEqual([damaged]);
  expect(phone.app.history.items.slice(0, 2)).toEqual(games.slice(0, 2));
  device.unreadableKeys.clear();
  expect((await phone.restore(fileOf(games))).notCompared.games).toBe(1);
});

describe('a game in progress in the file', () => {
  test('takes a free table, even if later games were played', async () => {
    const game = activeGame(1);
    const phone = await phoneWith([pastGame(5)]);
    expect((await phone.restore(fileOf([game]))).gameInProgress).toBe('active');
    expect(phone.app.currentOrLast).toEqual(game);
    expect((await phoneOn(phone.device)).app.currentOrLast).toEqual(game);
  });

  test.each([
    ['older', 1],
    ['newer', 9],
  ])('is ended beside the one at the table, when %s', async (_, day) => {
    const [atTable, inFile] = [activeGame(5), activeGame(day)];
    const phone = await phoneWith([atTable]);
    expect((await phone.restore(fileOf([inFile]))).gameInProgress).toBe('ended');
    for (const { app } of [phone, await phoneOn(phone.device)]) {
      expect(app.currentOrLast).toEqual(atTable);
      expect(await readAll(app, 'history')).toEqual([
        { ...inFile, status: 'ended', endedAt: expect.any(String), changedAt: expect.any(String) },
      ]);
    }
  });

  test('is ended if the one at the table was misread', async () => {
    const atTable = activeGame(1);
    const device = memoryDevice(storedWith([atTable]));
    device.corruptNextRead(`games/${atTable.id}`);
    await (await phoneOn(device)).restore(fileOf([activeGame(9)]));
    expect((await phoneOn(device)).app.currentOrLast).toEqual(atTable);
  });

  test('takes the table from a first game that is surely damaged', async () => {
    const [damaged, game] = [activeGame(1), activeGame(9)];
    const phone = await phoneOn(
      memoryDevice({ ...storedWith([damaged]), [`games/${damaged.id}`]: '{' }),
    );
    await phone.restore(fileOf([game]));
    expect(phone.app.currentOrLast).toEqual(game);
  });

  test('that cannot be written is reported as not restored', async () => {
    const phone = await phoneWith();
    phone.device.beforeCall = () =>
      `${phone.device.calls.at(-1).key}`.startsWith('games/') && phone.device.failNext(['setItem']);
    const { outcome, added, gameInProgress } = await phone.restore(fileOf([activeGame(1)]));
    expect([outcome, added, gameInProgress]).toEqual(['full', NONE, undefined]);
  });

  test('is the first of two', async () => {
    const games = [activeGame(1), activeGame(2)];
    const phone = await phoneWith();
    expect((await phone.restore(fileOf(games))).gameInProgress).toBe('active');
    expect([phone.app.currentOrLast, phone.app.history.items[0].status]).toEqual([
      games[0],
      'ended',
    ]);
  });
});

describe('a restore that stops halfway', () => {
  const own = [activeGame(50), pastGame(0)];
  const incoming = pastGames(45);

  async function expectWholeThenCompleted(device, games) {
    const phone = await phoneOn(device);
    expect(phone.app.currentOrLast).toEqual(own[0]);
    expect(recordsOn(device, 'games')).toMatchObject(byId(own));
    expect(await phone.restore(fileOf(games))).toMatchObject({ outcome: 'done', unreadable: NONE });
    expect(await readAll(phone.app, 'history')).toEqual([...games, own[1]]);
    expect(phone.app.toasts).toEqual([]);
  }

  test('by a kill at any call', async () => {
    const games = incoming.slice(0, 6);
    const phone = await phoneWith(own);
    const moments = [];
    phone.device.beforeCall = () => {
      moments.push(phone.device.snapshot());
    };
    await phone.restore(fileOf(games));
    expect(moments.length).toBeGreaterThan(games.length);
    for (const stored of moments) await expectWholeThenCompleted(memoryDevice(stored), games);
  });

  test('by Cancel', async () => {
    const phone = await phoneWith(own);
    const controller = new AbortController();
    const onProgress = (step, fraction) =>
      step === 'Adding games' && fraction >= 0.2 && controller.abort();
    expect(
      await phone.restore(fileOf(incoming), { signal: controller.signal, onProgress }),
    ).toMatchObject({ outcome: 'cancelled', added: { games: 9 } });
    await expectWholeThenCompleted(phone.device, incoming);
  });

  test('by a full disk', async () => {
    const phone = await phoneWith(own);
    const { device } = phone;
    device.quota = device.size() + 180000;
    const { outcome, added } = await phone.restore(fileOf(incoming));
    expect([outcome, added.games > 0]).toEqual(['full', true]);
    expect(device.record('games')).toHaveLength(own.length + added.games);
    await expectWholeThenCompleted(memoryDevice(device.snapshot()), incoming);
  });

  test('by Cancel while the file is still arriving', async () => {
    const { app, device } = await phoneWith(own);
    const controller = new AbortController();
    const file = { size: null, read: () => new Promise(() => {}), release: jest.fn() };
    const restoring = restore({ getState: () => app }, file, {
      signal: controller.signal,
      onProgress: () => {},
    });
    controller.abort();
    expect(await restoring).toMatchObject({ outcome: 'cancelled', added: NONE });
    expect([device.writtenKeys(), file.release.mock.calls.length]).toEqual([[], 1]);
  });
});

test.each([
  ['a few games', 9000, pastGames(5), []],
  ['many games', 200000, pastGames(100), []],
  ['many templates', 200000, [], Array.from({ length: 400 }, (_, day) => template(day))],
])(
  'restoring %s into %i free characters, even twice, takes none of the room for a long game',
  async (_, free, games, templates) => {
    const phone = await phoneWith([pastGame(0)]);
    const { device, app } = phone;
    device.quota = device.size() + free;
    const file = fileOf(games, templates);
    expect([await phone.restore(file), await phone.restore(file)]).toMatchObject([
      { outcome: 'full' },
      { outcome: 'full', added: NONE },
    ]);
    const longGame = play(newGame({}, '3 teams'), ...times(100, [times(6, 5), [3, 2, 2, 2, 2, 2]]));
    expect(device.quota - device.size()).toBeGreaterThanOrEqual(
      Math.min(free, JSON.stringify(longGame).length),
    );
    expect([app.hasUnsaved, app.toasts]).toEqual([false, []]);
  },
);

test('older and newer games come to stand in order among the device’s, also after a kill', async () => {
  const games = pastGames(9);
  const phone = await phoneWith(games.filter((_, at) => at % 3 === 1));
  const file = fileOf([activeGame(0), ...games.filter((_, at) => at % 3 !== 1).reverse()]);
  const { points } = await killPointsOf(phone.device, () => phone.restore(file));
  for (const point of points) {
    const { app, device } = await phoneOn(memoryDevice(point));
    expect(await readAll(app, 'history')).toEqual(games.filter(({ id }) => `games/${id}` in point));
    expect(
      [...device.data.keys()].filter((key) => !/^(games|templates|schemaVersion)/.test(key)),
    ).toEqual([]);
  }
});

test('a new record costs one write and no read, and one that is there one read', async () => {
  const games = pastGames(40);
  const phone = await phoneWith(games.slice(0, 30));
  phone.device.calls.length = 0;
  await phone.restore(fileOf(games.slice(20)));
  const keys = games.slice(20).map(({ id }) => `games/${id}`);
  const amongThese = (some) => some.filter((key) => keys.includes(key));
  expect([phone.device.readKeys(), phone.device.writtenKeys()].map(amongThese)).toEqual([
    keys.slice(0, 10),
    keys.slice(10),
  ]);
});
