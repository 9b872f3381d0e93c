/**
 * The spec's scoring, done as a player would on paper: one trick and one bag at a time.
 * It shares no code with the engine, and gives tests their expected scores.
 */
export default function paperSheet({ sideCount, rules, hands }) {
  const totals = Array(sideCount).fill(0);
  const bags = Array(sideCount).fill(0);

  function addBag(side) {
    bags[side] += 1;
    if (rules.bagPenaltyOn && bags[side] === rules.bagLimit) {
      bags[side] = 0;
      totals[side] -= rules.bagPenaltyPoints;
    }
  }

  function scoreSide(side, bids, tricks) {
    let owed = 0;
    let won = 0;
    for (let seat = side; seat < bids.length; seat += sideCount) {
      if (typeof bids[seat] === 'number') {
        owed += bids[seat];
        won += tricks[seat];
      } else {
        totals[side] += rules[`${bids[seat]}Value`] * (tricks[seat] > 0 ? -1 : 1);
        for (let trick = 0; trick < tricks[seat]; trick += 1) addBag(side);
      }
    }
    totals[side] += owed * (won < owed ? -10 : 10);
    for (let trick = owed; trick < won; trick += 1) {
      totals[side] += 1;
      addBag(side);
    }
  }

  hands.forEach(([bids, tricks]) => totals.forEach((_, side) => scoreSide(side, bids, tricks)));
  return { totals, bags };
}
