/**
 * Ending, deleting and keeping games: their sheets and dialogs, and storage that will not open.
 */

import layoutTest from '../layoutTest.mjs';
import { games, holding, longNamedGame } from '../tables.mjs';

layoutTest(
  'ending a game',
  async (phone, check) => {
    await phone.tap('round-1');
    await phone.tap('Delete round');
    await check('delete round');
    await phone.tap('Cancel');
    await phone.tap('game-menu');
    await phone.tap('End Game');
    await check('end game');
    await phone.tap('End Game');
    await phone.tap('tab-history');
    await phone.tap('history-menu');
    await check('history menu');
    await phone.tap('Back up');
    await phone.settle();
    await check('backup report');
  },
  holding([games.play(longNamedGame(), games.PLAIN_HAND)]),
);

layoutTest('newer data', (phone, check) => check('launch'), { stored: { schemaVersion: '99' } });
