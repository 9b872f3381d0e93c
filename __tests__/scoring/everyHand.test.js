// A renege and a set that costs nothing, for every hand of 13 tricks, against the paper sheet.

import { DEFAULT_RULES } from '../../src/game/rules';
import { isSet, itemiseRound } from '../../src/scoring';
import { toBid } from '../support/games';
import { keepSheet } from '../support/paperSheet';

const upTo = (most) => [...Array(most + 1).keys()];
const SIDES = [0, 1].map((id) => ({ id: `side ${id}`, playerIds: [id, id + 2] }));

/** One side's bids and tricks, as `[[bid, bid], [took, took]]`. */
const handsOf = (bids) =>
  upTo(13).flatMap((took) =>
    bids.map((bid) => [
      [0, bid],
      [0, took],
    ]),
  );
const CONTRACTS = handsOf(upTo(13));
const BLINDS = handsOf(upTo(7).map((extra) => `blind ${6 + extra}`));
const NILS = upTo(13).flatMap((byNil) =>
  upTo(13 - byNil).flatMap((took) =>
    [...upTo(13), 'blindNil'].map((bid) => [
      ['nil', bid],
      [byNil, took],
    ]),
  ),
);

/** The other side takes the rest, and bids each of `othersBids(rest)`. */
function wrongHands(changes, hands, othersBids) {
  const rules = { ...DEFAULT_RULES, ...changes };
  const renegers = rules.renege === 'off' ? [undefined] : [0, 1];
  const isWrong = ([bids, tricks, reneger]) => {
    const results = Object.values(
      itemiseRound({
        sides: SIDES,
        bids: bids.map((bid, playerId) => ({ playerId, ...toBid(bid) })),
        tricks,
        rules,
        bags: {},
        renegedSideId: SIDES[reneger]?.id,
      }),
    );
    const paper = keepSheet({ sideCount: 2, rules, hands: [[bids, tricks, reneger]] });
    return results.some(
      (result, side) =>
        !Object.is(result.delta, paper.totals[side]) ||
        result.bagsAfter !== paper.bags[side] ||
        Number(isSet(result)) !== paper.sets[side],
    );
  };
  return hands
    .flatMap(([bids, tricks]) => {
      const rest = 13 - tricks[0] - tricks[1];
      return othersBids(rest).flatMap((bid) =>
        renegers.map((reneger) => [
          [bids[0], bid, bids[1], 0],
          [tricks[0], rest, tricks[1], 0],
          reneger,
        ]),
      );
    })
    .filter(isWrong)
    .slice(0, 3);
}

const oneShort = (rest) => [Math.min(rest + 1, 13)];

const DOUBLINGS = ['made', 'both'];
const RAISINGS = ['off', ...DOUBLINGS].flatMap((blindBid) =>
  DOUBLINGS.flatMap((tenBid) =>
    [0, 250].map((tenBidPoints) => ({ blindBid, tenBid, tenBidPoints })),
  ),
);
const NIL_RULES = [
  { failedNilTricks: 'bags', bagLimit: 5 },
  { failedNilTricks: 'points' },
  { failedNilTricks: 'help', overtricksScore: false },
  { failedNilTricks: 'ignored', tenBid: 'both' },
];

describe.each([
  { renege: 'lose' },
  { setCosts: 'nothing' },
  { setCosts: 'nothing', renege: 'lose' },
  { setCosts: 'nothing', renege: 'tricks' },
  { setCosts: 'nothing', renege: 'set' },
])('with %j', (rules) => {
  test('every contract against every other', () => {
    expect(wrongHands(rules, CONTRACTS, () => upTo(13))).toEqual([]);
  });

  test('every contract, however tens and blind bids are raised', () => {
    for (const raising of RAISINGS) {
      const hands = raising.blindBid === 'off' ? CONTRACTS : BLINDS;
      expect(wrongHands({ ...rules, ...raising }, hands, oneShort)).toEqual([]);
    }
  });

  test.each(NIL_RULES)('every nil, and %j', (others) => {
    expect(wrongHands({ ...rules, ...others }, NILS, oneShort)).toEqual([]);
  });
});
