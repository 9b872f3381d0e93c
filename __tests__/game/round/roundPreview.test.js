import { setBid } from '../../../src/game/moves/entry';
import { stakeOf } from '../../../src/game/round/roundPreview';
import { BIG_HAND, newGame, play, times, toBid } from '../../support/games';

/** Team A's stake, from these totals, with these bids in so far. */
function stakeAt([a, b], bids, start = newGame()) {
  const standing = play(
    start,
    ...[a, b].flatMap((points, side) => (points ? { side, points } : [])),
  );
  const game = bids.reduce(
    (next, bid, seat) => setBid(next, next.players[seat].id, toBid(bid)),
    standing,
  );
  return stakeOf(game, game.teams[0]);
}

test.each([
  ['short of the target', [459, 0], [2, 1, 2, 1], 499, false],
  ['alone at the target', [467, 342], [2, 3, 2, 3], 507, true],
  ['the other side’s bid would pass it', [467, 460], [2, 3, 2, 3], 507, false],
  ['the other side’s overtricks could pass it', [467, 445], [2, 3, 2, 3], 507, false],
  ['the other side could do no better than 506', [467, 443], [2, 3, 2, 3], 507, true],
  ['the other side’s nil would pass it', [467, 400], [2, 'nil', 2, 1], 507, false],
  ['the other side is close and has not bid', [467, 450], [4], 507, false],
  ['the other side is far and has not bid', [467, 100], [4], 507, true],
  ['its own nil counts', [400, 0], ['nil', 1, 2, 1], 520, true],
  ['its bid cannot be made', [467, 0], [7, 1, 7, 1], 607, false],
])('%s', (_, totals, bids, total, wins) => {
  expect(stakeAt(totals, bids)).toEqual({ total, wins });
});

test('a progressive game can be won only in its last round', () => {
  const after = (rounds) =>
    play(newGame({ roundStyle: 'progressive' }), ...times(rounds, BIG_HAND));
  expect([11, 12].map((rounds) => stakeAt([0, 0], [3, 3, 3, 3], after(rounds)).wins)).toEqual([
    false,
    true,
  ]);
});
