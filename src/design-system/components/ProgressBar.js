/**
 * How far something has come. Without a `label` it is decoration, beside words that say the same.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles, usePalette } from '../appearance';
import { toneShape } from '../propShapes';

const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: palette.line },
}));

export default function ProgressBar({
  percent,
  label = undefined,
  tone = 'primary',
  testID = undefined,
}) {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone];
  const spoken = label && {
    accessible: true,
    accessibilityRole: 'progressbar',
    accessibilityLabel: label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
  return (
    <View testID={testID} style={styles.track} {...spoken}>
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor }} />
    </View>
  );
}

ProgressBar.propTypes = {
  percent: PropTypes.number.isRequired,
  label: PropTypes.string,
  tone: toneShape,
  testID: PropTypes.string,
};
