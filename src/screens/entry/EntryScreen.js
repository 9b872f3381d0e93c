/**
 * Entry for the live round. It opens on the round's own step, or with `opensOnBids` on its bids.
 */

import { useState } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';
import DiscardDialog from '../../components/dialogs/DiscardDialog';
import { saveBids } from '../../game/moves/entry';
import { outcomeAfter } from '../../game/round/roundPreview';
import { stepOf } from '../../game/round/roundShape';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import createRoundEntryStore from '../../store/entry/createRoundEntryStore';
import { useStoreApi } from '../../store/StoreContext';
import { leaveAfterMove } from '../gameRoutes';
import EntryDock from './dock/EntryDock';
import EntryLayout from './EntryLayout';

const titleOf = (round) => `Round ${round.index} ${stepOf(round)}`;
const afterOf = (game, results) => ({ ...game, ...outcomeAfter(game, results) });

export default function EntryScreen() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const store = useStoreApi();
  const [entry] = useState(() => createRoundEntryStore(store, { ...params, afterOf }));
  const [{ game, round }] = useState(entry.getState);
  const { finish } = entry.actions;
  const guard = useDiscardGuard(useStore(entry, ({ hasDraftBids }) => hasDraftBids));

  const saveAndLeave = () => {
    if (!finish((apply) => apply(saveBids))) return;
    guard.release();
    navigation.goBack();
  };

  const finalize = () => {
    const scored = finish(store.getState().finalizeRound);
    if (scored) leaveAfterMove(navigation, game, scored);
  };

  // Save bids returns to where the visit came from: the board, or the tricks.
  const onSaveBids = stepOf(round) === 'bids' ? saveAndLeave : undefined;
  const dock = <EntryDock finishLabel="Finalize" onSaveBids={onSaveBids} onFinish={finalize} />;
  return (
    <EntryLayout entry={entry} titleOf={titleOf} dock={dock}>
      {guard.question && <DiscardDialog {...guard.question} />}
    </EntryLayout>
  );
}
