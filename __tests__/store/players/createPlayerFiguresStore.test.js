import fc from 'fast-check';
import { correctRound } from '../../../src/game/moves/correction';
import { endGame, resumeGame } from '../../../src/game/moves/lifecycle';
import { rankFigures } from '../../../src/game/stats/playerFigures';
import createAppStore from '../../../src/store/createAppStore';
import createPlayerFiguresStore from '../../../src/store/players/createPlayerFiguresStore';
import format1 from '../../fixtures/format-1.json';
import { SEEDED } from '../../support/arbitraries';
import { PLAIN_HAND, play, roundAs, setupOf, storedWith } from '../../support/games';
import memoryDevice, { WRITES } from '../../support/memoryDevice';
import { A_WINS, B_WINS, copiesOf, gameOf } from '../../support/players';
import { settled } from '../../support/stores';

const TABLE = ['Ann', 'Ben', 'Cy', 'Di'];
const annWins = (count) => copiesOf(gameOf(TABLE, [A_WINS], '2025-03-01T12:00:00.000Z'), count);

async function launch(stored) {
  const device = memoryDevice(stored);
  const store = createAppStore(device);
  await store.getState().load();
  await settled();
  const count = createPlayerFiguresStore(store);
  return {
    ...count,
    device,
    app: store.getState,
    gamesRead: () => device.readKeys().filter((key) => key.startsWith('games/')).length,
    correctTo: (hand) =>
      store.getState().play(correctRound, roundAs(store.getState().game, 1, hand)),

    /** Ann's games, wins and rounds. */
    async ann() {
      await count.update();
      const ann = rankFigures(count.figures.getState().rows).players.find(
        ({ names }) => names[0] === 'Ann',
      );
      return ann ? [ann.games, ann.wins, ann.rounds] : [0, 0, 0];
    },
  };
}

async function launchCounted(games) {
  const first = await launch(storedWith(games));
  await first.update();
  return launch(first.device.snapshot());
}

/** Ann's figures, read straight from what is stored. She always sits on the first team. */
function annIn(stored) {
  const past = Object.keys(stored)
    .filter((key) => key.startsWith('games/'))
    .map((key) => JSON.parse(stored[key]))
    .filter(({ status }) => status !== 'active');
  return [
    past.filter(({ status }) => status === 'finished').length,
    past.filter(({ winnerSideIds, teams }) => winnerSideIds.includes(teams[0].id)).length,
    past.flatMap(({ rounds }) => rounds).filter(({ state }) => state === 'finalized').length,
  ];
}

test('the first count shows progress and keeps no game; after a restart it reads none', async () => {
  const first = await launch(storedWith(annWins(120)));
  const progress = new Set();
  first.figures.subscribe((figures) => progress.add(figures.progress));
  expect(await first.ann()).toEqual([120, 120, 120]);
  expect([...progress]).toEqual([null, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1]);
  expect(first.app().storage.games.contents().items).toHaveLength(1);

  const second = await launch(first.device.snapshot());
  expect(second.device.readKeys()).not.toContain('playerTally');
  expect(await second.ann()).toEqual([120, 120, 120]);
  expect([second.gamesRead(), second.device.writtenKeys()]).toEqual([1, []]);
});

test('a game in progress does not count, and neither its taps nor its end cost a recount', async () => {
  const phone = await launchCounted(annWins(30));
  phone.app().startGame(setupOf({ targetScore: 100 }));
  phone.app().play(play, PLAIN_HAND);
  expect(await phone.ann()).toEqual([30, 30, 30]);
  phone.app().play(play, A_WINS);
  await settled();
  expect(phone.device.writtenKeys()).not.toContain('playerTally');
  expect([await phone.ann(), phone.gamesRead()]).toEqual([[31, 31, 32], 1]);
});

test('games of format 1 count', async () => {
  const phone = await launch(format1);
  expect((await phone.ann()).slice(0, 2)).toEqual([3, 3]);
});

test.each([
  ['cut off', (text) => text.slice(0, -9)],
  [
    'of another version',
    (text) => text.replace('"version":1', '"version":2').replaceAll(',3,3,3,', ',3,2,3,'),
  ],
  ['at odds with itself', (text) => text.replaceAll(',3,3,3,', ',3,4,3,')],
  ['short of a count', (text) => text.replace(',3,3,3,', ',3,3,')],
  ['holding an empty row', (text) => text.replace('"rows":[', '"rows":[null,')],
  [
    'of games that are gone',
    (text) => text.replace('"gameIds":[', '"gameIds":["gone",').replaceAll(',3,3,3,', ',4,3,3,'),
  ],
])('a tally that is %s is counted again, without a word', async (_, damage) => {
  const stored = (await launchCounted(annWins(3))).device.snapshot();
  expect(damage(stored.playerTally)).not.toBe(stored.playerTally);
  const phone = await launch({ ...stored, playerTally: damage(stored.playerTally) });
  expect(await phone.ann()).toEqual([3, 3, 3]);
  expect([phone.device.snapshot(), phone.app().toasts]).toEqual([stored, []]);
});

