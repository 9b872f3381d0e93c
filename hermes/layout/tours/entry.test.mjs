/**
 * Bids, tricks and a correction at every table, and entry's own sheets and dialogs.
 */

import { fillRows } from '../../support/table.mjs';
import layoutTest from '../layoutTest.mjs';
import { games, holding, longNamedGame, perSeat, SHAPES } from '../tables.mjs';

const LOW = { side: 0, points: -1000, bags: 9 };

for (const shape of SHAPES) {
  const game = games.play(longNamedGame({}, shape), LOW, { side: 1, points: 490 });
  layoutTest(
    `entry, ${shape}`,
    async (phone, check) => {
      await phone.tap('Enter Bids');
      await fillRows(phone, perSeat(game, 'blindNil', 3, 'nil', 3));
      await check('bids');
      await phone.tap('Save bids');
      await phone.tap('Enter Tricks');
      await fillRows(phone, game.players.length < 4 ? [6, 7] : [6, 6, 1]);
      await check('tricks');
    },
    holding([game]),
  );
}

const HOUSE_RULES = { blindBid: 'both', minimumBid: 4, renege: 'tricks' };

layoutTest(
  'entry by team',
  async (phone, check) => {
    await phone.tap('Enter Bids');
    for (const key of ['blind-bid-team-0', 'key-team-2-4', 'key-team-1-7', 'nil-team-1'])
      await phone.tap(key);
    await check('clear a team');
    await phone.tap('Clear');
    await phone.tap('minus-1');
    await phone.tap('key-4-2');
    await check('under the minimum');
    await phone.tap('nil-1');
    await phone.tap('key-4-4');
    await phone.tap('Save bids');
    await phone.tap('Enter Tricks');
    await phone.tap('Renege');
    await check('who reneged');
    await phone.tap('menu-1');
    await fillRows(phone, { 'team-0': 9, 1: 1, 4: 4, 'team-2': 3 });
    await check('another deal');
    await phone.tap('key-team-0-5');
    await check('reneged');
  },
  holding([games.play(longNamedGame(HOUSE_RULES, '3 teams'), LOW)]),
);

layoutTest(
  'entry with two blind bids',
  async (phone, check) => {
    await phone.tap('Enter Bids');
    await phone.tap('minus-0');
    await check('bids');
  },
  holding([longNamedGame(HOUSE_RULES, '4 players')]),
);

layoutTest(
  'a correction',
  async (phone, check) => {
    await phone.tap('round-1');
    await phone.tap('Correct round');
    await fillRows(phone, { 0: 6, 1: 1 });
    await check('that passes an ending');
  },
  holding([
    games.play(
      longNamedGame({ targetScore: 100 }),
      [
        [6, 1, 6, 1],
        [5, 2, 6, 0],
      ],
      games.BOTH_SET,
      LOW,
    ),
  ]),
);
