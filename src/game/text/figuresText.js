/**
 * A player's or partnership's figures in words.
 */

import { standingsOf } from '../stats/playerFigures';
import { joinParts, listNames } from '../words';

const NONE = '–';

export const ownerName = ({ names }) => listNames(names.map((name) => ({ name })));

export const outOfText = (made, tried) => `${made} of ${tried}`;

export const rateText = (made, tried) =>
  tried > 0 ? `${Math.round((100 * made) / tried)}%` : NONE;

export const averageText = (sum, count) =>
  count > 0 ? (Math.round((10 * sum) / count) / 10).toFixed(1) : NONE;

/** A row of Players. Only a player's has `nils`. */
export const figureCells = (figures) => ({
  won: outOfText(figures.wins, figures.games),
  winRate: rateText(figures.wins, figures.games),
  nils: 'nils' in figures && outOfText(figures.nilsMade, figures.nils),
});

/** The row for a screen reader. It begins with what is shown, which voice control listens for. */
export function figuresSummary(figures) {
  const { won, winRate, nils } = figureCells(figures);
  const shown = joinParts([ownerName(figures), won, winRate, nils], ', ');
  return `${shown} (${joinParts(['games won', 'win rate', nils && 'nils made'], ', ')})`;
}

export const withRows = (tables) => tables.filter(({ rows }) => rows.length > 0);

export function standingsTables(summaries) {
  const { players, pairs } = standingsOf(summaries);
  return withRows([
    { title: 'Player', kind: 'record', rows: players.regular, hasNils: true },
    { title: 'Fewer games', kind: 'record', rows: players.fewer, hasNils: true },
    { title: 'Partners', kind: 'partnership', rows: pairs.regular },
    { title: 'Fewer games', kind: 'partnership', rows: pairs.fewer },
  ]);
}

function standingsLine(figures) {
  const { won, winRate, nils } = figureCells(figures);
  return joinParts(
    [
      `${ownerName(figures)}: won ${won}${figures.games > 0 ? ` (${winRate})` : ''}`,
      figures.nils > 0 && `nils made ${nils}`,
    ],
    ', ',
  );
}

/** The standings as a chat message. */
export const standingsMessage = (period, tables) =>
  [
    `Spades standings: ${period.label}`,
    ...tables.map(({ title, rows }, at) =>
      joinParts([at > 0 && title, ...rows.map(standingsLine)], '\n'),
    ),
  ].join('\n\n');
