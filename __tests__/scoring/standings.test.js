import fc from 'fast-check';
import { sidesOf } from '../../src/game/seating';
import { replayRounds } from '../../src/scoring';
import { anyTable, SEEDED } from '../support/arbitraries';
import {
  bagsOf,
  BIG_HAND,
  newGame,
  PLAIN_HAND,
  play,
  times,
  totalsOf,
  winnersOf,
} from '../support/games';
import paperSheet from '../support/paperSheet';

const forAnyGame = (check) =>
  fc.assert(
    fc.property(anyTable, ({ shape, rules, hands }) => {
      check(play(newGame(rules, shape), ...hands), hands);
    }),
    SEEDED,
  );

describe('for any game', () => {
  test('totals and bags equal a sheet kept on paper', () =>
    forAnyGame((game, hands) => {
      const paper = paperSheet({ sideCount: sidesOf(game).length, rules: game.rules, hands });
      expect({ totals: totalsOf(game), bags: bagsOf(game) }).toEqual(paper);
    }));

  test('bags added equal penalties struck × limit + bags held', () =>
    forAnyGame((game) => {
      for (const { id } of sidesOf(game)) {
        const sum = (key) =>
          game.rounds.reduce((all, round) => all + (round.sideDeltas[id]?.[key] ?? 0), 0);
        const struck = sum('penalty') / game.rules.bagPenaltyPoints;
        expect(sum('bagsAdded')).toBe(struck * game.rules.bagLimit + game.bags[id]);
        expect(sum('points') - sum('penalty')).toBe(game.totals[id]);
      }
    }));

  test('the order of sides, players and bids changes nothing', () =>
    forAnyGame((game) => {
      const reversed = (items) => [...items].reverse();
      expect(
        replayRounds({
          sides: reversed(sidesOf(game)).map(({ id, playerIds }) => ({
            id,
            playerIds: reversed(playerIds),
          })),
          rounds: game.rounds.map((round) => ({ ...round, bids: reversed(round.bids) })),
          rules: game.rules,
        }),
      ).toMatchObject({ totals: game.totals, bags: game.bags });
    }));
});

describe('a fixed target', () => {
  test('ends the game when reached exactly, and not a point before', () => {
    expect(play(newGame({ targetScore: 121 }), BIG_HAND).status).toBe('active');
    const game = play(newGame({ targetScore: 120 }), BIG_HAND);
    expect(game).toMatchObject({ status: 'finished', rounds: [{ state: 'finalized' }] });
    expect(winnersOf(game)).toEqual(['Team A']);
  });

  test('goes to the highest total when both sides pass it', () => {
    const game = play(newGame({ targetScore: 100 }), PLAIN_HAND, [
      [2, 5, 1, 5],
      [2, 5, 1, 5],
    ]);
    expect(totalsOf(game)).toEqual([101, 150]);
    expect(winnersOf(game)).toEqual(['Team B']);
  });

  test('can be won by a nil', () => {
    const game = play(newGame({ targetScore: 140 }), [
      ['nil', 4, 4, 4],
      [0, 4, 5, 4],
    ]);
    expect(totalsOf(game)).toEqual([141, 80]);
    expect(winnersOf(game)).toEqual(['Team A']);
  });

  test('is missed when a failed nil drops the side back under it', () => {
    const game = play(newGame({ targetScore: 150 }), BIG_HAND, [
      ['nil', 2, 9, 1],
      [1, 2, 9, 1],
    ]);
    expect(totalsOf(game)).toEqual([110, 40]);
    expect(game.status).toBe('active');
  });

  test('is missed when the bag penalty drops the side back under it', () => {
    const game = play(newGame({ targetScore: 130 }), BIG_HAND, [
      [1, 0, 0, 1],
      [6, 0, 6, 1],
    ]);
    expect(totalsOf(game)).toEqual([41, 20]);
    expect(game.status).toBe('active');
  });

  describe('after nils tie the top', () => {
    const tied = () =>
      play(newGame({ targetScore: 100 }, '3 players'), [
        ['nil', 'nil', 5],
        [0, 0, 13],
      ]);

    test('play goes on', () => {
      expect(totalsOf(tied())).toEqual([100, 100, 58]);
      expect(tied()).toMatchObject({ status: 'active', winnerSideIds: [] });
    });

    test('a third side can still win', () => {
      expect(
        winnersOf(
          play(tied(), [
            [1, 1, 11],
            [1, 1, 11],
          ]),
        ),
      ).toEqual(['Cy']);
    });

    test('a sole leader under the target does not win', () => {
      const game = play(tied(), [
        [1, 2, 13],
        [0, 1, 12],
      ]);
      expect(totalsOf(game)).toEqual([90, 80, -72]);
      expect(game.status).toBe('active');
    });
  });
});

describe('a progressive game', () => {
  const progressive = (shape) => newGame({ roundStyle: 'progressive', targetScore: 100 }, shape);

  test('ignores the target and ends after round 13', () => {
    const afterTwelve = play(progressive(), ...times(12, BIG_HAND));
    expect(afterTwelve.status).toBe('active');
    expect(winnersOf(play(afterTwelve, BIG_HAND))).toEqual(['Team A']);
  });

  test('shares a tie, also below zero', () => {
    const game = play(
      progressive('3 players'),
      ...times(13, [
        [6, 6, 9],
        [5, 5, 3],
      ]),
    );
    expect(totalsOf(game)).toEqual([-780, -780, -1170]);
    expect(winnersOf(game)).toEqual(['Ann', 'Ben']);
  });
});

test('three teams with several nils at the table are scored side by side', () => {
  const game = play(newGame({}, '3 teams'), [
    ['nil', 'blindNil', 'nil', 5, 4, 'nil'],
    [0, 1, 0, 6, 3, 3],
  ]);
  expect(totalsOf(game)).toEqual([151, -240, 0]);
  expect(bagsOf(game)).toEqual([1, 1, 3]);
});
