import fc from 'fast-check';
import { sidesOf } from '../../src/game/seating';
import { scoreRound } from '../../src/scoring';
import { anyHand, SEEDED } from '../support/arbitraries';
import { bagsOf, newGame, play, setupOf, totalsOf, winnersOf } from '../support/games';
import paperSheet from '../support/paperSheet';

/** Team A's bids and tricks. Team B bids 1 and takes the rest. */
function teamA(rules, bids, tricks) {
  const rest = 13 - tricks.reduce((sum, count) => sum + count);
  const hand =
    bids.length === 1
      ? [
          [bids[0], 1],
          [tricks[0], rest],
        ]
      : [
          [bids[0], 1, bids[1], 0],
          [tricks[0], rest, tricks[1], 0],
        ];
  const game = play(newGame(rules), hand);
  return [totalsOf(game)[0], bagsOf(game)[0]];
}

test.each([
  [{}, ['nil', 5], [2, 4], -150, 2],
  [{ failedNilTricks: 'points' }, ['nil', 5], [2, 4], -148, 2],
  [{ failedNilTricks: 'help' }, ['nil', 5], [2, 4], -49, 1],
  [{ failedNilTricks: 'help' }, ['nil', 5], [1, 2], -150, 0],
  [{ failedNilTricks: 'help' }, ['nil', 'nil'], [2, 0], 2, 2],
  [{ failedNilTricks: 'ignored' }, ['nil', 3], [2, 4], -69, 1],
  [{ failedNilTricks: 'points', overtricksScore: false }, ['nil', 5], [2, 4], -150, 2],
  [{ overtricksScore: false }, [3, 3], [4, 4], 60, 2],
  [{ setCosts: 'nothing' }, [3, 3], [3, 2], 0, 0],
  [{ setCosts: 'nothing' }, [3, 3], [4, 3], 61, 1],
  [{ setCosts: 'nothing' }, ['nil', 5], [2, 4], -100, 2],
  [{ setCosts: 'nothing' }, ['nil', 5], [0, 4], 100, 0],
  [{ setCosts: 'nothing', tenBid: 'both', tenBidPoints: 300 }, [5, 5], [5, 4], 0, 0],
  [{ setCosts: 'nothing', blindBid: 'both' }, ['blind 8'], [7], 0, 0],
  [{ tenBid: 'made' }, [5, 5], [7, 5], 202, 2],
  [{ tenBid: 'made' }, [5, 5], [5, 4], -100, 0],
  [{ tenBid: 'both' }, [5, 5], [5, 4], -200, 0],
  [{ tenBid: 'both' }, [5, 4], [5, 4], 90, 0],
  [{ blindBid: 'made' }, ['blind 8'], [9], 161, 1],
  [{ blindBid: 'made' }, ['blind 8'], [7], -80, 0],
  [{ blindBid: 'both' }, ['blind 8'], [7], -160, 0],
  [{ blindBid: 'both', tenBid: 'both' }, ['blind 10'], [10], 200, 0],
])('with %j, bidding %j and taking %j is %i, with %i bags', (rules, bids, tricks, points, bags) => {
  expect(teamA(rules, bids, tricks)).toEqual([points, bags]);
});

test('a first hand that bids itself is 10 a trick and no bags, and round 2 is bid', () => {
  const game = play(newGame({ firstHandBidsItself: true }), [[], [8, 5]]);
  expect([totalsOf(game), bagsOf(game)]).toEqual([
    [80, 50],
    [0, 0],
  ]);
  expect(game.rounds[1].state).toBe('bidding');
});

