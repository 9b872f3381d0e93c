/**
 * A row for each number of the open step, in bidding order.
 */

import { StyleSheet, View } from 'react-native';
import { space } from '../../design-system/tokens';
import { rowsOf, stepOf } from '../../game/round/roundShape';
import EntryRow from './EntryRow';
import useEntry from './useEntry';

const styles = StyleSheet.create({ rows: { gap: space.xs } });

export default function EntryRows() {
  const { game, round } = useEntry();
  const step = stepOf(round);
  return (
    <View style={styles.rows}>
      {rowsOf(game, round).map(({ id, name, seat, sideIndex, isTeam }) => (
        <EntryRow
          key={step + id}
          step={step}
          rowId={id}
          slug={isTeam ? `team-${sideIndex}` : `${seat}`}
          name={name}
          sideIndex={sideIndex}
          isTeam={isTeam}
        />
      ))}
    </View>
  );
}
