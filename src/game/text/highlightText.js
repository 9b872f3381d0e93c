/**
 * A past game's highlights, a sentence each.
 */

import { playerById, sideById } from '../seating';
import highlightsOf from '../stats/highlights';
import { BID_LABELS, deltaText, inlineName, sideDoes } from '../words';

function nilText(game, { playerId, kind, indexes }) {
  const when = [`in round ${indexes[0]}`, 'twice'][indexes.length - 1] ?? `${indexes.length} times`;
  return `${inlineName(playerById(game, playerId).name)} made ${BID_LABELS[kind]} ${when}`;
}

function highlightText(game, highlight) {
  const { type, sideId, points, index } = highlight;
  if (type === 'nil') return nilText(game, highlight);
  const side = sideById(game, sideId);
  if (type === 'neverSet')
    return sideDoes(side, 'was never set', 'were never set', 'never got set');
  return type === 'comeback'
    ? `${inlineName(side.name)} came back from ${points} behind`
    : `Best round: ${deltaText(points)} for ${inlineName(side.name)} in round ${index}`;
}

export default function highlightLinesOf(game) {
  return highlightsOf(game).map((highlight) => highlightText(game, highlight));
}
