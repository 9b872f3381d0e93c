/**
 * A round's shape: how many tricks it has, who deals, and which rows hold its numbers.
 * A step is 'bids' or 'tricks'. `round.joined[step]` lists the teams that are one row in it.
 */

import { rowIdOf } from '../../scoring';
import { hasRisingDeal } from '../rules';
import { sideIndexOfSeat, sidesOf, storedSidesOf } from '../seating';

export const tricksInRound = ({ rules }, { index }) =>
  hasRisingDeal(rules) ? index : rules.tricksPerRound;

export const bidsItself = ({ rules }, { index }) => rules.firstHandBidsItself && index === 1;

export const allowsRenege = (game, round) =>
  game.rules.renege !== 'off' && !bidsItself(game, round);

export const stepOf = (round) => (round.state === 'bidding' ? 'bids' : 'tricks');

/** The deal moves one seat a round, from the last seat or from the dealer last named. */
export function dealerOf({ players, rounds }, { index }) {
  const named = rounds
    .filter((round) => round.dealerSeat !== null && round.index <= index)
    .at(-1) ?? { dealerSeat: players.length - 1, index: 1 };
  return players[(named.dealerSeat + index - named.index) % players.length];
}

function biddingOrder(game, round) {
  const first = dealerOf(game, round).seat + 1;
  return [...game.players.slice(first), ...game.players.slice(0, first)];
}

export const rowIdsOfSide = (side, round, step) =>
  round.joined[step].includes(side.id) ? [side.id] : side.playerIds;

export const rowIdsOf = (game, round, step) =>
  storedSidesOf(game).flatMap((side) => rowIdsOfSide(side, round, step));

/** The rows in bidding order. Once a team is one row, the other teams' partners stand together. */
export function rowsOf(game, round, step = stepOf(round)) {
  const sides = sidesOf(game);
  const players = biddingOrder(game, round).map(({ id, name, seat }) => ({
    id,
    name,
    seat,
    sideIndex: sideIndexOfSeat(seat, sides.length),
    isTeam: false,
  }));
  if (round.joined[step].length === 0) return players;
  return players.slice(0, sides.length).flatMap(({ sideIndex }) => {
    const side = sides[sideIndex];
    const teamRow = { ...side, sideIndex, isTeam: true };
    const partners = players.filter((row) => row.sideIndex === sideIndex);
    return round.joined[step].includes(side.id) ? teamRow : partners;
  });
}

export const sideOfRow = (game, rowId) =>
  storedSidesOf(game).find(({ id, playerIds }) => id === rowId || playerIds.includes(rowId));

export const bidOf = (round, rowId) => round.bids.find((bid) => rowIdOf(bid) === rowId);

export const isEntered = (round, rowId, step = stepOf(round)) =>
  (step === 'bids' ? bidOf(round, rowId) : round.tricks[rowId]) !== undefined;

export const isSideEntered = (side, round, step) =>
  rowIdsOfSide(side, round, step).every((id) => isEntered(round, id, step));

export const emptyRowsOf = (game, round, step = stepOf(round)) =>
  rowsOf(game, round, step).filter(({ id }) => !isEntered(round, id, step));

export const hasEntries = (round) => round.bids.length + Object.keys(round.tricks).length > 0;
