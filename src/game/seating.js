/**
 * Who sits where: table shapes, sides, the dealer and the order of bidding.
 */

export const SIDE_COUNTS = { teams: [2, 3], individual: [2, 3, 4] };
const TEAM_SIZE = 2;

export const seatCount = (mode, sideCount) => (mode === 'teams' ? sideCount * TEAM_SIZE : sideCount);

export function isTableShape(mode, playerCount, teamCount) {
  return mode === 'teams'
    ? SIDE_COUNTS.teams.includes(teamCount) && playerCount === seatCount(mode, teamCount)
    : SIDE_COUNTS.individual.includes(playerCount) && teamCount === 0;
}

/** Partners sit opposite. An individual's side is their seat. */
export const sideIndexOfSeat = (seat, sideCount) => seat % sideCount;

export const seatedOnSide = (seats, sideIndex, sideCount) => (
  seats.filter((_, seat) => sideIndexOfSeat(seat, sideCount) === sideIndex)
);

/** A side is a team, or a player in individual mode. */
export function sidesOf({ mode, teams, players }) {
  return mode === 'teams' ? teams : players.map(({ id, name }) => ({ id, name, playerIds: [id] }));
}

/** The dealer comes last: the last seat deals round 1, and the deal moves one seat a round. */
export function biddingOrder({ players }, round) {
  const first = (round.index - 1) % players.length;
  return [...players.slice(first), ...players.slice(0, first)];
}

export const dealerOf = (game, round) => biddingOrder(game, round).at(-1);

export const playerById = ({ players }, playerId) => players.find(({ id }) => id === playerId);
