/**
 * What the open round holds for one side: `lead`, which may be cut short, and then `rest`.
 */

import { bidsOfSide } from '../../scoring';
import { isSideEntered, stepOf } from '../round/roundShape';
import { totalIfMade, winsIfMade } from '../round/stakes';
import { playerById } from '../seating';
import { bidText, countOf, deltaText, inlineName, totalText } from '../words';
import { contractText } from './roundText';

export const standingText = ({ totals, bags }, { id }) =>
  `${totalText(totals[id])}, ${countOf(bags[id], 'bag')}`;

function bidStake(game, round, side) {
  const [bid] = bidsOfSide(side, round.bids);
  if (!bid) return { lead: 'No bid yet' };
  if (!isSideEntered(side, round, 'bids')) {
    return { lead: inlineName(playerById(game, bid.playerId).name), rest: ` bid ${bidText(bid)}` };
  }
  const prize = winsIfMade(game, side) ? 'wins' : totalText(totalIfMade(game, side));
  return { lead: contractText(side, round), rest: `: ${prize} if made` };
}

/** There are `results` once the hand adds up. */
export function stakeText({ game, round, results }, side) {
  if (stepOf(round) === 'bids') return bidStake(game, round, side);
  if (!results) return { lead: contractText(side, round) || 'No bid this round' };
  const { delta } = results[side.id];
  return {
    delta,
    lead: deltaText(delta),
    rest: ` makes ${totalText(game.totals[side.id] + delta)}`,
  };
}
