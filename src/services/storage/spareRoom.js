import { SPARE_ROOM_KEY } from './keys';

/**
 * Keeps `size` characters of storage free while other things fill it, by taking them up meanwhile.
 * `hold()` resolves to whether there was that much.
 */
export default function createSpareRoom(queue, size) {
  let holding = null;
  return {
    hold() {
      holding ??= queue.tryWrite(SPARE_ROOM_KEY, ' '.repeat(size));
      return holding;
    },

    async release() {
      if (await holding) queue.remove(SPARE_ROOM_KEY);
      holding = null;
      await queue.flush();
    },
  };
}
