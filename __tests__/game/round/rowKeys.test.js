import { openRoundOf } from '../../../src/game/gameState';
import { enterByTeam } from '../../../src/game/moves/entry';
import { rowsOf } from '../../../src/game/round/roundShape';
import { keyLinesOf, togglesOf, tricksLeftFor } from '../../../src/game/round/rowKeys';
import { newGame, withBids } from '../../support/games';

const NO_NILS = { allowNil: false, allowBlindNil: false };

test.each([
  ['a bid at a table of four', newGame(), [1, true, 'blindNil']],
  [
    'a bid at a table of six, with no Blind Nil',
    newGame({ allowBlindNil: false }, '3 teams'),
    [1, true],
  ],
  ['a bid with no nils', newGame(NO_NILS), [1, false]],
  ['a bid with Blind Nil alone', newGame({ allowNil: false }), [1, false, 'blindNil']],
  ['a team’s bid', enterByTeam(newGame(), true), [2, true]],
  [
    'a team’s bid with Blind Nil alone',
    enterByTeam(newGame({ allowNil: false }), true),
    [2, false, 'blindNil'],
  ],
  ['a team’s bid that may be blind', newGame({ blindBid: 'made' }), [2, true, 'blind']],
  [
    'a partner’s bid, which may not',
    enterByTeam(newGame({ blindBid: 'made' }), false),
    [1, true, 'blindNil'],
  ],
  [
    'a bid at a table of three',
    newGame({ blindBid: 'made' }, '3 players'),
    [2, true, 'blindNil', 'blind'],
  ],
  ['tricks after a bid of 5', withBids(newGame(), [5, 1, 1, 1]), [1, false]],
  ['a team’s tricks', withBids(newGame(), [9, 1]), [2, false]],
])('the lines of keys, the Nil key and the toggles beside the name, for %s', (_, game, keys) => {
  const round = openRoundOf(game);
  const [row] = rowsOf(game, round);
  const { hasNilKey, besideName } = togglesOf(game, round, row.id);
  expect([keyLinesOf(game, row, false), hasNilKey, ...besideName]).toEqual(keys);
  expect(keyLinesOf(game, row, true)).toBe(2);
});

test('only the one row left has a count that completes the hand', () => {
  const game = withBids(newGame({}, '3 players'), [4, 4, 4]);
  const [ann, ben, cy] = game.players.map(({ id }) => id);
  const leftAfter = (tricks) =>
    [ann, ben, cy].map((id) => tricksLeftFor(game, { ...openRoundOf(game), tricks }, id));
  expect(leftAfter({ [ann]: 8 })).toEqual([undefined, undefined, undefined]);
  expect(leftAfter({ [ann]: 8, [cy]: 2 })).toEqual([undefined, 3, undefined]);
});
