/**
 * A side and its final total. One that shares the win is filled in its colour.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { usePalette } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Glyph from '../../design-system/components/Glyph';
import Panel from '../../design-system/components/Panel';
import { sideTone } from '../../design-system/palettes';
import { inRow, space } from '../../design-system/tokens';
import { totalText } from '../../game/words';
import { gameShape, sideShape } from '../recordShapes';
import SideNames from '../scoreboard/SideNames';
import { CARD_PADDING } from './resultLayout';

const LEAST_HEIGHT_FOR_TITLE = 56;

const styles = StyleSheet.create({
  row: { ...inRow, gap: space.sm, paddingHorizontal: CARD_PADDING, paddingVertical: 0 },
  names: { flex: 1 },
});

export default function ResultRow({ game, side, layout: { rowHeight, rowTotal } }) {
  const fill = usePalette()[sideTone(side.index)];
  const isWinner = game.winnerSideIds.includes(side.id);
  const ownTone = game.status === 'finished' ? 'muted' : 'text';
  return (
    <Panel
      testID={isWinner ? 'winner-card' : undefined}
      style={[
        styles.row,
        { minHeight: rowHeight },
        isWinner && { backgroundColor: fill, borderColor: fill },
      ]}
    >
      <View style={styles.names}>
        <SideNames
          game={game}
          side={side}
          preset={rowHeight >= LEAST_HEIGHT_FOR_TITLE ? 'title' : 'strong'}
          tone={isWinner ? 'onPrimary' : undefined}
        />
      </View>
      {isWinner && <Glyph name="trophy" size={20} tone="onPrimary" />}
      <AppText
        testID={`total-${side.index}`}
        preset="bigFigure"
        tone={isWinner ? 'onPrimary' : ownTone}
        allowFontScaling={false}
        style={rowTotal}
      >
        {totalText(game.totals[side.id])}
      </AppText>
    </Panel>
  );
}

ResultRow.propTypes = {
  game: gameShape.isRequired,
  side: sideShape.isRequired,
  layout: PropTypes.shape({
    rowHeight: PropTypes.number,
    rowTotal: PropTypes.objectOf(PropTypes.number),
  }).isRequired,
};
