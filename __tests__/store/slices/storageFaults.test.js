import { inspect } from 'node:util';
import { FORMAT } from '../../../src/game/stored/formats';
import { endGame } from '../../../src/game/moves/lifecycle';
import { toTemplate } from '../../../src/game/stored/storedTemplate';
import { onDay } from '../../support/backups';
import {
  BIG_HAND,
  newGame,
  PLAIN_HAND,
  play,
  setupOf,
  storedWith,
  toBid,
  totalsOf,
  withBids,
} from '../../support/games';
import memoryDevice, { READS, WRITES } from '../../support/memoryDevice';
import { launchStore, playInStore, readAll, settled, toastsOf } from '../../support/stores';

jest.useFakeTimers();

const UNREADABLE_GAME = 'A saved game could not be read';

const playedOn = (game, day) => onDay(day, game);
const pastGames = (count) =>
  Array.from({ length: count }, (_, age) =>
    playedOn(endGame(play(newGame(), PLAIN_HAND)), 200 - age),
  );
const idsOf = (records) => records.map(({ id }) => id);

const active = playedOn(withBids(play(newGame(), PLAIN_HAND), [1, 2, 3, 4]), 300);
const past = pastGames(3);
const template = toTemplate({ ...setupOf(), name: 'Friday' });
const healthy = () => storedWith([active, ...past], [template]);

