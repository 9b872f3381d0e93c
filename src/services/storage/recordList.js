/**
 * A collection's list of `{ id, time, mark }`, latest first, stored as `[id, time, mark]`.
 * A record that is PINNED leads it. That time is stored as null.
 */

export const PINNED = Infinity;
const UNKNOWN = -Infinity;

const latestFirst = (a, b) => Number(a.time < b.time) - Number(a.time > b.time);

function entryOf(stored, place) {
  // Up to format 3 it held ids alone, and only the first could be pinned.
  const [id, time, mark] = Array.isArray(stored) ? stored : [stored, place === 0 ? null : NaN];
  if (time === null) return { id, time: PINNED };
  return Number.isFinite(time) ? { id, time, mark } : { id, time: UNKNOWN };
}

/** Has an entry for each of the `presentIds`, whatever the `stored` list holds. */
export default function createRecordList(presentIds, stored) {
  const unlisted = new Set(presentIds);
  const known = (Array.isArray(stored) ? stored : [])
    .map(entryOf)
    .filter(({ id }) => unlisted.delete(id));
  const unknown = [...unlisted].map((id) => ({ id, time: UNKNOWN }));
  // Equal times keep the order of this map.
  let byId = new Map([...known, ...unknown].map((entry) => [entry.id, entry]));
  let sorted;

  function entries() {
    sorted ??= [...byId.values()].sort(latestFirst);
    return sorted;
  }

  return {
    entries,
    get: (id) => byId.get(id),
    holds: (id, { time, mark }) => byId.get(id)?.time === time && byId.get(id).mark === mark,

    set(id, listing, { isLatest } = {}) {
      if (isLatest) byId = new Map([[id], ...byId]);
      byId.set(id, { id, ...listing });
      sorted = undefined;
    },

    delete(id) {
      byId.delete(id);
      sorted = undefined;
    },

    toStored: () =>
      entries()
        .filter(({ time }) => time !== UNKNOWN)
        .map(({ id, time, mark }) => (mark ? [id, time, mark] : [id, time])),
  };
}
