/**
 * − and + around a count, or around an empty slot. To a screen reader it is one adjustable control.
 */

import { useContext } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../../design-system/appearance';
import AppText from '../../../design-system/components/AppText';
import IconButton from '../../../design-system/components/IconButton';
import { centred, inRow, space, TOUCH_SIZE } from '../../../design-system/tokens';
import { ZoomContext } from '../../../design-system/zoom';
import { BID_LABELS } from '../../../game/words';

const STEPS = { increment: 1, decrement: -1 };
const STEP_ACTIONS = Object.keys(STEPS).map((name) => ({ name }));

const PRESETS = { [BID_LABELS.nil]: 'figure', [BID_LABELS.blindNil]: 'smallLabel' };

const useStyles = themedStyles((palette) => ({
  stepper: inRow,
  key: {
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 3,
    borderColor: palette.card,
    backgroundColor: palette.key,
  },
  value: { ...centred, height: TOUCH_SIZE },
  word: { textAlign: 'center' },
  slot: {
    width: 24,
    height: 28,
    borderRadius: space.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.muted,
  },
}));

export default function Stepper({
  slug,
  label,
  count = undefined,
  word = undefined,
  most,
  onStep,
}) {
  const styles = useStyles();
  const width = TOUCH_SIZE * useContext(ZoomContext);
  const value = word ?? count;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        testID={`minus-${slug}`}
        isRepeatable
        onPress={() => onStep(-1)}
        style={styles.key}
      />
      <View
        testID={`value-${slug}`}
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        aria-valuemin={0}
        aria-valuemax={most}
        aria-valuenow={count ?? 0}
        aria-valuetext={`${value ?? 'Not entered'}`}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(STEPS[nativeEvent.actionName])}
        style={[styles.value, { width }]}
      >
        {value === undefined ? (
          <View style={styles.slot} />
        ) : (
          <AppText
            preset={PRESETS[word] ?? 'bigFigure'}
            allowFontScaling={false}
            style={styles.word}
          >
            {value}
          </AppText>
        )}
      </View>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        testID={`plus-${slug}`}
        isRepeatable
        onPress={() => onStep(1)}
        style={styles.key}
      />
    </View>
  );
}

Stepper.propTypes = {
  slug: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  count: PropTypes.number,
  word: PropTypes.string,
  most: PropTypes.number.isRequired,
  onStep: PropTypes.func.isRequired,
};
