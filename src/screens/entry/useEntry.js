import { useState } from 'react';
import { useStore } from 'zustand';
import { openRoundOf } from '../../game/progress';
import createEntry, { highlightOf } from '../../store/createEntry';
import { useStoreApi } from '../../store/StoreContext';

/** All that an entry screen needs: of the live round, or of a draft of the round with this id. */
export default function useEntry(correctedRoundId) {
  const appStore = useStoreApi();
  const [{ source, marks, actions }] = useState(() => createEntry(appStore, correctedRoundId));
  const game = useStore(source, (state) => state.game);
  const mark = useStore(marks, (state) => state.mark);
  const round = openRoundOf(game);
  return {
    game, round, highlightedId: round && highlightOf(game, mark), actions,
  };
}
