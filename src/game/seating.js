/**
 * Who sits where: table shapes, sides and partners.
 */

import { listNames } from './words';

export const SIDE_COUNTS = { teams: [2, 3], individual: [2, 3, 4] };
const TEAM_SIZE = 2;

export const seatCount = (mode, sideCount) =>
  mode === 'teams' ? sideCount * TEAM_SIZE : sideCount;

export function isTableShape(mode, playerCount, teamCount) {
  return mode === 'teams'
    ? SIDE_COUNTS.teams.includes(teamCount) && playerCount === seatCount(mode, teamCount)
    : SIDE_COUNTS.individual.includes(playerCount) && teamCount === 0;
}

/** Partners sit opposite. An individual's side is their seat. */
export const sideIndexOfSeat = (seat, sideCount) => seat % sideCount;

export const seatedOnSide = (seats, sideIndex, sideCount) =>
  seats.filter((_, seat) => sideIndexOfSeat(seat, sideCount) === sideIndex);

export const playerById = ({ players }, playerId) => players.find(({ id }) => id === playerId);

export const defaultNameAt = (seat) => `Player ${seat + 1}`;

const APOSTROPHES = /[`´ʻʼ‘’‛′]/g;
const UNSEEN = /[\u200B\u200E\u200F]|\uFE0F/g;

/** Names that differ only in case, Unicode form, kind of apostrophe or spacing have the same key. */
export const nameKeyOf = (name) =>
  name
    .replace(APOSTROPHES, "'")
    .normalize('NFKC')
    .replace(UNSEEN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase()
    .toLowerCase();

const DEFAULT_NAME = /^player [1-6]$/i;

// Every tap asks this, so a key is made only for the rare name that needs one.
export const isDefaultName = (name) =>
  DEFAULT_NAME.test(name) || (/\p{N}/u.test(name) && DEFAULT_NAME.test(nameKeyOf(name)));

export const teamLetter = (index) => 'ABC'[index];

export const defaultTeamNameAt = (index) => `Team ${teamLetter(index)}`;

/** A team that kept its default name goes by its players', once both have their own. */
export const goesByPlayers = (teamName, index, partners) =>
  teamName === defaultTeamNameAt(index) && !partners.some(({ name }) => isDefaultName(name));

/** A side is a team, or a player in individual mode. */
export const storedSidesOf = ({ mode, teams, players }) =>
  mode === 'teams' ? teams : players.map(({ id, name }) => ({ id, name, playerIds: [id] }));

/** The sides, each with the `name` to show. */
export function sidesOf(game) {
  const { mode, teams, players } = game;
  if (mode !== 'teams') return storedSidesOf(game);
  return teams.map((team, index) => {
    const partners = seatedOnSide(players, index, teams.length);
    return goesByPlayers(team.name, index, partners)
      ? { ...team, name: listNames(partners), isNamedByPlayers: true }
      : team;
  });
}

export const sideById = (game, sideId) => sidesOf(game).find(({ id }) => id === sideId);
