/**
 * Entry for the live round. The round's own state decides between bids and tricks.
 */

import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { paneLines } from '../../components/scoreboard/SidePane';
import { previewRound, outcomeAfter } from '../../game/round/roundPreview';
import { stepOf } from '../../game/round/roundShape';
import { sidesOf } from '../../game/seating';
import { endingText } from '../../game/text/gameText';
import { capitalised } from '../../game/words';
import createRoundEntryStore from '../../store/entry/createRoundEntryStore';
import { useStoreApi } from '../../store/StoreContext';
import { leaveAfterMove } from '../gameRoutes';
import DealOffer from './DealOffer';
import EntryDock from './EntryDock';
import EntryLayout from './EntryLayout';
import LockNotice from './LockNotice';
import SideStake from './SideStake';

const titleOf = (round) => `${capitalised(stepOf(round))} · ${round.index}`;

function endingOf(game) {
  return endingText(game, { ...game, ...outcomeAfter(game, previewRound(game)) });
}

export default function EntryScreen() {
  const navigation = useNavigation();
  const store = useStoreApi();
  const [entry] = useState(() => createRoundEntryStore(store));
  const cameFromTricks = useRef(false);

  const saveBids = () => entry.actions.saveBids() && !cameFromTricks.current && navigation.goBack();
  const reopenBids = () => {
    cameFromTricks.current = true;
    entry.actions.reopenBids();
  };
  const finalize = () => {
    const { game, finalizeRound } = store.getState();
    const scored = finalizeRound();
    if (scored) leaveAfterMove(navigation, game, scored);
  };

  const dock = (
    <EntryDock
      endingOf={endingOf}
      finishLabel="Finalize"
      onSaveBids={saveBids}
      onReopenBids={reopenBids}
      onFinish={finalize}
    >
      <DealOffer />
      <View style={paneLines}>
        {sidesOf(entry.getState().game).map(({ id }, index) => (
          <SideStake key={id} index={index} />
        ))}
      </View>
    </EntryDock>
  );
  return (
    <EntryLayout entry={entry} titleOf={titleOf} dock={dock}>
      <LockNotice />
    </EntryLayout>
  );
}
