/**
 * Records by year, summed over the games that have been counted so far, and their stored form.
 */

import { addRecord, COUNTS, recordsOfGame } from './playerRecords';

// Raise it whenever counting changes: a tally of any other version is counted again.
const VERSION = 1;

// A record is stored as a list in this order, since thousands of partnerships must fit in one key.
const FIELDS = ['owner', 'names', 'year', 'lastPlayed', ...COUNTS];

const toRow = (record) => FIELDS.map((field) => record[field]);

function fromRow(row) {
  const record = {};
  FIELDS.forEach((field, index) => {
    record[field] = row[index];
  });
  return record;
}

const isName = (name) => typeof name === 'string';

// Checked by hand: a schema for each field would take longer than drawing the screen.
const isSound = (record) =>
  isName(record.owner) &&
  Array.isArray(record.names) &&
  [1, 2].includes(record.names.length) &&
  record.names.every(isName) &&
  [record.year, record.lastPlayed].every(Number.isInteger) &&
  COUNTS.every((count) => Number.isInteger(record[count]) && record[count] >= 0) &&
  record.wins <= record.games &&
  record.contractsMade <= record.contracts &&
  record.nilsMade <= record.nils;

function parseTally(stored) {
  const { version, gameIds, rows } = stored ?? {};
  if (version !== VERSION || !Array.isArray(gameIds) || !Array.isArray(rows)) return undefined;
  const records = rows.map((row) => fromRow(row ?? []));
  return records.every(isSound) ? { gameIds, records } : undefined;
}

/** Carries on from a `stored` tally, or starts from nothing if that is missing or damaged. */
export default function createTally(stored) {
  const start = parseTally(stored);
  const gameIds = new Set(start?.gameIds);
  const sums = new Map();
  const add = (record) => addRecord(sums, `${record.year}${record.owner}`, record);
  start?.records.forEach(add);

  const records = () => [...sums.values()];

  return {
    records,
    gameIds: () => [...gameIds],
    has: (gameId) => gameIds.has(gameId),
    toStored: () => ({ version: VERSION, gameIds: [...gameIds], rows: records().map(toRow) }),

    count(game) {
      gameIds.add(game.id);
      recordsOfGame(game).forEach(add);
    },
  };
}
