import { openRoundOf } from '../../../src/game/gameState';
import { enterByTeam } from '../../../src/game/moves/entry';
import { rowsOf } from '../../../src/game/round/roundShape';
import { numberKeysOf, togglesOf, tricksLeftFor } from '../../../src/game/round/rowKeys';
import { newGame, withBids } from '../../support/games';

const NO_NILS = { allowNil: false, allowBlindNil: false };

test.each([
  ['a bid at a table of four', newGame(), 'nil blindNil 1 2 3 4 5'],
  [
    'a bid at a table of six, with no Blind Nil',
    newGame({ allowBlindNil: false }, '3 teams'),
    'nil 1 2 3 4 5 6',
  ],
  ['a bid with no nils', newGame(NO_NILS), '0 1 2 3 4 5 6'],
  ['a team’s bid', enterByTeam(newGame(), true), 'nil 1 2 3 4 5 6 7 8 9 10 11 12 13'],
  [
    'a team’s bid that may be blind',
    newGame({ blindBid: 'made' }),
    'nil blind 1 2 3 4 5 6 7 8 9 10 11 12',
  ],
  [
    'a partner’s bid, which may not',
    enterByTeam(newGame({ blindBid: 'made' }), false),
    'nil blindNil 1 2 3 4 5',
  ],
  [
    'a bid at a table of three',
    newGame({}, '3 players'),
    'nil blindNil 1 2 3 4 5 6 7 8 9 10 11 12',
  ],
  ['tricks after a bid of 4', withBids(newGame(), [4, 1, 1, 1]), '0 1 2 3 4 5 6'],
  ['tricks after a bid of 5', withBids(newGame(), [5, 1, 1, 1]), '2 3 4 5 6 7 8'],
  ['a team’s tricks', withBids(newGame(), [9, 1]), '0 1 2 3 4 5 6 7 8 9 10 11 12 13'],
])('the keys for %s', (_, game, keys) => {
  const round = openRoundOf(game);
  const [{ id }] = rowsOf(game, round);
  const toggles = togglesOf(game, round, id);
  expect([...toggles, ...numberKeysOf(game, round, id, toggles)].join(' ')).toBe(keys);
});

test('only the one row left has a count that completes the hand', () => {
  const game = withBids(newGame({}, '3 players'), [4, 4, 4]);
  const [ann, ben, cy] = game.players.map(({ id }) => id);
  const leftAfter = (tricks) =>
    [ann, ben, cy].map((id) => tricksLeftFor(game, { ...openRoundOf(game), tricks }, id));
  expect(leftAfter({ [ann]: 8 })).toEqual([undefined, undefined, undefined]);
  expect(leftAfter({ [ann]: 8, [cy]: 2 })).toEqual([undefined, 3, undefined]);
});
