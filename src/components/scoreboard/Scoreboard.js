/**
 * Every side's total, bags and contract, as large as the screen allows.
 */

import { StyleSheet, View } from 'react-native';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import { useRoom } from '../../design-system/room';
import { space } from '../../design-system/tokens';
import sideCardsOf from '../../game/text/boardText';
import { gameShape } from '../recordShapes';
import boardLayout, { CARD_GAP } from './boardLayout';
import SideCard from './SideCard';

const styles = StyleSheet.create({
  across: { flexDirection: 'row', gap: CARD_GAP },
  down: { gap: space.xs },
});

export default function Scoreboard({ game }) {
  const cards = sideCardsOf(game);
  const layout = boardLayout(useRoom(), cards);
  return (
    <View style={layout.shape === 'row' ? styles.down : styles.across}>
      <CappedTextScale>
        {cards.map((card, index) => (
          <SideCard key={card.id} card={card} index={index} layout={layout} />
        ))}
      </CappedTextScale>
    </View>
  );
}

Scoreboard.propTypes = { game: gameShape.isRequired };
