/**
 * A row for each number of the open step, in bidding order. If any lies out of view, a line says so.
 */

import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../../design-system/appearance';
import AppText from '../../../design-system/components/AppText';
import { ZoomContext } from '../../../design-system/zoom';
import { outOfViewText } from '../../../game/text/entryText';
import EntryRow from './EntryRow';
import { measuresShape } from './rowShapes';

// A row counts as in view while no more than this is cut from it.
const GLIMPSE = 20;

const useStyles = themedStyles((palette) => ({
  scroller: { flexGrow: 0, flexShrink: 1 },
  rows: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  more: {
    paddingVertical: 1,
    borderTopWidth: 1,
    borderColor: palette.muted,
    backgroundColor: palette.key,
  },
  words: { textAlign: 'center' },
}));

const outOfView = (spans, { top, height }) =>
  outOfViewText(
    spans.filter((row) => row.top + GLIMPSE < top).length,
    spans.filter((row) => row.bottom - GLIMPSE > top + height).length,
  );

export default function EntryRows({ step, rowIds, keyLines, measures }) {
  const styles = useStyles();
  const { spans, viewHeight, gap, margin, zoom } = measures;
  const view = useRef({ top: 0, height: viewHeight });
  const [hint, setHint] = useState(() => outOfView(spans, { top: 0, height: viewHeight }));
  const look = (change) => setHint(outOfView(spans, Object.assign(view.current, change)));

  return (
    <>
      <ScrollView
        testID="entry-rows"
        alwaysBounceVertical={false}
        persistentScrollbar
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => look({ top: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => look({ height: nativeEvent.layout.height })}
        onContentSizeChange={() => look()}
        style={styles.scroller}
        contentContainerStyle={[
          styles.rows,
          { gap, paddingVertical: gap, paddingHorizontal: margin },
        ]}
      >
        <ZoomContext.Provider value={zoom}>
          {rowIds.map((id, at) => (
            <EntryRow
              key={id}
              step={step}
              rowId={id}
              lineCount={keyLines[at]}
              measures={measures}
            />
          ))}
        </ZoomContext.Provider>
      </ScrollView>
      {hint !== '' && (
        <View style={styles.more}>
          <AppText testID="more-rows" preset="smallLabel" style={styles.words}>
            {hint}
          </AppText>
        </View>
      )}
    </>
  );
}

EntryRows.propTypes = {
  step: PropTypes.oneOf(['bids', 'tricks']).isRequired,
  rowIds: PropTypes.arrayOf(PropTypes.string).isRequired,
  keyLines: PropTypes.arrayOf(PropTypes.number).isRequired,
  measures: measuresShape.isRequired,
};
