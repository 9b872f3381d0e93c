/**
 * One choice among a few, side by side. `options` holds `[value, label]` pairs.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { styleShape } from '../propShapes';
import { centred, RADIUS, space } from '../tokens';
import { MAX_FONT_SCALE } from '../typography';
import AppText from './AppText';
import Tappable from './Tappable';

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: 'row', borderRadius: RADIUS, backgroundColor: palette.key },
  segment: {
    ...centred,
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.sm,
    borderRadius: RADIUS,
  },
  chosen: { backgroundColor: palette.text },
  label: { textAlign: 'center' },
}));

export default function Segments({ label, options, value, onChange, style = undefined }) {
  const styles = useStyles();
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label} style={[styles.group, style]}>
      {options.map(([option, optionLabel]) => (
        <Tappable
          key={option}
          testID={`choice-${option}`}
          accessibilityRole="radio"
          accessibilityLabel={optionLabel}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <AppText
            preset="label"
            tone={option === value ? 'card' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE.slot}
            style={styles.label}
          >
            {optionLabel}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const optionValue = PropTypes.oneOfType([PropTypes.string, PropTypes.number, PropTypes.bool]);

Segments.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(PropTypes.arrayOf(optionValue)).isRequired,
  value: optionValue.isRequired,
  onChange: PropTypes.func.isRequired,
  style: styleShape,
};
