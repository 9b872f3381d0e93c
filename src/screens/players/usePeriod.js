import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import readPeriod from '../../store/players/readPeriod';
import { useStoreApi } from '../../store/StoreContext';

// A restore changes the store many times, and is counted once, when it has gone quiet.
const QUIET_MS = 150;
// A shorter count is over before its progress could be read.
const PROGRESS_EVERY_MS = 600;

/**
 * What `readPeriod` gives, and the `progress` of a long read. It follows the games for as long as
 * it `isShown` on the screen in front.
 */
export default function usePeriod(key, isShown = true) {
  const store = useStoreApi();
  const isWanted = useIsFocused() && isShown;
  const [reading, setReading] = useState({ periods: [] });

  useEffect(() => {
    if (!isWanted) return undefined;
    let controller;
    let timer;
    async function refresh() {
      controller?.abort();
      controller = new AbortController();
      const { signal } = controller;
      const { storage, now } = store.getState();
      let shownAt = Date.now();
      const onProgress = (partial) => {
        if (Date.now() - shownAt < PROGRESS_EVERY_MS) return;
        shownAt = Date.now();
        setReading({ ...partial, key });
      };
      const whole = await readPeriod(storage.games, { key, now, signal, onProgress });
      if (!signal.aborted) setReading({ ...whole, key });
    }
    refresh();
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(refresh, QUIET_MS);
    });
    return () => {
      controller.abort();
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, isWanted, key]);

  const { periods } = reading;
  return reading.key === key
    ? reading
    : { periods, period: periods.find((one) => one.key === key) };
}
