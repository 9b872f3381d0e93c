import { createGame } from '../../src/game/moves/lifecycle';
import { nameKeyOf, sidesOf } from '../../src/game/seating';
import { setupOf } from '../support/games';

test.each([
  [
    ['Team A', 'Team B'],
    ['Ann', 'Ben', 'Cy', 'Di'],
    ['Ann & Cy', 'Ben & Di'],
  ],
  [
    ['Team A', 'Team B'],
    ['Ann', 'Ben', 'Player 3', 'Di'],
    ['Team A', 'Ben & Di'],
  ],
  [
    ['Us', 'Team A'],
    ['Ann', 'Ben', 'Cy', 'Di'],
    ['Us', 'Team A'],
  ],
])(
  'teams %j of %j are shown as %j, and stored as they were named',
  (teamNames, playerNames, shown) => {
    const game = createGame({ ...setupOf(), teamNames, playerNames });
    expect(sidesOf(game).map(({ name }) => name)).toEqual(shown);
    expect(game.teams.map(({ name }) => name)).toEqual(teamNames);
  },
);

test.each([
  [["D'Andre", 'D’Andre', 'd‘andre', 'DʼANDRE', 'D´Andre', 'D`Andre', 'Ｄ＇Andre'], 1],
  [['Mary Jo', 'mary  jo', 'Mary\u00A0Jo', '\u200EMary\u3000 Jo '], 1],
  [['Zo\u00EB', 'ZOE\u0308'], 1],
  [['DAndre', "D'Andre", 'D Andre', 'Zoe', 'Zoë'], 5],
])('%j are %i people', (names, count) => {
  expect(new Set(names.map(nameKeyOf)).size).toBe(count);
});
