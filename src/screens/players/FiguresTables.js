/**
 * Tables of figures, as one virtualised list.
 */

import { FlatList, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import { useRoom } from '../../design-system/room';
import { pageColumn, space } from '../../design-system/tokens';
import { MAX_FONT_SCALE } from '../../design-system/typography';
import useTextScale from '../../design-system/useTextScale';
import FiguresHead from './FiguresHead';
import FiguresRow from './FiguresRow';
import { columnWidthsOf, tablesShape } from './figuresTable';

const styles = StyleSheet.create({
  column: { ...pageColumn, flexGrow: 1, paddingBottom: space.sm },
  header: { gap: space.sm, paddingBottom: space.sm },
});

/** Rows of one `kind` are numbered on from table to table. */
function itemsOf(tables) {
  const counts = {};
  return tables.flatMap(({ title, kind, rows }) => {
    const first = counts[kind] ?? 0;
    counts[kind] = first + rows.length;
    return [
      { key: kind + title, title },
      ...rows.map((figures, at) => ({
        key: `${kind}-${first + at}`,
        figures,
        isPlayer: kind === 'record',
        isLast: at === rows.length - 1,
      })),
    ];
  });
}

export default function FiguresTables({ tables, header = null, empty = null, onOpen = undefined }) {
  const { width } = useRoom();
  const scale = Math.min(useTextScale(), MAX_FONT_SCALE.slot);
  const widths = columnWidthsOf(
    tables.flatMap(({ rows }) => rows),
    width,
    scale,
  );
  const renderItem = ({ item: { key, title, figures, isPlayer, isLast } }) => (
    <CappedTextScale cap="slot">
      {figures ? (
        <FiguresRow
          figures={figures}
          widths={widths}
          isLast={isLast}
          testID={key}
          onOpen={isPlayer ? onOpen : undefined}
        />
      ) : (
        <FiguresHead title={title} widths={widths} />
      )}
    </CappedTextScale>
  );
  return (
    <FlatList
      testID="records-list"
      // With nothing in it to tap, a keyboard could not scroll it otherwise.
      tabIndex={onOpen ? undefined : 0}
      data={itemsOf(tables)}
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
  tables: tablesShape.isRequired,
  header: PropTypes.node,
  empty: PropTypes.node,
  onOpen: PropTypes.func,
};
