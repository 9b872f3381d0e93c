/**
 * A stand-in for AsyncStorage: a Map that can fail, corrupt, stall or be killed.
 * Like Android, it writes a value over 2 MB but cannot read it back.
 */

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

export const WRITES = ['setItem', 'removeItem'];
export const READS = ['getItem', 'multiGet', 'getAllKeys'];

export default function memoryDevice(stored = {}) {
  const data = new Map(Object.entries(stored));
  const calls = [];
  const corruptOnce = new Set();
  let failure = { methods: [], times: 0 };

  const device = {
    data,
    calls,
    unreadableKeys: new Set(),
    /** In characters, as a browser counts them. */
    quota: Infinity,
    size: () => [...data].reduce((sum, [key, text]) => sum + key.length + text.length, 0),
    /** Runs before each call takes effect, and may delay it. */
    beforeCall: () => {},

    failNext(methods, times = 1) {
      failure = { methods, times };
    },
    corruptNextRead: (key) => corruptOnce.add(key),
    snapshot: () => Object.fromEntries(data),
    record: (key) => JSON.parse(data.get(key)),
    writtenKeys: () => calls.filter(({ method }) => WRITES.includes(method)).map(({ key }) => key),
    readKeys: () => calls.flatMap(({ method, key = [] }) => (READS.includes(method) ? key : [])),
  };

  function read(key) {
    const text = data.get(key) ?? null;
    if (device.unreadableKeys.has(key) || text?.length > ANDROID_READ_LIMIT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return corruptOnce.delete(key) ? '{"id":\u0000' : text;
  }

  const methods = {
    getItem: read,
    multiGet: (keys) => keys.map((key) => [key, read(key)]),
    getAllKeys: () => [...data.keys()].sort(),
    setItem: (key, text) => {
      const growth = text.length - (data.get(key)?.length ?? -key.length);
      if (device.quota < Infinity && device.size() + growth > device.quota)
        throw new Error('quota exceeded');
      data.set(key, text);
    },
    removeItem: (key) => {
      data.delete(key);
    },
  };

  Object.entries(methods).forEach(([method, run]) => {
    device[method] = async (key, text) => {
      calls.push({ method, key });
      await device.beforeCall();
      if (failure.times > 0 && failure.methods.includes(method)) {
        failure.times -= 1;
        throw new Error('database or disk is full');
      }
      return run(key, text);
    };
  });
  return device;
}
