/**
 * One choice among a few, side by side. `options` holds `[value, label]` pairs.
 */

import { memo } from 'react';
import { View } from 'react-native';
import isEqual from 'fast-deep-equal';
import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { centred, RADIUS, space } from '../tokens';
import AppText from './AppText';
import Tappable from './Tappable';
import CappedTextScale from './CappedTextScale';

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: 'row', borderRadius: RADIUS, backgroundColor: palette.key },
  segment: {
    ...centred, flex: 1, padding: space.xs, borderRadius: RADIUS,
  },
  chosen: { backgroundColor: palette.text },
  label: { textAlign: 'center' },
}));

function Segments({
  label, options, value, onChange,
}) {
  const styles = useStyles();
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label} style={styles.group}>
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
          <CappedTextScale>
            <AppText preset="label" tone={option === value ? 'card' : 'text'} style={styles.label}>
              {optionLabel}
            </AppText>
          </CappedTextScale>
        </Tappable>
      ))}
    </View>
  );
}

const optionValue = PropTypes.oneOfType([PropTypes.string, PropTypes.number]);

Segments.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(PropTypes.arrayOf(optionValue)).isRequired,
  value: optionValue.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default memo(Segments, isEqual);
