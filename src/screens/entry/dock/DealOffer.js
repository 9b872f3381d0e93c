/**
 * The ways out when round 1's count is off: another deal that it fits, or Update Rules.
 */

import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ConfirmDialog from '../../../design-system/components/ConfirmDialog';
import PushButton from '../../../design-system/components/PushButton';
import { space, wrapping } from '../../../design-system/tokens';
import { dealThatFits } from '../../../game/round/roundPreview';
import { dealOfferText, dealQuestion, statusOf } from '../../../game/text/entryText';
import useRuleChange from '../../../hooks/useRuleChange';
import useEntry from '../useEntry';

const styles = StyleSheet.create({ offers: { ...wrapping, gap: space.sm } });

export default function DealOffer() {
  const navigation = useNavigation();
  const isMiscounted = useEntry(({ game, round }) => statusOf(game, round).isWrong);
  const deal = useEntry(({ game }) => dealThatFits(game));
  const { request, question } = useRuleChange(deal && dealQuestion(deal));
  if (!isMiscounted) return null;
  return (
    <View style={styles.offers}>
      {deal && (
        <PushButton
          label={dealOfferText(deal)}
          testID="adopt-deal"
          kind="outline"
          onPress={() => request(deal)}
        />
      )}
      <PushButton
        label="Update Rules"
        kind="link"
        onPress={() => navigation.navigate('UpdateRules')}
      />
      {question && <ConfirmDialog {...question} />}
    </View>
  );
}
