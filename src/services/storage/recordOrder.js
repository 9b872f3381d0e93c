/**
 * The order of a collection's ids: a pinned record first, then the latest. A listed id keeps its
 * place whatever its date, since the clock may have been wrong. Any other is loose until its date
 * has given it a place. Loose ids come last, and are left out of the stored list.
 */

const PINNED = Number.MAX_VALUE;

/** Where `rank` is out of order with the fewest of `ranks`, so that one wrong date moves nothing. */
function placeOf(rank, ranks) {
  let balance = 0;
  let best = { balance, place: 0 };
  ranks.forEach((other, at) => {
    // One that could not be read has no rank.
    if (other !== undefined) balance += other >= rank ? 1 : -1;
    if (balance >= best.balance) best = { balance, place: at + 1 };
  });
  return best.place;
}

export default function createRecordOrder({ isPinned, dateOf }) {
  const ranks = new Map();
  const loose = new Set();
  let listed = [];

  function remove(id) {
    listed = listed.filter((other) => other !== id);
    loose.delete(id);
  }

  return {
    remove,
    listed: () => listed,
    loose: () => [...loose],
    all: () => (loose.size > 0 ? [...listed, ...loose] : listed),
    isRanked: (id) => ranks.has(id),
    needsListedDates: () => [...loose].some((id) => ranks.get(id) < PINNED),

    /** Takes the stored list's order for the ids that are `present`. The rest are loose. */
    open(present, storedList) {
      present.forEach((id) => loose.add(id));
      listed = Array.isArray(storedList) ? storedList.filter((id) => loose.delete(id)) : [];
    },

    rank(record) {
      ranks.set(record.id, isPinned(record) ? PINNED : Date.parse(dateOf(record)));
    },

    addLoose(id) {
      loose.add(id);
    },

    moveToFront(id) {
      remove(id);
      listed = [id, ...listed];
    },

    /** Gives each loose id that has a rank its place among the listed. */
    placeLoose() {
      const listedRanks = listed.map((id) => ranks.get(id));
      const ahead = [...listed, null].map(() => []);
      const latestFirst = [...loose]
        .filter((id) => ranks.has(id))
        .sort((a, b) => ranks.get(b) - ranks.get(a));
      latestFirst.forEach((id) => {
        loose.delete(id);
        ahead[ranks.get(id) === PINNED ? 0 : placeOf(ranks.get(id), listedRanks)].push(id);
      });
      listed = ahead.flatMap((ids, place) => ids.concat(listed[place] ?? []));
    },
  };
}
