/**
 * Each side's name, players and total, for a game in a list.
 */

import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import { inRow, space } from '../../design-system/tokens';
import { sidesOf } from '../../game/seating';
import { teamPlayersText } from '../../game/text/gameText';
import { totalText } from '../../game/words';
import { gameShape } from '../recordShapes';
import SideName from './SideName';

const styles = StyleSheet.create({ row: { ...inRow, gap: space.sm }, names: { flex: 1 } });

export default function TotalsList({ game }) {
  return sidesOf(game).map((side, index) => {
    const isWinner = game.winnerSideIds.includes(side.id);
    const hasLost = game.status === 'finished' && !isWinner;
    const partners = teamPlayersText(game, side);
    return (
      <View key={side.id} style={styles.row}>
        <View style={styles.names}>
          <SideName name={side.name} index={index} isWinner={isWinner} />
          {partners !== '' && (
            <AppText preset="detail" tone="muted">
              {partners}
            </AppText>
          )}
        </View>
        <AppText preset="figure" tone={hasLost ? 'muted' : 'text'}>
          {totalText(game.totals[side.id])}
        </AppText>
      </View>
    );
  });
}

TotalsList.propTypes = { game: gameShape.isRequired };