describe('a damaged game', () => {
  const [, victim] = past;
  const text = JSON.stringify(victim);
  const edited = (edit) => {
    const copy = JSON.parse(text);
    Object.assign(...edit(copy));
    return JSON.stringify(copy);
  };

  test.each([
    ['truncated', text.slice(0, -9)],
    ['not JSON', '<html>'],
    ['empty', ''],
    ['null', 'null'],
    ['the wrong shape', JSON.stringify(template)],
    ['under another game’s key', JSON.stringify(past[0])],
    ['a bid out of range', edited((game) => [game.rounds[0].bids[0], { amount: 14 }])],
    ['a rule out of range', edited((game) => [game.rules, { bagLimit: 0 }])],
    ['a bid by a stranger', edited((game) => [game.rounds[0].bids[0], { playerId: 'ghost' }])],
    ['tricks by a stranger', edited((game) => [game.rounds[0].tricks, { ghost: 1 }])],
    ['a stranger in a team', edited((game) => [game.teams[0].playerIds, ['ghost']])],
    ['a stranger as the winner', edited((game) => [game, { winnerSideIds: ['ghost'] }])],
    ['no teams', edited((game) => [game, { teams: [] }])],
    ['a missing bid', edited((game) => [game.rounds[0], { bids: game.rounds[0].bids.slice(1) }])],
    ['a finalized round with no tricks', edited((game) => [game.rounds[0], { tricks: {} }])],
    [
      'a missing count',
      edited((game) => [game.rounds[0], { tricks: { [game.players[0].id]: 13 } }]),
    ],
    [
      'counts that do not add up',
      edited((game) => [game.rounds[0].tricks, { [game.players[0].id]: 9 }]),
    ],
    [
      'a bid of a disallowed kind',
      edited((game) => [game.rounds[0].bids[0], { kind: 'blind', amount: 6 }]),
    ],
    [
      'a nil where none is allowed',
      edited((game) => {
        Object.assign(game.rules, { allowNil: false });
        return [game.rounds[0].bids[0], { kind: 'nil', amount: 0 }];
      }),
    ],
    [
      'a team’s row that holds its players’ bids',
      edited((game) => [game.rounds[0].joined, { bids: [game.teams[0].id] }]),
    ],
    ['a bid of no kind', edited((game) => [game.rounds[0].bids[0], { kind: 'constructor' }])],
    ['a bid in words', edited((game) => [game.rounds[0].bids[0], { amount: '4' }])],
    ['a null for a bid', edited((game) => [game.rounds[0].bids, [null]])],
    ['bids that are no list', edited((game) => [game.rounds[0], { bids: {} }])],
    ['a list for tricks', edited((game) => [game.rounds[1], { tricks: [] }])],
    ['a null for tricks', edited((game) => [game.rounds[0], { tricks: null }])],
    ['a count in words', edited((game) => [game.rounds[0].tricks, { [game.players[0].id]: '4' }])],
    ...[null, { points: 0.5 }, { bagsAdded: '1' }, { penalty: -1 }].map((harm) => [
      `a round’s score of ${JSON.stringify(harm)}`,
      edited(({ rounds: [{ sideDeltas }], teams: [{ id }] }) => [
        sideDeltas,
        { [id]: harm && { ...sideDeltas[id], ...harm } },
      ]),
    ]),
    ['a null for a round', edited((game) => [game.rounds, [null]])],
    ...[
      { id: 7 },
      { index: '2' },
      { state: 'over' },
      { dealerSeat: -1 },
      { dealerSeat: undefined },
      { joined: null },
      { joined: { bids: [], tricks: [7] } },
      { renegedSideId: undefined },
      { sideDeltas: null },
    ].map((harm) => [
      `an open round with ${inspect(harm)}`,
      edited((game) => [game.rounds[1], harm]),
    ]),
    ['no date', edited((game) => [game, { playedAt: 'last week' }])],
    ['a dealer with no seat', edited((game) => [game.rounds[0], { dealerSeat: 4 }])],
    ['a result with a side missing', edited((game) => [game, { totals: {} }])],
    ['of a newer format', edited((game) => [game, { format: 99 }])],
    [
      'of format 1, with no rounds to upgrade',
      edited((game) => [game, { format: undefined, rounds: 7 }]),
    ],
    ['rounds out of order', edited((game) => [game.rounds[0], { index: 2 }])],
    ['finished with no winner', edited((game) => [game, { status: 'finished' }])],
    ['too big for Android', `${text}${' '.repeat(2 ** 21)}`],
  ])('%s: is skipped and kept, with one toast, and all others load', async (_, damaged) => {
    const stored = { ...healthy(), [`games/${victim.id}`]: damaged };
    const device = memoryDevice(stored);
    const app = await launchStore(device);
    expect(await readAll(app, 'history')).toEqual([past[0], past[2]]);
    expect(app.currentOrLast).toEqual(active);
    expect(toastsOf(app)).toEqual([UNREADABLE_GAME]);
    await settled();
    expect(device.snapshot()).toEqual(stored);
  });

  test('at the front of the list does not hide the game in progress', async () => {
    const app = await launchStore(
      memoryDevice({
        ...storedWith([victim, active]),
        games: JSON.stringify([victim.id, active.id]),
        [`games/${victim.id}`]: '{',
      }),
    );
    expect(app.currentOrLast).toEqual(active);
    expect(toastsOf(app)).toEqual([UNREADABLE_GAME]);
  });

  test('that was only misread is back at the next launch', async () => {
    const device = memoryDevice(healthy());
    device.corruptNextRead(`games/${active.id}`);
    expect(toastsOf(await launchStore(device))).toEqual([UNREADABLE_GAME]);
    expect((await launchStore(device)).currentOrLast).toEqual(active);
  });

  test('whose stored totals are wrong shows the totals of its rounds', async () => {
    const totals = Object.fromEntries(active.teams.map(({ id }) => [id, 499]));
    expect(
      totalsOf(
        (await launchStore(memoryDevice(storedWith([{ ...active, totals }])))).currentOrLast,
      ),
    ).toEqual([71, 50]);
  });
});

test('a damaged template is skipped and kept, with its own toast', async () => {
  const broken = { ...template, id: 'broken', playerNames: ['Ann'] };
  const device = memoryDevice(storedWith([], [broken, template]));
  const app = await launchStore(device);
  expect(await readAll(app, 'templates')).toEqual([template]);
  expect(toastsOf(app)).toEqual(['A saved template could not be read']);
  app.deleteTemplate(template.id);
  await settled();
  expect(device.record('templates/broken')).toEqual(broken);
});

