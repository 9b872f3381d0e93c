import { chooseDealer } from '../../../src/game/moves/entry';
import { createGame } from '../../../src/game/moves/lifecycle';
import { newPartners, sameTable, winnersStay } from '../../../src/game/moves/rematch';
import { dealerOf } from '../../../src/game/round/roundShape';
import { sidesOf } from '../../../src/game/seating';
import { teamPlayersText } from '../../../src/game/text/gameText';
import { BIG_HAND, newGame, play, setupOf } from '../../support/games';

const start = ({ setup, carried }) => createGame(setup, carried);

test('at the same table the deal moves on from the last dealer', () => {
  const drawn = newGame({ targetScore: 200 });
  const game = play(chooseDealer(drawn, drawn.players[1].id), BIG_HAND, BIG_HAND);
  expect(dealerOf(game, { index: 2 }).name).toBe('Cy');
  expect(dealerOf(start(sameTable(game)), { index: 1 }).name).toBe('Di');
});

test.each([
  ['2 teams', 3, 6],
  ['3 teams', 5, 15],
])('with %s, %i games of new partners pair everyone with everyone', (shape, count, pairCount) => {
  const pairs = new Set();
  let game = newGame({}, shape);
  for (let played = 0; played < count; played += 1) {
    for (const team of game.teams)
      pairs.add(teamPlayersText(game, team).split(' & ').sort().join());
    game = start(newPartners(game));
  }
  expect(pairs.size).toBe(pairCount);
});

test('a team’s own name goes with the same pair, and not to new partners', () => {
  const game = createGame({ ...setupOf(), teamNames: ['The Smiths', 'Team B'] });
  const namesAfter = (rematch) => sidesOf(start(rematch(game))).map(({ name }) => name);
  expect(namesAfter(sameTable)).toEqual(['The Smiths', 'Ben & Di']);
  expect(namesAfter(newPartners)).toEqual(['Ann & Di', 'Cy & Ben']);
});

test('the winners keep their team’s name, and the newcomers do not get the losers’', () => {
  const game = play(createGame({ ...setupOf(), teamNames: ['Us', 'Them'] }), {
    side: 0,
    points: 500,
  });
  expect(winnersStay(game).teamNames).toEqual(['Us', 'Team B']);
});
