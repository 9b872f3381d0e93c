import fc from 'fast-check';
import { createGame, endGame } from '../../../src/game/moves/lifecycle';
import summariseGame from '../../../src/game/stats/gameSummary';
import { standingsOf } from '../../../src/game/stats/playerFigures';
import { anyAdjustment, anyShape, SEEDED } from '../../support/arbitraries';
import { play, setupOf, SHAPES } from '../../support/games';
import { keepSheet, paperWinners } from '../../support/paperSheet';
import countOnPaper, { bookOf } from '../../support/paperBook';
import { A_WINS, B_WINS, copiesOf, gameOf } from '../../support/players';

function ranked(...games) {
  const latestFirst = games.toSorted((a, b) => b.playedAt.localeCompare(a.playedAt));
  const { players, pairs } = standingsOf(latestFirst.map(summariseGame));
  return { players: Object.values(players).flat(), partnerships: Object.values(pairs).flat() };
}

const lines = (rows) => rows.map(({ names, wins, games }) => `${names.join('+')} ${wins}/${games}`);

test('the best win rate comes first, then the most wins; a name is spelt as it last was', () => {
  const { players, partnerships } = ranked(
    gameOf(['ann', 'Ben', 'Cy', 'Di'], [A_WINS], '2025-03-01T12:00:00.000Z'),
    gameOf(['Cy', 'Ben', 'Ann', 'Ed'], [A_WINS], '2025-03-03T12:00:00.000Z'),
    gameOf(['ANN', 'Flo', 'Di', 'Ben'], [B_WINS], '2025-03-02T12:00:00.000Z'),
  );
  expect(lines(players)).toEqual(['Cy 2/2', 'Flo 1/1', 'Ann 2/3', 'Ben 1/3', 'Di 0/2', 'Ed 0/1']);
  expect(lines(partnerships)).toEqual([
    'Ann+Cy 2/2',
    'Ben+Flo 1/1',
    'ANN+Di 0/1',
    'Ben+Di 0/1',
    'Ben+Ed 0/1',
  ]);
});

test('default names are left out, and two seats of one name are one player and no partnership', () => {
  const { players, partnerships } = ranked(gameOf(['Player 1', 'Al', 'al', 'AL'], [A_WINS]));
  expect([lines(players), partnerships]).toEqual([['al 1/1'], []]);
});

test('a game ended before any round makes no figures', () => {
  expect(ranked(endGame(gameOf(['Ann', 'Ben', 'Cy', 'Di'], []))).players).toEqual([]);
});

test.each([
  [4, 1, false],
  [5, 1, true],
  [19, 4, true],
  [19, 5, false],
  [100, 4, true],
  [100, 5, false],
])('beside %i games, %i are fewer: %s', (most, few, isFewer) => {
  const games = [
    ['ABCD', most],
    ['WXYZ', few],
  ].flatMap(([names, count]) => copiesOf(gameOf([...names], [A_WINS]), count));
  const { players, pairs } = standingsOf(games.map(summariseGame));
  expect([players.fewer.length, pairs.fewer.length]).toEqual(isFewer ? [4, 2] : [0, 0]);
});

