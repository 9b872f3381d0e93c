/**
 * Records of one kind: each under `<name>/<id>`, with their list under `<name>`.
 * The records are the truth. Reading one corrects its entry, so the list can always be rebuilt.
 */

import createPacer from '../../utils/createPacer';
import parseJson from '../../utils/parseJson';
import { readKeys } from './reading';
import createRecordList, { PINNED } from './recordList';

export const PAGE_SIZE = 12;

async function* inPages(ids, readPage) {
  const pause = createPacer();
  for (let start = 0; start < ids.length; start += PAGE_SIZE) {
    await pause();
    yield await readPage(ids.slice(start, start + PAGE_SIZE));
  }
}

const idsOf = (entries) => entries.map(({ id }) => id);

/**
 * Reads each record that the list does not date, and writes nothing.
 * `parse` gives a record, or undefined for a damaged one. `listingOf` gives its `time` and `mark`,
 * and `summarise` the little that is kept in memory while it is not shown. The first record whose
 * entry `canLead` is kept loaded. `onChange` is called whenever `contents()` may have changed.
 */
export default async function openCollection(
  { name, device, queue, allKeys, listText, onChange },
  { parse, listingOf, summarise, canLead = () => false },
) {
  const prefix = `${name}/`;
  const list = createRecordList(
    allKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
    parseJson(listText),
  );
  const loaded = new Map();
  const summaries = new Map();
  const damaged = new Set();
  const unreadable = new Set();
  let written = { text: listText ?? '[]' };

  const allIds = () => idsOf(list.entries());
  const isSkipped = (id) => damaged.has(id) || unreadable.has(id);
  const isUnread = (id) => Boolean(list.get(id)) && !loaded.has(id) && !isSkipped(id);
  const pinnedAmong = (...sets) =>
    sets.flatMap((ids) => [...ids]).filter((id) => list.get(id).time === PINNED);
  const leadId = () => list.entries().find((one) => !isSkipped(one.id) && canLead(one))?.id;

  function relist(record, how) {
    const listing = listingOf(record);
    const isStale = !list.holds(record.id, listing);
    if (isStale) list.set(record.id, listing, how);
    if (listing.time === PINNED) loaded.set(record.id, record);
    return isStale;
  }

  async function read(ids) {
    const wanted = ids.filter(isUnread);
    const keys = wanted.map((id) => prefix + id);
    const texts = keys.length > 0 ? await readKeys(device, keys) : null;
    let isChanged = false;
    const records = ids
      .filter((id) => list.get(id) && !isSkipped(id))
      .flatMap((id) => {
        const record = loaded.get(id) ?? parse(parseJson(texts?.get(prefix + id)));
        const isSound = record?.id === id;
        // One that was loaded may have been replaced meanwhile.
        if (!isSound && wanted.includes(id))
          (texts.has(prefix + id) ? damaged : unreadable).add(id);
        if (!isSound || relist(record)) isChanged = true;
        return isSound ? record : [];
      });
    if (isChanged) onChange();
    return records;
  }

  async function load(ids) {
    for await (const page of inPages(ids, read))
      page.forEach((record) => loaded.set(record.id, loaded.get(record.id) ?? record));
  }

  async function summariesOf(ids) {
    for (const record of await read(ids.filter((id) => !summaries.has(id))))
      summaries.set(record.id, summarise(loaded.get(record.id) ?? record));
    return ids.flatMap((id) => (isSkipped(id) ? [] : (summaries.get(id) ?? [])));
  }

  function writeList() {
    if (written.entries === list.entries()) return;
    const stored = list.toStored();
    const text = JSON.stringify(stored);
    if (text !== written.text) queue.write(name, stored);
    written = { entries: list.entries(), text };
  }

  /** Reads on, past any that are skipped, until the lead and the first `count` are loaded. */
  async function readFirst(count) {
    const readable = () => allIds().filter((id) => !isSkipped(id));
    const wanted = () => [...new Set([leadId(), ...readable().slice(0, count)])].filter(isUnread);
    for (let ids = wanted(); ids.length > 0; ids = wanted()) await load(ids);
    onChange();
  }

  function contents() {
    const entries = list.entries();
    const firstUnread = entries.findIndex(({ id }) => isUnread(id));
    const shown = firstUnread < 0 ? entries : entries.slice(0, firstUnread);
    return {
      items: shown.flatMap(({ id }) => loaded.get(id) ?? []),
      hasMore: firstUnread >= 0,
      damagedCount: damaged.size,
      unreadableCount: unreadable.size,
    };
  }

  function writeListAndReload() {
    writeList();
    return readFirst(loaded.size);
  }

  async function retrySkipped() {
    const ids = [...damaged, ...unreadable];
    if (ids.length === 0) return;
    [damaged, unreadable].forEach((some) => some.clear());
    await load(ids);
    await writeListAndReload();
  }

  function remove(...ids) {
    ids.forEach((id) => {
      [list, loaded, summaries, damaged, unreadable].forEach((some) => some.delete(id));
      queue.remove(prefix + id);
    });
    onChange();
    return writeListAndReload();
  }

  const undated = inPages(idsOf(list.entries().filter(({ time }) => !Number.isFinite(time))), read);
  while (!(await undated.next()).done);

  return {
    contents,
    entries: list.entries,
    ids: allIds,
    get: (id) => loaded.get(id),
    leadId,
    isPinnedUnreadable: () => pinnedAmong(unreadable).length > 0,
    read,
    /** Yields the readable records among `ids`, a page at a time, and keeps none of them. */
    scan: (ids = allIds()) => inPages(ids, read),
    summariesOf,
    scanSummaries: (ids = allIds()) => inPages(ids, summariesOf),
    readFirst,
    writeList,
    writeListAndReload,
    remove,
    retrySkipped,

    save(record) {
      const [before, { time, mark }] = [list.get(record.id), listingOf(record)];
      // One that cannot be opened has been overtaken, and need not hold up another launch.
      if (time === PINNED)
        pinnedAmong(damaged, unreadable).forEach((id) => list.set(id, { time: Date.now() }));
      loaded.set(record.id, record);
      summaries.delete(record.id);
      relist(record, { isLatest: before?.time !== time });
      // A kill between the two writes must leave an entry that gets its record read.
      if (time === PINNED || (before?.time !== PINNED && !mark)) writeList();
      queue.write(prefix + record.id, record);
      writeList();
      onChange();
    },

    /**
     * Stores one of many records without loading it, and resolves to whether there was room. Call
     * `writeListAndReload` after the last. Until then, the stored list lacks those that moved.
     */
    async put(record, summariseAgain = summarise) {
      const { id } = record;
      if (list.get(id) && !list.holds(id, listingOf(record))) {
        written = {};
        const others = list.toStored().filter(([other]) => other !== id);
        if (!(await queue.tryWrite(name, others))) return false;
      }
      if (!(await queue.tryWrite(prefix + id, record))) return false;
      damaged.delete(id);
      if (summaries.has(id)) summaries.set(id, summariseAgain(record, summaries.get(id)));
      if (loaded.has(id)) loaded.set(id, record);
      relist(record);
      return true;
    },

    /**
     * Whether this id is free to use: nothing has it, or what has it was found damaged, and is on a
     * second read too. `isWorthKeeping` may speak for a stored value that `parse` refuses.
     */
    async isVacant(id, isWorthKeeping) {
      if (!list.get(id)) return true;
      if (!damaged.has(id)) return false;
      const texts = await readKeys(device, [prefix + id]);
      const stored = parseJson(texts.get(prefix + id));
      return texts.size > 0 && parse(stored)?.id !== id && !isWorthKeeping(stored);
    },

    /** Each is read once more first, in case it was only misread. */
    async removeDamaged() {
      const doomed = [...damaged];
      await retrySkipped();
      await remove(...doomed.filter((id) => damaged.has(id)));
    },
  };
}
