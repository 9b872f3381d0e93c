/**
 * Records of one kind: each under `<name>/<id>`, with their ids, newest first, under `<name>`.
 * The keys are the truth. The list only gives the order, and can always be rebuilt.
 */

import { parseJson, readKeys } from './reading';

export const PAGE_SIZE = 12;

/**
 * `parse` gives a record, or undefined for a damaged one.
 * `rank` gives a number that is higher for records nearer the front of the list.
 */
export default function createCollection({
  name, device, queue, parse, rank,
}) {
  const prefix = `${name}/`;
  const loaded = new Map();
  const damaged = new Set();
  const unreadable = new Set();
  let ids = [];
  let isListStale = false;

  const isUnread = (id) => !loaded.has(id) && !damaged.has(id) && !unreadable.has(id);

  async function read(wanted) {
    const texts = await readKeys(device, wanted.map((id) => prefix + id));
    return wanted.flatMap((id) => {
      const record = parse(parseJson(texts.get(prefix + id)));
      if (record?.id === id) return [record];
      (texts.has(prefix + id) ? damaged : unreadable).add(id);
      return [];
    });
  }

  async function readInOrder(wanted) {
    const ranked = [];
    for (let start = 0; start < wanted.length; start += PAGE_SIZE) {
      const page = await read(wanted.slice(start, start + PAGE_SIZE));
      ranked.push(...page.map((record) => ({ id: record.id, rank: rank(record) })));
    }
    return ranked.sort((a, b) => b.rank - a.rank).map(({ id }) => id);
  }

  async function withUnlisted(listed, unlisted) {
    const front = await readInOrder([...unlisted, ...listed.slice(0, 1)]);
    const found = front.filter((id) => id !== listed[0]);
    if (found.length === 0) return listed;
    // A kill between a record and its list leaves only newer records unlisted.
    if (listed.length === 0 || front.at(-1) === listed[0]) return [...found, ...listed];
    const readable = await readInOrder([...found, ...listed]);
    return [...readable, ...listed.filter((id) => damaged.has(id) || unreadable.has(id))];
  }

  const writeList = () => queue.write(name, ids);

  return {
    /** Reconciles the stored list with the keys present. Writes nothing. */
    async open(allKeys, listText) {
      const present = new Set(
        allKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
      );
      const stored = parseJson(listText ?? '[]');
      // Deleting as we go drops duplicates, and leaves the unlisted ids behind.
      const listed = Array.isArray(stored) ? stored.filter((id) => present.delete(id)) : [];
      ids = present.size > 0 ? await withUnlisted(listed, [...present]) : listed;
      isListStale = JSON.stringify(ids) !== (listText ?? '[]');
    },

    repairList() {
      if (isListStale) writeList();
    },

    async readMore(count) {
      const wanted = ids.filter(isUnread).slice(0, count);
      if (wanted.length === 0) return;
      for (const record of await read(wanted)) loaded.set(record.id, record);
    },

    retryUnreadable: () => unreadable.clear(),

    skippedCount: () => damaged.size + unreadable.size,

    contents: () => ({
      items: ids.filter((id) => loaded.has(id)).map((id) => loaded.get(id)),
      hasMore: ids.some(isUnread),
      hasUnreadable: unreadable.size > 0,
    }),

    save(record) {
      const isNew = !loaded.has(record.id);
      loaded.set(record.id, record);
      queue.write(prefix + record.id, record);
      if (isNew) {
        ids = [record.id, ...ids];
        writeList();
      }
    },

    remove(id) {
      if (!loaded.delete(id)) return;
      ids = ids.filter((other) => other !== id);
      queue.remove(prefix + id);
      writeList();
    },
  };
}
