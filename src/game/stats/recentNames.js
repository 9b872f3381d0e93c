import { isDefaultName, nameKeyOf } from '../seating';

const MOST_OFFERED = 8;

/**
 * Names from these games, newest first, for one seat: none that is seated already, and once
 * something has been typed there, only those that begin with it.
 */
export default function recentNames(games, seatedNames, seat) {
  const typed = isDefaultName(seatedNames[seat]) ? '' : nameKeyOf(seatedNames[seat]);
  const taken = new Set(seatedNames.map(nameKeyOf));
  return games
    .flatMap(({ players }) => players.map(({ name }) => name))
    .filter((name) => {
      const key = nameKeyOf(name);
      return !isDefaultName(name) && key.startsWith(typed) && !taken.has(key) && taken.add(key);
    })
    .slice(0, MOST_OFFERED);
}
