/**
 * A past game's result as a chat message. Nothing is set in columns, which a chat would not keep.
 */

import { dayText } from '../../utils/dates';
import { finishingOrderOf } from '../round/lead';
import { nightOf } from '../stats/nights';
import { inlineName, joinParts, totalText } from '../words';
import { endReasonText, outcomeText, teamPlayersText } from './gameText';
import highlightLinesOf from './highlightText';

function sideLine(game, side) {
  const players = teamPlayersText(game, side);
  return `${inlineName(side.name)}${players && ` (${players})`}: ${totalText(game.totals[side.id])}`;
}

export function resultMessage(game, series) {
  const result = [
    `Spades: ${outcomeText(game)}`,
    ...finishingOrderOf(game).map((side) => sideLine(game, side)),
    endReasonText(game),
    dayText(nightOf(game.playedAt)),
    series,
  ];
  return joinParts([joinParts(result, '\n'), highlightLinesOf(game).join('\n')], '\n\n');
}
