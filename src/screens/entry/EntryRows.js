/**
 * A row for each number of the open step, in bidding order.
 */

import { StyleSheet, View } from 'react-native';
import { useRoom } from '../../design-system/room';
import { rowsOf, stepOf } from '../../game/round/roundShape';
import EntryRow from './EntryRow';
import rowLayout, { ROW_GAP } from './rowLayout';
import useEntry from './useEntry';

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', rowGap: ROW_GAP, marginHorizontal: -ROW_GAP / 2 },
  whole: { width: '100%', paddingHorizontal: ROW_GAP / 2 },
  half: { width: '50%', paddingHorizontal: ROW_GAP / 2 },
});

export default function EntryRows() {
  const { game, round } = useEntry();
  const { isTwoColumns, isFlat, isTall } = rowLayout(useRoom());
  const step = stepOf(round);
  return (
    <View style={styles.rows}>
      {rowsOf(game, round).map(({ id, name, seat, sideIndex, isTeam }) => (
        <View key={step + id} style={isTwoColumns ? styles.half : styles.whole}>
          <EntryRow
            step={step}
            rowId={id}
            slug={isTeam ? `team-${sideIndex}` : `${seat}`}
            name={name}
            sideIndex={sideIndex}
            isTeam={isTeam}
            isFlat={isFlat}
            isTall={isTall}
          />
        </View>
      ))}
    </View>
  );
}
