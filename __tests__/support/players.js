import { createGame } from '../../src/game/moves/lifecycle';
import { datedAt, play, setupOf } from './games';

export const A_WINS = [
  [6, 1, 6, 0],
  [6, 1, 6, 0],
];
export const B_WINS = [
  [1, 6, 0, 6],
  [1, 6, 0, 6],
];

/** A game to 100 for two teams with these names in seat order, played at `time`. */
export function gameOf(playerNames, hands, time = new Date().toISOString()) {
  const game = play(createGame({ ...setupOf({ targetScore: 100 }), playerNames }), ...hands);
  return datedAt(time, game);
}

/** `count` copies of a game, each with an id of its own. */
export const copiesOf = (game, count) =>
  Array.from({ length: count }, (_, index) => ({
    ...game,
    id: `${game.id.slice(0, -6)}${String(index).padStart(6, '0')}`,
  }));