test('a game that cannot be read is counted once it can be', async () => {
  const games = annWins(3);
  const phone = await launch(storedWith(games));
  phone.device.unreadableKeys.add(`games/${games[2].id}`);
  expect(await phone.ann()).toEqual([2, 2, 2]);
  expect(phone.figures.getState()).toMatchObject({ skippedCount: 1, canRetry: true });
  expect(await (await launch(phone.device.snapshot())).ann()).toEqual([3, 3, 3]);
});

test('no room for the tally is not an unsaved change', async () => {
  const phone = await launch(storedWith(annWins(3)));
  phone.device.failNext(WRITES, Infinity);
  expect(await phone.ann()).toEqual([3, 3, 3]);
  expect(phone.app()).toMatchObject({ hasUnsaved: false, toasts: [] });
});

test('the tally is not stored ahead of a game that is still unsaved', async () => {
  const phone = await launch(storedWith(annWins(3)));
  phone.device.beforeCall = () => {
    const { method, key } = phone.device.calls.at(-1);
    if (method === 'setItem' && key.startsWith('games/')) throw new Error('disk is full');
  };
  phone.correctTo(B_WINS);
  expect(await phone.ann()).toEqual([3, 2, 3]);
  expect(await (await launch(phone.device.snapshot())).ann()).toEqual([3, 3, 3]);
  phone.device.beforeCall = () => {};
  await phone.app().saveUnsaved();
});

test('a correction in the middle of a count starts it again', async () => {
  const phone = await launch(storedWith(annWins(60)));
  const stop = phone.figures.subscribe(({ progress }) => {
    if (progress < 0.5) return;
    stop();
    phone.correctTo(B_WINS);
  });
  expect(await phone.ann()).toEqual([60, 59, 60]);
  expect(await (await launch(phone.device.snapshot())).ann()).toEqual([60, 59, 60]);
});

test('a count stops when it is not wanted, and carries on from there', async () => {
  const phone = await launch(storedWith(annWins(120)));
  await phone.update(() => phone.figures.getState().progress < 0.5);
  expect([phone.gamesRead(), phone.figures.getState().rows]).toEqual([72, null]);
  expect([await phone.ann(), phone.gamesRead()]).toEqual([[120, 120, 120], 132]);
});

test('each correction discards the tally, which another tab may have stored since the last', async () => {
  const phone = await launchCounted(annWins(2));
  const { playerTally } = phone.device.snapshot();
  phone.correctTo(B_WINS);
  await settled();
  phone.device.data.set('playerTally', playerTally);
  phone.correctTo(A_WINS);
  await settled();
  expect(phone.device.data.has('playerTally')).toBe(false);
});

test('the figures follow every change, wherever the app is killed', async () => {
  const isPlaying = ({ app }) => app().game?.status === 'active';
  const hasRound = ({ app }) => app().game?.rounds[0].state === 'finalized';
  const corrects = (hand) => (phone) => hasRound(phone) && phone.correctTo(hand);
  const STEPS = {
    start: ({ app }) => app().startGame(setupOf({ targetScore: 100 })),
    playOn: (phone) => isPlaying(phone) && phone.app().play(play, PLAIN_HAND),
    win: (phone) => isPlaying(phone) && phone.app().play(play, A_WINS),
    end: ({ app }) => app().play(endGame),
    resume: ({ app }) => app().play(resumeGame),
    correctToWin: corrects(A_WINS),
    correctToLoss: corrects(B_WINS),
    correctToOpen: corrects(PLAIN_HAND),
    delete: ({ app }) => app().deleteGame(app().history.items[0]?.id),
    async restore({ app }, library) {
      const { games } = app().storage;
      for (const game of library) if (!games.has(game.id)) await games.adopt(game);
      await games.tidy();
    },
    look: (phone) => phone.update(),
    glance: (phone) => {
      phone.update();
    },
    wait: settled,
  };
  const anySteps = fc.array(fc.constantFrom(...Object.keys(STEPS), 'look', 'restart'), {
    minLength: 14,
    maxLength: 14,
  });

  await fc.assert(
    fc.asyncProperty(anySteps, async (steps) => {
      const library = [
        endGame(gameOf(TABLE, [PLAIN_HAND], '2025-04-01T12:00:00.000Z')),
        ...annWins(2),
      ];
      const kills = new Map();
      const watched = (phone) => {
        const { device } = phone;
        device.beforeCall = () => {
          kills.set(JSON.stringify(device.snapshot()), device.snapshot());
        };
        return phone;
      };
      let phone = watched(await launchCounted(library));
      for (const step of steps) {
        if (step === 'restart') phone = watched(await launch(phone.device.snapshot()));
        else await STEPS[step](phone, library);
      }
      await settled();
      expect(await phone.ann()).toEqual(annIn(phone.device.snapshot()));
      for (const stored of [...kills.values(), phone.device.snapshot()]) {
        expect(await (await launch(stored)).ann()).toEqual(annIn(stored));
      }
    }),
    { ...SEEDED, numRuns: 80 },
  );
});
