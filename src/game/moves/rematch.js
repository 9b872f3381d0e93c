/**
 * The next game of an evening.
 */

import { namesOf } from './lifecycle';
import { finalizedRoundsOf } from '../gameState';
import { dealerOf } from '../round/roundShape';
import { defaultTeamNameAt } from '../seating';

export const setupOfGame = (game) => ({ mode: game.mode, ...namesOf(game), rules: game.rules });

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
  },
});

/** No pair stays together, so no team keeps a name of its own. */
export function newPartners(game) {
  const setup = setupOfGame(game);
  return {
    setup: {
      ...setup,
      teamNames: game.teams.map((_, index) => defaultTeamNameAt(index)),
      playerNames: nextPairing(setup.playerNames),
    },
    carried: { byTeam: game.byTeam },
  };
}

/** The setup with the losers' seats empty, or undefined if no team has to give up its seats. */
export function winnersStay(game) {
  const stays = (teamId) => game.winnerSideIds.includes(teamId);
  const stayingCount = game.teams.filter(({ id }) => stays(id)).length;
  if (stayingCount === 0 || stayingCount === game.teams.length) return undefined;
  return {
    ...setupOfGame(game),
    teamNames: game.teams.map(({ id, name }, index) =>
      stays(id) ? name : defaultTeamNameAt(index),
    ),
    playerNames: game.players.map(({ teamId, name }) => (stays(teamId) ? name : '')),
  };
}
