/**
 * What the table reads: Live Game, Game Over, Games, History and Players, at every table.
 */

import layoutTest from '../layoutTest.mjs';
import { games, holding, longNamedGame, perSeat, SHAPES } from '../tables.mjs';

for (const shape of SHAPES) {
  const fresh = longNamedGame({}, shape);
  const played = games.play(fresh, { side: 0, points: -1000, bags: 9 }, [
    perSeat(fresh, 'blindNil', 'nil', 3),
    perSeat(fresh, 6, 7, 0),
  ]);
  const won = games.play({ ...played, id: 'won' }, { side: 1, points: 1000 });

  layoutTest(
    `board, ${shape}`,
    async (phone, check) => {
      await check('live');
      await phone.tap('round-1');
      await check('breakdown');
      await phone.tap('Close');
      await phone.tap('Back');
      await check('games');
      await phone.tap('tab-history');
      await check('history');
      await phone.tap('history-0');
      await check('past game');
    },
    holding([games.withBids(played, perSeat(fresh, 'blindNil', 'nil', 3)), won]),
  );

  layoutTest(
    `result, ${shape}`,
    async (phone, check) => {
      await check('last game');
      await phone.tap('last-game');
      await check('game over');
    },
    holding([won]),
  );
}
