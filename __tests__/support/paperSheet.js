/**
 * The rules, scored as a player would on paper: one trick and one bag at a time. It shares no code
 * with the engine, and gives tests their expected scores. `hands` is written as for `play`.
 */
export function keepSheet({ sideCount, rules, hands }) {
  const totals = Array(sideCount).fill(0);
  const bags = Array(sideCount).fill(0);
  const sets = Array(sideCount).fill(0);
  const bagsTaken = Array(sideCount).fill(0);
  const misses = Array(sideCount).fill(0);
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

  const isNil = (bid) => bid === 'nil' || bid === 'blindNil';

  /** The tricks that a side stacks toward its contract. */
  const pileOf = (bids, tricks) =>
    tricks.reduce(
      (sum, count, row) => sum + (isNil(bids[row]) && rules.failedNilTricks !== 'help' ? 0 : count),
      0,
    );

  /** `handedOver` is what the side that reneged has to give up. */
  function scoreSide(side, [bids, tricks], reneger, handedOver) {
    let won = pileOf(bids, tricks);
    if (bids.length === 0) {
      totals[side] += 10 * won;
      return;
    }
    const isForfeit = side === reneger && rules.renege === 'set';
    let owed = 0;
    let isBlind = false;
    bids.forEach((bid, row) => {
      if (isNil(bid)) {
        const fails = tricks[row] > 0 || isForfeit;
        totals[side] += rules[`${bid}Value`] * (fails ? -1 : 1);
        misses[side] += Number(fails);
        repeat(tricks[row], () => {
          if (rules.failedNilTricks === 'bags') addBag(side);
          if (rules.failedNilTricks === 'points') addOvertrick(side);
        });
      } else {
        isBlind = typeof bid === 'string';
        owed += isBlind ? Number(bid.slice('blind '.length)) : bid;
      }
    });
    repeat(handedOver, () => {
      if (side === reneger) won -= 1;
      else if (rules.renege === 'tricks' && sideCount === 2 && won < owed) won += 1;
    });
    const isMade = won >= owed && !isForfeit;
    const counts = (when) => (isMade ? when !== 'off' : when === 'both');
    let worth = owed * (isBlind && counts(rules.blindBid) ? 20 : 10);
    if (owed >= 10 && counts(rules.tenBid)) worth = rules.tenBidPoints || owed * 20;
    if (isMade) {
      totals[side] += worth;
      repeat(won - owed, () => addOvertrick(side));
    } else if (!bids.every(isNil)) {
      if (rules.setCosts !== 'nothing') totals[side] -= worth;
      sets[side] += 1;
      misses[side] += 1;
    }
  }

  function scoreHand([bids, tricks, reneger]) {
    const ofSide = (side) =>
      [bids, tricks].map((values) => values.filter((_, row) => row % sideCount === side));
    const costsTricks = ['lose', 'tricks'].includes(rules.renege);
    const handedOver = costsTricks ? Math.min(3, pileOf(...ofSide(reneger))) : 0;
    totals.forEach((_, side) => scoreSide(side, ofSide(side), reneger, handedOver));
  }

  function adjust({ side, points = 0, bags: change = 0 }) {
    totals[side] += points;
    repeat(change, () => addBag(side));
    repeat(-change, () => {
      if (bags[side] > 0) bags[side] -= 1;
    });
  }

  hands.forEach((line) => (Array.isArray(line) ? scoreHand(line) : adjust(line)));
  return { totals, bags, sets, bagsTaken, misses };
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
  const played = hands.filter(Array.isArray).length;
  if (rules.roundStyle === 'progressive') return played === 13 ? top : [];
  const isTimeUp = rules.roundLimit > 0 && played >= rules.roundLimit;
  return top.length === 1 && (isTimeUp || totals[top[0]] >= rules.targetScore) ? top : [];
}
