import fc from 'fast-check';
import { finalizedRoundsOf, isActive } from '../../../src/game/gameState';
import { endGame, namesOf, renameAll } from '../../../src/game/moves/lifecycle';
import { command, SEEDED } from '../../support/arbitraries';
import {
  activeGame,
  fileOf,
  onDay,
  pastGame,
  pastGames,
  phoneOn,
  phoneWith,
  recordsOn,
  template,
} from '../../support/backups';
import {
  BIG_HAND,
  BOTH_SET,
  PLAIN_HAND,
  play,
  roundAs,
  setupOf,
  times,
  toAdjustment,
} from '../../support/games';
import memoryDevice from '../../support/memoryDevice';
import memoryFiles from '../../support/memoryFiles';
import { killPointsOf, playInStore, readAll, settled } from '../../support/stores';

const FINE = { side: 1, points: -9 };

/** Every round, adjustment and result of these games, each as a line of text. */
const factsOf = (games) =>
  games.flatMap((game) =>
    [
      ...finalizedRoundsOf(game).map(({ index, bids, tricks }) => [
        index,
        bids.map(({ amount }) => amount),
        tricks,
      ]),
      ...game.adjustments.map(({ id, points }) => [id, points]),
      ...game.winnerSideIds,
    ].map((fact) => JSON.stringify([game.id, fact])),
  );

const gamesOn = ({ device }) => Object.values(recordsOn(device, 'games'));

test('two devices that play and swap backups in any order lose no round, adjustment or result unasked', async () => {
  const anyHand = fc.constantFrom(PLAIN_HAND, BIG_HAND, BOTH_SET);
  const anyStep = fc.tuple(
    fc.nat(1),
    fc.oneof(
      command(6, 'play', anyHand),
      command(6, 'receive', fc.boolean()),
      command(1, 'start'),
      command(1, 'correct', anyHand),
      command(1, 'adjust'),
      command(1, 'finish', fc.nat(1)),
      command(1, 'end'),
      command(2, 'resume'),
    ),
  );
  const met = { replaced: 0, kept: 0, alreadyThere: 0 };

  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 30, maxLength: 30 }), async (steps) => {
      const shared = [activeGame(1)];
      const phones = [await phoneWith(shared), await phoneWith(shared)];
      for (const [at, [name, value]] of steps) {
        const [phone, other] = [phones[at], phones[1 - at]];
        const { app } = phone;
        await {
          play: () => isActive(app.currentOrLast) && playInStore(app, value),
          start: () => app.startGame(setupOf({ targetScore: 200 }), { endCurrent: true }),
          correct: () => app.correctRound(roundAs(app.currentOrLast, 1, value)),
          adjust: () => app.adjustScore(toAdjustment(app.currentOrLast, { side: 0, points: -7 })),
          finish: () => app.finishGame([app.currentOrLast.teams[value].id]),
          end: () => app.endGame(),
          resume: () => app.resumeGame(),
          async receive() {
            const [own, sent] = [phone, other].map(gamesOn);
            let askedIds = [];
            const choose = (conflicts) => {
              askedIds = conflicts.map(({ mine }) => mine.id);
              return value ? conflicts : [];
            };
            await other.backUp();
            const report = await phone.restore(memoryFiles.saved.at(-1).text, { choose });
            Object.keys(met).forEach((kind) => {
              met[kind] += report[kind].games;
            });
            const [preferred, rest] = value ? [sent, own] : [own, sent];
            const owed = factsOf([
              ...preferred,
              ...rest.filter(({ id }) => !askedIds.includes(id)),
            ]);
            expect(new Set(factsOf(gamesOn(phone)))).toEqual(new Set(owed));
          },
        }[name]();
        await settled();
        expect(gamesOn(phone).filter(isActive)).toEqual([app.currentOrLast].filter(isActive));
        expect((await phoneOn(memoryDevice(phone.device.snapshot()))).app.currentOrLast).toEqual(
          app.currentOrLast,
        );
      }
    }),
    { ...SEEDED, numRuns: 40 },
  );
  expect(Math.min(...Object.values(met))).toBeGreaterThan(20);
});

