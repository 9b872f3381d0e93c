/**
 * A row for each number of the open step, in bidding order.
 */

import { StyleSheet, View } from 'react-native';
import { useRoom } from '../../../design-system/room';
import { rowsOf, stepOf } from '../../../game/round/roundShape';
import EntryRow from './EntryRow';
import rowLayout, { ROW_GAP } from './rowLayout';
import useEntry from '../useEntry';

const styles = StyleSheet.create({
  rows: { gap: ROW_GAP },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    rowGap: ROW_GAP,
  },
});

export default function EntryRows() {
  const step = useEntry(({ round }) => stepOf(round));
  const rowIds = useEntry(({ game, round }) => rowsOf(game, round).map(({ id }) => id));
  const layout = rowLayout(useRoom());
  return (
    <View style={layout.isTwoColumns ? styles.columns : styles.rows}>
      {rowIds.map((id) => (
        <EntryRow key={step + id} step={step} rowId={id} {...layout} />
      ))}
    </View>
  );
}
