/**
 * The finalized rounds, oldest first, scrolled to the newest. A tap opens a round's breakdown.
 * It fills the height that the screen has left.
 */

import {
  memo, useEffect, useMemo, useRef, useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import { panelLook } from '../../design-system/components/Panel';
import PushButton from '../../design-system/components/PushButton';
import { sideTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';
import { replayGame } from '../../game/progress';
import { sidesOf } from '../../game/table';
import { penaltyText, resultSummary } from '../../game/text/roundText';
import { PROGRESSIVE_ROUNDS } from '../../scoring';
import { gameShape } from '../shapes';
import RoundBreakdown from './RoundBreakdown';
import RoundRow, { tableColumns } from './RoundRow';

// Drawing only the latest rounds keeps a long game as fast as a short one.
const ROUNDS_AT_A_TIME = PROGRESSIVE_ROUNDS;

const useStyles = themedStyles((palette) => {
  const card = { ...panelLook(palette), padding: 0 };
  return {
    ...tableColumns,
    table: { flexGrow: 1 },
    head: {
      ...card, borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0,
    },
    room: { flexGrow: 1, minHeight: 110 },
    body: {
      ...card, flexShrink: 1, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0,
    },
    inset: { paddingHorizontal: space.md },
    empty: { paddingBottom: space.md },
  };
});

const cellsOf = (sides, { results, totals }) => sides.map(({ id, name }) => ({
  id,
  name,
  summary: resultSummary(results[id]),
  penalty: penaltyText(results[id]),
  delta: results[id].delta,
  total: totals[id],
}));

function RoundTable({ game, onCorrect = undefined }) {
  const styles = useStyles();
  const { sheet } = useMemo(() => replayGame(game), [game]);
  const sides = sidesOf(game);
  const [shownCount, setShownCount] = useState(ROUNDS_AT_A_TIME);
  const [openIndex, setOpenIndex] = useState(null);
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
    <View style={styles.table}>
      <View style={styles.head}>
        <View style={[styles.row, styles.inset]}>
          <AppText preset="caption" tone="muted" style={styles.index}>#</AppText>
          {sides.map(({ id, name }, index) => (
            <AppText key={id} preset="smallLabel" tone={sideTone(index)} style={styles.cell}>{name}</AppText>
          ))}
        </View>
      </View>
      <View style={styles.room}>
        {/* Out of the flow, so that the rows scroll within the room and never stretch it. */}
        <View style={StyleSheet.absoluteFill}>
          <View style={styles.body}>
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
                  onPress={setOpenIndex}
                />
              ))}
            </ScrollView>
          </View>
        </View>
      </View>
      {openIndex !== null && (
        <RoundBreakdown
          game={game}
          entry={sheet[openIndex - 1]}
          onCorrect={onCorrect}
          onClosed={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

RoundTable.propTypes = {
  game: gameShape.isRequired,
  onCorrect: PropTypes.func,
};

export default memo(RoundTable);
