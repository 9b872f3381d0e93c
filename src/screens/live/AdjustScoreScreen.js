/**
 * Writes in points or bags for any of the sides, as new lines or in place of the one in the route.
 */

import { useNavigation, useRoute } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import FormScreen from '../../components/forms/FormScreen';
import LabelledField from '../../components/forms/LabelledField';
import TotalsChange from '../../components/scoreboard/TotalsChange';
import AppText from '../../design-system/components/AppText';
import Section from '../../design-system/components/Section';
import { sideTone } from '../../design-system/palettes';
import useAnnouncement from '../../design-system/useAnnouncement';
import {
  adjustmentForm,
  adjustmentFormSchema,
  adjustmentPaths,
  adjustmentsIn,
  readAdjustmentForm,
} from '../../game/forms/adjustmentForm';
import { adjustScore, unscoredWithAdjustment } from '../../game/moves/adjustments';
import { sidesOf } from '../../game/seating';
import { adjustmentAdvice } from '../../game/text/adjustmentText';
import { consequenceText } from '../../game/text/consequenceText';
import useCorrection from '../../hooks/useCorrection';
import useSchemaForm from '../../hooks/useSchemaForm';
import unlessRefused from '../../store/unlessRefused';
import { leaveAfterMove } from '../gameRoutes';
import AmountLine from './AmountLine';

export default function AdjustScoreScreen() {
  const navigation = useNavigation();
  const id = useRoute().params?.adjustmentId;
  const { game, preview, apply } = useCorrection();
  const sides = sidesOf(game);
  const form = useSchemaForm({
    initial: adjustmentForm(
      sides,
      game.adjustments.find((one) => one.id === id),
    ),
    read: readAdjustmentForm,
    schema: adjustmentFormSchema,
    textPaths: adjustmentPaths,
  });
  const values = useWatch({ control: form.control, compute: readAdjustmentForm });
  // The fields say what is wrong, so the preview only waits.
  const after = unlessRefused(
    () => preview(unscoredWithAdjustment(game, adjustmentsIn(values), id)),
    () => {},
  );
  const consequence = after ? consequenceText(game, after) : '';
  useAnnouncement(consequence);

  const save = (checked, leave) => {
    const adjusted = apply(adjustScore, adjustmentsIn(checked), id);
    if (adjusted) leave(() => leaveAfterMove(navigation, game, adjusted));
  };

  const outcome = (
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
    <FormScreen title="Adjust score" form={form} onSave={save} preview={outcome}>
      <AppText testID="adjust-advice" preset="detail" tone="muted">
        {adjustmentAdvice(game.rules)}
      </AppText>
      {sides.map(({ id: sideId, name }, index) => (
        <Section key={sideId}>
          <AppText
            preset="strong"
            tone={sideTone(index)}
            accessibilityRole="header"
            numberOfLines={1}
          >
            {name}
          </AppText>
          <AmountLine form={form} index={index} sideName={name} unit="points" />
          <AmountLine form={form} index={index} sideName={name} unit="bags" />
        </Section>
      ))}
      <Section>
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
