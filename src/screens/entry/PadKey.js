/**
 * One key of the number pad. A ring marks the count that would complete the hand.
 */

import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Tappable from '../../design-system/components/Tappable';
import { centred, RADIUS } from '../../design-system/tokens';

const useStyles = themedStyles((palette) => ({
  key: {
    ...centred,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: palette.key,
    backgroundColor: palette.key,
  },
  ringed: { borderColor: palette.primary },
  disabled: { opacity: 0.3 },
}));

export default function PadKey({ count, isRinged, disabled, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      testID={`pad-${count}`}
      accessibilityLabel={`${count}`}
      accessibilityHint={isRinged ? 'Completes the hand' : undefined}
      disabled={disabled}
      isRepeatable
      onPress={() => onPress(count)}
      style={[styles.key, isRinged && styles.ringed, disabled && styles.disabled]}
    >
      <AppText preset="figure">{count}</AppText>
    </Tappable>
  );
}

PadKey.propTypes = {
  count: PropTypes.number.isRequired,
  isRinged: PropTypes.bool.isRequired,
  disabled: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};
