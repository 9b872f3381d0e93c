/**
 * The keys 0 to 13; a larger deal's counts take the stepper. Keys outside `least` to `most` are
 * disabled, and `ringed` marks a key without pressing it.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import PadKey from './PadKey';

const KEY_ROWS = [[0, 1, 2, 3, 4, 5, 6], [7, 8, 9, 10, 11, 12, 13]];

// Seven keys of 44 points fit a 360-point screen only with this gap.
const KEY_GAP = 3;

const styles = StyleSheet.create({
  pad: { gap: KEY_GAP, paddingBottom: KEY_GAP },
  idle: { opacity: 0.4 },
  row: { flexDirection: 'row', gap: KEY_GAP },
});

export default function NumberPad({
  least, most, ringed = undefined, isIdle, onPress,
}) {
  return (
    <View testID="pad" aria-disabled={isIdle} style={[styles.pad, isIdle && styles.idle]}>
      {KEY_ROWS.map((counts) => (
        <View key={counts[0]} style={styles.row}>
          {counts.map((count) => (
            <PadKey
              key={count}
              count={count}
              isRinged={count === ringed}
              disabled={count < least || count > most}
              onPress={onPress}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

NumberPad.propTypes = {
  least: PropTypes.number.isRequired,
  most: PropTypes.number.isRequired,
  ringed: PropTypes.number,
  isIdle: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};
