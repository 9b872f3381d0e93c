// Each fixture is a device's storage as a release left it. Never edit one: add a migration.

import { readFileSync } from 'node:fs';
import { FORMAT } from '../../../src/game/stored/formats';
import { rescore } from '../../../src/game/round/rescore';
import { sheetOf } from '../../../src/game/round/scoreSheet';
import { DEFAULT_RULES } from '../../../src/game/rules';
import format1 from '../../fixtures/format-1.json';
import format2 from '../../fixtures/format-2.json';
import format3 from '../../fixtures/format-3.json';
import format4 from '../../fixtures/format-4.json';
import { phoneWith } from '../../support/backups';
import { bagsOf, totalsOf, winnersOf } from '../../support/games';
import memoryDevice from '../../support/memoryDevice';
import { launchStore, readAll, settled, toastsOf } from '../../support/stores';

const recordsOf = (name, stored = format1) =>
  JSON.parse(stored[name]).map((entry) => JSON.parse(stored[`${name}/${[entry].flat()[0]}`]));

const REWRITTEN = {
  schemaVersion: `${FORMAT}`,
  games: expect.any(String),
  templates: expect.any(String),
};

// A series is now told from the games' names.
const contentOf = ({ format, series, ...content }) => content;

describe('storage of format 1', () => {
  test('opens whole', async () => {
    const app = await launchStore(memoryDevice(format1));
    const games = [app.currentOrLast, ...(await readAll(app, 'history'))];
    expect(games).toMatchObject(recordsOf('games'));
    expect(await readAll(app, 'templates')).toMatchObject(recordsOf('templates'));
    expect(toastsOf(app)).toEqual([]);
    expect(
      games.map((game) => [game.status, totalsOf(game), bagsOf(game), winnersOf(game)]),
    ).toEqual([
      ['active', [71, 50], [1, 0], []],
      ['finished', [200, 121], [0, 1], ['Ann']],
      ['ended', [0, 0, 0, 0], [0, 0, 0, 0], []],
      ['ended', [70, -180, -14], [0, 1, 1], []],
      ['finished', [663, 663, 533], [13, 13, 13], ['Ann', 'Ben']],
      ['finished', [261, 160], [1, 0], ['Team A']],
    ]);
  });

  test('plays on from the middle of its round, and by player', async () => {
    const app = await launchStore(memoryDevice(format1));
    app.setTricks(app.currentOrLast.players[2].id, 4);
    app.setTricks(app.currentOrLast.players[3].id, 5);
    expect(totalsOf(app.finalizeRound())).toEqual([141, 0]);
    expect([app.currentOrLast.byTeam, app.currentOrLast.rounds.at(-1).joined]).toEqual([
      { bids: false, tricks: false },
      { bids: [], tricks: [] },
    ]);
  });
});

describe('the first launch after an update from format 1', () => {
  const everything = async (app) => [
    app.currentOrLast,
    await readAll(app, 'history'),
    await readAll(app, 'templates'),
  ];

  test('gives every record the default house rules, and rewrites only what changes', async () => {
    const device = memoryDevice(format1);
    const app = await launchStore(device);
    const added = Object.entries(DEFAULT_RULES).filter(
      ([key]) => !(key in recordsOf('games')[0].rules),
    );
    for (const { rules } of (await everything(app)).flat()) {
      expect(rules).toMatchObject(Object.fromEntries(added));
    }
    expect(device.snapshot()).toEqual({ ...format1, ...REWRITTEN });
    app.setTricks(app.currentOrLast.players[2].id, 4);
    await settled();
    expect(device.writtenKeys()).toEqual([
      'schemaVersion',
      'games',
      'templates',
      `games/${app.currentOrLast.id}`,
    ]);
  });

  test('loses nothing, killed at any call', async () => {
    const device = memoryDevice(format1);
    const points = [];
    device.beforeCall = () => {
      points.push(device.snapshot());
    };
    const app = await launchStore(device);
    const before = await everything(app);
    app.setTricks(app.currentOrLast.players[2].id, 4);
    await settled();
    expect(points.length).toBeGreaterThan(5);
    for (const point of points)
      expect(await everything(await launchStore(memoryDevice(point)))).toEqual(before);
    expect(await everything(await launchStore(device))).toEqual(await everything(app));
  });

  test('leaves a finished game’s result as it was stored, though today’s scoring would differ', async () => {
    const won = recordsOf('games').at(-1);
    const [teamA, teamB] = won.teams.map(({ id }) => id);
    won.rounds[0].sideDeltas[teamB].points += 200;
    const rejudged = { ...won, totals: { [teamA]: 261, [teamB]: 360 }, winnerSideIds: [teamB] };
    const app = await launchStore(
      memoryDevice({ ...format1, [`games/${won.id}`]: JSON.stringify(rejudged) }),
    );
    const game = (await readAll(app, 'history')).at(-1);
    expect([totalsOf(game), winnersOf(game)]).toEqual([[261, 360], ['Team B']]);
    expect(sheetOf(game).at(-1).totals).toEqual(rejudged.totals);
  });
});

