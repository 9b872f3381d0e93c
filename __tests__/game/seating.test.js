import { createGame } from '../../src/game/moves/lifecycle';
import { sidesOf } from '../../src/game/seating';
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
