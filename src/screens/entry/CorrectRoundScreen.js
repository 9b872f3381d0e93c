/**
 * Entry for a finalized round, on a draft. The game changes only with Save correction.
 */

import { useState } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';
import { correctRound } from '../../game/correction';
import { tricksProblem } from '../../game/entry';
import { openRoundOf } from '../../game/progress';
import { endingText } from '../../game/text/gameText';
import useShownGame from '../../hooks/useShownGame';
import { leaveAfterMove } from '../../navigation/gameRoutes';
import createCorrectionStore from '../../store/createCorrectionStore';
import { useStoreApi } from '../../store/StoreContext';
import BidEntry from './BidEntry';
import TotalsChange from './TotalsChange';
import TrickEntry from './TrickEntry';

export default function CorrectRoundScreen() {
  const navigation = useNavigation();
  const { roundId } = useRoute().params;
  const { correctRound: saveCorrection, showError, showNews } = useStoreApi().getState();
  const game = useShownGame();
  const [draftStore] = useState(() => createCorrectionStore(game, roundId, showError));
  const draft = useStore(draftStore, (state) => state.game);
  const round = openRoundOf(draft);

  const title = `Correct round ${round.index}`;
  if (round.state === 'bidding') return <BidEntry title={title} game={draft} store={draftStore} />;

  const save = () => {
    const corrected = saveCorrection(openRoundOf(draftStore.getState().game));
    if (!corrected) return;
    showNews(`Round ${round.index} corrected`);
    leaveAfterMove(navigation, game, corrected);
  };
  const after = tricksProblem(draft, round) ? undefined : correctRound(game, round);

  return (
    <TrickEntry
      title={title}
      game={draft}
      store={draftStore}
      finishLabel="Save correction"
      onFinish={save}
      ending={after ? endingText(game, after) : ''}
    >
      <TotalsChange before={game} after={after} />
    </TrickEntry>
  );
}
