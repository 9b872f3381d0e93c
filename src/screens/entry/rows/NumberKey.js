/**
 * One number of a row: filled while it is the row's value, ringed while it would complete the hand.
 * It is a Text alone, since a screen has dozens and a Pressable around each slows its opening.
 */

import { Text } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../../design-system/appearance';
import { RADIUS, TOUCH_SIZE } from '../../../design-system/tokens';
import { MAX_FONT_SCALE, textPresets } from '../../../design-system/typography';
import { KEY_RING } from './rowLayout';

const TALL_KEY = 72;

const paddedTo = (height) => ({
  paddingVertical: (height - textPresets.figure.lineHeight) / 2 - KEY_RING,
});

const useStyles = themedStyles((palette) => ({
  key: {
    ...textPresets.figure,
    ...paddedTo(TOUCH_SIZE),
    flex: 1,
    textAlign: 'center',
    borderRadius: RADIUS,
    borderWidth: KEY_RING,
    borderColor: 'transparent',
    color: palette.text,
    backgroundColor: palette.key,
  },
  tall: paddedTo(TALL_KEY),
  filled: { color: palette.card, backgroundColor: palette.text },
  ringed: { borderColor: palette.primary },
  disabled: { opacity: 0.3 },
}));

export default function NumberKey({
  number,
  name,
  testID,
  isTall,
  isFilled,
  isRinged,
  disabled,
  onPick,
}) {
  const styles = useStyles();
  return (
    <Text
      testID={testID}
      role="button"
      aria-label={`${number} for ${name}`}
      aria-disabled={disabled}
      accessibilityHint={isRinged ? 'Completes the hand' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE.slot}
      onPress={disabled ? undefined : () => onPick(number)}
      style={[
        styles.key,
        isTall && styles.tall,
        isFilled && styles.filled,
        isRinged && styles.ringed,
        disabled && styles.disabled,
      ]}
    >
      {number}
    </Text>
  );
}

NumberKey.propTypes = {
  number: PropTypes.number.isRequired,
  name: PropTypes.string.isRequired,
  testID: PropTypes.string.isRequired,
  isTall: PropTypes.bool.isRequired,
  isFilled: PropTypes.bool.isRequired,
  isRinged: PropTypes.bool.isRequired,
  disabled: PropTypes.bool.isRequired,
  onPick: PropTypes.func.isRequired,
};
