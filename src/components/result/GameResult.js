/**
 * A past game's result: the winner, the other sides and the highlights.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import { useRoom } from '../../design-system/room';
import { space } from '../../design-system/tokens';
import { finishingOrderOf } from '../../game/round/lead';
import highlightLinesOf from '../../game/text/highlightText';
import { totalText } from '../../game/words';
import { gameShape } from '../recordShapes';
import Highlights from './Highlights';
import ResultHeadline from './ResultHeadline';
import resultLayout from './resultLayout';
import ResultRow from './ResultRow';

const styles = StyleSheet.create({
  down: { gap: space.sm },
  across: { flexDirection: 'row', gap: space.sm },
  column: { flex: 1 },
});

export default function GameResult({ game, hasHighlights = true }) {
  const room = useRoom();
  const sides = finishingOrderOf(game);
  const winner = game.winnerSideIds.length === 1 ? sides[0] : undefined;
  const rows = sides.filter((side) => side !== winner);
  const lines = hasHighlights ? highlightLinesOf(game) : [];
  const layout = resultLayout(room, {
    total: winner ? totalText(game.totals[winner.id]) : '',
    rowCount: rows.length,
    highlightCount: lines.length,
  });
  const column = [styles.down, layout.isSideways && styles.column];
  const highlights = lines.length > 0 && <Highlights lines={lines} />;
  return (
    <View testID="result" style={layout.isSideways ? styles.across : styles.down}>
      <CappedTextScale cap="slot">
        <ResultHeadline game={game} winner={winner} layout={layout} />
        <View style={column}>
          {rows.map((side) => (
            <ResultRow key={side.id} game={game} side={side} layout={layout} />
          ))}
          {!layout.highlightsStandApart && highlights}
        </View>
        {layout.highlightsStandApart && <View style={column}>{highlights}</View>}
      </CappedTextScale>
    </View>
  );
}

GameResult.propTypes = { game: gameShape.isRequired, hasHighlights: PropTypes.bool };
