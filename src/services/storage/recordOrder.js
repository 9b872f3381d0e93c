// A pinned record outranks the rest even if the clock was set back before it was made.
const PINNED_HEAD_START = 1e15;

/**
 * The order of a collection's ids: a pinned record first, then the newest. An id is loose until
 * its date has given it a place. Loose ids come last, and are left out of the stored list.
 */
export default function createRecordOrder(isPinned) {
  const ranks = new Map();
  const loose = new Set();
  let listed = [];

  const byRank = (a, b) => ranks.get(b) - ranks.get(a);

  function takeRankedLoose() {
    const ids = [...loose].filter((id) => ranks.has(id)).reverse();
    ids.forEach((id) => loose.delete(id));
    return ids.sort(byRank);
  }

  return {
    listed: () => listed,
    loose: () => [...loose],
    all: () => (loose.size > 0 ? [...listed, ...loose] : listed),
    isRanked: (id) => ranks.has(id),

    /** Takes the stored list's order for the ids that are `present`. The rest are loose. */
    open(present, storedList) {
      present.forEach((id) => loose.add(id));
      listed = Array.isArray(storedList) ? storedList.filter((id) => loose.delete(id)) : [];
    },

    rank(record) {
      const headStart = isPinned(record) ? PINNED_HEAD_START : 0;
      ranks.set(record.id, Date.parse(record.createdAt) + headStart);
    },

    add(id) {
      loose.add(id);
    },

    remove(id) {
      listed = listed.filter((other) => other !== id);
      loose.delete(id);
    },

    moveToFront(id) {
      this.remove(id);
      listed = [id, ...listed];
    },

    /**
     * Puts the ranked loose ids just ahead of `frontId`, unless one may be older than it. Only a
     * pinned one passes the unread ids before that, since one of those may be pinned itself.
     */
    placeAhead(frontId) {
      const mayBeOlder = (id) => ranks.has(id) && !(ranks.get(id) >= ranks.get(frontId));
      if (frontId && [...loose].some(mayBeOlder)) return false;
      const placed = takeRankedLoose();
      const front = frontId ? listed.indexOf(frontId) : listed.length;
      const at = ranks.get(placed[0]) >= PINNED_HEAD_START ? 0 : front;
      listed = [...listed.slice(0, at), ...placed, ...listed.slice(at)];
      return true;
    },

    /** Sorts all ranked ids. One that could not be read has no rank, and keeps its position. */
    sort() {
      const slots = [...listed, ...takeRankedLoose()];
      const sorted = slots
        .filter((id) => ranks.has(id))
        .sort(byRank)
        .reverse();
      listed = slots.map((id) => (ranks.has(id) ? sorted.pop() : id));
    },
  };
}
