/**
 * The finalized rounds under a fixed head, in the height that the screen has left.
 * A tap opens a round's breakdown.
 */

import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import { panelLook } from '../../design-system/components/Panel';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import { sideTone } from '../../design-system/palettes';
import { replayGame } from '../../game/progress';
import { sidesOf } from '../../game/seating';
import { gameShape } from '../recordShapes';
import RoundBreakdown from './RoundBreakdown';
import RoundList from './RoundList';
import { tableColumns } from './RoundRow';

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
  };
});

function RoundTable({ game, onCorrect = undefined }) {
  const styles = useStyles();
  const { sheet } = useMemo(() => replayGame(game), [game]);
  const sides = sidesOf(game);
  const [openIndex, setOpenIndex] = useState(null);

  return (
    <View style={styles.table}>
      <CappedTextScale>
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
              <RoundList sides={sides} sheet={sheet} onOpen={setOpenIndex} />
            </View>
          </View>
        </View>
      </CappedTextScale>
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
