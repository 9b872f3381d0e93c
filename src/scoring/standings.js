/**
 * What the finalized rounds add up to: totals, bags, winners and the rules lock.
 */

import { PROGRESSIVE_ROUNDS } from './constants';
import { bySide, itemiseRound } from './itemise';

export const isFinalized = (round) => round.state === 'finalized';

export const areRulesLocked = (rounds) => rounds.some(isFinalized);

/** `sheet` has an entry for each finalized round: its itemised results and the totals after it. */
export function replayRounds({ sides, rounds, rules }) {
  let totals = bySide(sides, () => 0);
  let bags = bySide(sides, () => 0);
  const sheet = rounds.filter(isFinalized).map((round) => {
    const results = itemiseRound({
      sides, bids: round.bids, tricks: round.tricks, rules, bags,
    });
    totals = bySide(sides, ({ id }) => totals[id] + results[id].delta);
    bags = bySide(sides, ({ id }) => results[id].bagsAfter);
    return { round, results, totals };
  });
  return { sheet, totals, bags };
}

/** The ids of the winning sides, or none while play goes on. */
export function findWinners({ totals, roundsPlayed, rules }) {
  const best = Math.max(...Object.values(totals));
  const leaders = Object.keys(totals).filter((id) => totals[id] === best);
  const isOver = rules.roundStyle === 'progressive'
    ? roundsPlayed >= PROGRESSIVE_ROUNDS
    : best >= rules.targetScore && leaders.length === 1;
  return isOver ? leaders : [];
}
