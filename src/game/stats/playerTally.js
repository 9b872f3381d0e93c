/**
 * Figures by year, summed over the games that have been counted so far, and their stored form.
 */

import { addFigures, COUNTS, figuresOfGame } from './playerFigures';

// Raise it whenever counting changes: a tally of any other version is counted again.
const VERSION = 1;

// Figures are stored as a list in this order, since thousands of partnerships must fit in one key.
const FIELDS = ['owner', 'names', 'year', 'lastPlayed', ...COUNTS];

const pack = (figures) => FIELDS.map((field) => figures[field]);

function unpack(row) {
  const figures = {};
  FIELDS.forEach((field, index) => {
    figures[field] = row[index];
  });
  return figures;
}

const isName = (name) => typeof name === 'string';

// Checked by hand: a schema for each field would take longer than drawing the screen.
const isSound = (figures) =>
  isName(figures.owner) &&
  Array.isArray(figures.names) &&
  [1, 2].includes(figures.names.length) &&
  figures.names.every(isName) &&
  [figures.year, figures.lastPlayed].every(Number.isInteger) &&
  COUNTS.every((count) => Number.isInteger(figures[count]) && figures[count] >= 0) &&
  figures.wins <= figures.games &&
  figures.contractsMade <= figures.contracts &&
  figures.nilsMade <= figures.nils;

function parseTally(stored) {
  const { version, gameIds, rows: packed } = stored ?? {};
  if (version !== VERSION || !Array.isArray(gameIds) || !Array.isArray(packed)) return undefined;
  const rows = packed.map((row) => unpack(row ?? []));
  return rows.every(isSound) ? { gameIds, rows } : undefined;
}

/** Carries on from a `stored` tally, or starts from nothing if that is missing or damaged. */
export default function createTally(stored) {
  const start = parseTally(stored);
  const gameIds = new Set(start?.gameIds);
  const sums = new Map();
  const add = (figures) => addFigures(sums, `${figures.year}${figures.owner}`, figures);
  start?.rows.forEach(add);

  const rows = () => [...sums.values()];

  return {
    rows,
    gameIds: () => [...gameIds],
    has: (gameId) => gameIds.has(gameId),
    toStored: () => ({ version: VERSION, gameIds: [...gameIds], rows: rows().map(pack) }),

    count(game) {
      gameIds.add(game.id);
      figuresOfGame(game).forEach(add);
    },
  };
}
