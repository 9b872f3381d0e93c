/**
 * One key for each count from 0 to 13. `ringed` marks a key without pressing it.
 */

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { TRICKS_PER_HAND } from '../../scoring';
import PadKey from './PadKey';

const COUNTS = Array.from({ length: TRICKS_PER_HAND + 1 }, (_, count) => count);
const KEY_ROWS = [COUNTS.slice(0, COUNTS.length / 2), COUNTS.slice(COUNTS.length / 2)];

// Seven keys of 44 points fit a 360-point screen only with this gap.
const KEY_GAP = 3;

const styles = StyleSheet.create({
  pad: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
});

function NumberPad({ ringed = undefined, onPress }) {
  return (
    <View style={styles.pad}>
      {KEY_ROWS.map((counts) => (
        <View key={counts[0]} style={styles.row}>
          {counts.map((count) => (
            <PadKey key={count} count={count} isRinged={count === ringed} onPress={onPress} />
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
