/**
 * For a sentence in a small place, where a name may be cut and the reason may not.
 */

import { splitGraphemes } from 'unicode-segmenter/grapheme';

export function shortName(name, most) {
  const letters = name.length > most ? [...splitGraphemes(name)] : [];
  return letters.length > most
    ? `${letters
        .slice(0, most - 1)
        .join('')
        .trimEnd()}…`
    : name;
}

export default function withShortNames(game, most) {
  const shorten = (named) => ({ ...named, name: shortName(named.name, most) });
  return { ...game, players: game.players.map(shorten), teams: game.teams.map(shorten) };
}
