/**
 * Moves within the open round: bids, then tricks, then Finalize.
 */

import {
  itemiseRound, sumOf, TRICKS_PER_HAND,
} from '../scoring';
import { bidSchema, trickCountSchema } from './valueSchemas';
import {
  openRoundOf, replaceRound, requireActive, settle,
} from './progress';
import { parseOrRefuse, refuseIf } from './Refusal';
import { allowsBid, MAX_ROUNDS } from './rules';
import { biddingOrder, playerById, sidesOf } from './seating';
import { listNames, NIL_LABELS } from './text/words';

export const GAME_FULL = `A game holds at most ${MAX_ROUNDS} rounds`;

const WRONG_STEP = { bidding: 'The bids are already saved', bidsEntered: 'Save the bids first' };

function roundAt(game, state) {
  requireActive(game);
  const round = openRoundOf(game);
  refuseIf(!round && GAME_FULL);
  refuseIf(round.state !== state && WRONG_STEP[state]);
  return round;
}

const requirePlayer = (game, playerId) => (
  refuseIf(!playerById(game, playerId) && 'That player is not in this game')
);

const stepFrom = (count = 0, step = 0) => Math.min(TRICKS_PER_HAND, Math.max(0, count + step));

export const bidOf = (round, playerId) => round.bids.find((bid) => bid.playerId === playerId);

export const tricksCounted = (round) => sumOf(Object.values(round.tricks));

/** What keeps the round's bids from being saved, if anything. */
export function bidsProblem(game, round) {
  const missing = biddingOrder(game, round).filter(({ id }) => !bidOf(round, id));
  return missing.length > 0 ? `Waiting for ${listNames(missing)}` : undefined;
}

/** What keeps the round from being finalized, if anything. */
export function tricksProblem({ rules }, round) {
  const isOff = rules.validateTricks && tricksCounted(round) !== TRICKS_PER_HAND;
  return isOff ? `Tricks must total ${TRICKS_PER_HAND}` : undefined;
}

/** The count that completes the hand, once every other player has one. */
export function tricksLeftFor(game, playerId) {
  const { tricks } = openRoundOf(game);
  const others = game.players.filter(({ id }) => id !== playerId).map(({ id }) => tricks[id]);
  if (!game.rules.validateTricks || others.includes(undefined)) return undefined;
  return TRICKS_PER_HAND - sumOf(others);
}

/** `bid` is `{ kind, amount }`, or undefined to take the player's bid back. */
export function setBid(game, playerId, bid) {
  const round = roundAt(game, 'bidding');
  requirePlayer(game, playerId);
  const placed = bid && parseOrRefuse(bidSchema, { ...bid, playerId });
  refuseIf(placed && !allowsBid(game.rules, placed) && `${NIL_LABELS[placed.kind]} is not allowed in this game`);
  const bids = game.players.map(({ id }) => (id === playerId ? placed : bidOf(round, id)));
  return replaceRound(game, { ...round, bids: bids.filter(Boolean) });
}

export function stepBid(game, playerId, step) {
  const amount = stepFrom(bidOf(roundAt(game, 'bidding'), playerId)?.amount, step);
  return setBid(game, playerId, { kind: 'normal', amount });
}

export function saveBids(game) {
  const round = roundAt(game, 'bidding');
  refuseIf(bidsProblem(game, round));
  return replaceRound(game, { ...round, state: 'bidsEntered' });
}

export const reopenBids = (game) => replaceRound(game, { ...roundAt(game, 'bidsEntered'), state: 'bidding' });

export function setTricks(game, playerId, count) {
  const round = roundAt(game, 'bidsEntered');
  requirePlayer(game, playerId);
  const tricks = { ...round.tricks, [playerId]: parseOrRefuse(trickCountSchema, count) };
  return replaceRound(game, { ...round, tricks });
}

export function stepTricks(game, playerId, step) {
  return setTricks(game, playerId, stepFrom(roundAt(game, 'bidsEntered').tricks[playerId], step));
}

/** The open round as it will be stored once finalized. */
export function completedRoundOf(game) {
  const round = roundAt(game, 'bidsEntered');
  refuseIf(tricksProblem(game, round));
  const tricks = Object.fromEntries(game.players.map(({ id }) => [id, round.tricks[id] ?? 0]));
  return { ...round, state: 'finalized', tricks };
}

export const finalizeRound = (game) => settle(replaceRound(game, completedRoundOf(game)));

/** Each side's itemised score, were the open round finalized as it stands. */
export function previewRound(game) {
  const { bids, tricks } = openRoundOf(game);
  return itemiseRound({
    sides: sidesOf(game), bids, tricks, rules: game.rules, bags: game.bags,
  });
}
