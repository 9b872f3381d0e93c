/**
 * A player's or partnership's figures in words.
 */

import { standingsOf } from '../stats/playerFigures';
import { countOf, joinParts, listNames, totalText } from '../words';

const NONE = '–';

export const ownerName = ({ names }) => listNames(names.map((name) => ({ name })));

export const outOfText = (made, tried) => (tried > 0 ? `${made} of ${tried}` : NONE);

export const rateText = (made, tried) =>
  tried > 0 ? `${Math.round((100 * made) / tried)}%` : NONE;

export const averageText = (sum, count) =>
  count > 0 ? (Math.round((10 * sum) / count) / 10).toFixed(1) : NONE;

export const averageScoreText = ({ points, games }) =>
  games > 0 ? totalText(Math.round(points / games)) : NONE;

export const longestStreakText = ({ longestStreak }) =>
  longestStreak > 0 ? countOf(longestStreak, 'game') : NONE;

const streakText = (streak) =>
  streak === 0 ? NONE : `${streak > 0 ? 'Won' : 'Lost'} ${Math.abs(streak)}`;

/** A row of a table of figures. */
export const figureCells = ({ rank, isTied, wins, games, streak }) => ({
  rank: rank ? `${rank}${isTied ? '=' : ''}` : '',
  won: outOfText(wins, games),
  rate: rateText(wins, games),
  streak: streakText(streak),
});

/** The row for a screen reader. It begins with what is shown, which voice control listens for. */
export function figuresSummary(figures) {
  const { rank, won, rate, streak } = figureCells(figures);
  const shown = joinParts([rank, ownerName(figures), won, rate, streak], ', ');
  const rankWord = rank && (figures.isTied ? 'tied rank' : 'rank');
  return `${shown} (${joinParts([rankWord, 'games won, win rate, streak'], ', ')})`;
}

export const withRows = (tables) => tables.filter(({ rows }) => rows.length > 0);

/** A table's `title` heads its column of names. A message has no columns, and takes `heading`. */
export function standingsTables(summaries) {
  const { players, pairs } = standingsOf(summaries);
  const fewer = (who) => ({ title: 'Fewer games', heading: `${who} with fewer games` });
  return withRows([
    { title: 'Player', kind: 'record', rows: players.regular },
    { ...fewer('Players'), kind: 'record', rows: players.fewer },
    { title: 'Partners', heading: 'Partners', kind: 'partnership', rows: pairs.regular },
    { ...fewer('Partners'), kind: 'partnership', rows: pairs.fewer },
  ]);
}

function standingsLine(figures) {
  const { rank, won, rate } = figureCells(figures);
  const place = rank && `${rank}${figures.isTied ? '' : '.'} `;
  return joinParts(
    [
      `${place}${ownerName(figures)}: ${figures.games > 0 ? `won ${won} (${rate})` : 'no finished game'}`,
      figures.nils > 0 && `nils made ${outOfText(figures.nilsMade, figures.nils)}`,
    ],
    ', ',
  );
}

/** The standings as a chat message. */
export const standingsMessage = (period, tables) =>
  [
    `Spades standings: ${period.name}`,
    ...tables.map(({ heading, rows }) => joinParts([heading, ...rows.map(standingsLine)], '\n')),
  ].join('\n\n');
