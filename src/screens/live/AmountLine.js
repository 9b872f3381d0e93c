/**
 * An adjustment's points or bags: up or down, and by how much.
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

const DIRECTIONS = [
  [1, 'Add'],
  [-1, 'Subtract'],
];

const styles = StyleSheet.create({
  field: { gap: space.xs },
  line: { ...inRow, gap: space.sm },
  grow: { flex: 1 },
});

export default function AmountLine({ form, path, label }) {
  const sign = useWatch({ control: form.control, name: `signs.${path}` });
  return (
    <View testID={`amount-${path}`} style={styles.field}>
      <AppText preset="detail" tone="muted">
        {label}
      </AppText>
      <View style={styles.line}>
        <Segments
          label={`${label}, up or down`}
          options={DIRECTIONS}
          value={sign}
          onChange={(next) => form.change(`signs.${path}`, next)}
          style={styles.grow}
        />
        <BoundTextBox
          form={form}
          path={path}
          label={label}
          testID={`adjust-${path}`}
          placeholder="0"
          isNumber
        />
      </View>
      <ErrorLine form={form} path={path} label={label} />
    </View>
  );
}

AmountLine.propTypes = {
  form: formShape.isRequired,
  path: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
};
