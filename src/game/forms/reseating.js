/**
 * Moving the names among a form's six seats. Those past the table's last seat wait out of sight.
 */

import { defaultNameAt, isDefaultName } from '../seating';

export function moveSeat(playerNames, from, to) {
  const moved = playerNames.filter((_, seat) => seat !== from);
  moved.splice(to, 0, playerNames[from]);
  return moved;
}

const SEATS = [0, 1, 2, 3, 4, 5];
const LAST_TEAM_FIRST = [
  [2, 5],
  [1, 4],
  [0, 3],
];

// The two who waited sit down as the third team, so the other teams keep their partners.
const TO_THREE_TEAMS = [0, 1, 4, 2, 3, 5];

const isUnnamed = (name) => name.trim() === '' || isDefaultName(name);

/** The two of six seats to give up: unnamed ones before any name, and a whole team if it can be. */
function seatsToGiveUp(names, mode) {
  const unnamed = SEATS.filter((seat) => isUnnamed(names[seat]));
  const unnamedTeam = LAST_TEAM_FIRST.find((team) => team.every((seat) => unnamed.includes(seat)));
  if (unnamedTeam) return unnamedTeam;
  if (unnamed.length >= 2) return unnamed.slice(-2);
  const [otherwise, last] = mode === 'teams' ? LAST_TEAM_FIRST[0] : SEATS.slice(-2);
  return [unnamed.find((seat) => seat !== last) ?? otherwise, last];
}

const isThreeTeams = ({ mode, sideCount }) => mode === 'teams' && sideCount === 3;

/** For each seat of the table `to`, its seat at the table `from`; or null if no name moves. */
export function seatOrderFor(names, from, to) {
  if (isThreeTeams(from) === isThreeTeams(to)) return null;
  if (isThreeTeams(to)) return from.mode === 'teams' || isUnnamed(names[4]) ? TO_THREE_TEAMS : null;
  const givenUp = seatsToGiveUp(names, to.mode);
  return [...SEATS.filter((seat) => !givenUp.includes(seat)), ...givenUp];
}

/** A name that was never typed takes its new seat's number. */
export const reseated = (names, order) =>
  order.map((oldSeat, seat) =>
    isDefaultName(names[oldSeat]) ? defaultNameAt(seat) : names[oldSeat],
  );
