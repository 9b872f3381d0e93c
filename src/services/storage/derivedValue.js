/**
 * A value worked out from stored records, and kept under a key of its own only to save time.
 * It may be missing, but it is never newer or older than the records that it was made from.
 */

import parseJson from '../../utils/parseJson';
import { readKeys } from './reading';

export default function createDerivedValue({ key, device, queue, hasUnsaved }) {
  let isRemoving = false;
  let edition = 0;

  return {
    /** Changes with each `discard`, so that work under way can tell that it is outdated. */
    edition: () => edition,

    /** Call it before queueing a change to a record, so that no kill falls between the two. */
    discard() {
      edition += 1;
      // Queueing it again would move it behind the change that it went before.
      if (isRemoving) return;
      isRemoving = true;
      queue().remove(key);
      queue()
        .flush()
        .then(() => {
          isRemoving = false;
        });
    },

    /** What an earlier launch kept, unless it has been discarded since. */
    read: async () => (edition === 0 ? parseJson((await readKeys(device, [key])).get(key)) : null),

    /** One try, once the records themselves are saved. Resolves to whether it was stored. */
    async keep(value) {
      const madeIn = edition;
      await queue().flush();
      return !hasUnsaved() && edition === madeIn && queue().tryWrite(key, value);
    },
  };
}
