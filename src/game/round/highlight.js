/**
 * The row that the pad sets: its id, or null when the pad does nothing.
 */

import { isNil } from '../../scoring';
import { openRoundOf } from '../gameState';
import { bidOf, isEntered, rowsOf, stepOf } from './roundShape';

function rowStatesOf(game) {
  const round = openRoundOf(game);
  return rowsOf(game, round).map(({ id }) => {
    const isEmpty = !isEntered(round, id);
    return { id, isEmpty, isNil: stepOf(round) === 'bids' && !isEmpty && isNil(bidOf(round, id)) };
  });
}

export function openingHighlight(game) {
  const rows = rowStatesOf(game);
  return (rows.find((row) => row.isEmpty) ?? rows.find((row) => !row.isNil))?.id ?? null;
}

/** Where the highlight goes once the move from `before` to `game` has set its row. */
export function highlightAfter(before, game, rowId) {
  const rows = rowStatesOf(game);
  const below = rows.slice(rows.findIndex(({ id }) => id === rowId) + 1);
  const wasOverwritten = isEntered(openRoundOf(before), rowId);
  const next =
    [...below, ...rows].find((row) => row.isEmpty) ??
    (wasOverwritten ? below.find((row) => !row.isNil) : undefined);
  return next?.id ?? null;
}
