/**
 * Adopts another deal with one tap, when round 1's counts fit it.
 */

import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import PushButton from '../../design-system/components/PushButton';
import { dealThatFits } from '../../game/round/roundPreview';
import { dealOfferText } from '../../game/text/roundText';
import useRuleChange from '../../hooks/useRuleChange';
import useEntry from './useEntry';

export default function DealOffer() {
  const deal = useEntry(({ game }) => dealThatFits(game));
  const { request, question } = useRuleChange();
  return (
    <>
      {deal && (
        <PushButton
          label={dealOfferText(deal)}
          testID="adopt-deal"
          kind="outline"
          onPress={() => request(deal)}
        />
      )}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
