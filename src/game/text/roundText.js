/**
 * A round in words. Results are all worded from the engine's itemised lines.
 */

import {
  bidsOfSide, contractOf, isNil, isNilMade, TRICKS_PER_HAND,
} from '../../scoring';
import { bidOf, GAME_FULL } from '../entry';
import { openRoundOf } from '../progress';
import {
  biddingOrder, dealerOf, playerById, sidesOf,
} from '../seating';
import {
  bidText, countOf, deltaText, inlineName, joinParts, NIL_LABELS, NOT_ENTERED,
} from './words';

const nilOutcome = ({ kind, made }) => `${NIL_LABELS[kind]} ${made ? 'made' : 'failed'}`;

const linesOfType = (result, type) => result.lines.filter((line) => line.type === type);

export function lineText(players, line) {
  const player = () => inlineName(playerById({ players }, line.playerId).name);
  switch (line.type) {
    case 'contract':
      return line.made ? `Made ${line.contract}` : `Set: ${line.taken} of ${line.contract}`;
    case 'overtricks':
      return countOf(line.bags, 'overtrick');
    case 'nil':
      return `${player()}: ${nilOutcome(line)}`;
    case 'nilTricks':
      return `${countOf(line.bags, 'nil trick')} to bags`;
    default:
      return 'Bag penalty';
  }
}

export const bagsAddedText = ({ bagsAdded }) => (bagsAdded > 0 ? `+${countOf(bagsAdded, 'bag')}` : 'No bags');

export const penaltyText = ({ penalty }) => (penalty > 0 ? `Bag penalty ${deltaText(-penalty)}` : '');

/** A side's round in a few words, for the round table. */
export const resultSummary = (result) => joinParts([
  ...linesOfType(result, 'nil').map(nilOutcome),
  ...linesOfType(result, 'contract').map(({ made, contract, taken }) => (
    joinParts([!made && 'Set', `Bid\u00A0${contract}`, `took\u00A0${taken}`])
  )),
]);

/** Every side's delta, with the nils and penalties behind it. */
export function roundToastText(game, results) {
  const parts = sidesOf(game).map(({ id, name }) => {
    const result = results[id];
    const causes = [...linesOfType(result, 'nil').map(nilOutcome), penaltyText(result)].filter(Boolean);
    const why = causes.length > 0 ? ` (${causes.join(', ')})` : '';
    return `${inlineName(name)} ${deltaText(result.delta)}${why}`;
  });
  return parts.length > 2 ? joinParts(parts) : parts.join('\n');
}

/** A player's bid beside their tricks. `made` is set for a nil once its tricks are in. */
export function bidStatus(round, playerId) {
  const bid = bidOf(round, playerId);
  const taken = round.tricks[playerId];
  if (!isNil(bid) || taken === undefined) return { text: `Bid ${bidText(bid)}` };
  const made = isNilMade(taken);
  return { text: nilOutcome({ kind: bid.kind, made }), made };
}

export function contractText(side, round) {
  const bids = bidsOfSide(side, round.bids);
  const contract = bids.every(isNil) ? [] : [contractOf(bids)];
  return [...contract, ...bids.filter(isNil).map(bidText)].join(' + ') || NOT_ENTERED;
}

export const overbidText = (side, round) => (
  contractOf(bidsOfSide(side, round.bids)) > TRICKS_PER_HAND ? `More than ${TRICKS_PER_HAND} tricks` : ''
);

export const outOfHand = (count) => `${count} of ${TRICKS_PER_HAND}`;

function standingBidsText(game, round) {
  const dealer = dealerOf(game, round);
  return joinParts(biddingOrder(game, round).map((player) => (
    `${inlineName(player.name)}\u00A0${bidText(bidOf(round, player.id))}${player === dealer ? ' (dealer)' : ''}`
  )));
}

export function roundStatusText(game) {
  const round = openRoundOf(game);
  if (!round) return { heading: GAME_FULL, detail: 'End this game to start another.' };
  const bids = standingBidsText(game, round);
  if (round.state === 'bidsEntered') {
    return { heading: `Bids are in · ${outOfHand(contractOf(round.bids))}`, detail: bids };
  }
  return {
    heading: `${inlineName(dealerOf(game, round).name)} deals`,
    detail: round.bids.length > 0 ? bids : `${inlineName(biddingOrder(game, round)[0].name)} bids first`,
  };
}

export const playerRoundText = (round, { id, name }) => (
  `${inlineName(name)} bid ${bidText(bidOf(round, id))}, took ${round.tricks[id] ?? 0}`
);
