/**
 * What the open round holds for one side: its `facts`, and a line of `text`. That opens with its
 * `delta` once its tricks are in.
 */

import { previewRound, stakeOf } from '../round/roundPreview';
import { isSideEntered, stepOf } from '../round/roundShape';
import { contractText } from './roundText';
import { countOf, joinParts, totalText } from '../words';

function bidStake(game, round, side) {
  const facts = joinParts([totalText(game.totals[side.id]), countOf(game.bags[side.id], 'bag')]);
  const stake = stakeOf(game, side);
  if (!stake) return { facts, text: 'No bid yet', isPending: true };
  const text = `${contractText(side, round)}: ${totalText(stake.total)} if made${stake.wins ? ', wins' : ''}`;
  return { facts, text, wins: stake.wins };
}

function trickStake(game, round, side) {
  const total = game.totals[side.id];
  if (!isSideEntered(side, round, 'tricks')) {
    const text = joinParts([`On ${totalText(total)}`, contractText(side, round)]);
    return { facts: countOf(game.bags[side.id], 'bag'), text, isPending: true };
  }
  const { delta, bagsAfter } = previewRound(game)[side.id];
  return { facts: countOf(bagsAfter, 'bag'), delta, text: ` to ${totalText(total + delta)}` };
}

export default function stakeText(game, round, side) {
  return (stepOf(round) === 'bids' ? bidStake : trickStake)(game, round, side);
}
