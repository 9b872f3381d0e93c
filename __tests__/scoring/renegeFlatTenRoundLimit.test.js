import { deleteRound } from '../../src/game/moves/correction';
import { parseStoredGame } from '../../src/game/stored/storedGame';
import { scoreRound } from '../../src/scoring';
import { bagsOf, newGame, PLAIN_HAND, play, times, totalsOf, winnersOf } from '../support/games';

const LOSE = { renege: 'lose' };
const TRICKS = { renege: 'tricks' };
const SET = { renege: 'set' };
const FLAT = { tenBid: 'made', tenBidPoints: 200 };

test.each([
  [
    'sets the offender and gives the other side nothing',
    LOSE,
    [[6, 6], [8, 5], 0],
    [-60, -60],
    [0, 0],
  ],
  ['takes overtricks first', LOSE, [[4, 3], [9, 4], 0], [42, 31], [2, 1]],
  ['sets the offender and rescues the other side', TRICKS, [[6, 6], [8, 5], 0], [-60, 60], [0, 0]],
  ['gives no overtricks', TRICKS, [[4, 3], [9, 4], 0], [42, 31], [2, 1]],
  [
    'takes no more than there are',
    TRICKS,
    [[1, 7, 'nil', 5], [1, 5, 2, 5], 0],
    [-110, -120],
    [2, 0],
  ],
  ['leaves a nil as played', TRICKS, [['nil', 3, 4, 3], [0, 3, 7, 3], 0], [140, 60], [0, 0]],
  ['fails a nil that took none', SET, [['nil', 3, 4, 3], [0, 4, 6, 3], 0], [-140, 61], [0, 1]],
  [
    'leaves a failed nil’s tricks as bags',
    SET,
    [['nil', 4, 4, 4], [2, 3, 5, 3], 0],
    [-140, -80],
    [2, 0],
  ],
  [
    'is made',
    FLAT,
    [
      [11, 1],
      [12, 1],
    ],
    [201, 10],
    [1, 0],
  ],
  [
    'is set as usual',
    FLAT,
    [
      [11, 3],
      [10, 3],
    ],
    [-110, 30],
    [0, 0],
  ],
  [
    'is lost either way',
    { ...FLAT, tenBid: 'both' },
    [
      [11, 3],
      [10, 3],
    ],
    [-200, 30],
    [0, 0],
  ],
  [
    'is not doubled blind',
    { ...FLAT, blindBid: 'made' },
    [
      ['blind 11', 2],
      [11, 2],
    ],
    [200, 20],
    [0, 0],
  ],
  [
    'needs Ten for 200',
    { tenBidPoints: 200 },
    [
      [11, 2],
      [11, 2],
    ],
    [110, 20],
    [0, 0],
  ],
])('%s: %j', (_, rules, hand, totals, bags) => {
  const game = play(newGame(rules), hand);
  expect([totalsOf(game), bagsOf(game)]).toEqual([totals, bags]);
});

test('with three sides, nobody gets the tricks of a renege', () => {
  expect(totalsOf(play(newGame(TRICKS, '3 players'), [[4, 4, 4], [7, 3, 3], 0]))).toEqual([
    40, -40, -40,
  ]);
});

test('a renege on a contract of 0 is 0, never −0; and with the rule off it is nothing', () => {
  const round = {
    sides: [{ id: 'a', playerIds: ['a'] }],
    bids: [{ playerId: 'a', kind: 'normal', amount: 0 }],
    tricks: { a: 2 },
    bags: {},
    renegedSideId: 'a',
  };
  expect(scoreRound({ ...round, rules: newGame(SET).rules }).a).toStrictEqual({
    points: 0,
    bagsAdded: 0,
    penalty: 0,
  });
  expect(scoreRound({ ...round, rules: newGame().rules }).a.points).toBe(2);
});

test('from the round limit on, a sole leader wins; Progressive has no limit', () => {
  const tied = [
    [7, 7],
    [6, 6],
  ];
  const start = newGame({ roundLimit: 2, validateTricks: false });
  expect(
    [[PLAIN_HAND], times(2, PLAIN_HAND), [tied, tied], [tied, tied, PLAIN_HAND]].map((hands) =>
      winnersOf(play(start, ...hands)),
    ),
  ).toEqual([[], ['Team A'], [], ['Team A']]);
  expect(play(newGame({ roundLimit: 1, roundStyle: 'progressive' }), PLAIN_HAND).status).toBe(
    'active',
  );
});

test('a round that becomes the first hand, which bids itself, loses its renege', () => {
  const game = play(
    newGame({ ...SET, firstHandBidsItself: true }),
    [[], [8, 5]],
    [[6, 6], [7, 6], 0],
  );
  expect(totalsOf(parseStoredGame(deleteRound(game, game.rounds[0].id)))).toEqual([70, 60]);
});
