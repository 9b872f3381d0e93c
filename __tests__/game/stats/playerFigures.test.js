import fc from 'fast-check';
import { createGame, endGame } from '../../../src/game/moves/lifecycle';
import { rankFigures, figuresOfGame } from '../../../src/game/stats/playerFigures';
import createTally from '../../../src/game/stats/playerTally';
import { anyAdjustment, anyShape, SEEDED } from '../../support/arbitraries';
import { play, setupOf, SHAPES } from '../../support/games';
import { keepSheet, paperWinners } from '../../support/paperSheet';
import { A_WINS, B_WINS, gameOf } from '../../support/players';

const ranked = (...games) => rankFigures(games.flatMap(figuresOfGame));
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
  expect(figuresOfGame(endGame(gameOf(['Ann', 'Ben', 'Cy', 'Di'], [])))).toEqual([]);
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
    year: fc.integer({ min: 2024, max: 2026 }),
    rules: fc.record({
      roundStyle: fc.constantFrom('fixed', 'progressive'),
      failedNilTricks: fc.constantFrom('bags', 'points', 'help', 'ignored'),
      firstHandBidsItself: fc.boolean(),
      setLimit: fc.nat(2),
    }),
    turns: fc.array(anyTurn, { maxLength: 8, size: 'max' }),
  });

  function playOut({ shape, names, year, rules: drawn, turns }) {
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
    return { seats, table, year, game: { ...past, createdAt: `${year}-06-15T12:00:00.000Z` } };
  }

  /** The count as a club's secretary would make it, from the paper sheets. */
  function countOnPaper(evenings) {
    const book = {};
    const add = (who, count, amount) => {
      book[who] ??= {};
      book[who][count] = (book[who][count] ?? 0) + Number(amount);
    };
    for (const { seats, table } of evenings) {
      const winners = paperWinners(table);
      const rounds = table.hands.filter(Array.isArray);
      const { sets, bagsTaken } = keepSheet({ ...table, hands: rounds });
      const people = seats.map((name) => PEOPLE.get(name));
      const sides = [...Array(table.sideCount).keys()];
      const onSide = (values, side) => values.filter((_, seat) => seat % table.sideCount === side);
      const isNil = (bid) => typeof bid === 'string';

      for (const person of new Set(
        winners.length + rounds.length > 0 ? people.filter(Boolean) : [],
      )) {
        const own = sides.filter((side) => onSide(people, side).includes(person));
        const side = own.find((one) => winners.includes(one)) ?? own[0];
        const contracts = rounds.filter(([bids]) => !onSide(bids, side).every(isNil)).length;
        const nils = rounds.flatMap(([bids, tricks]) =>
          tricks.filter((_, seat) => people[seat] === person && isNil(bids[seat])),
        );
        Object.entries({
          games: winners.length > 0,
          wins: winners.includes(side),
          rounds: rounds.length,
          contracts,
          contractsMade: contracts - sets[side],
          nils: nils.length,
          nilsMade: nils.filter((taken) => taken === 0).length,
          bags: bagsTaken[side],
        }).forEach(([count, amount]) => add(person, count, amount));
      }

      const pairs = sides.map((side) =>
        [...new Set(onSide(people, side).filter(Boolean))].sort().join('+'),
      );
      for (const pair of new Set(
        winners.length > 0 ? pairs.filter((one) => one.includes('+')) : [],
      )) {
        add(pair, 'games', 1);
        add(
          pair,
          'wins',
          winners.some((side) => pairs[side] === pair),
        );
      }
    }
    return book;
  }

  test('the figures equal a separate count, for a year and for all time, through being stored', () => {
    fc.assert(
      fc.property(fc.array(anyEvening, { maxLength: 8, size: 'max' }), (drawn) => {
        const evenings = drawn.map(playOut);
        const tally = evenings.reduce((before, { game }) => {
          before.count(game);
          return createTally(JSON.parse(JSON.stringify(before.toStored())));
        }, createTally());

        for (const year of [undefined, 2025]) {
          const expected = countOnPaper(
            evenings.filter((evening) => !year || evening.year === year),
          );
          const { players, partnerships } = rankFigures(tally.rows(), year);
          const whose = ({ names }) =>
            names
              .map((name) => PEOPLE.get(name))
              .sort()
              .join('+');
          expect([...players, ...partnerships].map(whose).sort()).toEqual(
            Object.keys(expected).sort(),
          );
          [...players, ...partnerships].forEach((figures) =>
            expect(figures).toMatchObject(expected[whose(figures)]),
          );
        }
      }),
      SEEDED,
    );
  });
});
