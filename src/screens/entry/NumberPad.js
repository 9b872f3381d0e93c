/**
 * The keys 0 to 13; a larger deal's counts take the stepper. Keys that the highlighted row
 * cannot take are disabled, and with no row highlighted the whole pad is idle.
 */

import { StyleSheet, View } from 'react-native';
import { rangeOfRow } from '../../game/moves/entry';
import { tricksLeftFor } from '../../game/round/roundPreview';
import { stepOf } from '../../game/round/roundShape';
import PadKey from './PadKey';
import useEntry, { useEntryActions } from './useEntry';

const KEY_ROWS = [
  [0, 1, 2, 3, 4, 5, 6],
  [7, 8, 9, 10, 11, 12, 13],
];

// Seven keys of 44 points fit a 360-point screen only with this gap.
const KEY_GAP = 3;

const styles = StyleSheet.create({
  pad: { gap: KEY_GAP, paddingBottom: KEY_GAP },
  idle: { opacity: 0.4 },
  row: { flexDirection: 'row', gap: KEY_GAP },
});

export default function NumberPad() {
  const { pressKey } = useEntryActions();
  const { least, most, ringed, isIdle } = useEntry(({ game, round, highlightedId }) => ({
    ...rangeOfRow(game, highlightedId),
    ringed: stepOf(round) === 'tricks' ? tricksLeftFor(game, highlightedId) : undefined,
    isIdle: !highlightedId,
  }));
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
              onPress={pressKey}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
