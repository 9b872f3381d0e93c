/**
 * The games that the tours open on: every table shape, with the longest names that people have.
 */

import {
  LONG_NAMES,
  LONG_NOTE,
  LONG_TEAMS,
  LONG_TEMPLATE_NAME,
} from '../../e2e/support/longText.mjs';
import importSource from '../../e2e/support/source.mjs';

export const games = await importSource('__tests__/support/games.js');
const { renameAll } = await importSource('src/game/moves/lifecycle.js');

/** What users typed, which alone may be cut short. The longest come first. */
export const TYPED = [LONG_NOTE, LONG_TEMPLATE_NAME, ...LONG_NAMES, ...LONG_TEAMS];

export const SHAPES = Object.keys(games.SHAPES);

export function longNamedGame(rules, shape) {
  const game = games.newGame(rules, shape);
  return renameAll(game, {
    playerNames: LONG_NAMES.slice(0, game.players.length),
    teamNames: LONG_TEAMS.slice(0, game.teams.length),
  });
}

/** A value for each seat: these, and then the last of them again. */
export const perSeat = ({ players }, ...values) =>
  players.map((_, seat) => values[seat] ?? values.at(-1));

/** A phone that holds these games, newest first, on the day that they were made. */
export const holding = (stored, templates) => ({
  stored: games.storedWith(stored, templates),
  time: Date.now(),
});
