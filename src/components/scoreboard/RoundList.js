/**
 * The round table's rows, oldest first, kept scrolled to the newest. `sheet` is the game's replay.
 */

import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import PushButton from '../../design-system/components/PushButton';
import { space } from '../../design-system/tokens';
import { penaltyText, resultSummary } from '../../game/text/roundText';
import { PROGRESSIVE_ROUNDS } from '../../scoring';
import { sheetEntryShape, sideShape } from '../recordShapes';
import RoundRow, { tableColumns } from './RoundRow';

// Drawing only the latest rounds keeps a long game as fast as one of the usual length.
const ROUNDS_AT_A_TIME = PROGRESSIVE_ROUNDS;

const styles = StyleSheet.create({
  inset: tableColumns.inset,
  empty: { paddingBottom: space.md },
});

const cellsOf = (sides, { results, totals }) => sides.map(({ id, name }) => ({
  id,
  name,
  summary: resultSummary(results[id]),
  penalty: penaltyText(results[id]),
  delta: results[id].delta,
  total: totals[id],
}));

export default function RoundList({ sides, sheet, onOpen }) {
  const [shownCount, setShownCount] = useState(ROUNDS_AT_A_TIME);
  const scroller = useRef(null);
  const followsNewest = useRef(true);

  const follow = () => followsNewest.current && scroller.current?.scrollToEnd({ animated: false });
  useEffect(() => {
    followsNewest.current = true;
    follow();
  }, [sheet.length]);

  const showEarlier = () => {
    followsNewest.current = false;
    setShownCount(shownCount + ROUNDS_AT_A_TIME);
  };

  return (
    <ScrollView
      ref={scroller}
      nestedScrollEnabled
      contentContainerStyle={styles.inset}
      onContentSizeChange={follow}
      onLayout={follow}
    >
      {sheet.length === 0 && <AppText preset="detail" tone="muted" style={styles.empty}>No rounds scored</AppText>}
      {sheet.length > shownCount && <PushButton label="Show earlier rounds" kind="link" onPress={showEarlier} />}
      {sheet.slice(-shownCount).map((entry) => (
        <RoundRow
          key={entry.round.id}
          index={entry.round.index}
          cells={cellsOf(sides, entry)}
          onPress={onOpen}
        />
      ))}
    </ScrollView>
  );
}

RoundList.propTypes = {
  sides: PropTypes.arrayOf(sideShape).isRequired,
  sheet: PropTypes.arrayOf(sheetEntryShape).isRequired,
  onOpen: PropTypes.func.isRequired,
};
