/**
 * The tables of players and of partnerships, as one virtualised list.
 */

import { FlatList, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { pageColumn, space } from '../../design-system/tokens';
import FiguresHead from './FiguresHead';
import FiguresRow from './FiguresRow';
import { figuresShape } from './figuresTable';

const styles = StyleSheet.create({
  column: { ...pageColumn, flexGrow: 1, paddingVertical: space.sm },
  header: { gap: space.sm, paddingBottom: space.sm },
});

function itemsOf(rows, isPlayers) {
  const name = isPlayers ? 'record' : 'partnership';
  const items = rows.map((figures, index) => ({
    key: figures.owner,
    figures,
    isPlayers,
    testID: `${name}-${index}`,
    isLast: index === rows.length - 1,
  }));
  return items.length > 0 ? [{ key: name, isPlayers }, ...items] : [];
}

export default function FiguresTables({
  players = [],
  partnerships,
  header,
  empty = null,
  onOpen = undefined,
}) {
  const renderItem = ({ item }) =>
    item.figures ? (
      <FiguresRow
        figures={item.figures}
        isLast={item.isLast}
        testID={item.testID}
        onOpen={item.isPlayers ? onOpen : undefined}
      />
    ) : (
      <FiguresHead isPlayers={item.isPlayers} />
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

FiguresTables.propTypes = {
  players: PropTypes.arrayOf(figuresShape),
  partnerships: PropTypes.arrayOf(figuresShape).isRequired,
  header: PropTypes.node.isRequired,
  empty: PropTypes.node,
  onOpen: PropTypes.func,
};
