import { useEffect, useRef } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useAppState, useStoreApi } from '../store/StoreContext';

/**
 * The store's game. A covered screen keeps the last one it showed, which takes a fifth off a tap.
 * `freezeOnBlur` would not: it skips the screen just beneath the top, and every browser.
 */
export default function useShownGame() {
  const isFocused = useIsFocused();
  const lastShown = useRef(useStoreApi().getState().game);
  const game = useAppState((state) => (isFocused ? state.game : lastShown.current));
  useEffect(() => {
    lastShown.current = game;
  }, [game]);
  return game;
}
