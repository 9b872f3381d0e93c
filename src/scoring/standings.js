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

// What last followed each standing. Reusing it takes an eighth off scoring round 100.
const followers = new WeakMap();

function follow(before, inputs, work) {
  const known = followers.get(before);
  if (known?.inputs.every((input, at) => input === inputs[at])) return known.after;
  const after = work();
  followers.set(before, { inputs, after });
  return after;
}

function standingAfter(before, sides, results) {
  return {
    results,
    totals: bySide(sides, ({ id }) => before.totals[id] + results[id].delta),
    bags: bySide(sides, ({ id }) => results[id].bagsAfter),
    sets: bySide(sides, ({ id }) => before.sets[id] + Number(isSet(results[id]))),
  };
}

function nextStanding(before, { round, adjustment }, { sides, rules }) {
  const table = { sides, rules, bags: before.bags };
  const inputs = round
    ? [round.bids, round.tricks]
    : [adjustment.sideId, adjustment.points, adjustment.bags];
  return follow(before, inputs, () =>
    standingAfter(
      before,
      sides,
      round
        ? itemiseRound({ ...table, bids: round.bids, tricks: round.tricks })
        : itemiseAdjustment({ ...table, adjustment }),
    ),
  );
}

/**
 * `sheet` has an entry for each finalized `round` and each `adjustment`: its itemised `results`,
 * and the `totals` after it. `sets` counts the contracts that each side has missed.
 * No argument may be changed in place afterwards.
 */
export function replayRounds({ sides, rounds, adjustments = [], rules }) {
  const seating = sides.map(({ id, playerIds }) => [id, playerIds]).join();
  let standing = follow(rules, [seating], () => {
    const zero = bySide(sides, () => 0);
    return { totals: zero, bags: zero, sets: zero };
  });
  const sheet = inOrderOfPlay(rounds, adjustments).map((line) => {
    standing = nextStanding(standing, line, { sides, rules });
    return { ...line, results: standing.results, totals: standing.totals };
  });
  const { totals, bags, sets } = standing;
  return { sheet, totals, bags, sets };
}
