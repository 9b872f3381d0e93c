import fc from 'fast-check';
import { finalizedRoundsOf, isActive } from '../../../src/game/gameState';
import { endGame } from '../../../src/game/moves/lifecycle';
import { command, SEEDED } from '../../support/arbitraries';
import {
  activeGame,
  fileOf,
  onDay,
  pastGames,
  phoneOn,
  phoneWith,
  recordsOn,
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
          play: () => isActive(app.game) && playInStore(app, value),
          start: () => app.startGame(setupOf({ targetScore: 200 }), { endCurrent: true }),
          correct: () => app.correctRound(roundAs(app.game, 1, value)),
          adjust: () => app.adjustScore(toAdjustment(app.game, { side: 0, points: -7 })),
          finish: () => app.finishGame([app.game.teams[value].id]),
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
        expect(gamesOn(phone).filter(isActive)).toEqual([app.game].filter(isActive));
        expect((await phoneOn(memoryDevice(phone.device.snapshot()))).app.game).toEqual(app.game);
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
    expect([phone.app.game, await readAll(phone.app, 'history')]).toEqual([
      next,
      others.toSpliced(2, 0, theirs),
    ]);
  });

  test('is one copy or the other, in its place, after a kill at any call', async () => {
    const phone = await phoneWith([mine, ...others]);
    for (const point of (await killPointsOf(phone.device, () => takeBackup(phone))).points) {
      const { app } = await phoneOn(memoryDevice(point));
      const isMine = app.game.id === mine.id;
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
  expect(phone.app.game).toEqual(resumed);
});

test('a replaced game that keeps its place is in the stored list again', async () => {
  const game = activeGame(1);
  const phone = await phoneWith([game]);
  await phone.restore(fileOf([play(game, PLAIN_HAND)]), { choose: (all) => all });
  expect(phone.device.record('games')).toEqual([game.id]);
});
