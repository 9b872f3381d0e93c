/**
 * AsyncStorage's native module. Like the real one, it answers later, and in order.
 */

import { after } from './clock';

export default function storageModule(stored) {
  const answer = (done, work) => after(0, () => done(null, work()));
  return {
    getAllKeys: (done) => answer(done, () => [...stored.keys()]),
    multiGet: (keys, done) => answer(done, () => keys.map((key) => [key, stored.get(key) ?? null])),
    multiSet: (pairs, done) => answer(done, () => pairs.forEach((pair) => stored.set(...pair))),
    multiRemove: (keys, done) => answer(done, () => keys.forEach((key) => stored.delete(key))),
  };
}
