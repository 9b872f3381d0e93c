/**
 * What the finalized rounds and the adjustments add up to, and the rules lock.
 */

import { isSet, itemiseAdjustment, itemiseRound } from './itemise';
import { bySide } from './sums';

export const isFinalized = (round) => round.state === 'finalized';

export const areRulesLocked = (rounds) => rounds.some(isFinalized);

function inOrderOfPlay(rounds, adjustments) {
  const madeAfter = (index) =>
    adjustments
      .filter(({ afterRound }) => afterRound === index)
      .map((adjustment) => ({ adjustment }));
  return [
    ...madeAfter(0),
    ...rounds.filter(isFinalized).flatMap((round) => [{ round }, ...madeAfter(round.index)]),
  ];
}

/** The `totals`, `bags` and `sets` that follow from one line's itemised `results`. */
export function standingAfter(before, sides, results) {
  return {
    totals: bySide(sides, ({ id }) => before.totals[id] + results[id].delta),
    bags: bySide(sides, ({ id }) => results[id].bagsAfter),
    sets: bySide(sides, ({ id }) => before.sets[id] + Number(isSet(results[id]))),
  };
}

/**
 * `sheet` has an entry for each finalized `round` and each `adjustment`: its itemised `results`,
 * and the standing after it. `sets` counts the contracts that each side has missed.
 */
export function replayRounds({ sides, rounds, adjustments = [], rules }) {
  const zero = bySide(sides, () => 0);
  let standing = { totals: zero, bags: zero, sets: zero };
  const sheet = inOrderOfPlay(rounds, adjustments).map(({ round, adjustment }) => {
    const { bids, tricks, renegedSideId } = round ?? {};
    const results = round
      ? itemiseRound({ sides, rules, bags: standing.bags, bids, tricks, renegedSideId })
      : itemiseAdjustment({ sides, rules, bags: standing.bags, adjustment });
    standing = standingAfter(standing, sides, results);
    return { round, adjustment, results, ...standing };
  });
  return { sheet, ...standing };
}
