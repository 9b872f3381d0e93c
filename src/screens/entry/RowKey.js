/**
 * One key of a row: a number, or a special bid. It is filled while it matches the
 * row's value, and ringed while it would complete the hand.
 */

import { Pressable, Text } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import { centred, pressedLook, RADIUS, TOUCH_SIZE } from '../../design-system/tokens';
import { MAX_FONT_SCALE, textPresets } from '../../design-system/typography';

const useStyles = themedStyles((palette) => ({
  key: {
    ...centred,
    flex: 1,
    minHeight: TOUCH_SIZE,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: palette.key,
  },
  filled: { backgroundColor: palette.text },
  ringed: { borderColor: palette.primary },
  disabled: { opacity: 0.3 },
  pressed: pressedLook,
  number: { ...textPresets.figure, color: palette.text },
  word: { ...textPresets.smallLabel, lineHeight: 14, textAlign: 'center', color: palette.text },
  onFilled: { color: palette.card },
}));

export default function RowKey({
  face,
  spoken,
  testID,
  isFilled = undefined,
  isRinged = false,
  disabled = false,
  onPress,
}) {
  const styles = useStyles();
  const isNumber = typeof face === 'number';
  const isToggle = !isNumber && isFilled !== undefined;
  const look = [
    styles.key,
    isFilled && styles.filled,
    isRinged && styles.ringed,
    disabled && styles.disabled,
  ];
  return (
    <Pressable
      testID={testID}
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isFilled : undefined}
      accessibilityLabel={spoken}
      accessibilityHint={isRinged ? 'Completes the hand' : undefined}
      disabled={disabled}
      onPress={() => onPress(face)}
      style={({ pressed }) => [look, pressed && styles.pressed]}
    >
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE.slot}
        style={[isNumber ? styles.number : styles.word, isFilled && styles.onFilled]}
      >
        {face}
      </Text>
    </Pressable>
  );
}

RowKey.propTypes = {
  face: PropTypes.oneOfType([PropTypes.number, PropTypes.string]).isRequired,
  spoken: PropTypes.string.isRequired,
  testID: PropTypes.string.isRequired,
  isFilled: PropTypes.bool,
  isRinged: PropTypes.bool,
  disabled: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};
