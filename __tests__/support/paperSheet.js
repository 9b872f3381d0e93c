/**
 * The rules, scored as a player would on paper: one trick and one bag at a time. It shares no code
 * with the engine, and gives tests their expected scores. `hands` is written as for `play`.
 */
export function keepSheet({ sideCount, rules, hands }) {
  const totals = Array(sideCount).fill(0);
  const bags = Array(sideCount).fill(0);
  const sets = Array(sideCount).fill(0);
  const bagsTaken = Array(sideCount).fill(0);
  const repeat = (count, action) => Array.from({ length: Math.max(0, count) }).forEach(action);

  function addBag(side) {
    bags[side] += 1;
    bagsTaken[side] += 1;
    if (rules.bagPenaltyOn && bags[side] === rules.bagLimit) {
      bags[side] = 0;
      totals[side] -= rules.bagPenaltyPoints;
    }
  }

  function addOvertrick(side) {
    if (rules.overtricksScore) totals[side] += 1;
    addBag(side);
  }

  function scoreSide(side, bids, tricks) {
    let won = tricks.reduce((sum, count) => sum + count, 0);
    if (bids.length === 0) {
      totals[side] += 10 * won;
      return;
    }
    let owed = 0;
    let isBlind = false;
    bids.forEach((bid, row) => {
      if (bid === 'nil' || bid === 'blindNil') {
        totals[side] += rules[`${bid}Value`] * (tricks[row] > 0 ? -1 : 1);
        repeat(tricks[row], () => {
          if (rules.failedNilTricks !== 'help') won -= 1;
          if (rules.failedNilTricks === 'bags') addBag(side);
          if (rules.failedNilTricks === 'points') addOvertrick(side);
        });
      } else {
        isBlind = typeof bid === 'string';
        owed += isBlind ? Number(bid.slice('blind '.length)) : bid;
      }
    });
    const doublings = [isBlind ? rules.blindBid : 'off', owed >= 10 ? rules.tenBid : 'off'];
    if (won >= owed) {
      totals[side] += owed * (doublings.some((when) => when !== 'off') ? 20 : 10);
    } else {
      totals[side] -= owed * (doublings.includes('both') ? 20 : 10);
      sets[side] += 1;
    }
    repeat(won - owed, () => addOvertrick(side));
  }

  function adjust({ side, points = 0, bags: change = 0 }) {
    totals[side] += points;
    repeat(change, () => addBag(side));
    repeat(-change, () => {
      if (bags[side] > 0) bags[side] -= 1;
    });
  }

  for (const line of hands) {
    const ofSide = (side) =>
      line.map((values) => values.filter((_, row) => row % sideCount === side));
    if (Array.isArray(line)) totals.forEach((_, side) => scoreSide(side, ...ofSide(side)));
    else adjust(line);
  }
  return { totals, bags, sets, bagsTaken };
}

export default function paperSheet(table) {
  const { totals, bags } = keepSheet(table);
  return { totals, bags };
}

/** The winning sides' numbers, or none while play goes on. */
export function paperWinners(table) {
  const { rules, hands } = table;
  const { totals, sets } = keepSheet(table);
  const sides = [...totals.keys()];
  const out = sides.filter(
    (side) =>
      (rules.losingScore !== null && totals[side] <= rules.losingScore) ||
      (rules.setLimit > 0 && sets[side] >= rules.setLimit),
  );
  const running = out.length === sides.length ? sides : sides.filter((side) => !out.includes(side));
  const top = running.filter((side) => running.every((other) => totals[other] <= totals[side]));
  if (out.length > 0) return top;
  if (rules.roundStyle === 'progressive')
    return hands.filter(Array.isArray).length === 13 ? top : [];
  return top.length === 1 && totals[top[0]] >= rules.targetScore ? top : [];
}
