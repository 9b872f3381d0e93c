/**
 * Reading bids and tricks. Each belongs to a row: a player, or a team that is entered as one.
 */

import { sumOf } from './sums';

export const isNil = ({ kind }) => kind === 'nil' || kind === 'blindNil';

export const isBlind = ({ kind }) => kind === 'blind';

export const isNilMade = (tricksTaken) => tricksTaken === 0;

export const rowIdOf = (bid) => bid.teamId ?? bid.playerId;

export const bidsOfSide = (side, bids) =>
  bids.filter((bid) => bid.teamId === side.id || side.playerIds.includes(bid.playerId));

export const contractOf = (bids) => sumOf(bids, (bid) => (isNil(bid) ? 0 : bid.amount));

/** A row with no count took no tricks. */
export const takenBy = (rowId, tricks) => tricks[rowId] ?? 0;

export const takenBySide = ({ id, playerIds }, tricks) =>
  sumOf(id in tricks ? [id] : playerIds, (rowId) => takenBy(rowId, tricks));
