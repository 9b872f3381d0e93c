/**
 * The tables of players and of partnerships, as one virtualised list.
 */

import { FlatList, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { pageColumn, space } from '../../design-system/tokens';
import RecordHead from './RecordHead';
import RecordRow from './RecordRow';
import { recordShape } from './recordTable';

const styles = StyleSheet.create({
  column: { ...pageColumn, flexGrow: 1, paddingVertical: space.sm },
  header: { gap: space.sm, paddingBottom: space.sm },
});

function itemsOf(records, isPlayers) {
  const name = isPlayers ? 'record' : 'partnership';
  const rows = records.map((record, index) => ({
    key: record.owner,
    record,
    isPlayers,
    testID: `${name}-${index}`,
    isLast: index === records.length - 1,
  }));
  return rows.length > 0 ? [{ key: name, isPlayers }, ...rows] : [];
}

export default function RecordTables({
  players = [],
  partnerships,
  header,
  empty = null,
  onOpen = undefined,
}) {
  const renderItem = ({ item }) =>
    item.record ? (
      <RecordRow
        record={item.record}
        isLast={item.isLast}
        testID={item.testID}
        onOpen={item.isPlayers ? onOpen : undefined}
      />
    ) : (
      <RecordHead isPlayers={item.isPlayers} />
    );
  return (
    <FlatList
      testID="records-list"
      // With nothing in it to tap, a keyboard could not scroll it otherwise.
      tabIndex={onOpen ? undefined : 0}
      data={[...itemsOf(players, true), ...itemsOf(partnerships, false)]}
      renderItem={renderItem}
      initialNumToRender={16}
      windowSize={5}
      contentContainerStyle={styles.column}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
    />
  );
}

RecordTables.propTypes = {
  players: PropTypes.arrayOf(recordShape),
  partnerships: PropTypes.arrayOf(recordShape).isRequired,
  header: PropTypes.node.isRequired,
  empty: PropTypes.node,
  onOpen: PropTypes.func,
};
