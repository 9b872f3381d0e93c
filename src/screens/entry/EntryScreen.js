/**
 * Entry for the live round. The round's own state decides between bids and tricks.
 */

import { useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import AppText from '../../design-system/components/AppText';
import PushButton from '../../design-system/components/PushButton';
import {
  dealThatFits, isReadyToScore, previewRound, standingAfter,
} from '../../game/outlook';
import { stepOf } from '../../game/roundShape';
import { endingText } from '../../game/text/gameText';
import { dealOfferText, hintOf } from '../../game/text/roundText';
import { LOCK_NOTICE } from '../../game/text/ruleText';
import useRuleChange from '../../hooks/useRuleChange';
import { areRulesLocked } from '../../scoring';
import { useAppState } from '../../store/StoreContext';
import { leaveAfterMove } from '../gameRoutes';
import BidStakes from './BidStakes';
import EntryLayout from './EntryLayout';
import TrickStakes from './TrickStakes';
import useEntry from './useEntry';

export default function EntryScreen() {
  const navigation = useNavigation();
  const finalizeRound = useAppState((state) => state.finalizeRound);
  const entry = useEntry();
  const ruleChange = useRuleChange();
  const cameFromTricks = useRef(false);
  const { game, round, actions } = entry;
  if (!round) return null;

  const saveBids = () => actions.saveBids() && !cameFromTricks.current && navigation.goBack();
  const reopenBids = () => {
    cameFromTricks.current = true;
    actions.reopenBids();
  };
  const finalize = () => {
    const scored = finalizeRound();
    if (scored) leaveAfterMove(navigation, game, scored);
  };

  const isBidding = stepOf(round) === 'bids';
  const isUnlocked = !isBidding && !areRulesLocked(game.rounds);
  const deal = isUnlocked && dealThatFits(game);
  const isMiscounted = isUnlocked && hintOf(game, round, null).isWrong;
  const after = isReadyToScore(game) && standingAfter(game, previewRound(game));

  return (
    <EntryLayout
      title={`${isBidding ? 'Bids' : 'Tricks'} · ${round.index}`}
      entry={entry}
      stakes={isBidding ? <BidStakes entry={entry} /> : <TrickStakes entry={entry} />}
      ending={after ? endingText(game, { ...game, ...after }) : ''}
      offer={deal && (
        <PushButton label={dealOfferText(deal)} testID="adopt-deal" kind="outline" onPress={() => ruleChange.request(deal)} />
      )}
      finishLabel="Finalize"
      onSaveBids={saveBids}
      onReopenBids={reopenBids}
      onFinish={finalize}
    >
      {isUnlocked && <AppText preset="detail" tone="muted">{LOCK_NOTICE}</AppText>}
      {isMiscounted && <PushButton label="Update Rules" kind="link" onPress={() => navigation.navigate('UpdateRules')} />}
      {ruleChange.dialog}
    </EntryLayout>
  );
}
