/**
 * Records of one kind: each under `<name>/<id>`, with their ids, newest first, under `<name>`.
 * The keys are the truth. The list only gives the order, and can always be rebuilt.
 */

import createPacer from '../../utils/createPacer';
import parseJson from '../../utils/parseJson';
import { readKeys } from './reading';
import createRecordOrder from './recordOrder';

export const PAGE_SIZE = 12;

async function* inPages(ids, readPage) {
  const pause = createPacer();
  for (let start = 0; start < ids.length; start += PAGE_SIZE) {
    yield await readPage(ids.slice(start, start + PAGE_SIZE));
    await pause();
  }
}

/**
 * `parse` gives a record, or undefined for a damaged one. A record that `isPinned` leads the list,
 * and one from elsewhere is placed by its `dateOf`.
 * `onChange` is called whenever `contents()` may have changed. `summarise` gives the little
 * that is worth keeping in memory of a record that is not shown.
 */
export default function createCollection({
  name,
  device,
  queue,
  parse,
  dateOf,
  summarise,
  isPinned = () => false,
  onChange,
}) {
  const prefix = `${name}/`;
  const order = createRecordOrder({ isPinned, dateOf });
  const loaded = new Map();
  const summaries = new Map();
  const damaged = new Set();
  const unreadable = new Set();
  let present = new Set();
  let storedListText;

  const isSkipped = (id) => damaged.has(id) || unreadable.has(id);
  const isUnread = (id) => !loaded.has(id) && !isSkipped(id);

  async function read(ids) {
    const wanted = ids.filter(isUnread);
    const keys = wanted.map((id) => prefix + id);
    const texts = keys.length > 0 ? await readKeys(device, keys) : null;
    return ids
      .filter((id) => present.has(id) && !isSkipped(id))
      .flatMap((id) => {
        const record = loaded.get(id) ?? parse(parseJson(texts?.get(prefix + id)));
        if (record?.id === id) {
          order.rank(record);
          return record;
        }
        // One that was loaded may have been replaced meanwhile.
        if (wanted.includes(id)) (texts.has(prefix + id) ? damaged : unreadable).add(id);
        onChange();
        return [];
      });
  }

  /** Yields the readable records among `ids`, a page at a time, and keeps none of them. */
  const scan = (ids = order.all()) => inPages(ids, read);

  async function summariesOf(ids) {
    for (const record of await read(ids.filter((id) => !summaries.has(id)))) {
      if (!summaries.has(record.id)) summaries.set(record.id, summarise(record));
    }
    return ids.flatMap((id) => (isSkipped(id) ? [] : (summaries.get(id) ?? [])));
  }

  async function learnDates(ids) {
    const pages = scan(ids.filter((id) => !order.isRanked(id)));
    while (!(await pages.next()).done);
  }

  async function placeLoose() {
    if (order.loose().length === 0) return;
    await learnDates(order.loose());
    if (order.needsListedDates()) await learnDates(order.listed());
    order.placeLoose();
  }

  function writeList() {
    const text = JSON.stringify(order.listed());
    if (text !== storedListText) queue.write(name, order.listed());
    storedListText = text;
  }

  /** Reads on, past any that are skipped, until the first `count` records are loaded. */
  async function readFirst(count) {
    const readable = () => order.all().filter((id) => !isSkipped(id));
    const wanted = () => readable().slice(0, count).filter(isUnread);
    for (let ids = wanted(); ids.length > 0; ids = wanted()) {
      for (const record of await read(ids)) loaded.set(record.id, loaded.get(record.id) ?? record);
    }
    onChange();
  }

  function contents() {
    const ids = order.all();
    const firstUnread = ids.findIndex(isUnread);
    const readIds = firstUnread < 0 ? ids : ids.slice(0, firstUnread);
    return {
      items: readIds.flatMap((id) => loaded.get(id) ?? []),
      hasMore: firstUnread >= 0,
      damagedCount: damaged.size,
      unreadableCount: unreadable.size,
    };
  }

  async function tidy() {
    const shown = loaded.size;
    await placeLoose();
    writeList();
    await readFirst(Math.max(1, shown));
  }

  async function readAgain(skipped) {
    const ids = [...skipped];
    skipped.clear();
    for await (const page of scan(ids)) page.forEach((record) => loaded.set(record.id, record));
    await tidy();
  }

  function forget(id) {
    [present, loaded, summaries, damaged].forEach((ids) => ids.delete(id));
    order.remove(id);
  }

  function drop(id) {
    forget(id);
    queue.remove(prefix + id);
  }

  return {
    contents,
    read,
    scan,
    summariesOf,
    scanSummaries: (ids = order.all()) => inPages(ids, summariesOf),
    readFirst,
    writeList,
    ids: order.all,

    /** The dates of these records, as stored and unchecked, which costs next to nothing. */
    async peekDates(ids) {
      const texts = await readKeys(
        device,
        ids.map((id) => prefix + id),
      );
      return ids
        .map((id) => Date.parse(dateOf(loaded.get(id) ?? parseJson(texts.get(prefix + id)) ?? {})))
        .filter(Number.isFinite);
    },

    /** Reconciles the stored list with the keys present. Writes nothing. */
    async open(allKeys, listText) {
      present = new Set(
        allKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
      );
      storedListText = listText ?? '[]';
      order.open(present, parseJson(storedListText));
      await placeLoose();
    },

    retryUnreadable: () => readAgain(unreadable),

    save(record) {
      const { id } = record;
      const isNew = !present.has(id);
      present.add(id);
      loaded.set(id, record);
      summaries.delete(id);
      order.rank(record);
      // The list goes first: a launch looks for a pinned record only at its front.
      if (isNew || (isPinned(record) && order.listed()[0] !== id)) {
        order.moveToFront(id);
        writeList();
      }
      queue.write(prefix + id, record);
      onChange();
    },

    /**
     * Stores a change to a record without loading it, and resolves to whether there was room.
     * Call `tidy` after the last one.
     */
    async rewrite(record) {
      if (!(await queue.tryWrite(prefix + record.id, record))) return false;
      summaries.set(record.id, summarise(record));
      if (loaded.has(record.id)) loaded.set(record.id, record);
      return true;
    },

    /**
     * As `rewrite`, for a record from elsewhere, which takes the place that its date gives it.
     * The stored list lets go of it first, so that a kill cannot leave it in another's place.
     */
    async adopt(record) {
      const { id } = record;
      const replaces = present.has(id);
      if (replaces) {
        storedListText = undefined;
        const others = order.listed().filter((other) => other !== id);
        if (!(await queue.tryWrite(name, others))) return false;
      }
      if (!(await queue.tryWrite(prefix + id, record))) return false;
      if (replaces) {
        forget(id);
        summaries.set(id, summarise(record));
      }
      present.add(id);
      order.rank(record);
      order.addLoose(id);
      return true;
    },

    /**
     * Whether this id is free to use: nothing has it, or what has it is damaged on a second read
     * too. `isWorthKeeping` may speak for a stored value that `parse` refuses.
     */
    async isVacant(id, isWorthKeeping) {
      if (!present.has(id)) return true;
      await read([id]);
      if (!damaged.has(id)) return false;
      const texts = await readKeys(device, [prefix + id]);
      const stored = parseJson(texts.get(prefix + id));
      return texts.size > 0 && parse(stored)?.id !== id && !isWorthKeeping(stored);
    },

    tidy,

    remove(id) {
      drop(id);
      writeList();
      onChange();
    },

    /** Each is read once more first, in case it was only misread. */
    async removeDamaged() {
      const doomed = [...damaged];
      await readAgain(damaged);
      doomed.filter((id) => damaged.has(id)).forEach(drop);
      writeList();
      onChange();
    },
  };
}
