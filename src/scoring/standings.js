/**
 * What the finalized rounds and the adjustments add up to, and the rules lock.
 */

import { isSet, itemiseAdjustment, itemiseRound } from './itemise';
import { bySide } from './sums';

export const isFinalized = (round) => round.state === 'finalized';

export const areRulesLocked = (rounds) => rounds.some(isFinalized);

function inOrderOfPlay(rounds, adjustments) {
  const madeAfter = (index) => adjustments
    .filter(({ afterRound }) => afterRound === index)
    .map((adjustment) => ({ adjustment }));
  return [
    ...madeAfter(0),
    ...rounds.filter(isFinalized).flatMap((round) => [{ round }, ...madeAfter(round.index)]),
  ];
}

/**
 * `sheet` has an entry for each finalized `round` and each `adjustment`: its itemised `results`,
 * and the `totals` after it. `sets` counts the contracts that each side has missed.
 */
export function replayRounds({
  sides, rounds, adjustments = [], rules,
}) {
  let totals = bySide(sides, () => 0);
  let bags = totals;
  let sets = totals;
  const sheet = inOrderOfPlay(rounds, adjustments).map(({ round, adjustment }) => {
    const results = round
      ? itemiseRound({
        sides, bids: round.bids, tricks: round.tricks, rules, bags,
      })
      : itemiseAdjustment({
        sides, adjustment, rules, bags,
      });
    totals = bySide(sides, ({ id }) => totals[id] + results[id].delta);
    bags = bySide(sides, ({ id }) => results[id].bagsAfter);
    sets = bySide(sides, ({ id }) => sets[id] + Number(isSet(results[id])));
    return {
      round, adjustment, results, totals,
    };
  });
  return {
    sheet, totals, bags, sets,
  };
}
