/**
 * One key for each count from 0 to 13. `ringed` marks a key without pressing it.
 */

import { memo } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Tappable from '../../design-system/components/Tappable';
import { centred, RADIUS } from '../../design-system/tokens';
import { TRICKS_PER_HAND } from '../../scoring';

const COUNTS = Array.from({ length: TRICKS_PER_HAND + 1 }, (_, count) => count);
const KEY_ROWS = [COUNTS.slice(0, COUNTS.length / 2), COUNTS.slice(COUNTS.length / 2)];

// Seven keys of 44 points fit a 360-point screen only with this gap.
const KEY_GAP = 3;

const useStyles = themedStyles((palette) => ({
  pad: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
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

function NumberPad({ ringed = undefined, onPress }) {
  const styles = useStyles();
  return (
    <View style={styles.pad}>
      {KEY_ROWS.map((counts) => (
        <View key={counts[0]} style={styles.row}>
          {counts.map((count) => (
            <Tappable
              key={count}
              testID={`pad-${count}`}
              accessibilityLabel={`${count}`}
              accessibilityHint={count === ringed ? `Makes ${TRICKS_PER_HAND}` : undefined}
              onPress={() => onPress(count)}
              style={[styles.key, count === ringed && styles.ringed]}
            >
              <AppText preset="figure">{count}</AppText>
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}

NumberPad.propTypes = {
  ringed: PropTypes.number,
  onPress: PropTypes.func.isRequired,
};

export default memo(NumberPad);
