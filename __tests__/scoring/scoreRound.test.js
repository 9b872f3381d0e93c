import { DEFAULT_RULES } from '../../src/game/rules';
import { itemiseRound, scoreRound } from '../../src/scoring';
import { toBid } from '../support/games';

function oneSide(bids, tricks, bagsHeld = 0, rules = {}) {
  return {
    sides: [{ id: 'us', playerIds: bids.map((_, seat) => `p${seat}`) }],
    bids: bids.map((bid, seat) => ({ playerId: `p${seat}`, ...toBid(bid) })),
    tricks: Object.fromEntries(tricks.map((count, seat) => [`p${seat}`, count])),
    rules: { ...DEFAULT_RULES, ...rules },
    bags: { us: bagsHeld },
  };
}

describe('a side’s round', () => {
  test.each([
    // bids, tricks, bags before, rules → points, bagsAdded, penalty, bags after
    [[4, 3], [4, 4], 0, {}, 71, 1, 0, 1],
    [[2, 3], [2, 3], 0, {}, 50, 0, 0, 0],
    [[4, 3], [6, 0], 5, {}, -70, 0, 0, 5],
    [[13, 13], [13, 0], 0, {}, -260, 0, 0, 0],
    [[2, 2], [3, 3], 9, {}, 42, 2, 100, 1],
    [[2, 2], [3, 2], 9, {}, 41, 1, 100, 0],
    [[0, 0], [0, 0], 0, {}, 0, 0, 0, 0],
    [['nil', 4], [0, 5], 0, {}, 141, 1, 0, 1],
    [['blindNil', 3], [2, 3], 0, {}, -170, 2, 0, 2],
    [['nil', 4], [0, 3], 0, {}, 60, 0, 0, 0],
    [['nil', 4], [1, 3], 0, {}, -140, 1, 0, 1],
    [['nil', 'nil'], [0, 0], 0, {}, 200, 0, 0, 0],
    [['nil', 'nil'], [1, 0], 0, {}, 0, 1, 0, 1],
    [['nil', 'blindNil'], [3, 0], 8, {}, 100, 3, 100, 1],
    [[0, 4], [2, 2], 0, {}, 40, 0, 0, 0],
    [[0], [2], 0, {}, 2, 2, 0, 2],
    [['nil'], [11], 4, { bagLimit: 5 }, -100, 11, 300, 0],
    [['nil', 2], [4, 4], 9, { bagPenaltyOn: false }, -78, 6, 0, 15],
    [['nil', 'blindNil'], [0, 1], 0, { nilValue: 50, blindNilValue: 125 }, -75, 1, 0, 1],
    [['blindNil', 1], [0, 8], 0, { bagLimit: 7, bagPenaltyPoints: 35 }, 217, 7, 35, 0],
  ])(
    'bids %j, tricks %j, %i bags, rules %j',
    (bids, tricks, held, rules, points, bagsAdded, penalty, after) => {
      const round = oneSide(bids, tricks, held, rules);
      // toStrictEqual tells 0 from −0.
      expect(scoreRound(round)).toStrictEqual({ us: { points, bagsAdded, penalty } });
      expect(itemiseRound(round).us.bagsAfter).toBe(after);
    },
  );

  test('counts missing tricks as 0', () => {
    expect(scoreRound(oneSide(['nil', 3], [])).us.points).toBe(70);
  });

  test('is itemised: contract, overtricks, each nil, its tricks, each penalty', () => {
    const { lines, delta } = itemiseRound(oneSide(['blindNil', 2], [5, 4], 4, { bagLimit: 5 })).us;
    expect(lines).toMatchObject([
      { type: 'contract', made: true, points: 20 },
      { type: 'overtricks', points: 2, bags: 2 },
      { type: 'nil', playerId: 'p0', points: -200 },
      { type: 'nilTricks', points: 0, bags: 5 },
      { type: 'penalty', points: -100 },
      { type: 'penalty', points: -100 },
    ]);
    expect(delta).toBe(-378);
  });
});

describe('every hand of two partners', () => {
  const COUNTS = [...Array(14).keys()];
  const BIDS = [...COUNTS, 'nil', 'blindNil'];
  const pairsOf = (values) => values.flatMap((first) => values.map((second) => [first, second]));
  const score = (...args) => itemiseRound(oneSide(...args)).us;
  const isNumber = (bid) => typeof bid === 'number';

  const INVARIANTS = {
    'lines add up to points less penalty': (result) =>
      result.lines.reduce((sum, line) => sum + line.points, 0) === result.points - result.penalty,
    'no bag is lost or invented': (result) =>
      7 + result.bagsAdded === (result.penalty / 100) * 10 + result.bagsAfter &&
      result.bagsAfter < 10,
    'no figure is −0': (result) =>
      ![...Object.values(result), ...result.lines.map((line) => line.points)].some((figure) =>
        Object.is(figure, -0),
      ),
    'partners are interchangeable': (result, [a, b], [x, y]) =>
      score([b, a], [y, x], 7).delta === result.delta,
    'with a nil, each partner scores as if alone': (result, bids, tricks) =>
      bids.every(isNumber) ||
      result.points === score([bids[0]], [tricks[0]]).points + score([bids[1]], [tricks[1]]).points,
    'without a nil, it does not matter who took the tricks': (result, bids, [x, y]) =>
      !bids.every(isNumber) || score(bids, [y, x]).points === result.points,
    'each trick is a bag, or is needed for the contract': (result, bids, tricks) => {
      const spare = tricks[0] + tricks[1] - result.bagsAdded;
      return spare >= 0 && spare <= bids.filter(isNumber).reduce((sum, bid) => sum + bid, 0);
    },
  };

  test('keeps the invariants', () => {
    const hands = pairsOf(BIDS).flatMap((bids) => pairsOf(COUNTS).map((tricks) => [bids, tricks]));
    const broken = hands.flatMap(([bids, tricks]) => {
      const result = score(bids, tricks, 7);
      return Object.keys(INVARIANTS)
        .filter((name) => !INVARIANTS[name](result, bids, tricks))
        .map((name) => `${name}: bids ${bids}, tricks ${tricks}`);
    });
    expect(hands).toHaveLength(16 * 16 * 14 * 14);
    expect(broken.slice(0, 5)).toEqual([]);
  });
});
