import { useEffect, useRef } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { gameById } from '../store/slices/gameSlice';
import { useAppState, useStoreApi } from '../store/StoreContext';

/**
 * The game of this id, or with none the store's. A covered screen keeps the last one it showed,
 * which takes a fifth off a tap. `freezeOnBlur` would not: it skips the screen just beneath the
 * top, and every browser.
 */
export default function useShownGame(gameId) {
  const pick = (state) => (gameId ? gameById(state, gameId) : state.currentOrLast);
  const isFocused = useIsFocused();
  const lastShown = useRef(pick(useStoreApi().getState()));
  const game = useAppState((state) => (isFocused ? pick(state) : lastShown.current));
  useEffect(() => {
    lastShown.current = game;
  }, [game]);
  return game;
}
