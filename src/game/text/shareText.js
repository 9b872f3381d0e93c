/**
 * A past game's result as a chat message. Nothing is set in columns, which a chat would not keep.
 */

import { sidesOf } from '../seating';
import { endReasonText, outcomeText, partnersText } from './gameText';
import { inlineName, joinParts, totalText } from './words';

function sideLine(game, side) {
  const partners = partnersText(game, side);
  return `${inlineName(side.name)}${partners && ` (${partners})`}: ${totalText(game.totals[side.id])}`;
}

export function resultMessage(game) {
  const highestFirst = [...sidesOf(game)].sort((a, b) => game.totals[b.id] - game.totals[a.id]);
  return joinParts([
    `Spades: ${outcomeText(game)}`,
    ...highestFirst.map((side) => sideLine(game, side)),
    endReasonText(game),
  ], '\n');
}
