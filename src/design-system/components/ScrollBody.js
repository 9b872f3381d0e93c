/**
 * A screen's scrolling column. It keeps the view that asked for it (see `useReveal`) in sight,
 * also when the keyboard takes away height.
 */

import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { RevealContext } from '../reveal';
import { pageColumn, space } from '../tokens';

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  column: {
    ...pageColumn, flexGrow: 1, gap: space.sm, paddingVertical: space.md,
  },
});

export default function ScrollBody({ children }) {
  const scroller = useRef(null);
  const column = useRef(null);
  const viewport = useRef({ top: 0, height: 0, wanted: null }).current;

  const scrollToWanted = useCallback(() => {
    if (viewport.height === 0) return;
    viewport.wanted?.measureLayout(column.current, (x, y, width, height) => {
      const showsBottom = y + height + space.sm - viewport.height;
      const top = Math.max(0, Math.min(y - space.sm, Math.max(showsBottom, viewport.top)));
      if (top !== viewport.top) scroller.current?.scrollTo({ y: top, animated: false });
    });
  }, [viewport]);

  const reveal = useCallback((view) => {
    viewport.wanted = view;
    scrollToWanted();
    return () => {
      if (viewport.wanted === view) viewport.wanted = null;
    };
  }, [viewport, scrollToWanted]);

  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => { viewport.top = nativeEvent.contentOffset.y; }}
      onLayout={({ nativeEvent }) => {
        viewport.height = nativeEvent.layout.height;
        scrollToWanted();
      }}
    >
      <View ref={column} collapsable={false} style={styles.column}>
        <RevealContext.Provider value={reveal}>{children}</RevealContext.Provider>
      </View>
    </ScrollView>
  );
}

ScrollBody.propTypes = { children: PropTypes.node.isRequired };