describe('a list', () => {
  test.each([
    ['missing', undefined],
    ['not JSON', '["a'],
    ['not a list', '{}'],
    ['full of strangers and repeats', JSON.stringify([7, 'gone', active.id, active.id, null])],
    ['short of its newest game', JSON.stringify(idsOf(past))],
    ['short of a game in the middle', JSON.stringify([active.id, past[0].id, past[2].id])],
  ])('that is %s is rebuilt from the records', async (_, list) => {
    const device = memoryDevice({ ...healthy(), games: list, templates: list });
    if (list === undefined) ['games', 'templates'].forEach((key) => device.data.delete(key));
    const app = await launchStore(device);
    expect(app.currentOrLast).toEqual(active);
    expect(await readAll(app, 'history')).toEqual(past);
    expect(device.snapshot()).toEqual(healthy());
  });

  test('is rebuilt with the active game in front, even if the clock was set back', async () => {
    const early = playedOn(active, 1);
    expect(
      (await launchStore(memoryDevice({ ...storedWith([early, ...past]), games: '' })))
        .currentOrLast,
    ).toEqual(early);
  });
});

test('of two active games the newer stays active and the other is ended', async () => {
  const older = playedOn(withBids(play(newGame(), BIG_HAND), [1, 1, 1, 1]), 2);
  const device = memoryDevice(storedWith([active, older]));
  const app = await launchStore(device);
  const [ended] = await readAll(app, 'history');
  await settled();
  expect(app.currentOrLast).toEqual(active);
  expect(totalsOf(ended)).toEqual([120, 10]);
  expect(device.record(`games/${older.id}`).status).toBe('ended');
});

describe('a read that fails at launch', () => {
  test.each(['schemaVersion', 'games', 'templates', `games/${active.id}`])(
    'of %s writes nothing, and can be tried again',
    async (key) => {
      const device = memoryDevice(healthy());
      device.unreadableKeys.add(key);
      const app = await launchStore(device);
      expect(app.launch).toBe('unreadable');
      expect(device.writtenKeys()).toEqual([]);
      device.unreadableKeys.clear();
      await app.load();
      expect(app.currentOrLast).toEqual(active);
    },
  );

  test('is not taken for an empty store', async () => {
    const device = memoryDevice(healthy());
    device.failNext(READS, Infinity);
    const app = await launchStore(device);
    await app.load({ skipUnreadable: true });
    expect(app.launch).toBe('unreadable');
    expect(device.snapshot()).toEqual(healthy());
  });

  test('can be skipped, and the game comes back once it can be read', async () => {
    const device = memoryDevice(healthy());
    device.unreadableKeys.add(`games/${active.id}`);
    const app = await launchStore(device);
    await app.load({ skipUnreadable: true });
    expect(await readAll(app, 'history')).toEqual(past);
    device.unreadableKeys.clear();
    await app.historyActions.retryUnreadable();
    expect(app.currentOrLast).toEqual(active);
    expect(device.snapshot()).toEqual(healthy());
  });
});

test.each([
  [`${FORMAT + 1}`, 'newer'],
  ['one', 'unreadable'],
])('schemaVersion %j stops the launch as %s, and nothing is written', async (version, launch) => {
  const device = memoryDevice({ ...healthy(), schemaVersion: version, games: 'in another format' });
  expect((await launchStore(device)).launch).toBe(launch);
  expect(device.writtenKeys()).toEqual([]);
});

