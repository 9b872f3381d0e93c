import { useState } from 'react';
import { gameById } from '../store/slices/gameSlice';
import { useStoreApi } from '../store/StoreContext';
import { useRouteGameId } from './useRouteGame';

/**
 * For a screen that changes one game's scores. `game` is the route's, as it was on opening.
 * `preview(unscored)` gives what `apply(move, ...args)` would make of it.
 */
export default function useCorrection() {
  const store = useStoreApi();
  const gameId = useRouteGameId();
  const [correction] = useState(() => {
    const state = store.getState();
    return {
      game: gameById(state, gameId),
      preview: state.previewCorrection,
      apply: (move, ...args) => state.correct(gameId, move, ...args),
    };
  });
  return correction;
}
