import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { openRoundOf } from '../../game/progress';
import { biddingOrder } from '../../game/seating';

function createCursor(store, hasValue) {
  function nextEmptyAfter(playerId) {
    const { game } = store.getState();
    const round = openRoundOf(game);
    const ids = biddingOrder(game, round).map(({ id }) => id);
    const start = ids.indexOf(playerId) + 1;
    const next = [...ids.slice(start), ...ids.slice(0, start)].find((id) => !hasValue(round, id));
    return next ?? playerId ?? ids[0];
  }

  return createStore((set, get) => ({
    playerId: nextEmptyAfter(),
    latestPlayerId: () => get().playerId,
    moveTo: (playerId) => set({ playerId }),
    moveOnFrom: (playerId) => set({ playerId: nextEmptyAfter(playerId) }),
  }));
}

/**
 * The highlighted row, as a player's id. `hasValue(round, playerId)` says which rows are filled.
 * It is a store because taps can outrun renders, and each must see where the last one left it.
 */
export default function useEntryCursor(store, hasValue) {
  const [cursor] = useState(() => createCursor(store, hasValue));
  return useStore(cursor);
}
