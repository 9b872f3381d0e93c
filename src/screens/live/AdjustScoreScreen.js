/**
 * Writes in points or bags for one side, or edits the adjustment in the route.
 */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import FormScreen from '../../components/forms/FormScreen';
import LabelledField from '../../components/forms/LabelledField';
import TotalsChange from '../../components/scoreboard/TotalsChange';
import AppText from '../../design-system/components/AppText';
import Chip from '../../design-system/components/Chip';
import Section from '../../design-system/components/Section';
import { space, wrapping } from '../../design-system/tokens';
import useAnnouncement from '../../design-system/useAnnouncement';
import { adjustScore, withAdjustment } from '../../game/moves/adjustments';
import { adjustmentSchema } from '../../game/stored/adjustmentSchema';
import { adjustmentForm, readAdjustment } from '../../game/forms/formValues';
import { judge } from '../../game/round/rescore';
import { sidesOf } from '../../game/seating';
import { consequenceText } from '../../game/text/consequenceText';
import useSchemaForm from '../../hooks/useSchemaForm';
import attempt from '../../store/attempt';
import { useStoreApi } from '../../store/StoreContext';
import { leaveAfterMove } from '../gameRoutes';
import AmountLine from './AmountLine';

const styles = StyleSheet.create({ sides: { ...wrapping, gap: space.xs } });

export default function AdjustScoreScreen() {
  const navigation = useNavigation();
  const id = useRoute().params?.adjustmentId;
  const [{ game, play }] = useState(useStoreApi().getState);
  const sides = sidesOf(game);
  const form = useSchemaForm({
    initial: adjustmentForm(
      game.adjustments.find((one) => one.id === id) ?? { sideId: sides[0].id },
    ),
    read: readAdjustment,
    schema: adjustmentSchema,
    textPaths: () => ['points', 'bags', 'note'],
  });
  const values = useWatch({ control: form.control, compute: readAdjustment });
  // The fields say what is wrong, so the preview only waits.
  const after = attempt(
    () => judge(withAdjustment(game, values, id)),
    () => {},
  );
  const consequence = after ? consequenceText(game, after) : '';
  useAnnouncement(consequence);

  const save = (adjustment, leave) => {
    const adjusted = play(adjustScore, adjustment, id);
    if (adjusted) leave(() => leaveAfterMove(navigation, game, adjusted));
  };

  const preview = (
    <>
      <TotalsChange before={game} after={after} />
      {consequence !== '' && (
        <AppText testID="consequence" preset="label" role="alert">
          {consequence}
        </AppText>
      )}
    </>
  );

  return (
    <FormScreen title="Adjust score" form={form} onSave={save} preview={preview}>
      <AppText preset="detail" tone="muted">
        For a fine, a renege, or a game begun on paper.
      </AppText>
      <Section>
        <View accessibilityRole="radiogroup" accessibilityLabel="Side" style={styles.sides}>
          {sides.map((side, index) => (
            <Chip
              key={side.id}
              label={side.name}
              testID={`adjust-side-${index}`}
              accessibilityRole="radio"
              isOn={side.id === values.sideId}
              onPress={() => form.change('sideId', side.id)}
            />
          ))}
        </View>
        <AmountLine form={form} path="points" label="Points" />
        <AmountLine form={form} path="bags" label="Bags" />
        <LabelledField
          form={form}
          path="note"
          label="Note (optional)"
          testID="adjust-note"
          autoCapitalize="sentences"
        />
      </Section>
    </FormScreen>
  );
}
