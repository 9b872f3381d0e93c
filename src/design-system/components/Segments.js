/**
 * One choice among a few, side by side. `options` holds `[value, label]` pairs.
 * The choices share the width that they are given. Where none is, say `isSnug`: on a phone, choices
 * that grow would take all the room of their parent. With `isGrid` they stand two to a line.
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
    paddingHorizontal: space.sm,
    borderRadius: RADIUS,
    borderWidth: 3,
    borderColor: palette.key,
  },
  snug: { paddingHorizontal: space.xs + 2 },
  grid: { flexWrap: 'wrap' },
  half: { width: '50%' },
  sharing: { flexGrow: 1, flexShrink: 1 },
  chosen: { backgroundColor: palette.card, boxShadow: `inset 0 0 0 1px ${palette.muted}55` },
  label: { textAlign: 'center' },
}));

export default function Segments({
  label,
  options,
  value,
  onChange,
  isSnug = false,
  isGrid = false,
  style = undefined,
}) {
  const styles = useStyles();
  const width = (isGrid && styles.half) || (isSnug ? styles.snug : styles.sharing);
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      style={[styles.group, isGrid && styles.grid, style]}
    >
      {options.map(([option, optionLabel]) => (
        <Tappable
          key={option}
          testID={`choice-${option}`}
          accessibilityRole="radio"
          accessibilityLabel={optionLabel}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, width, option === value && styles.chosen]}
        >
          <AppText
            preset={isSnug ? 'smallLabel' : 'label'}
            tone={option === value ? 'text' : 'muted'}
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
  isSnug: PropTypes.bool,
  isGrid: PropTypes.bool,
  style: styleShape,
};
