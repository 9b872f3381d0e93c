/**
 * Questions about the names in a form's seats.
 */

import {
  defaultTeamNameAt,
  goesByPlayers,
  isDefaultName,
  nameKeyOf,
  seatCount,
  seatedOnSide,
} from '../seating';

const isEmpty = (name) => name.trim() === '';

/** Each name that several seats hold, with their `count`. Players leaves out the default names. */
export function sharedNames(seatedNames) {
  const names = seatedNames
    .map((name) => name.trim())
    .filter((name) => !isEmpty(name) && !isDefaultName(name));
  const keys = names.map(nameKeyOf);
  return keys
    .map((key, index) => ({ name: names[index], count: keys.filter((one) => one === key).length }))
    .filter(({ count }, index) => count > 1 && keys.indexOf(keys[index]) === index);
}

/** What the game will call a team that keeps its default name. */
export function usualTeamName(playerNames, index, teamCount) {
  const seated = playerNames.slice(0, seatCount('teams', teamCount));
  const names = seatedOnSide(seated, index, teamCount).map((name) => name.trim());
  const teamName = defaultTeamNameAt(index);
  const isByPlayers =
    !names.some(isEmpty) &&
    goesByPlayers(
      teamName,
      index,
      names.map((name) => ({ name })),
    );
  return isByPlayers ? names.join(' & ') : teamName;
}

export const firstEmptySeat = (names) =>
  [...names.keys()].find((seat) => isEmpty(names[seat])) ?? null;

/** The next seat round the table that nobody has: an empty one, or one with a default name. */
export function nextSeatToName(names, seat, { keepsDefaults }) {
  const isFree = (name) => isEmpty(name) || (!keepsDefaults && isDefaultName(name));
  const others = names.slice(1).map((_, step) => (seat + 1 + step) % names.length);
  return others.find((other) => isFree(names[other])) ?? null;
}
