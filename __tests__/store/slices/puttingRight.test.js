import fc from 'fast-check';
import { dealerOf } from '../../../src/game/round/roundShape';
import {
  anyAdjustment,
  anyHand,
  anyShape,
  anyValues,
  command,
  SEEDED,
  sideCountOf,
} from '../../support/arbitraries';
import {
  bagsOf,
  newGame,
  play,
  roundAs,
  setupOf,
  toAdjustment,
  totalsOf,
  winnersOf,
} from '../../support/games';
import memoryDevice from '../../support/memoryDevice';
import paperSheet, { paperWinners } from '../../support/paperSheet';
import { launchStore, playInStore, settled } from '../../support/stores';

const evenings = anyShape.chain((shape) =>
  fc.record({
    shape: fc.constant(shape),
    rules: fc
      .tuple(anyValues, fc.constantFrom('fixed', 'progressive'))
      .map(([values, roundStyle]) => ({
        ...values,
        roundStyle,
        targetScore: 1000,
        validateTricks: false,
      })),
    commands: fc.array(
      fc.oneof(
        command(5, 'playHand', anyHand(shape)),
        command(2, 'correct', fc.nat(), anyHand(shape)),
        command(2, 'deleteRound', fc.nat()),
        command(2, 'adjust', anyAdjustment(sideCountOf(shape))),
        command(1, 'editAdjustment', fc.nat(), anyAdjustment(sideCountOf(shape))),
        command(1, 'deleteAdjustment', fc.nat()),
        command(2, 'chooseDealer', fc.nat()),
      ),
      { minLength: 30, maxLength: 30 },
    ),
  }),
);

test('after any corrections, deletions, adjustments and dealers, the game is as if entered right the first time', async () => {
  await fc.assert(
    fc.asyncProperty(evenings, async ({ shape, rules, commands }) => {
      const device = memoryDevice();
      const app = await launchStore(device);
      const { players, rules: allRules } = app.startGame(setupOf(rules, shape));
      const lines = [];
      // The seat named as dealer of each round, if any.
      const named = [];
      const table = { sideCount: sideCountOf(shape), rules: allRules, hands: lines };
      const rounds = () => lines.filter(Array.isArray);
      const adjustments = () => lines.filter((line) => !Array.isArray(line));
      const isLive = () => paperWinners(table).length === 0;
      const onOneOf = (some, pick, change) =>
        some.length > 0 && change(pick % some.length, lines.indexOf(some[pick % some.length]));

      const RUN = {
        playHand: (hand) => isLive() && lines.push([...hand]) && (playInStore(app, hand) ?? true),
        adjust: (line) =>
          isLive() &&
          lines.push({ ...line }) &&
          app.adjustScore(toAdjustment(app.currentOrLast, line)),
        correct: (pick, hand) =>
          onOneOf(rounds(), pick, (at, line) => {
            lines[line] = [...hand];
            return app.correctRound(roundAs(app.currentOrLast, at + 1, hand));
          }),
        deleteRound: (pick) =>
          onOneOf(rounds(), pick, (at, line) => {
            lines.splice(line, 1);
            named.splice(at, 2, named[at + 1] ?? named[at]);
            return app.deleteRound(app.currentOrLast.rounds[at].id);
          }),
        editAdjustment: (pick, changed) =>
          onOneOf(adjustments(), pick, (at, line) => {
            lines[line] = { ...changed };
            return app.adjustScore(
              toAdjustment(app.currentOrLast, changed),
              app.currentOrLast.adjustments[at].id,
            );
          }),
        deleteAdjustment: (pick) =>
          onOneOf(adjustments(), pick, (at, line) => {
            lines.splice(line, 1);
            return app.deleteAdjustment(app.currentOrLast.adjustments[at].id);
          }),
        chooseDealer(pick) {
          if (!isLive()) return false;
          named[rounds().length] = pick % players.length;
          return app.chooseDealer(players[pick % players.length].id);
        },
      };

      for (const [name, ...args] of commands) {
        RUN[name](...args);
        const game = app.currentOrLast;
        expect({ totals: totalsOf(game), bags: bagsOf(game) }).toEqual(paperSheet(table));
        expect(game.winnerSideIds).toEqual(
          paperWinners(table).map((side) => Object.keys(game.totals)[side]),
        );
        let dealer = players.length - 2;
        game.rounds.forEach((round, at) => {
          dealer = named[at] ?? (dealer + 1) % players.length;
          expect(dealerOf(game, round).seat).toBe(dealer);
        });
      }
      expect(app.toasts.filter(({ tone }) => tone === 'error')).toEqual([]);
      await settled();
      expect((await launchStore(device)).currentOrLast).toEqual(app.currentOrLast);
    }),
    { ...SEEDED, numRuns: 80 },
  );
});

describe('an adjustment', () => {
  test('begins a game from paper: 337 with 7 bags, bid 5 and take 8, is 290 with none', () => {
    const game = play(newGame(), { side: 0, points: 337, bags: 7 }, [
      [5, 5],
      [8, 5],
    ]);
    expect([totalsOf(game)[0], bagsOf(game)[0]]).toEqual([290, 0]);
  });

  test('can bring the penalty, and takes no more bags than there are', () => {
    const game = play(
      newGame(),
      { side: 0, bags: 12 },
      { side: 1, bags: 3 },
      { side: 1, bags: -5 },
    );
    expect([totalsOf(game), bagsOf(game)]).toEqual([
      [-100, 0],
      [2, 0],
    ]);
  });

  test('can end the game', () => {
    expect(winnersOf(play(newGame(), { side: 1, points: 500 }))).toEqual(['Team B']);
  });

  test.each([
    [{ points: 1001 }, 'from 0 to 1000'],
    [{ points: -1001 }, 'from 0 to 1000'],
    [{ bags: 0.5 }, 'from 0 to 100'],
    [{}, 'Enter points, bags or both'],
    [{ points: 1, note: 'x'.repeat(41) }, 'Note must be 40 characters or fewer'],
  ])('of %j is refused', (values, reason) => {
    expect(() => play(newGame(), { side: 0, ...values })).toThrow(reason);
  });
});
