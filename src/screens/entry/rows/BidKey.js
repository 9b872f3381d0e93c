/**
 * The key of a special bid: a toggle, or without `isOn` a button.
 */

import PropTypes from 'prop-types';
import { themedStyles } from '../../../design-system/appearance';
import AppText from '../../../design-system/components/AppText';
import Tappable from '../../../design-system/components/Tappable';
import { centred, RADIUS } from '../../../design-system/tokens';
import { MAX_FONT_SCALE } from '../../../design-system/typography';
import { KEY_RING } from './rowLayout';

const useStyles = themedStyles((palette) => ({
  // As wide as a number with its ring.
  key: {
    ...centred,
    flex: 1,
    paddingHorizontal: KEY_RING,
    borderRadius: RADIUS,
    backgroundColor: palette.key,
  },
  on: { backgroundColor: palette.text },
  face: { lineHeight: 14, textAlign: 'center' },
}));

export default function BidKey({ face, spoken, testID, isOn = undefined, onPress }) {
  const styles = useStyles();
  const isToggle = isOn !== undefined;
  return (
    <Tappable
      testID={testID}
      accessibilityRole={isToggle ? 'checkbox' : 'button'}
      aria-checked={isOn}
      accessibilityLabel={spoken}
      isRepeatable={isToggle}
      onPress={onPress}
      style={[styles.key, isOn && styles.on]}
    >
      <AppText
        preset="smallLabel"
        tone={isOn ? 'card' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.slot}
        style={styles.face}
      >
        {face}
      </AppText>
    </Tappable>
  );
}

BidKey.propTypes = {
  face: PropTypes.string.isRequired,
  spoken: PropTypes.string.isRequired,
  testID: PropTypes.string.isRequired,
  isOn: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};
