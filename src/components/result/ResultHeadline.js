/**
 * How a game came out. A sole `winner` has the card to itself: its colour, and its total.
 */

import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { usePalette } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Glyph from '../../design-system/components/Glyph';
import Panel from '../../design-system/components/Panel';
import { sideTone } from '../../design-system/palettes';
import { inRow, space } from '../../design-system/tokens';
import { ZoomContext } from '../../design-system/zoom';
import { endReasonText, outcomeText, teamPlayersText } from '../../game/text/gameText';
import { totalText } from '../../game/words';
import { gameShape, sideShape } from '../recordShapes';
import { CARD_PADDING } from './resultLayout';

// A longer outcome takes smaller type.
const MOST_LARGE_LETTERS = 20;

const styles = StyleSheet.create({
  card: { gap: 2, justifyContent: 'center', paddingHorizontal: CARD_PADDING },
  line: { ...inRow, gap: space.sm },
  words: { flex: 1 },
});

export default function ResultHeadline({ game, winner = undefined, layout }) {
  const palette = usePalette();
  const zoom = useContext(ZoomContext);
  const fill = winner && palette[sideTone(winner.index)];
  const tone = winner ? 'onPrimary' : 'text';
  const outcome = outcomeText(game);
  const players = winner && teamPlayersText(game, winner);
  const isLarge = outcome.length <= MOST_LARGE_LETTERS && !layout.highlightsStandApart;
  return (
    <Panel
      testID={winner && 'winner-card'}
      style={[
        styles.card,
        layout.isSideways && { width: layout.columnWidth },
        winner && { backgroundColor: fill, borderColor: fill },
      ]}
    >
      <View style={styles.line}>
        <Glyph
          name={game.status === 'ended' ? 'stop-circle-outline' : 'trophy'}
          size={Math.round(26 * zoom)}
          tone={tone}
        />
        <AppText
          testID="winner"
          preset={isLarge ? 'headline' : 'title'}
          tone={tone}
          accessibilityRole="header"
          style={styles.words}
        >
          {outcome}
        </AppText>
      </View>
      {Boolean(players) && (
        <AppText preset="label" tone={tone} numberOfLines={1}>
          {players}
        </AppText>
      )}
      {winner && (
        <AppText
          testID={`total-${winner.index}`}
          preset="bigFigure"
          tone={tone}
          allowFontScaling={false}
          style={layout.total}
        >
          {totalText(game.totals[winner.id])}
        </AppText>
      )}
      <AppText testID="end-reason" preset="detail" tone={winner ? tone : 'muted'}>
        {endReasonText(game)}
      </AppText>
    </Panel>
  );
}

ResultHeadline.propTypes = {
  game: gameShape.isRequired,
  winner: sideShape,
  layout: PropTypes.shape({
    isSideways: PropTypes.bool,
    columnWidth: PropTypes.number,
    highlightsStandApart: PropTypes.bool,
    total: PropTypes.objectOf(PropTypes.number),
  }).isRequired,
};
