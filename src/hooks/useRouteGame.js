import { useState } from 'react';
import { useRoute } from '@react-navigation/native';
import { useStoreApi } from '../store/StoreContext';
import useShownGame from './useShownGame';

/** The route's `gameId`. With none, that of the store's game when the screen was opened. */
export function useRouteGameId() {
  const { params } = useRoute();
  const store = useStoreApi();
  const [gameId] = useState(() => params?.gameId ?? store.getState().currentOrLast.id);
  return gameId;
}

/** The game that this screen is about, as it changes. */
export default function useRouteGame() {
  return useShownGame(useRouteGameId());
}