test('scoreRound takes bids by player, under the spec’s rules alone', () => {
  const rules = {
    nilValue: 100,
    blindNilValue: 200,
    bagPenaltyOn: true,
    bagLimit: 10,
    bagPenaltyPoints: 100,
  };
  expect(
    scoreRound({
      sides: [{ id: 'A', playerIds: ['a', 'b'] }],
      bids: [
        { playerId: 'a', amount: 0, kind: 'nil' },
        { playerId: 'b', amount: 3, kind: 'normal' },
      ],
      tricks: { a: 1, b: 4 },
      rules,
      bags: { A: 8 },
    }),
  ).toEqual({ A: { points: -69, bagsAdded: 2, penalty: 100 } });
});

const DOUBLINGS = ['off', 'made', 'both'];
const COMBINATIONS = Object.entries({
  failedNilTricks: ['bags', 'points', 'help', 'ignored'],
  overtricksScore: [true, false],
  tenBid: DOUBLINGS,
  blindBid: DOUBLINGS,
  firstHandBidsItself: [false, true],
}).reduce(
  (all, [key, values]) =>
    all.flatMap((rules) => values.map((value) => ({ ...rules, [key]: value }))),
  [{}],
);

test.each(['2 teams', '3 players'])(
  'every combination of the scoring rules matches the paper sheet, for %s',
  (shape) => {
    expect(COMBINATIONS).toHaveLength(144);
    COMBINATIONS.forEach((combination, number) => {
      const { rules } = setupOf({
        ...combination,
        roundStyle: 'progressive',
        validateTricks: false,
      });
      const start = newGame(rules, shape);
      const sideCount = sidesOf(start).length;
      const drawn = fc.sample(anyHand(shape), { seed: SEEDED.seed + number, numRuns: 12 });
      const hands = drawn.map(([bids, tricks], index) => {
        if (index === 0 && rules.firstHandBidsItself) return [[], tricks];
        const isBlind = rules.blindBid !== 'off' && index % 3 === 1;
        const blinds = tricks.slice(-sideCount).map((count) => `blind ${6 + (count % 6)}`);
        return isBlind
          ? [blinds, tricks.slice(0, sideCount).map((count) => 13 - count)]
          : [bids, tricks];
      });
      const game = play(start, ...hands);
      expect({ totals: totalsOf(game), bags: bagsOf(game) }).toEqual(
        paperSheet({ sideCount, rules, hands }),
      );
    });
  },
);

describe('a side that is out', () => {
  const SET_BY_7 = [
    [7, 1],
    [6, 7],
  ]; // −70, +16

  test.each([
    [-130, ['Team B']],
    [-129, []],
  ])('at a losing score of −200, from %i and set 7: %j', (points, winners) => {
    expect(winnersOf(play(newGame({ losingScore: -200 }), { side: 0, points }, SET_BY_7))).toEqual(
      winners,
    );
  });

  test('loses on its second set, however far ahead it is', () => {
    const once = play(newGame({ setLimit: 2 }), { side: 0, points: 450 }, SET_BY_7);
    expect(winnersOf(once)).toEqual([]);
    expect(winnersOf(play(once, SET_BY_7))).toEqual(['Team B']);
  });

  test('is set even where a set costs nothing', () => {
    const game = play(newGame({ setLimit: 1, setCosts: 'nothing' }), SET_BY_7);
    expect([totalsOf(game), winnersOf(game)]).toEqual([[0, 16], ['Team B']]);
  });

  test('is not set by a failed nil', () => {
    expect(
      play(newGame({ setLimit: 1 }), [
        ['nil', 3, 3, 3],
        [1, 4, 4, 4],
      ]).status,
    ).toBe('active');
  });

  test('leaves the win to the highest of the others, shared if tied', () => {
    expect(
      winnersOf(
        play(newGame({ setLimit: 1 }, '3 players'), [
          [9, 4, 4],
          [5, 4, 4],
        ]),
      ),
    ).toEqual(['Ben', 'Cy']);
  });

  test('can still win if all are out', () => {
    expect(
      winnersOf(
        play(newGame({ setLimit: 1 }), [
          [8, 7],
          [7, 6],
        ]),
      ),
    ).toEqual(['Team B']);
  });
});
