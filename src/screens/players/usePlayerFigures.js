import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import createPlayerFiguresStore from '../../store/players/createPlayerFiguresStore';
import { useStoreApi } from '../../store/StoreContext';

// A restore changes the store many times, and is counted once, when it has gone quiet.
const QUIET_MS = 150;

// A count outlives its screen, so that Players opens again without reading anything.
const counts = new WeakMap();

function countFor(store) {
  if (!counts.has(store)) counts.set(store, createPlayerFiguresStore(store));
  return counts.get(store);
}

/** Players' figures, which follow the games for as long as the screen is in front. */
export default function usePlayerFigures() {
  const store = useStoreApi();
  const isFocused = useIsFocused();
  const { figures, update } = countFor(store);

  useEffect(() => {
    if (!isFocused) return undefined;
    let isWanted = true;
    let timer;
    const refresh = () => update(() => isWanted);
    refresh();
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(refresh, QUIET_MS);
    });
    return () => {
      isWanted = false;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, isFocused, update]);

  return useStore(figures);
}
