/**
 * A screen's scrolling column. It keeps the view that asked for it (see `useReveal`) in sight,
 * also when the keyboard takes away height.
 */

import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { RevealContext } from '../reveal';
import { usePageStyle } from '../room';
import { space } from '../tokens';

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  column: { flexGrow: 1, gap: space.sm, paddingVertical: space.sm },
});

export default function ScrollBody({ children }) {
  const page = usePageStyle();
  const scroller = useRef(null);
  const column = useRef(null);
  const viewport = useRef({ top: 0, height: 0, wanted: null });

  const scrollToWanted = () => {
    const { wanted, height: room } = viewport.current;
    if (room === 0) return;
    wanted?.view.measureLayout(column.current, (x, y, width, height) => {
      const showsBottom = y + height + wanted.roomBelow + space.sm - room;
      const top = Math.max(0, Math.min(y - space.sm, Math.max(showsBottom, viewport.current.top)));
      if (top !== viewport.current.top) scroller.current?.scrollTo({ y: top, animated: false });
    });
  };

  const reveal = (view, roomBelow) => {
    const wanted = { view, roomBelow };
    viewport.current.wanted = wanted;
    scrollToWanted();
    return () => {
      if (viewport.current.wanted === wanted) viewport.current.wanted = null;
    };
  };

  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        scrollToWanted();
      }}
    >
      <View ref={column} collapsable={false} style={[page, styles.column]}>
        <RevealContext.Provider value={reveal}>{children}</RevealContext.Provider>
      </View>
    </ScrollView>
  );
}

ScrollBody.propTypes = { children: PropTypes.node.isRequired };
