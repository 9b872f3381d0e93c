/**
 * History or Templates as a virtualised list, read from storage a page at a time.
 */

import { useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import PushButton from '../design-system/components/PushButton';
import SplitRow from '../design-system/components/SplitRow';
import { styleShape } from '../design-system/propShapes';
import { pageColumn, space } from '../design-system/tokens';
import { useAppState, useStoreApi } from '../store/StoreContext';

const styles = StyleSheet.create({
  column: {
    ...pageColumn, flexGrow: 1, gap: space.sm, paddingVertical: space.md,
  },
});

export default function PagedRecordList({
  shelf, renderItem, empty, contentStyle = undefined,
}) {
  const { items, hasMore, hasUnreadable } = useAppState((state) => state[shelf]);
  const { readMore, retryUnreadable } = useStoreApi().getState();

  // The list asks for more as its end nears, but not while it has nothing to show.
  const isStarved = hasMore && items.length <= 1;
  useEffect(() => {
    if (isStarved) readMore(shelf);
  }, [isStarved, items, readMore, shelf]);

  return (
    <FlatList
      testID={`${shelf}-list`}
      data={items}
      renderItem={renderItem}
      initialNumToRender={6}
      windowSize={5}
      onEndReached={() => hasMore && readMore(shelf)}
      onEndReachedThreshold={1}
      contentContainerStyle={[styles.column, contentStyle]}
      ListEmptyComponent={hasMore || hasUnreadable ? null : empty}
      ListFooterComponent={hasUnreadable ? (
        <SplitRow label="The device could not read everything. Nothing was deleted.">
          <PushButton label="Try again" kind="link" onPress={() => retryUnreadable(shelf)} />
        </SplitRow>
      ) : null}
    />
  );
}

PagedRecordList.propTypes = {
  shelf: PropTypes.oneOf(['history', 'templates']).isRequired,
  renderItem: PropTypes.func.isRequired,
  empty: PropTypes.node.isRequired,
  contentStyle: styleShape,
};
