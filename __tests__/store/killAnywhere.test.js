import fc from 'fast-check';
import { adjustScore } from '../../src/game/moves/adjustments';
import { deleteRound } from '../../src/game/moves/correction';
import { endGame, finishGame, resumeGame } from '../../src/game/moves/lifecycle';
import { isCounted } from '../../src/game/stats/playerFigures';
import { anyHand, anyShape, SEEDED } from '../support/arbitraries';
import {
  activeGame,
  byId,
  onDay,
  pastGame,
  pastGames,
  phoneOn,
  phoneWith,
} from '../support/backups';
import { newGame, roundAs, setupOf, storedWith, toAdjustment } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import { killPointsOf, launchStore, readAll, stepsOfHand } from '../support/stores';

/** All that a user can see. When a game ended is left out: a launch may be what ends it. */
async function visibleState(app) {
  const history = await readAll(app, 'history');
  expect(history.filter(({ status }) => status === 'active')).toEqual([]);
  return {
    active: app.currentOrLast?.status === 'active' ? app.currentOrLast : null,
    history: history.map((game) => ({ ...game, endedAt: '', changedAt: '', editIds: [] })),
    templates: await readAll(app, 'templates'),
  };
}

function eveningOfPlay(shape, [first, second, fix]) {
  const setup = setupOf({ validateTricks: false, targetScore: 100 }, shape);
  const longSetup = setupOf({ validateTricks: false, roundStyle: 'progressive' }, shape);
  const seats = setup.playerNames.map((_, seat) => seat);
  const sweep = seats.map((seat) => (seat === 0 ? 13 : 0));
  const winning = [sweep, sweep];
  const allSet = [seats.map(() => 13), seats.map(() => 0)];
  const correct = (hand) => (app) => app.correctRound(roundAs(app.currentOrLast, 1, hand));
  return [
    (app) => app.saveTemplate({ ...setup, name: 'One' }),
    (app) => app.saveTemplate({ ...longSetup, name: 'Two' }),
    (app) => app.startGame(longSetup),
    ...stepsOfHand(first),
    ...stepsOfHand(second),
    correct(allSet),
    correct(fix),
    (app) => app.chooseDealer(app.currentOrLast.players[0].id),
    (app) => app.adjustScore(toAdjustment(app.currentOrLast, { side: 0, points: -50, bags: 2 })),
    (app) =>
      app.adjustScore(
        toAdjustment(app.currentOrLast, { side: 1, points: 5 }),
        app.currentOrLast.adjustments[0].id,
      ),
    (app) => app.deleteRound(app.currentOrLast.rounds[0].id),
    (app) => app.deleteAdjustment(app.currentOrLast.adjustments[0].id),
    (app) => app.endGame(),
    (app) => app.resumeGame(),
    (app) => app.finishGame(Object.keys(app.currentOrLast.totals).slice(1)),
    (app) => app.resumeGame(),
    (app) => app.startGame(setup, { endCurrent: true }),
    ...stepsOfHand(winning),
    correct(allSet),
    correct(winning),
    (app) => app.deleteRound(app.currentOrLast.rounds[0].id),
    (app) => app.adjustScore(toAdjustment(app.currentOrLast, { side: 1, points: 1000 })),
    (app) => app.saveTemplate({ ...setup, name: 'Edited' }, app.templates.items[1]),
    (app) => app.startGame(longSetup),
    (app) => app.deleteGame(app.history.items[1].id),
    ...stepsOfHand(first).slice(0, 2),
    (app) => app.endGame(),
    (app) => app.deleteTemplate(app.templates.items[0].id),
    (app) => app.deleteGame(app.history.items[0].id),
  ];
}

const distinct = (snapshots) => [
  ...new Map(snapshots.map((one) => [JSON.stringify(one), one])).values(),
];

test('killed at any storage call, the app reopens just before or just after that action', async () => {
  const evenings = anyShape.chain((shape) =>
    fc.tuple(fc.constant(shape), fc.tuple(anyHand(shape), anyHand(shape), anyHand(shape))),
  );

  await fc.assert(
    fc.asyncProperty(evenings, async ([shape, hands]) => {
      const device = memoryDevice();
      const app = await launchStore(device);

      for (const step of eveningOfPlay(shape, hands)) {
        const before = await visibleState(app);
        const { points } = await killPointsOf(device, () => step(app));
        const after = await visibleState(app);
        expect(after).not.toEqual(before);

        for (const point of points) {
          const reopened = memoryDevice(point);
          const repair = await killPointsOf(reopened, async () =>
            visibleState(await launchStore(reopened)),
          );
          expect(point === points.at(-1) ? [after] : [before, after]).toContainEqual(repair.result);

          // The launch's own repairs can be killed too.
          for (const again of distinct(repair.points).slice(1)) {
            expect(await visibleState(await launchStore(memoryDevice(again)))).toEqual(
              repair.result,
            );
          }
        }
      }
      expect(app.history.items.map(({ status }) => status)).toEqual(['finished']);
    }),
    { ...SEEDED, numRuns: 6 },
  );
});

test('killed at any call while an older game is resumed, every game is whole and at most one is live', async () => {
  const [live, older] = [activeGame(30), activeGame(0)];
  const stopped = finishGame(older, [older.teams[1].id]);
  const others = pastGames(20);
  const device = memoryDevice(storedWith([live, ...others, stopped]));
  const app = await launchStore(device);
  await readAll(app, 'history');
  const {
    points,
    result: [ended, resumed],
  } = await killPointsOf(device, () => [app.endGame(), app.playOn(stopped.id, resumeGame)]);
  const stages = [
    [live, stopped],
    [ended, stopped],
    [ended, resumed],
  ].map((two) => byId([...two, ...others]));
  for (const point of points) {
    const reopened = await launchStore(memoryDevice(point));
    expect(stages).toContainEqual(
      byId([reopened.currentOrLast, ...(await readAll(reopened, 'history'))]),
    );
  }
  expect((await launchStore(device)).currentOrLast).toEqual(resumed);
  expect(resumed.rounds).toEqual(older.rounds);
});

test.each([
  ['an older game is ended', activeGame(1), (app) => app.endGame()],
  ['an older game is resumed', pastGame(1), (app, { id }) => app.playOn(id, resumeGame)],
  [
    'an empty game is adjusted to a win',
    onDay(1, endGame(newGame())),
    (app, game) => app.correct(game.id, adjustScore, toAdjustment(game, { side: 0, points: 500 })),
  ],
  [
    'a game loses its only round',
    pastGame(1),
    (app, { id, rounds }) => app.correct(id, deleteRound, rounds[0].id),
  ],
])('killed at any call while %s, the list hides nothing', async (_, game, action) => {
  const { app, device } = await phoneWith([pastGame(9), game]);
  await readAll(app, 'history');
  const { points } = await killPointsOf(device, () => action(app, game));
  expect(points).toHaveLength(3);
  for (const point of points) {
    const phone = await phoneOn(memoryDevice(point));
    const { status, rounds } = phone.device.record(`games/${game.id}`);
    expect(phone.app.currentOrLast.id === game.id).toBe(status === 'active');
    const isPlayed = status === 'finished' || (status === 'ended' && rounds.length > 1);
    const { summaries } = await phone.readPeriod('all');
    expect(summaries.filter(isCounted)).toHaveLength(isPlayed ? 2 : 1);
  }
});
