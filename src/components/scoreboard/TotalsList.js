/**
 * Each side's name, players and total, for a game in a list. A trophy marks a winner.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import Glyph from '../../design-system/components/Glyph';
import { sideTone } from '../../design-system/palettes';
import { inRow, space } from '../../design-system/tokens';
import { sidesOf } from '../../game/seating';
import { outcomeText } from '../../game/text/gameText';
import { totalText } from '../../game/words';
import { gameShape } from '../recordShapes';
import SideNames from './SideNames';

const styles = StyleSheet.create({
  row: { ...inRow, gap: space.sm },
  names: { flex: 1 },
  large: { fontSize: 44, lineHeight: 52 },
});

export default function TotalsList({ game, isLarge = false }) {
  const rows = sidesOf(game).map((side, index) => {
    const isWinner = game.winnerSideIds.includes(side.id);
    const hasLost = game.status === 'finished' && !isWinner;
    const preset = hasLost ? 'body' : 'strong';
    return (
      <View key={side.id} style={styles.row}>
        <CappedTextScale>
          <View style={styles.names}>
            <SideNames game={game} side={{ ...side, index }} preset={isLarge ? 'title' : preset} />
          </View>
          {isWinner && (
            <View testID={`won-${index}`} accessible role="img" accessibilityLabel="Winner">
              <Glyph name="trophy" size={18} tone={sideTone(index)} />
            </View>
          )}
          <AppText
            preset="figure"
            tone={hasLost ? 'muted' : 'text'}
            allowFontScaling={!isLarge}
            style={isLarge && styles.large}
          >
            {totalText(game.totals[side.id])}
          </AppText>
        </CappedTextScale>
      </View>
    );
  });
  return (
    <>
      {rows}
      {game.status === 'ended' && (
        <AppText preset="smallLabel" tone="muted">
          {outcomeText(game)}
        </AppText>
      )}
    </>
  );
}

TotalsList.propTypes = { game: gameShape.isRequired, isLarge: PropTypes.bool };
