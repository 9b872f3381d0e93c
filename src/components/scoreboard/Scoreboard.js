/**
 * Every side's card in the game in progress, as large as the screen allows.
 */

import { StyleSheet, View } from 'react-native';
import { useRoom } from '../../design-system/room';
import { MAX_FONT_SCALE } from '../../design-system/typography';
import useTextScale from '../../design-system/useTextScale';
import sideCardsOf from '../../game/text/boardText';
import { gameShape } from '../recordShapes';
import boardLayout, { CARD_GAP } from './boardLayout';
import SideCard from './SideCard';

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: CARD_GAP },
});

export default function Scoreboard({ game }) {
  const room = useRoom();
  const textScale = Math.max(1, Math.min(useTextScale(), MAX_FONT_SCALE.tight));
  const cards = sideCardsOf(game);
  const layout = boardLayout(room, cards, textScale);
  return (
    <View style={styles.cards}>
      {cards.map((card, index) => (
        <SideCard key={card.id} card={card} index={index} layout={layout} />
      ))}
    </View>
  );
}

Scoreboard.propTypes = { game: gameShape.isRequired };
