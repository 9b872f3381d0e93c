import { deleteRound } from '../../../src/game/moves/correction';
import { endGame, finishGame, resumeGame } from '../../../src/game/moves/lifecycle';
import { parseStoredGame } from '../../../src/game/stored/storedGame';
import { newGame, PLAIN_HAND, play, winnersOf } from '../../support/games';

const fresh = newGame();
const scored = play(fresh, PLAIN_HAND);
const teamB = [fresh.teams[1].id];

test('Pick a winner needs a winner, and Resume a game that the table stopped', () => {
  expect(() => finishGame(scored, ['a stranger'])).toThrow('Choose who won');
  expect(() => resumeGame(play(fresh, { side: 0, points: 500 }))).toThrow('that the table stopped');
});

test('a named winner outlasts the deletion of every round', () => {
  const emptied = deleteRound(finishGame(scored, teamB), scored.rounds[0].id);
  expect(winnersOf(parseStoredGame(emptied))).toEqual(['Team B']);
});

test('a stored game has a named winner only if it is finished', () => {
  expect(
    [scored, endGame(scored)].map((game) => parseStoredGame({ ...game, isWinnerNamed: true })),
  ).toEqual([undefined, undefined]);
});
