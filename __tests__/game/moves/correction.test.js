import fc from 'fast-check';
import { finalizedRoundsOf, isActive } from '../../../src/game/gameState';
import { correctRound } from '../../../src/game/moves/correction';
import { chooseDealer } from '../../../src/game/moves/entry';
import { endGame } from '../../../src/game/moves/lifecycle';
import { updateRules } from '../../../src/game/moves/ruleChange';
import { parseStoredGame } from '../../../src/game/stored/storedGame';
import { anyHand, anyTable, SEEDED } from '../../support/arbitraries';
import {
  bagsOf,
  BIG_HAND,
  BOTH_SET,
  newGame,
  NINE_BAGS,
  PLAIN_HAND,
  play,
  roundAs,
  totalsOf,
  winnersOf,
  withBids,
} from '../../support/games';

const correct = (game, index, hand) => correctRound(game, roundAs(game, index, hand));

const withoutStamps = (game) => ({
  ...game,
  endedAt: Boolean(game.endedAt),
  rounds: (isActive(game) ? game.rounds : finalizedRoundsOf(game)).map((round) => ({
    ...round,
    id: '',
  })),
});

test('a corrected game equals the same game entered right the first time', () => {
  const slips = anyTable.chain((table) =>
    fc.record({
      table: fc.constant(table),
      at: fc.nat(table.hands.length - 1),
      slip: anyHand(table.shape),
      roundStyle: fc.constantFrom('fixed', 'progressive'),
    }),
  );
  fc.assert(
    fc.property(slips, ({ table: { shape, rules, hands }, at, slip, roundStyle }) => {
      const start = newGame({ ...rules, roundStyle }, shape);
      const playAll = (all) =>
        all.reduce((game, hand) => {
          fc.pre(game.status === 'active');
          return play(game, hand);
        }, start);
      const slipped = playAll(hands.map((hand, position) => (position === at ? slip : hand)));
      expect(withoutStamps(correct(slipped, at + 1, hands[at]))).toEqual(
        withoutStamps(playAll(hands)),
      );
    }),
    SEEDED,
  );
});

test('later bags and penalties follow, and the round in progress is untouched', () => {
  const game = withBids(play(newGame(), NINE_BAGS, PLAIN_HAND), [1, 2, 3, 4]);
  expect(totalsOf(game)).toEqual([0, 70]);
  const corrected = correct(game, 1, [
    [1, 1, 1, 1],
    [5, 2, 5, 1],
  ]);
  expect(totalsOf(corrected)).toEqual([99, 71]);
  expect(bagsOf(corrected)).toEqual([9, 1]);
  expect(corrected.rounds[2]).toBe(game.rounds[2]);
});

test('new totals that reach the target end the game, which keeps its open round for an undo', () => {
  const open = withBids(play(newGame({ targetScore: 100 }), PLAIN_HAND), [1, 2, 3, 4]);
  const game = chooseDealer(open, open.players[2].id);
  const corrected = correct(game, 1, BIG_HAND);
  expect(winnersOf(corrected)).toEqual(['Team A']);
  expect(parseStoredGame(corrected)).toEqual(corrected);
  expect(correct(corrected, 1, PLAIN_HAND)).toEqual(game);
});

test('only the latest totals decide the end', () => {
  const corrected = correct(play(newGame({ targetScore: 100 }), PLAIN_HAND, BOTH_SET), 1, BIG_HAND);
  expect(totalsOf(corrected)).toEqual([-20, -130]);
  expect(corrected.status).toBe('active');
});

test('a finished game reopens with a new round, and its rules stay locked', () => {
  const reopened = correct(play(newGame({ targetScore: 100 }), BIG_HAND), 1, PLAIN_HAND);
  expect(reopened).toMatchObject({
    status: 'active',
    endedAt: null,
    winnerSideIds: [],
    rounds: [{ state: 'finalized' }, { state: 'bidding' }],
  });
  expect(() => updateRules(reopened, { targetScore: 500 })).toThrow('locked');
});

test('a correction obeys the rules of the game', () => {
  const game = play(newGame({ allowNil: false }), PLAIN_HAND);
  expect(() =>
    correct(game, 1, [
      ['nil', 2, 3, 3],
      [0, 6, 4, 3],
    ]),
  ).toThrow('Nil is not allowed');
  expect(() =>
    correct(game, 1, [
      [4, 2, 3, 3],
      [4, 2, 4, 2],
    ]),
  ).toThrow('Tricks must total 13');
  expect(() => correct(game, 2, PLAIN_HAND)).toThrow('Only a finalized round');
});

test.each([
  ['short of its target stays ended', NINE_BAGS, ['ended', [29, 20], []]],
  ['past its target is won', BIG_HAND, ['finished', [120, 10], ['Team A']]],
])('a game that was ended early and is corrected to %s', (_, hand, expected) => {
  const corrected = correct(endGame(play(newGame({ targetScore: 100 }), PLAIN_HAND)), 1, hand);
  expect([corrected.status, totalsOf(corrected), winnersOf(corrected)]).toEqual(expected);
});
