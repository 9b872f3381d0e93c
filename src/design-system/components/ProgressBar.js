/**
 * How far long work has come.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { space } from '../tokens';

const useStyles = themedStyles((palette) => ({
  track: {
    height: space.sm,
    marginBottom: space.sm,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: palette.line,
  },
  done: { height: '100%', backgroundColor: palette.primary },
}));

export default function ProgressBar({ label, percent, testID }) {
  const styles = useStyles();
  return (
    <View
      testID={testID}
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

ProgressBar.propTypes = {
  label: PropTypes.string.isRequired,
  percent: PropTypes.number.isRequired,
  testID: PropTypes.string.isRequired,
};
