/**
 * Entry for a finalized round, on a draft. The game changes only with Save correction.
 */

import { useNavigation, useRoute } from '@react-navigation/native';
import TotalsChange from '../../components/scoreboard/TotalsChange';
import { changesRound, correctRound, withCorrection } from '../../game/correction';
import { isReadyToScore } from '../../game/outlook';
import { judge } from '../../game/progress';
import { consequenceText } from '../../game/text/gameText';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import { useAppState } from '../../store/StoreContext';
import { leaveAfterMove } from '../gameRoutes';
import EntryLayout from './EntryLayout';
import useEntry from './useEntry';

export default function CorrectRoundScreen() {
  const navigation = useNavigation();
  const game = useAppState((state) => state.game);
  const play = useAppState((state) => state.play);
  const showNews = useAppState((state) => state.showNews);
  const entry = useEntry(useRoute().params.roundId);
  const { round, actions } = entry;
  const guard = useDiscardGuard(changesRound(game, round));
  const after = isReadyToScore(entry.game) ? judge(withCorrection(game, round)) : undefined;

  const save = () => {
    const isChanged = changesRound(game, actions.latestRound());
    const corrected = isChanged ? play(correctRound, actions.latestRound()) : game;
    if (!corrected) return;
    guard.release();
    leaveAfterMove(navigation, game, corrected);
    showNews(isChanged ? `Round ${round.index} corrected` : 'Nothing was changed');
  };

  return (
    <EntryLayout
      title={`Correct round ${round.index}`}
      entry={entry}
      stakes={<TotalsChange before={game} after={after} />}
      ending={after ? consequenceText(game, after) : ''}
      finishLabel="Save correction"
      onSaveBids={actions.saveBids}
      onReopenBids={actions.reopenBids}
      onFinish={save}
    >
      {guard.dialog}
    </EntryLayout>
  );
}