describe('over random histories', () => {
  // Each spelling, and whose it is.
  const PEOPLE = new Map([
    ['Ann', 'ann'],
    ['ANN', 'ann'],
    ['Zo\u00EB', 'zoe'],
    ['ZOE\u0308', 'zoe'],
    ['Strauß', 'strauss'],
    ['STRAUSS', 'strauss'],
    ['__proto__', 'proto'],
    ['דנה', 'dana'],
    ['Ben', 'ben'],
    ['Ｂｅｎ', 'ben'],
    ['Player 1', null],
    ['Player 4', null],
  ]);
  const six = (arbitrary) => fc.array(arbitrary, { minLength: 6, maxLength: 6 });
  const anyTurn = fc.oneof(
    anyAdjustment(2),
    ...Array(5).fill(
      fc.record({
        bids: six(fc.oneof(fc.nat(4), fc.nat(4), fc.constantFrom('nil', 'blindNil'))),
        tricks: six(fc.oneof(fc.constant(0), fc.nat(5))),
        isByTeam: fc.boolean(),
      }),
    ),
  );
  const anyEvening = fc.record({
    shape: anyShape,
    names: six(fc.constantFrom(...PEOPLE.keys())),
    rules: fc.record({
      roundStyle: fc.constantFrom('fixed', 'progressive'),
      failedNilTricks: fc.constantFrom('bags', 'points', 'help', 'ignored'),
      firstHandBidsItself: fc.boolean(),
      setLimit: fc.nat(2),
    }),
    turns: fc.array(anyTurn, { maxLength: 8, size: 'max' }),
  });

  function playOut({ shape, names, rules: drawn, turns }) {
    const { playerNames, teamNames } = SHAPES[shape];
    const seats = names.slice(0, playerNames.length);
    const setup = {
      ...setupOf({ ...drawn, targetScore: 100, validateTricks: false }, shape),
      playerNames: seats,
    };
    const table = { sideCount: teamNames.length || seats.length, rules: setup.rules, hands: [] };
    let game = createGame(setup);
    for (const turn of turns) {
      if (game.status !== 'active') break;
      const rows = turn.isByTeam ? table.sideCount : seats.length;
      const hasNoBids = drawn.firstHandBidsItself && !table.hands.some(Array.isArray);
      const line = turn.bids
        ? [
            hasNoBids
              ? []
              : turn.bids
                  .slice(0, rows)
                  .map((bid) => (rows < seats.length ? Number(bid) || 5 : bid)),
            turn.tricks.slice(0, rows),
          ]
        : turn;
      table.hands.push(line);
      game = play(game, line);
    }
    const past = game.status === 'active' ? endGame(game) : game;
    return { seats, table, game: past };
  }

  test('the figures equal a separate count', () => {
    fc.assert(
      fc.property(fc.array(anyEvening, { maxLength: 8, size: 'max' }), (drawn) => {
        const evenings = drawn.map(playOut);
        const expected = countOnPaper(evenings, PEOPLE);
        const { players, partnerships } = ranked(...evenings.map(({ game }) => game));
        expect(bookOf([...players, ...partnerships], PEOPLE)).toEqual(expected);
      }),
      SEEDED,
    );
  });

  test('ranks, streaks and final scores equal a plain recount', () => {
    const seen = new Set();
    const anySeats = fc.shuffledSubarray([...'ABCDEFG'], { minLength: 6 });
    const anySeason = fc.array(fc.tuple(anyEvening, anySeats), { maxLength: 14, size: 'max' });
    fc.assert(
      fc.property(anySeason, (drawn) => {
        const latestFirst = drawn.map(([evening, names]) => playOut({ ...evening, names }));
        const { regular, fewer } = standingsOf(
          latestFirst.map(({ game }) => summariseGame(game)),
        ).players;
        const recountOf = ({ names: [name] }) => {
          const own = latestFirst
            .filter(({ seats, table }) => seats.includes(name) && paperWinners(table).length > 0)
            .map(({ seats, table }) => ({ table, side: seats.indexOf(name) % table.sideCount }));
          const form = own
            .map(({ table, side }) => (paperWinners(table).includes(side) ? 'W' : 'L'))
            .join('');
          const wins = form.replaceAll('L', '').length;
          return {
            standing: form && (1000 * wins) / form.length + wins / 1000,
            streak: /^W*/.exec(form)[0].length - /^L*/.exec(form)[0].length,
            longestStreak: Math.max(...form.split('L').map(({ length }) => length)),
            points: own.reduce((sum, { table, side }) => sum + keepSheet(table).totals[side], 0),
          };
        };
        const standings = regular.map((row) => recountOf(row).standing).filter((one) => one !== '');
        [...regular, ...fewer].forEach((row) => {
          const { standing, ...figures } = recountOf(row);
          const isRanked = regular.includes(row) && standing !== '';
          expect(row).toMatchObject(figures);
          expect([row.rank, row.isTied]).toEqual(
            isRanked
              ? [
                  1 + standings.filter((other) => other > standing).length,
                  standings.filter((other) => other === standing).length > 1,
                ]
              : [undefined, undefined],
          );
          seen.add(`tied ${row.isTied}`).add(`streak ${row.streak}`);
        });
      }),
      { ...SEEDED, numRuns: 60 },
    );
    expect([...seen]).toEqual(
      expect.arrayContaining([
        'tied true',
        'tied false',
        'tied undefined',
        'streak 2',
        'streak -2',
      ]),
    );
  });
});