describe('writing', () => {
  const key = `games/${active.id}`;
  const [ann] = idsOf(active.players);
  let device;
  let app;

  beforeEach(async () => {
    device = memoryDevice(healthy());
    app = await launchStore(device);
  });

  test('that fails once is retried, and says so', async () => {
    device.failNext(WRITES);
    app.setTricks(ann, 5);
    await settled();
    expect(device.writtenKeys()).toEqual([key, key]);
    expect(device.record(key)).toEqual(app.currentOrLast);
    expect(toastsOf(app)).toEqual([expect.stringContaining('Nothing was lost')]);
  });

  test('that fails twice keeps the new state, and is saved with the next change of any record', async () => {
    device.failNext(WRITES, 2);
    app.setTricks(ann, 5);
    await settled();
    expect(device.writtenKeys()).toEqual([key, key]);
    expect(app.currentOrLast.rounds[1].tricks).toEqual({ [ann]: 5 });
    expect(device.record(key)).toEqual(active);
    expect(toastsOf(app)).toEqual([expect.stringContaining('Could not save')]);

    app.saveTemplate({ ...setupOf(), name: 'Next' });
    await settled();
    expect(device.record(key)).toEqual(app.currentOrLast);
  });

  test('to a full disk loses nothing once there is room again', async () => {
    await readAll(app, 'history');
    device.failNext(['setItem'], Infinity);
    app.startGame(setupOf({ targetScore: 100 }), { endCurrent: true });
    playInStore(app, BIG_HAND);
    app.deleteGame(past[2].id);
    await settled();
    expect(device.data.has(`games/${past[2].id}`)).toBe(false);
    expect(toastsOf(app)).toContainEqual(expect.stringContaining('Could not save'));

    device.failNext([], 0);
    app.startGame(setupOf());
    await settled();
    const reopened = await launchStore(device);
    expect(reopened.currentOrLast).toEqual(app.currentOrLast);
    expect(await readAll(reopened, 'history')).toEqual(app.history.items);
    expect(app.history.items.map(({ status }) => status)).toEqual([
      'finished',
      'ended',
      'ended',
      'ended',
    ]);
  });

  test('slowly under fast taps goes one call at a time, and the last state wins', async () => {
    const stalled = [];
    device.beforeCall = () =>
      new Promise((resume) => {
        stalled.push(resume);
      });
    device.failNext(WRITES);
    for (let count = 0; count <= 13; count += 1) app.setTricks(ann, count);
    while (stalled.length > 0) {
      expect(stalled).toHaveLength(1);
      stalled.pop()();
      await settled();
    }
    expect(device.writtenKeys()).toEqual([key, key]);
    expect(device.record(key).rounds[1].tricks).toEqual({ [ann]: 13 });
  });

  test('does not happen for a refused move', async () => {
    expect(app.setBid(ann, toBid(3))).toBeUndefined();
    expect(app.startGame(setupOf())).toBeUndefined();
    expect(await app.deleteGame(active.id)).toBeUndefined();
    await settled();
    expect(toastsOf(app)).toEqual(['The bids are already saved', 'End the current game first']);
    expect(device.writtenKeys()).toEqual([]);
  });
});

test('with more history than one Android value can hold, a launch reads one game and a tap writes one', async () => {
  const many = Array.from({ length: 1200 }, (_, age) => ({ ...past[0], id: `game-${age}` }));
  expect(JSON.stringify(many).length).toBeGreaterThan(2 ** 21);
  const device = memoryDevice(storedWith([active, ...many]));
  const gamesRead = () => device.readKeys().filter((key) => key.startsWith('games/'));
  const app = await launchStore(device);
  const entries = app.storage.games.entries();
  app.setTricks(active.players[0].id, 1);
  await settled();
  expect(app.storage.games.entries() === entries).toBe(true);
  expect(gamesRead()).toEqual([`games/${active.id}`]);
  expect(device.writtenKeys()).toEqual([`games/${active.id}`]);

  await app.historyActions.readMore();
  expect(gamesRead().length).toBeLessThan(20);
  expect(idsOf(await readAll(app, 'history'))).toEqual(idsOf(many));
});
