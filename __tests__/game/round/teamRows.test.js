import fc from 'fast-check';
import {
  enterByTeam,
  finalizeRound,
  openTeam,
  reopenBids,
  saveBids,
  setBid,
  setTricks,
} from '../../../src/game/moves/entry';
import { openRoundOf } from '../../../src/game/gameState';
import { rowsOf } from '../../../src/game/round/roundShape';
import { anyHand, anyValues, SEEDED } from '../../support/arbitraries';
import {
  bagsOf,
  newGame,
  PLAIN_HAND,
  play,
  toBid,
  totalsOf,
  withBids,
  withTricks,
} from '../../support/games';
import paperSheet from '../../support/paperSheet';

const rowNames = (game) => rowsOf(game, openRoundOf(game)).map(({ name }) => name);

test('a round scores the same by team as by player', () => {
  const rounds = fc
    .constantFrom('2 teams', '3 teams')
    .chain((shape) => fc.tuple(fc.constant(shape), anyHand(shape)));
  fc.assert(
    fc.property(rounds, anyValues, fc.boolean(), ([shape, hand], values, joinsBids) => {
      const start = newGame({ ...values, validateTricks: false }, shape);
      const [bids, tricks] = hand;
      const bidden = withBids(start, bids);
      const counted = withTricks(bidden, tricks);
      const byTeam = joinsBids ? saveBids(enterByTeam(reopenBids(counted), true)) : counted;
      const joined = enterByTeam(byTeam, true);
      // A team's row holds no more than the round's tricks.
      fc.pre(Object.keys(joined.rounds[0].tricks).length === rowNames(joined).length);

      const game = finalizeRound(joined);
      expect(game.rounds[0].sideDeltas).toEqual(finalizeRound(counted).rounds[0].sideDeltas);
      expect({ totals: totalsOf(game), bags: bagsOf(game) }).toEqual(
        paperSheet({ sideCount: start.teams.length, rules: start.rules, hands: [hand] }),
      );
    }),
    SEEDED,
  );
});

test('a team with a nil stays player by player, in bids and in tricks', () => {
  const game = enterByTeam(reopenBids(withBids(newGame(), [4, 'nil', 3, 5])), true);
  expect(rowNames(game)).toEqual(['Ann & Cy', 'Ben', 'Di']);
  const counting = enterByTeam(saveBids(game), true);
  expect(rowNames(counting)).toEqual(['Ann & Cy', 'Ben', 'Di']);
  expect(() => setTricks(counting, counting.teams[1].id, 5)).toThrow('has no row');
  expect(() => setBid(game, game.teams[0].id, toBid('nil'))).toThrow('one player’s bid');
});

test('a team that bid as one counts as one', () => {
  const game = withBids(newGame(), [7, 5]);
  expect(rowNames(game)).toEqual(['Ann & Cy', 'Ben & Di']);
  expect(() => enterByTeam(game, false)).toThrow('counts its tricks as one');
});

test('a nil called after the tricks were counted by team empties that team’s count, and invents no split', () => {
  const counted = withTricks(withBids(newGame(), [7, 5]), [8, 5]);
  const [, ben, , di] = counted.players;
  const opened = openTeam(reopenBids(counted), ben.teamId);
  const game = saveBids(setBid(setBid(opened, ben.id, toBid('nil')), di.id, toBid(5)));
  expect(openRoundOf(game).tricks).toEqual({ [game.teams[0].id]: 8 });
});

test('bids too many for one row stay with their players', () => {
  expect(rowNames(enterByTeam(reopenBids(withBids(newGame(), [9, 1, 7, 1])), true))).toEqual([
    'Ann',
    'Cy',
    'Ben & Di',
  ]);
});

test('each switch is remembered for the next round, and never locks', () => {
  const game = play(newGame(), [PLAIN_HAND[0], [8, 5]]);
  expect(rowNames(game)).toHaveLength(4);
  expect(rowNames(withBids(game, PLAIN_HAND[0]))).toEqual(['Ben & Di', 'Ann & Cy']);
  expect(rowNames(enterByTeam(game, true))).toEqual(['Ben & Di', 'Ann & Cy']);
});
