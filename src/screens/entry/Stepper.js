/**
 * − and + around a count. To a screen reader the count is one adjustable control.
 */

import { memo, useCallback } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import IconButton from '../../design-system/components/IconButton';
import Tappable from '../../design-system/components/Tappable';
import { centred, inRow, RADIUS } from '../../design-system/tokens';
import { MAX_FONT_SCALE } from '../../design-system/typography';
import { NOT_ENTERED } from '../../game/text/words';
import { TRICKS_PER_HAND } from '../../scoring';

const STEPS = { increment: 1, decrement: -1 };
const STEP_ACTIONS = Object.keys(STEPS).map((name) => ({ name }));

const useStyles = themedStyles((palette) => ({
  stepper: inRow,
  key: {
    width: 46, height: 48, borderRadius: RADIUS, backgroundColor: palette.key,
  },
  value: { ...centred, width: 52, height: 48 },
  figure: { textAlign: 'center' },
}));

function Stepper({
  seat, label, count = undefined, word = undefined, onStep, onSelect,
}) {
  const styles = useStyles();
  const decrease = useCallback(() => onStep(-1), [onStep]);
  const increase = useCallback(() => onStep(1), [onStep]);
  return (
    <View style={styles.stepper}>
      <IconButton icon="remove" label={`Decrease ${label}`} testID={`minus-${seat}`} onPress={decrease} style={styles.key} />
      <Tappable
        testID={`value-${seat}`}
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        aria-valuemin={0}
        aria-valuemax={TRICKS_PER_HAND}
        aria-valuenow={count ?? 0}
        aria-valuetext={word ?? `${count ?? 'Not entered'}`}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(STEPS[nativeEvent.actionName])}
        onPress={onSelect}
        style={styles.value}
      >
        <AppText preset={word ? 'smallFigure' : 'bigFigure'} maxFontSizeMultiplier={MAX_FONT_SCALE.slot} style={styles.figure}>
          {word ?? count ?? NOT_ENTERED}
        </AppText>
      </Tappable>
      <IconButton icon="add" label={`Increase ${label}`} testID={`plus-${seat}`} onPress={increase} style={styles.key} />
    </View>
  );
}

Stepper.propTypes = {
  seat: PropTypes.number.isRequired,
  label: PropTypes.string.isRequired,
  count: PropTypes.number,
  word: PropTypes.string,
  onStep: PropTypes.func.isRequired,
  onSelect: PropTypes.func.isRequired,
};

export default memo(Stepper);
