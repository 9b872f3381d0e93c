import fc from 'fast-check';
import { setBid } from '../../../src/game/moves/entry';
import { possibleWinnersOf, totalIfMade, winsIfMade } from '../../../src/game/round/stakes';
import { sidesOf } from '../../../src/game/seating';
import unlessRefused from '../../../src/store/unlessRefused';
import { anyRules, anyShape, SEEDED, sideCountOf } from '../../support/arbitraries';
import { BIG_HAND, newGame, play, times, toBid, SHAPES, withBids } from '../../support/games';
import { keepSheet, paperWinners } from '../../support/paperSheet';

/** Team A's stake, from these totals, with these bids in so far. */
function stakeAt([a, b], bids, start = newGame()) {
  const standing = play(
    start,
    ...[a, b].flatMap((points, side) => (points ? { side, points } : [])),
  );
  const game = bids.reduce(
    (next, bid, seat) => setBid(next, next.players[seat].id, toBid(bid)),
    standing,
  );
  return { total: totalIfMade(game, game.teams[0]), wins: winsIfMade(game, game.teams[0]) };
}

test.each([
  ['short of the target', [459, 0], [2, 1, 2, 1], 499, false],
  ['alone at the target', [467, 342], [2, 3, 2, 3], 507, true],
  ['the other side’s bid would pass it', [467, 460], [2, 3, 2, 3], 507, false],
  ['the other side’s overtricks could pass it', [467, 445], [2, 3, 2, 3], 507, false],
  ['the other side could do no better than 506', [467, 443], [2, 3, 2, 3], 507, true],
  ['the other side’s nil would pass it', [467, 400], [2, 'nil', 2, 1], 507, false],
  ['the other side is close and has not bid', [467, 450], [4], 507, false],
  ['the other side is far and has not bid', [467, 100], [4], 507, false],
  ['its own nil counts', [400, 0], ['nil', 1, 4, 1], 540, true],
  ['ten overtricks would bag it out', [400, 0], ['nil', 1, 2, 1], 520, false],
  ['its bid cannot be made', [467, 0], [7, 1, 7, 1], 607, false],
])('%s', (_, totals, bids, total, wins) => {
  expect(stakeAt(totals, bids)).toEqual({ total, wins });
});

test('a progressive game can be won only in its last round', () => {
  const after = (rounds) =>
    play(newGame({ roundStyle: 'progressive' }), ...times(rounds, BIG_HAND));
  expect([11, 12].map((rounds) => stakeAt([0, 0], [3, 3, 3, 3], after(rounds)).wins)).toEqual([
    false,
    true,
  ]);
});

test('in the last round of a limit, a side far from the target can win', () => {
  const game = withBids(newGame({ roundLimit: 1 }), [3, 3, 3, 3]);
  expect(possibleWinnersOf(game)).toEqual(game.teams.map(({ id }) => id));
  expect(possibleWinnersOf({ ...game, rules: { ...game.rules, validateTricks: false } })).toEqual(
    [],
  );
});

test.each([
  [{}, true],
  // The others could take 9, renege, and tie on 500 with no penalty.
  [{ renege: 'tricks' }, false],
  [{ validateTricks: false }, false],
])('against a side on 440 with 9 bags, under %j, winning is certain: %s', (rules, wins) => {
  expect(stakeAt([460, 440], [2, 3, 2, 3], play(newGame(rules), { side: 1, bags: 9 })).wins).toBe(
    wins,
  );
});

/** Every way that `count` tricks can fall among these seats. */
const fallsOf = (seats, count) =>
  seats === 1
    ? [[count]]
    : Array.from({ length: count + 1 }, (_, taken) =>
        fallsOf(seats - 1, count - taken).map((rest) => [taken, ...rest]),
      ).flat();

test('"wins if made" is said exactly when no fall makes it false, and "can win" when one wins', () => {
  const six = (one) => fc.array(one, { minLength: 6, maxLength: 6 });
  const anyBids = six(fc.constantFrom(0, 1, 1, 2, 2, 3, 4, 5, 'nil', 'nil', 'blindNil'));
  const anyGaps = six(
    fc.record({ toGo: fc.constantFrom(5, 15, 25, 45, 70, 120, 250, 400, 900), bags: fc.nat(9) }),
  );
  const said = [];
  fc.assert(
    fc.property(anyShape, anyRules, anyBids, anyGaps, (shape, drawn, sixBids, gaps) => {
      const sideCount = sideCountOf(shape);
      const bids = sixBids.slice(0, SHAPES[shape].playerNames.length);
      // Six seats have too many falls for a larger deal.
      const tricksPerRound = Math.min(drawn.tricksPerRound, bids.length === 6 ? 10 : 18);
      const start = newGame(
        {
          ...drawn,
          tricksPerRound,
          roundStyle: 'fixed',
          validateTricks: true,
          firstHandBidsItself: false,
        },
        shape,
      );
      const { rules } = start;
      const standing = gaps
        .slice(0, sideCount)
        .map(({ toGo, bags }, side) => ({ side, points: rules.targetScore - toGo, bags }));
      const game = unlessRefused(
        () => withBids(play(start, ...standing), bids),
        () => {},
      );
      fc.pre(Boolean(game));

      const possibleWinners = possibleWinnersOf(game);
      const reneges = [undefined, ...(rules.renege === 'off' ? [] : standing.keys())];
      const falls = fallsOf(bids.length, tricksPerRound).flatMap((tricks) =>
        reneges.map((reneger) => {
          const table = { sideCount, rules, hands: [...standing, [bids, tricks, reneger]] };
          return { reneger, misses: keepSheet(table).misses, winners: `${paperWinners(table)}` };
        }),
      );
      sidesOf(game).forEach((side, index) => {
        const made = falls.filter(({ misses }) => misses[index] === 0);
        const winsAlone = ({ winners }) => winners === `${index}`;
        said.push(winsIfMade(game, side));
        const canWin = falls.some((fall) => fall.reneger === undefined && winsAlone(fall));
        expect(possibleWinners.includes(side.id)).toBe(canWin);
        expect(said.at(-1)).toBe(made.length > 0 && made.every(winsAlone));
      });
    }),
    { ...SEEDED, numRuns: 80 },
  );
  expect(said.filter(Boolean).length).toBeGreaterThan(10);
});
