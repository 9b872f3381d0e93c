/**
 * The way out when round 1's count is off: another deal that it fits, or else Update Rules.
 */

import { useNavigation } from '@react-navigation/native';
import ConfirmDialog from '../../../design-system/components/ConfirmDialog';
import PushButton from '../../../design-system/components/PushButton';
import { dealThatFits } from '../../../game/round/roundPreview';
import { dealOfferText, dealQuestion } from '../../../game/text/entryText';
import useRuleChange from '../../../hooks/useRuleChange';
import useEntry from '../useEntry';

export default function DealOffer() {
  const navigation = useNavigation();
  const deal = useEntry(({ game }) => dealThatFits(game));
  const { request, question } = useRuleChange(deal && dealQuestion(deal));
  const offer = deal
    ? { label: dealOfferText(deal), testID: 'adopt-deal', onPress: () => request(deal) }
    : { label: 'Update Rules', onPress: () => navigation.navigate('UpdateRules') };
  return (
    <>
      <PushButton kind="link" {...offer} />
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
