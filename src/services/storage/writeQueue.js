/**
 * Writes values to the device one at a time, in order, always in their newest state.
 * `onFailure({ recovered })` hears of each failed write and of how its one retry went.
 */
export default function createWriteQueue(device, onFailure) {
  const unsaved = new Map();
  let waiting = new Set();
  let draining = null;

  async function attempt(key) {
    const entry = unsaved.get(key);
    waiting.delete(key);
    try {
      if (entry.value === undefined) await device.removeItem(key);
      else await device.setItem(key, JSON.stringify(entry.value));
    } catch {
      return false;
    }
    if (unsaved.get(key) === entry) {
      unsaved.delete(key);
      waiting.delete(key);
    }
    return true;
  }

  async function drain() {
    while (waiting.size > 0) {
      const [key] = waiting;
      const saved = await attempt(key);
      if (!saved) {
        const recovered = await attempt(key);
        onFailure({ recovered });
      }
    }
    draining = null;
  }

  function enqueue(key, value) {
    unsaved.delete(key);
    unsaved.set(key, { value });
    // Every change also gives earlier failures another chance.
    waiting = new Set(unsaved.keys());
    draining ??= drain();
  }

  return {
    write: enqueue,
    remove: (key) => enqueue(key, undefined),
  };
}
