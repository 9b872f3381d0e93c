/**
 * Ending, deleting and keeping games: their sheets and dialogs, and storage that will not open.
 */

import importSource from '../../../e2e/support/source.mjs';
import { LONG_NAMES, LONG_NOTE, LONG_TEMPLATE_NAME } from '../../../e2e/support/longText.mjs';
import layoutTest from '../layoutTest.mjs';
import { games, holding, longNamedGame } from '../tables.mjs';

const { finishGame, namesOf } = await importSource('src/game/moves/lifecycle.js');
const { default: renamePlayer } = await importSource('src/game/moves/renamePlayer.js');
const { toTemplate } = await importSource('src/game/stored/storedTemplate.js');

const tapEach = async (phone, ...names) => {
  for (const name of names) await phone.tap(name);
};

const underWay = games.withBids(
  games.play(longNamedGame({}, '4 players'), games.PLAIN_HAND),
  games.PLAIN_HAND[0],
);

const playedBefore = (days, game) =>
  games.datedAt(new Date(Date.now() - days * 24 * 3600000).toISOString(), game);

function namedWin(days) {
  const game = games.play(longNamedGame(), games.PLAIN_HAND);
  return playedBefore(days, finishGame(game, [game.teams[1].id]));
}

layoutTest(
  'ending a game',
  async (phone, check) => {
    await tapEach(phone, 'round-1', 'Delete round');
    await check('delete round');
    await tapEach(phone, 'Cancel', 'game-menu', 'End Game');
    await check('end game');
    await tapEach(phone, 'Pick a winner', 'Share the win');
    await check('pick a winner');
    await tapEach(phone, 'Close', 'Back', 'tab-history', 'history-0', 'past-menu');
    await check('past menu');
    await phone.tap('Resume');
    await check('resume');
  },
  holding([underWay, namedWin(1)]),
);

const past = Array.from({ length: 10 }, (_, age) => namedWin(age + 1));
const template = toTemplate({ ...games.setupOf(), ...namesOf(past[0]), name: LONG_TEMPLATE_NAME });

const editedElsewhere = (record) => ({
  ...renamePlayer(record, LONG_NAMES[0], LONG_NAMES[4]),
  changedAt: new Date(Date.now() + 1000).toISOString(),
});

const backup = JSON.stringify({
  app: 'spades-score',
  format: template.format,
  templates: [editedElsewhere(template)],
  games: past
    .map((game) => games.play(game, { side: 0, points: -1000, bags: 9, note: LONG_NOTE }))
    .map(editedElsewhere),
});

layoutTest(
  'backing up',
  async (phone, check) => {
    await phone.tap('tab-history');
    await check('reminder');
    await phone.tap('Back up');
    await phone.settle();
    await check('report');
    await tapEach(phone, 'Done', 'history-menu');
    await check('history menu');
  },
  holding(past),
);

layoutTest(
  'restoring',
  async (phone, check) => {
    await phone.willPick({ name: 'backup.json', text: backup });
    await tapEach(phone, 'tab-history', 'history-menu', 'Restore');
    await phone.settle();
    await check('two templates');
    await phone.tap('Use backup');
    await check('two games');
    await phone.tap('Keep mine for all');
    await phone.settle();
    await check('report');
  },
  holding(past, [template]),
);

async function renameTo(phone, name) {
  await phone.tap('Rename');
  await phone.type('player-name', name);
  await phone.tap('Save');
  await phone.settle();
}

const withStranger = renamePlayer(namedWin(2), LONG_NAMES[1], LONG_NAMES[5]);
const renaming = holding([namedWin(1), withStranger]);

layoutTest(
  'renaming',
  async (phone, check) => {
    await tapEach(phone, 'tab-history', 'Players', 'period-night', 'record-0', 'Rename');
    await check('new name');
    await phone.tap('Cancel');
    await renameTo(phone, LONG_NAMES[0]);
    await check('two people');
    await phone.tap('Done');
    await renameTo(phone, LONG_NAMES[5]);
    await check('combine');
    await phone.tap('Combine');
    await phone.settle();
    await check('not finished');
  },
  { ...renaming, stored: { ...renaming.stored, 'games/damaged': '{' } },
);

layoutTest('newer data', (phone, check) => check('launch'), { stored: { schemaVersion: '99' } });

layoutTest(
  'unreadable data',
  async (phone, check) => {
    await phone.tap('Try again');
    await check('launch');
  },
  { stored: { schemaVersion: 'x' } },
);
