/**
 * The step that long work is at, and how far through it.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import SplitRow from '../../design-system/components/SplitRow';
import { space } from '../../design-system/tokens';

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

export default function ProgressBar({ step, percent }) {
  const styles = useStyles();
  return (
    <>
      <SplitRow label={step} preset="body">
        <AppText preset="smallFigure">{`${percent}%`}</AppText>
      </SplitRow>
      <View
        testID="work-progress"
        accessible
        accessibilityRole="progressbar"
        accessibilityLabel={step}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </>
  );
}

ProgressBar.propTypes = {
  step: PropTypes.string.isRequired,
  percent: PropTypes.number.isRequired,
};
