/**
 * One key of the number pad. A ring marks the count that would complete the hand.
 */

import { memo } from 'react';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Tappable from '../../design-system/components/Tappable';
import { centred, RADIUS } from '../../design-system/tokens';
import { TRICKS_PER_HAND } from '../../scoring';

const useStyles = themedStyles((palette) => ({
  key: {
    ...centred,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: palette.key,
    backgroundColor: palette.key,
  },
  ringed: { borderColor: palette.primary },
}));

function PadKey({ count, isRinged, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      testID={`pad-${count}`}
      accessibilityLabel={`${count}`}
      accessibilityHint={isRinged ? `Makes ${TRICKS_PER_HAND}` : undefined}
      onPress={() => onPress(count)}
      style={[styles.key, isRinged && styles.ringed]}
    >
      <AppText preset="figure">{count}</AppText>
    </Tappable>
  );
}

PadKey.propTypes = {
  count: PropTypes.number.isRequired,
  isRinged: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default memo(PadKey);
