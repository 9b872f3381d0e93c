/**
 * Moves on a game as a whole: start it, rename its players, stop it, resume it.
 */

import { firstStamp } from '../stored/changes';
import { FORMAT } from '../stored/formats';
import { rescoreAndAdvance } from '../round/rescore';
import { requireActive, wasStopped } from '../gameState';
import { parseOrRefuse, refuseIf } from '../Refusal';
import { namesSchema, setupSchema } from '../stored/setupSchemas';
import { endTimeOf, newId } from '../idsAndClock';
import { seatedOnSide, sidesOf } from '../seating';

/** A rematch hands on its `byTeam` switches and its first `dealerSeat`. */
export function createGame(setup, { byTeam, dealerSeat = null } = {}) {
  const { mode, playerNames, teamNames, rules } = parseOrRefuse(setupSchema, setup);
  const playerIds = playerNames.map(newId);
  const teams = teamNames.map((name, index) => ({
    id: newId(),
    name,
    playerIds: seatedOnSide(playerIds, index, teamNames.length),
  }));
  const players = playerIds.map((id, seat) => ({
    id,
    name: playerNames[seat],
    seat,
    teamId: teams.find((team) => team.playerIds.includes(id))?.id ?? null,
  }));
  const isBlindTable = mode === 'teams' && rules.blindBid !== 'off';
  const stamp = firstStamp();
  const game = rescoreAndAdvance({
    format: FORMAT,
    id: newId(),
    mode,
    players,
    teams,
    rules,
    byTeam: (mode === 'teams' && byTeam) || { bids: isBlindTable, tricks: isBlindTable },
    rounds: [],
    adjustments: [],
    isWinnerNamed: false,
    ...stamp,
    playedAt: stamp.createdAt,
  });
  return { ...game, rounds: [{ ...game.rounds[0], dealerSeat }] };
}

export const namesOf = ({ teams, players }) => ({
  teamNames: teams.map(({ name }) => name),
  playerNames: players.map(({ name }) => name),
});

export function renameAll(game, names) {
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
  return { ...game, status: 'ended', endedAt: endTimeOf(game) };
}

/** Pick a winner: the table names the winners. */
export function finishGame(game, chosenIds) {
  const ended = endGame(game);
  const winnerSideIds = sidesOf(game)
    .map(({ id }) => id)
    .filter((id) => chosenIds.includes(id));
  refuseIf(winnerSideIds.length === 0 && 'Choose who won');
  return { ...ended, status: 'finished', winnerSideIds, isWinnerNamed: true };
}

/** The game as if the table had not stopped it. */
export function unscoredWithoutStop(game) {
  refuseIf(!wasStopped(game) && 'Only a game that the table stopped can be resumed');
  return { ...game, status: 'active', winnerSideIds: [], isWinnerNamed: false };
}

export const resumeGame = (game) => rescoreAndAdvance(unscoredWithoutStop(game));
