/**
 * A player's or partnership's record in words.
 */

import { isPlayer } from '../stats/playerRecords';
import { joinParts, listNames } from '../words';

const NONE = '–';

export const recordName = ({ names }) => listNames(names.map((name) => ({ name })));

export const outOfText = (made, tried) => `${made} of ${tried}`;

export const rateText = (made, tried) =>
  tried > 0 ? `${Math.round((100 * made) / tried)}%` : NONE;

export const averageText = (sum, count) =>
  count > 0 ? (Math.round((10 * sum) / count) / 10).toFixed(1) : NONE;

/** A row of Players. A partnership has no `nils`. */
export const recordCells = (record) => ({
  won: outOfText(record.wins, record.games),
  winRate: rateText(record.wins, record.games),
  nils: isPlayer(record) && outOfText(record.nilsMade, record.nils),
});

/** The row for a screen reader. It begins with what is shown, which voice control listens for. */
export function recordSummary(record) {
  const { won, winRate, nils } = recordCells(record);
  const shown = joinParts([recordName(record), won, winRate, nils], ', ');
  return `${shown} (${joinParts(['games won', 'win rate', nils && 'nils made'], ', ')})`;
}
