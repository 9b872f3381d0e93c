/**
 * How far a long count of the games has come.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import Notice from '../../design-system/components/Notice';

const TITLE = 'Counting games';

const useStyles = themedStyles((palette) => ({
  track: {
    height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: palette.line,
  },
  done: { height: '100%', backgroundColor: palette.primary },
}));

export default function CountingNotice({ progress }) {
  const styles = useStyles();
  const percent = Math.round(100 * progress);
  return (
    <Notice icon="people" title={TITLE} detail={`${percent}% done`}>
      <View
        testID="players-progress"
        accessible
        role="progressbar"
        aria-label={TITLE}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Notice>
  );
}

CountingNotice.propTypes = { progress: PropTypes.number.isRequired };
