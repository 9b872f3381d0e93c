/**
 * Entry for the live round. It opens on the round's own step, or with `opensOnBids` on its bids.
 */

import { useState } from 'react';
import { View } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';
import DiscardDialog from '../../components/dialogs/DiscardDialog';
import { saveBids } from '../../game/moves/entry';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import { paneLines } from '../../components/scoreboard/SidePane';
import { outcomeAfter } from '../../game/round/roundPreview';
import { stepOf } from '../../game/round/roundShape';
import { sidesOf } from '../../game/seating';
import { endingText } from '../../game/text/consequenceText';
import { areRulesLocked } from '../../scoring';
import createRoundEntryStore from '../../store/entry/createRoundEntryStore';
import { useStoreApi } from '../../store/StoreContext';
import { leaveAfterMove } from '../gameRoutes';
import EntryDock from './dock/EntryDock';
import EntryLayout from './EntryLayout';
import EntryStatus from './dock/EntryStatus';
import SideStake from './SideStake';

const titleOf = (round) => `Round ${round.index} ${stepOf(round)}`;

const afterOf = (game, results) => ({ ...game, ...outcomeAfter(game, results) });
const endingOf = ({ game, after }) => endingText(game, after);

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

  // Save bids returns to where the visit came from: the board, or the tricks.
  const onSaveBids = stepOf(round) === 'bids' ? saveAndLeave : undefined;

  const finalize = () => {
    const scored = finish(store.getState().finalizeRound);
    if (scored) leaveAfterMove(navigation, game, scored);
  };

  const dock = (
    <EntryDock finishLabel="Finalize" onSaveBids={onSaveBids} onFinish={finalize}>
      <View style={paneLines}>
        {sidesOf(game).map((side, index) => (
          <SideStake key={side.id} side={side} index={index} />
        ))}
      </View>
      <EntryStatus endingOf={endingOf} />
    </EntryDock>
  );
  return (
    <EntryLayout
      entry={entry}
      titleOf={titleOf}
      dock={dock}
      locksRules={!areRulesLocked(game.rounds)}
    >
      {guard.question && <DiscardDialog {...guard.question} />}
    </EntryLayout>
  );
}
