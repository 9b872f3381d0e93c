/**
 * A name's field, with a `mark` in its side's colour. `children` stand at the end of its line.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { sideTone } from '../../design-system/palettes';
import { inRow, space } from '../../design-system/tokens';
import { MAX_FONT_SCALE } from '../../design-system/typography';
import { formShape } from '../recordShapes';
import BoundTextBox from './BoundTextBox';
import ErrorLine from './ErrorLine';

const styles = StyleSheet.create({
  line: { ...inRow, gap: space.xs },
  mark: { width: 20 },
  box: { flex: 1 },
});

export default function MarkedNameField({
  form,
  path,
  label,
  mark,
  sideIndex,
  children = null,
  ...boxProps
}) {
  const field = { form, path, label };
  return (
    <View>
      <View style={styles.line}>
        <AppText
          preset="strong"
          tone={sideTone(sideIndex)}
          maxFontSizeMultiplier={MAX_FONT_SCALE.tight}
          aria-hidden
          style={styles.mark}
        >
          {mark}
        </AppText>
        <BoundTextBox style={styles.box} {...field} {...boxProps} />
        {children}
      </View>
      <ErrorLine {...field} />
    </View>
  );
}

MarkedNameField.propTypes = {
  form: formShape.isRequired,
  path: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  mark: PropTypes.string.isRequired,
  sideIndex: PropTypes.number.isRequired,
  children: PropTypes.node,
};
