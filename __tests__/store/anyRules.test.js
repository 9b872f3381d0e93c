import fc from 'fast-check';
import { parseStoredGame } from '../../src/game/stored/storedGame';
import { anyRules, anyShape, SEEDED, sideCountOf } from '../support/arbitraries';
import { bagsOf, setupOf, sideIdAt, toBid, totalsOf } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import paperSheet, { paperWinners } from '../support/paperSheet';
import { launchStore } from '../support/stores';

const perSeat = (arbitrary) => fc.array(arbitrary, { minLength: 6, maxLength: 6 });
const anyWish = fc.oneof(
  { weight: 4, arbitrary: fc.nat(7) },
  fc.constantFrom('nil', 'blindNil', 'blind 6', 'blind 4', 19),
);
const anyTurn = fc.record({
  wishes: perSeat(anyWish),
  shares: perSeat(fc.nat(5)),
  deletes: fc.nat(7),
  blamed: fc.nat(7),
});

/** Deals `dealt` tricks out by these shares; the last row takes the rest. */
function dealOut(dealt, shares) {
  let left = dealt;
  return shares.map((share, row) => {
    const taken = row === shares.length - 1 ? left : Math.min(share, left);
    left -= taken;
    return taken;
  });
}

test('under any rules, the lock holds, and every game can take a next round or is over', async () => {
  const turns = fc.array(anyTurn, { minLength: 14, maxLength: 14 });

  await fc.assert(
    fc.asyncProperty(anyShape, anyRules, turns, async (shape, drawn, script) => {
      const app = await launchStore(memoryDevice());
      const { rules, players, teams } = app.startGame(setupOf(drawn, shape));
      const sideCount = sideCountOf(shape);
      const rows = teams.length > 0 && rules.blindBid !== 'off' ? teams : players;
      const hands = [];
      const table = { sideCount, rules, hands };

      function isLegal(wish, row, dealt) {
        const { totals } = paperSheet(table);
        const isBehind = Math.max(...totals) - totals[row % sideCount] >= rules.blindDeficit;
        const isPlayer = rows === players;
        if (wish === 'nil') return rules.allowNil && isPlayer;
        if (wish === 'blindNil') return rules.allowBlindNil && isPlayer && isBehind;
        if (typeof wish === 'number') return wish <= dealt;
        return wish === 'blind 6' && rules.blindBid !== 'off' && dealt >= 6 && isBehind;
      }

      function bid(wishes, dealt) {
        const least = Math.min(rules.minimumBid, dealt);
        const bids = rows.map(({ id }, row) => {
          const isTaken = Boolean(app.setBid(id, toBid(wishes[row])));
          expect(isTaken).toBe(isLegal(wishes[row], row, dealt));
          if (isTaken) return wishes[row];
          app.setBid(id, toBid(least));
          return least;
        });
        const isShort = (side) => {
          const amounts = bids
            .filter((one, row) => row % sideCount === side && !/nil/i.test(one))
            .map((one) => toBid(one).amount);
          return amounts.length > 0 && amounts.reduce((sum, amount) => sum + amount) < least;
        };
        const isSaved = Boolean(app.saveBids());
        expect(isSaved).toBe(![...Array(sideCount).keys()].some(isShort));
        return isSaved
          ? bids
          : bid(
              wishes.map(() => least),
              dealt,
            );
      }

      for (const { wishes, shares, deletes, blamed } of script) {
        const dealt =
          rules.roundStyle === 'progressive' && rules.risingDeal
            ? hands.length + 1
            : rules.tricksPerRound;
        const bids = rules.firstHandBidsItself && hands.length === 0 ? [] : bid(wishes, dealt);
        const tricks = dealOut(dealt, shares.slice(0, rows.length));
        expect(app.setTricks(rows[0].id, dealt + 1)).toBeUndefined();
        rows.forEach(({ id }, row) => app.setTricks(id, tricks[row]));
        const isRenege = blamed < sideCount && rules.renege !== 'off' && bids.length > 0;
        if (blamed < sideCount)
          expect(Boolean(app.markRenege(sideIdAt(app.currentOrLast, blamed)))).toBe(isRenege);
        expect(app.finalizeRound()).toBeDefined();
        hands.push([bids, tricks, isRenege ? blamed : undefined]);
        expect(app.updateRules({ validateTricks: !rules.validateTricks })).toBeUndefined();

        if (deletes === 0) {
          hands.pop();
          app.deleteRound(app.currentOrLast.rounds[hands.length].id);
        }
        const game = app.currentOrLast;
        expect(game.rules).toEqual(rules);
        expect({ totals: totalsOf(game), bags: bagsOf(game) }).toEqual(paperSheet(table));
        expect(game.winnerSideIds).toEqual(
          paperWinners(table).map((side) => Object.keys(game.totals)[side]),
        );
        expect(parseStoredGame(JSON.parse(JSON.stringify(game)))).toEqual(game);
        if (game.status === 'finished') {
          break;
        }
      }
    }),
    SEEDED,
  );
});
