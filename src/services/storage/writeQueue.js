const RETRY_MS = 5000;

/**
 * Writes values to the device one at a time, in order, always in their newest state. What fails is
 * kept and tried again: at once, with every change, when a removal makes room, and on a timer.
 *
 * `onFailure({ recovered })` hears of a change that failed, and of how its first retry went.
 * `onUnsaved(boolean)` hears whether anything that failed is still waiting.
 */
export default function createWriteQueue(device, { onFailure, onUnsaved }) {
  const unsaved = new Map();
  let waiting = new Set();
  let draining = null;
  let retryTimer = null;

  const succeeds = (call) =>
    call.then(
      () => true,
      () => false,
    );
  const setItem = (key, value) => succeeds(device.setItem(key, JSON.stringify(value)));

  function forget(key) {
    unsaved.delete(key);
    waiting.delete(key);
  }

  async function send(key) {
    const entry = unsaved.get(key);
    const isRemoval = entry.value === undefined;
    entry.wasTried = true;
    waiting.delete(key);
    const saved = await (isRemoval ? succeeds(device.removeItem(key)) : setItem(key, entry.value));
    if (saved && unsaved.get(key) === entry) forget(key);
    if (saved && isRemoval) waiting = new Set(unsaved.keys());
    return saved;
  }

  async function drain() {
    while (waiting.size > 0) {
      const [key] = waiting;
      const { wasTried } = unsaved.get(key);
      const saved = await send(key);
      if (!saved && !wasTried && unsaved.has(key)) onFailure({ recovered: await send(key) });
    }
  }

  function flush() {
    clearTimeout(retryTimer);
    waiting = new Set(unsaved.keys());
    draining ??= drain().then(() => {
      draining = null;
      if (waiting.size > 0) return flush();
      if (unsaved.size > 0) retryTimer = setTimeout(flush, RETRY_MS);
      return onUnsaved(unsaved.size > 0);
    });
    return draining;
  }

  function enqueue(key, value) {
    unsaved.delete(key);
    unsaved.set(key, { value });
    flush();
  }

  return {
    write: enqueue,
    remove: (key) => enqueue(key, undefined),
    flush,

    /** One attempt, for what has a copy elsewhere. Resolves to whether it was saved. */
    async tryWrite(key, value) {
      const superseded = unsaved.get(key);
      const saved = await setItem(key, value);
      if (saved && unsaved.get(key) === superseded) forget(key);
      return saved;
    },
  };
}
