/**
 * A key in the name's line. It looks smaller than the others, and is as large to a finger.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles, usePalette } from '../../../design-system/appearance';
import AppText from '../../../design-system/components/AppText';
import Tappable from '../../../design-system/components/Tappable';
import { toneShape } from '../../../design-system/propShapes';
import { centred, space } from '../../../design-system/tokens';

const useStyles = themedStyles((palette) => ({
  target: { ...centred, paddingHorizontal: 2 },
  face: {
    ...centred,
    minHeight: 36,
    paddingHorizontal: space.xs,
    borderRadius: space.sm + 2,
    borderWidth: 1,
    borderColor: palette.line,
  },
  words: { textAlign: 'center' },
  disabled: { opacity: 0.3 },
}));

export default function SmallKey({ face, tone, isChosen = undefined, disabled, ...tappableProps }) {
  const styles = useStyles();
  const color = usePalette()[tone];
  return (
    <Tappable
      aria-checked={isChosen}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled]}
      {...tappableProps}
    >
      <View style={[styles.face, isChosen && { backgroundColor: color, borderColor: color }]}>
        <AppText
          preset="smallLabel"
          tone={isChosen ? 'onPrimary' : 'muted'}
          allowFontScaling={false}
          style={styles.words}
        >
          {face.replace(' ', '\n')}
        </AppText>
      </View>
    </Tappable>
  );
}

SmallKey.propTypes = {
  face: PropTypes.string.isRequired,
  tone: toneShape.isRequired,
  isChosen: PropTypes.bool,
  disabled: PropTypes.bool.isRequired,
};
