/**
 * A past game's result as a chat message. Nothing is set in columns, which a chat would not keep.
 */

import { sheetOf } from '../round/scoreSheet';
import { sidesOf } from '../seating';
import { endReasonText, outcomeText, teamPlayersText, totalsText } from './gameText';
import { inlineName, joinParts, totalText } from '../words';

const MOST_LINES = 20;

function sideLine(game, side) {
  const partners = teamPlayersText(game, side);
  return `${inlineName(side.name)}${partners && ` (${partners})`}: ${totalText(game.totals[side.id])}`;
}

export function resultMessage(game) {
  const highestFirst = [...sidesOf(game)].sort((a, b) => game.totals[b.id] - game.totals[a.id]);
  const result = [
    `Spades: ${outcomeText(game)}`,
    ...highestFirst.map((side) => sideLine(game, side)),
    endReasonText(game),
  ];
  const rounds = sheetOf(game)
    .slice(-MOST_LINES)
    .map(
      ({ round, totals }) =>
        `${round ? `After round ${round.index}` : 'After an adjustment'}: ${totalsText({ ...game, totals }, highestFirst)}`,
    );
  return joinParts([result.join('\n'), rounds.join('\n')], '\n\n');
}
