/**
 * Moves on a game as a whole: start it, rename its players, end it early.
 */

import { finalizedRoundsOf, requireActive, settle } from './progress';
import { parseOrRefuse, refuseIf } from './Refusal';
import { namesSchema, setupSchema } from './setup';
import { newId, timestamp } from './idsAndClock';
import { seatedOnSide } from './seating';

export function createGame(setup) {
  const {
    mode, playerNames, teamNames, rules,
  } = parseOrRefuse(setupSchema, setup);
  const playerIds = playerNames.map(newId);
  const teams = teamNames.map((name, index) => (
    { id: newId(), name, playerIds: seatedOnSide(playerIds, index, teamNames.length) }
  ));
  const players = playerIds.map((id, seat) => ({
    id,
    name: playerNames[seat],
    seat,
    teamId: teams.find((team) => team.playerIds.includes(id))?.id ?? null,
  }));
  return settle({
    id: newId(), mode, players, teams, rules, rounds: [], createdAt: timestamp(),
  });
}

export const namesOf = ({ teams, players }) => ({
  teamNames: teams.map(({ name }) => name),
  playerNames: players.map(({ name }) => name),
});

export function renameAll(game, names) {
  requireActive(game);
  const { teamNames, playerNames } = parseOrRefuse(namesSchema, names);
  const fits = teamNames.length === game.teams.length && playerNames.length === game.players.length;
  refuseIf(!fits && 'Every team and player needs one name');
  return {
    ...game,
    teams: game.teams.map((team, index) => ({ ...team, name: teamNames[index] })),
    players: game.players.map((player, seat) => ({ ...player, name: playerNames[seat] })),
  };
}

export function endGame(game) {
  requireActive(game);
  return {
    ...game, rounds: finalizedRoundsOf(game), status: 'ended', winnerSideIds: [], endedAt: timestamp(),
  };
}
