/**
 * History or Templates as a virtualised list, read from storage a page at a time.
 */

import { useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { styleShape } from '../design-system/propShapes';
import { pageColumn, space } from '../design-system/tokens';
import { useAppState } from '../store/StoreContext';

const FIRST_ROWS = 5;

const styles = StyleSheet.create({
  column: { ...pageColumn, flexGrow: 1, gap: space.sm, paddingVertical: space.md },
});

export default function PagedRecordList({
  list,
  renderItem,
  empty,
  header = null,
  contentStyle = undefined,
}) {
  const { items, hasMore, unreadableCount } = useAppState((state) => state[list]);
  const { readMore } = useAppState((state) => state[`${list}Actions`]);

  // The list asks for more as its end nears, but not while it has next to nothing to show.
  const isStarved = hasMore && items.length <= 1;
  useEffect(() => {
    if (isStarved) readMore(FIRST_ROWS);
  }, [isStarved, readMore]);

  if (isStarved) return null;
  return (
    <FlatList
      testID={`${list}-list`}
      data={items}
      renderItem={renderItem}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={FIRST_ROWS}
      windowSize={3}
      onEndReached={() => hasMore && readMore()}
      onEndReachedThreshold={1}
      contentContainerStyle={[styles.column, contentStyle]}
      ListHeaderComponent={header}
      ListEmptyComponent={hasMore || unreadableCount > 0 ? null : empty}
    />
  );
}

PagedRecordList.propTypes = {
  list: PropTypes.oneOf(['history', 'templates']).isRequired,
  renderItem: PropTypes.func.isRequired,
  empty: PropTypes.node.isRequired,
  header: PropTypes.node,
  contentStyle: styleShape,
};
