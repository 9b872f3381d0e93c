/**
 * What a record keeps of the user's changes, so that a restore can tell which copy came from which.
 */

import isEqual from 'fast-deep-equal';
import * as z from 'zod/mini';
import { finalizedRoundsOf, openRoundOf } from '../gameState';
import { newId, timestamp } from '../idsAndClock';
import { idSchema, timestampSchema } from '../valueSchemas';

// A copy from before this many edits is asked about.
const EDITS_KEPT = 50;

export const stampFields = {
  createdAt: timestampSchema,
  changedAt: timestampSchema,
  editIds: z.array(idSchema),
};

export function firstStamp() {
  const now = timestamp();
  return { createdAt: now, changedAt: now, editIds: [] };
}

export const justAfter = (time) => new Date(Date.parse(time) + 1).toISOString();

/** Now, unless the clock was set back: a change is always later than the one before it. */
const changeTimeAfter = ({ changedAt }) =>
  Date.now() > Date.parse(changedAt) ? timestamp() : justAfter(changedAt);

export const editStampAfter = (record) => ({
  changedAt: changeTimeAfter(record),
  editIds: [...record.editIds, newId()].slice(-EDITS_KEPT),
});

function entryCountOf(game) {
  const { bids = [], tricks = {}, renegedSideId } = openRoundOf(game) ?? {};
  return bids.length + Object.keys(tricks).length + Number(Boolean(renegedSideId));
}

const allButEntriesOf = (game) => [
  [game.players, game.teams, game.rules, game.status, game.adjustments],
  [finalizedRoundsOf(game), openRoundOf(game)?.dealerSeat],
];

/** The game `after` a move, with its times. Any change but playing on is an edit. */
export function stampMove(before, after) {
  const changedAt = changeTimeAfter(before);
  if (finalizedRoundsOf(after).length > finalizedRoundsOf(before).length)
    return { ...after, changedAt, playedAt: timestamp() };
  const isEdit =
    entryCountOf(after) < entryCountOf(before) ||
    !isEqual(allButEntriesOf(after), allButEntriesOf(before));
  return { ...after, changedAt, ...(isEdit && editStampAfter(before)) };
}
