/**
 * Records by year, summed over the games that have been counted so far, and their stored form.
 */

import * as z from 'zod/mini';
import {
  addRecord, COUNTS, ownerOf, recordsOfGame,
} from './playerRecords';

// Raise it whenever counting changes: a tally of any other version is counted again.
const VERSION = 1;

const oneOrTwo = z.array(z.string()).check(z.minLength(1), z.maxLength(2));

const recordSchema = z.object({
  keys: oneOrTwo,
  names: oneOrTwo,
  year: z.int(),
  lastPlayed: z.int(),
  ...Object.fromEntries(COUNTS.map((count) => [count, z.int().check(z.gte(0))])),
}).check(z.refine((record) => record.keys.length === record.names.length
  && record.wins <= record.games
  && record.contractsMade <= record.contracts
  && record.nilsMade <= record.nils));

const tallySchema = z.object({
  version: z.literal(VERSION), gameIds: z.array(z.string()), records: z.array(recordSchema),
});

/** Carries on from a `stored` tally, or starts from nothing if that is missing or damaged. */
export default function createTally(stored) {
  const start = tallySchema.safeParse(stored).data;
  const gameIds = new Set(start?.gameIds);
  const sums = new Map();
  const add = (record) => addRecord(sums, `${record.year}${ownerOf(record)}`, record);
  start?.records.forEach(add);

  const contents = {
    gameIds: () => [...gameIds],
    records: () => [...sums.values()],
  };

  return {
    ...contents,
    has: (gameId) => gameIds.has(gameId),
    toStored: () => (
      { version: VERSION, gameIds: contents.gameIds(), records: contents.records() }
    ),

    count(game) {
      gameIds.add(game.id);
      recordsOfGame(game).forEach(add);
    },
  };
}
