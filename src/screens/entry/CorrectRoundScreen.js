/**
 * Entry for a finalized round, on a draft. The game changes only with Save correction.
 */

import { useState } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';
import DiscardDialog from '../../components/dialogs/DiscardDialog';
import { openRoundOf } from '../../game/gameState';
import {
  changesRound,
  correctRound,
  draftCorrection,
  unscoredWithCorrection,
} from '../../game/moves/correction';
import useCorrection from '../../hooks/useCorrection';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import createRoundEntryStore from '../../store/entry/createRoundEntryStore';
import { useStoreApi } from '../../store/StoreContext';
import { leaveAfterMove } from '../gameRoutes';
import EntryDock from './dock/EntryDock';
import EntryLayout from './EntryLayout';

const titleOf = (round) => `Correct round ${round.index}`;

export default function CorrectRoundScreen() {
  const navigation = useNavigation();
  const { roundId } = useRoute().params;
  const store = useStoreApi();
  const { game, preview, apply } = useCorrection();
  const [entry] = useState(() => ({
    corrected: game,
    ...createRoundEntryStore(store, {
      correction: draftCorrection(game, roundId),
      afterOf: (draft) => preview(unscoredWithCorrection(game, openRoundOf(draft))),
    }),
  }));
  const guard = useDiscardGuard(useStore(entry, ({ round }) => changesRound(game, round)));

  const save = () => {
    const { round } = entry.getState();
    const isChanged = changesRound(game, round);
    const corrected = entry.actions.finish(() => (isChanged ? apply(correctRound, round) : game));
    if (!corrected) return;
    guard.release();
    leaveAfterMove(navigation, game, corrected);
    store.getState().showNews(isChanged ? `Round ${round.index} corrected` : 'Nothing was changed');
  };

  const dock = <EntryDock finishLabel="Save correction" onFinish={save} />;
  return (
    <EntryLayout entry={entry} titleOf={titleOf} dock={dock}>
      {guard.question && <DiscardDialog {...guard.question} />}
    </EntryLayout>
  );
}
