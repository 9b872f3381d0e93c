/**
 * Bids, tricks and a correction at every table, and entry's own sheets and dialogs.
 */

import { fillRows } from '../../support/table.mjs';
import layoutTest from '../layoutTest.mjs';
import { games, holding, longNamedGame, perSeat, SHAPES } from '../tables.mjs';

for (const shape of SHAPES) {
  const game = games.play(longNamedGame({}, shape), { side: 0, points: -1000, bags: 9 });
  layoutTest(
    `entry, ${shape}`,
    async (phone, check) => {
      await phone.tap('Enter Bids');
      await fillRows(phone, perSeat(game, 'blindNil', 'nil', 3));
      await check('bids');
      await phone.tap('Save bids');
      await phone.tap('Enter Tricks');
      await fillRows(phone, game.players.length === 2 ? [6, 7] : perSeat(game, 6, 6, 1, 0));
      await check('tricks');
    },
    holding([game]),
  );
}
