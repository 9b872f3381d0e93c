/**
 * Entry for the live round. The round's own state decides between bids and tricks.
 */

import { useNavigation } from '@react-navigation/native';
import AppText from '../../design-system/components/AppText';
import PushButton from '../../design-system/components/PushButton';
import { finalizeRound, tricksProblem } from '../../game/entry';
import { openRoundOf } from '../../game/progress';
import { endingText } from '../../game/text/gameText';
import { LOCK_NOTICE } from '../../game/text/ruleText';
import useShownGame from '../../hooks/useShownGame';
import { leaveAfterMove } from '../../navigation/gameRoutes';
import { areRulesLocked } from '../../scoring';
import { useStoreApi } from '../../store/StoreContext';
import BidEntry from './BidEntry';
import TrickEntry from './TrickEntry';

export default function EntryScreen() {
  const navigation = useNavigation();
  const store = useStoreApi();
  const game = useShownGame();
  const round = openRoundOf(game);
  if (!round) return null;

  const title = `Round ${round.index}`;
  if (round.state === 'bidding') {
    return <BidEntry title={title} game={game} store={store} onSaved={() => navigation.goBack()} />;
  }

  const finalize = () => {
    const scored = store.getState().finalizeRound();
    if (scored) leaveAfterMove(navigation, game, scored);
  };
  const isBlocked = Boolean(tricksProblem(game, round));
  const isUnlocked = !areRulesLocked(game.rounds);

  return (
    <TrickEntry
      title={title}
      game={game}
      store={store}
      finishLabel="Finalize"
      onFinish={finalize}
      ending={isBlocked ? '' : endingText(game, finalizeRound(game))}
      hintLink={isUnlocked && (
        <PushButton label="Update Rules" kind="link" onPress={() => navigation.navigate('UpdateRules')} />
      )}
    >
      {isUnlocked && <AppText preset="detail" tone="muted">{LOCK_NOTICE}</AppText>}
      {isUnlocked && isBlocked && (
        <AppText preset="detail" tone="muted">
          If your table deals another number of tricks, turn validation off first.
        </AppText>
      )}
    </TrickEntry>
  );
}
