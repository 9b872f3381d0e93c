/**
 * One of a row's keys: filled in the side's colour while it is chosen, and ringed while it would
 * complete the hand.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles, usePalette } from '../../../design-system/appearance';
import AppText from '../../../design-system/components/AppText';
import Tappable from '../../../design-system/components/Tappable';
import { toneShape } from '../../../design-system/propShapes';
import { centred, RADIUS } from '../../../design-system/tokens';

const useStyles = themedStyles((palette) => ({
  key: { ...centred, flex: 1, borderRadius: RADIUS, backgroundColor: palette.key },
  // A border on the key itself would widen it, and move its neighbours.
  ring: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: palette.text,
  },
  disabled: { opacity: 0.3 },
}));

export default function Key({
  face,
  tone,
  height,
  fontSize,
  isChosen = undefined,
  isRinged = false,
  disabled = false,
  ...tappableProps
}) {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone];
  return (
    <Tappable
      aria-checked={isChosen}
      accessibilityHint={isRinged ? 'Completes the hand' : undefined}
      disabled={disabled}
      style={[styles.key, { height }, isChosen && { backgroundColor }, disabled && styles.disabled]}
      {...tappableProps}
    >
      <AppText
        preset="figure"
        tone={isChosen ? 'onPrimary' : 'text'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
      >
        {face}
      </AppText>
      {isRinged && <View style={styles.ring} />}
    </Tappable>
  );
}

Key.propTypes = {
  face: PropTypes.string.isRequired,
  tone: toneShape.isRequired,
  height: PropTypes.number.isRequired,
  fontSize: PropTypes.number.isRequired,
  isChosen: PropTypes.bool,
  isRinged: PropTypes.bool,
  disabled: PropTypes.bool,
};
