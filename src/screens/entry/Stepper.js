/**
 * − and + around a count, or around an empty slot. To a screen reader it is one adjustable control.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import IconButton from '../../design-system/components/IconButton';
import Tappable from '../../design-system/components/Tappable';
import { centred, inRow, RADIUS, space } from '../../design-system/tokens';
import { MAX_FONT_SCALE } from '../../design-system/typography';

const STEPS = { increment: 1, decrement: -1 };
const STEP_ACTIONS = Object.keys(STEPS).map((name) => ({ name }));

const useStyles = themedStyles((palette) => ({
  stepper: inRow,
  key: { width: 46, height: 48, borderRadius: RADIUS, backgroundColor: palette.key },
  value: { ...centred, width: 52, height: 48 },
  figure: { textAlign: 'center' },
  slot: {
    width: 30,
    height: 34,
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
  onSelect,
}) {
  const styles = useStyles();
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
      <Tappable
        testID={`value-${slug}`}
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        aria-valuemin={0}
        aria-valuemax={most}
        aria-valuenow={count ?? 0}
        aria-valuetext={word ?? `${count ?? 'Not entered'}`}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(STEPS[nativeEvent.actionName])}
        isRepeatable
        onPress={onSelect}
        style={styles.value}
      >
        {count === undefined ? (
          <View style={styles.slot} />
        ) : (
          <AppText
            preset={word ? 'smallFigure' : 'bigFigure'}
            maxFontSizeMultiplier={MAX_FONT_SCALE.slot}
            style={styles.figure}
          >
            {word ?? count}
          </AppText>
        )}
      </Tappable>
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
  onSelect: PropTypes.func.isRequired,
};