describe('a game that was finished elsewhere, where another has begun', () => {
  const mine = activeGame(2);
  const theirs = onDay(4, play(mine, ...times(4, BIG_HAND)));
  const next = activeGame(9);
  const others = pastGames(6).filter((_, at) => at !== 2);
  const takeBackup = (phone) => phone.restore(fileOf([next, theirs]), { choose: (all) => all });

  test('takes its place in History, and gives up the table', async () => {
    const phone = await phoneWith([mine, ...others]);
    expect(await takeBackup(phone)).toMatchObject({
      added: { games: 1 },
      replaced: { games: 1 },
      gameInProgress: 'active',
    });
    expect([phone.app.currentOrLast, await readAll(phone.app, 'history')]).toEqual([
      next,
      others.toSpliced(2, 0, theirs),
    ]);
  });

  test('is one copy or the other, in its place, after a kill at any call', async () => {
    const phone = await phoneWith([mine, ...others]);
    for (const point of (await killPointsOf(phone.device, () => takeBackup(phone))).points) {
      const { app } = await phoneOn(memoryDevice(point));
      const isMine = app.currentOrLast.id === mine.id;
      expect(await readAll(app, 'history')).toEqual(
        isMine ? others : others.toSpliced(2, 0, theirs),
      );
    }
  });
});

test('a game that was resumed elsewhere takes the table from one that was ended there', async () => {
  const [live, stopped] = [activeGame(2), activeGame(1)];
  const resumed = play(stopped, PLAIN_HAND);
  const phone = await phoneWith([live, endGame(stopped)]);
  await phone.restore(fileOf([resumed, endGame(live)]), { choose: (all) => all });
  expect(phone.app.currentOrLast).toEqual(resumed);
});

test('a replaced game that moves is in the stored list again, at its new date', async () => {
  const game = pastGame(1);
  const phone = await phoneWith([game]);
  await phone.restore(fileOf([onDay(3, play(game, FINE))]), { choose: (all) => all });
  expect(phone.device.record('games')).toEqual([[game.id, Date.UTC(2025, 0, 3)]]);
});

describe('an edit on the other device', () => {
  const games = [play(activeGame(9), PLAIN_HAND, FINE), ...pastGames(3)];
  const rename = (phone) => phone.rename('Ann', 'Anne');
  const EDITS = [
    [
      'the last round deleted',
      ({ app }) => app.deleteRound(app.currentOrLast.rounds[1].id),
      [1, 0],
    ],
    [
      'an adjustment deleted',
      ({ app }) => app.deleteAdjustment(app.currentOrLast.adjustments[0].id),
      [1, 0],
    ],
    [
      'a player named',
      ({ app }) => app.play(renameAll, { ...namesOf(app.currentOrLast), playerNames: [...'ABCD'] }),
      [1, 0],
    ],
    ['a player renamed everywhere', rename, [4, 1]],
    [
      'a template edited',
      async ({ app }) => {
        const [one] = await readAll(app, 'templates');
        app.saveTemplate({ ...one, name: 'Sundays' }, one);
      },
      [0, 1],
    ],
  ];

  async function twoPhones(edit) {
    const templates = [template(1)];
    const [edited, other] = [await phoneWith(games, templates), await phoneWith(games, templates)];
    await edit(edited);
    await settled();
    return { edited, other };
  }

  async function send(from, to) {
    await from.backUp();
    return to.restore(memoryFiles.saved.at(-1).text, { choose: (all) => all });
  }

  test.each(EDITS)('is asked about, and taken: %s', async (_, edit, [gameCount, templates]) => {
    const { edited, other } = await twoPhones(edit);
    expect((await send(edited, other)).replaced).toEqual({ games: gameCount, templates });
    for (const list of ['games', 'templates'])
      expect(recordsOn(other.device, list)).toEqual(recordsOn(edited.device, list));
    expect(other.app.currentOrLast).toEqual(edited.app.currentOrLast);
  });

  test('is not undone by an older backup, which asks nothing', async () => {
    const { edited, other } = await twoPhones(async (phone) => {
      for (const [, edit] of EDITS.slice(2)) await edit(phone);
      playInStore(phone.app, PLAIN_HAND);
    });
    const before = edited.device.snapshot();
    expect((await send(other, edited)).alreadyThere).toEqual({ games: 4, templates: 1 });
    expect(edited.device.snapshot()).toEqual(before);
  });
});

test('a game that came back as ended is not asked about again, until its table changes it', async () => {
  const [here, there] = [await phoneWith([activeGame(9)]), await phoneWith([activeGame(1)])];
  const fileNow = () => fileOf([there.app.currentOrLast]);
  await here.restore(fileNow());
  expect((await here.restore(fileNow())).alreadyThere.games).toBe(1);
  there.app.deleteRound(there.app.currentOrLast.rounds[0].id);
  expect((await here.restore(fileNow())).kept.games).toBe(1);
});