describe('storage of format 2', () => {
  test('opens whole', async () => {
    const app = await launchStore(memoryDevice(format2));
    const games = [app.currentOrLast, ...(await readAll(app, 'history'))];
    expect(games).toMatchObject(recordsOf('games', format2).map(contentOf));
    expect(await readAll(app, 'templates')).toMatchObject(
      recordsOf('templates', format2).map(contentOf),
    );
    expect(toastsOf(app)).toEqual([]);
    expect(
      games.map((game) => [game.status, totalsOf(game), bagsOf(game), winnersOf(game)]),
    ).toEqual([
      ['active', [51, 50], [0, 0], []],
      ['finished', [120, 10], [0, 0], ['Team A']],
      ['finished', [-98, 101, 200], [2, 0, 0], ['Cy']],
      ['ended', [20, 101], [0, 1], []],
      ['finished', [-230, 290], [0, 6], ['Team B']],
    ]);
  });

  test('loses the count that Players kept, and nothing else', async () => {
    const device = memoryDevice({ ...format2, playerTally: '{}' });
    await launchStore(device);
    expect(device.snapshot()).toEqual({ ...format2, ...REWRITTEN, playerTally: undefined });
  });

  test('plays on by team from the middle of its round, in its series', async () => {
    const app = await launchStore(memoryDevice(format2));
    app.setTricks(app.currentOrLast.players[1].id, 0);
    app.setTricks(app.currentOrLast.players[3].id, 6);
    expect(totalsOf(app.finalizeRound())).toEqual([112, 292]);
    expect((await app.countSeries(app.currentOrLast.id)).wins).toEqual([1, 1]);
  });
});

describe('storage of format 3', () => {
  test('opens whole', async () => {
    const app = await launchStore(memoryDevice(format3));
    const games = [app.currentOrLast, ...(await readAll(app, 'history'))];
    expect(games).toMatchObject(recordsOf('games', format3).map(contentOf));
    expect(await readAll(app, 'templates')).toMatchObject(
      recordsOf('templates', format3).map(contentOf),
    );
    expect(toastsOf(app)).toEqual([]);
    expect(
      games.map((game) => [game.status, totalsOf(game), bagsOf(game), winnersOf(game)]),
    ).toEqual([
      ['active', [-60, 60], [0, 0], []],
      ['finished', [71, 50], [1, 0], ['Team B']],
      ['finished', [91, 40], [1, 0], ['Team A']],
      ['ended', [-100, 61, 37], [0, 1, 2], []],
    ]);
  });

  test('plays on from the middle of its round, with its renege', async () => {
    const app = await launchStore(memoryDevice(format3));
    app.setTricks(app.currentOrLast.teams[1].id, 4);
    expect(totalsOf(app.finalizeRound())).toEqual([-18, 91]);
  });
});

describe('storage of format 4', () => {
  test('opens whole, from one read and with no write', async () => {
    const device = memoryDevice(format4);
    const app = await launchStore(device);
    expect(device.readKeys().filter((key) => key.includes('/'))).toHaveLength(1);
    const games = [app.currentOrLast, ...(await readAll(app, 'history'))];
    expect(games).toMatchObject(recordsOf('games', format4).map(contentOf));
    expect(await readAll(app, 'templates')).toMatchObject(
      recordsOf('templates', format4).map(contentOf),
    );
    expect([toastsOf(app), device.writtenKeys()]).toEqual([[], []]);
    expect(games.map((game) => [game.status, totalsOf(game), winnersOf(game)])).toEqual([
      ['active', [71, 50], []],
      ['ended', [0, 0], []],
      ['ended', [0, 0], []],
      ['finished', [0, 0, 0], ['Cy']],
      ['finished', [71, 110], ['Team B']],
      ['ended', [0, 52], []],
    ]);
  });

  test('plays on: a renege that loses 3 tricks and gives none, and sets that cost nothing', async () => {
    const app = await launchStore(memoryDevice(format4));
    app.setTricks(app.currentOrLast.players[3].id, 2);
    expect(totalsOf(app.finalizeRound())).toEqual([71, 50]);
  });
});

describe.each([format1, format2, format3])('the list of format $schemaVersion', (stored) => {
  test('is dated by each game’s end, or else its start, and read in full only once', async () => {
    const device = memoryDevice(stored);
    const app = await launchStore(device);
    const games = [app.currentOrLast, ...(await readAll(app, 'history'))];
    const old = recordsOf('games', stored);
    expect(games.map(({ playedAt }) => playedAt)).toEqual(
      old.map(({ endedAt, createdAt }) => endedAt ?? createdAt),
    );
    expect(device.record('games').map(([id, time]) => [id, time])).toEqual(
      old.map(({ id, endedAt }) => [id, endedAt && Date.parse(endedAt)]),
    );
    device.calls.length = 0;
    await launchStore(device);
    expect(device.readKeys().filter((key) => key.includes('/'))).toHaveLength(1);
  });

  test('gets the date of a game that could not be read at the next launch', async () => {
    const [whole, device] = [memoryDevice(stored), memoryDevice(stored)];
    await launchStore(whole);
    device.unreadableKeys.add(`games/${JSON.parse(stored.games).at(-1)}`);
    expect((await launchStore(device)).launch).toBe('ready');
    device.unreadableKeys.clear();
    await launchStore(device);
    expect(device.snapshot()).toEqual(whole.snapshot());
  });
});

test.each([format1, format2, format3, format4])(
  'every game of format $schemaVersion scores as it did',
  async (stored) => {
    const games = await readAll(await launchStore(memoryDevice(stored)), 'history');
    expect(games.map(rescore)).toEqual(games);
  },
);

test.each([2, 3, 4])('a backup of format %i restores whole', async (format) => {
  const text = readFileSync(`__tests__/fixtures/backup-${format}.json`, 'utf8');
  const { games, templates } = JSON.parse(text);
  const phone = await phoneWith();
  await phone.restore(text);
  const { app } = phone;
  expect([...new Set([app.currentOrLast, ...(await readAll(app, 'history'))])]).toMatchObject(
    games.map(contentOf),
  );
  expect(await readAll(app, 'templates')).toMatchObject(templates.map(contentOf));
});
