/**
 * How the sides stand against each other.
 */

import { PROGRESSIVE_ROUNDS } from '../../scoring';
import { hasTarget } from '../rules';
import { sidesOf } from '../seating';

export const pointsBehind = ({ totals }, sideId) =>
  Math.max(...Object.values(totals)) - totals[sideId];

/** How far the best total is above the next: 0 in a tie. */
export function leadMargin({ totals }) {
  const [best, next] = Object.values(totals).sort((a, b) => b - a);
  return best - next;
}

/** The number of the round after which the highest total wins, or 0 if there is none. */
export const lastRoundOf = (rules) => (hasTarget(rules) ? rules.roundLimit : PROGRESSIVE_ROUNDS);

export const isLastRound = ({ rules, rounds }) =>
  lastRoundOf(rules) > 0 && rounds.length >= lastRoundOf(rules);

/** Whether the lead will decide the game, and no longer who reaches the target. */
export const leadDecides = (game) =>
  !hasTarget(game.rules) ||
  isLastRound(game) ||
  Math.max(...Object.values(game.totals)) >= game.rules.targetScore;

/** A past game's sides, each with its `index`: the winners, then the others by their totals. */
export function finishingOrderOf(game) {
  const hasWon = ({ id }) => Number(game.winnerSideIds.includes(id));
  return sidesOf(game)
    .map((side, index) => ({ ...side, index }))
    .sort((a, b) => hasWon(b) - hasWon(a) || game.totals[b.id] - game.totals[a.id]);
}
