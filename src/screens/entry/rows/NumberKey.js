/**
 * One number of a row: filled while it is the row's value, ringed while it would complete the hand.
 */

import PropTypes from 'prop-types';
import { themedStyles } from '../../../design-system/appearance';
import AppText from '../../../design-system/components/AppText';
import Tappable from '../../../design-system/components/Tappable';
import { centred, RADIUS } from '../../../design-system/tokens';
import { MAX_FONT_SCALE } from '../../../design-system/typography';
import { KEY_RING } from './rowLayout';

const useStyles = themedStyles((palette) => ({
  key: {
    ...centred,
    flex: 1,
    borderRadius: RADIUS,
    borderWidth: KEY_RING,
    borderColor: 'transparent',
    backgroundColor: palette.key,
  },
  tall: { height: 72 },
  filled: { backgroundColor: palette.text },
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
    <Tappable
      testID={testID}
      accessibilityLabel={`${number} for ${name}`}
      accessibilityHint={isRinged ? 'Completes the hand' : undefined}
      accessibilityRole="radio"
      aria-checked={isFilled}
      disabled={disabled}
      isRepeatable
      onPress={() => onPick(number)}
      style={[
        styles.key,
        isTall && styles.tall,
        isFilled && styles.filled,
        isRinged && styles.ringed,
        disabled && styles.disabled,
      ]}
    >
      <AppText
        preset="figure"
        tone={isFilled ? 'card' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.slot}
      >
        {number}
      </AppText>
    </Tappable>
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
