/**
 * One side's points or bags in an adjustment: up or down, and by how much.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { useWatch } from 'react-hook-form';
import BoundTextBox from '../../components/forms/BoundTextBox';
import ErrorLine from '../../components/forms/ErrorLine';
import { formShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import Segments from '../../design-system/components/Segments';
import { inRow, space } from '../../design-system/tokens';
import { MAX_FONT_SCALE } from '../../design-system/typography';

const DIRECTIONS = [
  [1, 'Add'],
  [-1, 'Subtract'],
];

const styles = StyleSheet.create({
  line: { ...inRow, gap: space.sm },
  direction: { flex: 1 },
  unit: { width: 52 },
});

export default function AmountLine({ form, index, sideName, unit }) {
  const signPath = `rows.${index}.signs.${unit}`;
  const sign = useWatch({ control: form.control, name: signPath });
  const field = { form, path: `rows.${index}.${unit}`, label: `${sideName}, ${unit}` };
  return (
    <View testID={`amount-${unit}-${index}`}>
      <View style={styles.line}>
        <Segments
          label={`${field.label}, up or down`}
          options={DIRECTIONS}
          value={sign}
          onChange={(next) => form.change(signPath, next)}
          style={styles.direction}
        />
        <BoundTextBox testID={`adjust-${unit}-${index}`} placeholder="0" isNumber {...field} />
        <AppText
          preset="detail"
          maxFontSizeMultiplier={MAX_FONT_SCALE.slot}
          aria-hidden
          style={styles.unit}
        >
          {unit}
        </AppText>
      </View>
      <ErrorLine {...field} />
    </View>
  );
}

AmountLine.propTypes = {
  form: formShape.isRequired,
  index: PropTypes.number.isRequired,
  sideName: PropTypes.string.isRequired,
  unit: PropTypes.oneOf(['points', 'bags']).isRequired,
};
