/**
 * The second half of a double tap, which lands a little away from the first.
 */

import assert from 'node:assert/strict';
import { games, holding } from './layout/tables.mjs';
import phoneTest from './support/phoneTest.mjs';

const { newGame, PLAIN_HAND, play, withBids, withTricks } = games;

const QUICKLY = { pause: 300 };

phoneTest(
  'a double tap on Save bids does not press Finalize',
  async (phone) => {
    await phone.tap('Enter Tricks');
    await phone.tap('Back to bids');
    const { x, y } = await phone.tap('Save bids', QUICKLY);
    await phone.tapAt({ x: x + 28, y });
    await phone.sees('Round 1 tricks');
    await phone.tapAt({ x: x + 28, y });
    await phone.sees('Round 2');
  },
  holding([withTricks(withBids(newGame(), PLAIN_HAND[0]), PLAIN_HAND[1])]),
);

phoneTest(
  'a double tap on a dialog’s button leaves up the sheet that it opens',
  async (phone) => {
    await phone.tap('game-menu');
    await phone.tap('End Game');
    const { x, y } = await phone.tap('Pick a winner', QUICKLY);
    const beside = { x: x + 28, y: y - 28 };
    await phone.tapAt(beside);
    await phone.sees('Who won?');
    await phone.tapAt(beside);
    assert.equal(await phone.has('winner-0'), false);
  },
  holding([play(newGame(), PLAIN_HAND)]),
);
