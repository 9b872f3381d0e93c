/**
 * The next game of an evening.
 */

import { namesOf } from './lifecycle';
import { finalizedRoundsOf } from '../gameState';
import { dealerOf } from '../round/roundShape';

export const setupOfGame = (game) => ({ mode: game.mode, ...namesOf(game), rules: game.rules });

export const seriesOf = (game) => game.series ?? { id: game.id, startedAt: game.createdAt };

/** As in a round robin: seat 1 stays and the rest move round it, so everyone partners everyone. */
function nextPairing(names) {
  const half = names.length / 2;
  const folded = (seats) => [...seats.slice(0, half), ...seats.slice(half).reverse()];
  const [anchor, ...circle] = folded(names);
  return folded([anchor, circle.at(-1), ...circle.slice(0, -1)]);
}

/** Each rematch is a `setup`, and what is `carried` from the last game into the new one. */
export const sameTable = (game) => ({
  setup: setupOfGame(game),
  carried: {
    byTeam: game.byTeam,
    dealerSeat: dealerOf(game, { index: finalizedRoundsOf(game).length + 1 }).seat,
    series: seriesOf(game),
  },
});

export function newPartners(game) {
  const setup = setupOfGame(game);
  return {
    setup: { ...setup, playerNames: nextPairing(setup.playerNames) },
    carried: { byTeam: game.byTeam },
  };
}
