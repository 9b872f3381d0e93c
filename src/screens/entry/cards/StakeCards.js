/**
 * A card for each side: where it stands, and what this round holds for it.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { FULL_PAGE_MARGIN } from '../../../design-system/room';
import useTextScale from '../../../design-system/useTextScale';
import { stakeCardsOf } from '../../../game/text/stakeText';
import { totalText } from '../../../game/words';
import useEntry, { useEntryApi } from '../useEntry';
import BriefCard from './BriefCard';
import cardMeasures, { CARD_GAP, crowdsOutTotal } from './cardMeasures';
import FullCard from './FullCard';

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', paddingHorizontal: FULL_PAGE_MARGIN },
  spaced: { gap: CARD_GAP, paddingTop: CARD_GAP },
});

export default function StakeCards({ width, height }) {
  const { corrected } = useEntryApi();
  const view = useEntry();
  const scale = useTextScale();
  // Apart from the cards, so that a tap leaves their measures, and what it does not change, alone.
  const totals = useEntry(({ game }) => Object.values((corrected ?? game).totals).map(totalText));
  const measures = cardMeasures({ width, height }, totals, scale);
  const cards = stakeCardsOf(view, corrected);
  const { perLine, full } = measures;
  const Card = full ? FullCard : BriefCard;
  const isCrowded = cards.some(({ score }) => full && score && crowdsOutTotal(score.items, full));

  return [0, perLine]
    .filter((first) => first < cards.length)
    .map((first) => (
      <View key={first} style={[styles.line, full && styles.spaced]}>
        {cards.slice(first, first + perLine).map((card) => (
          <Card key={card.index} card={card} measures={measures} isCrowded={isCrowded} />
        ))}
      </View>
    ));
}

StakeCards.propTypes = { width: PropTypes.number.isRequired, height: PropTypes.number.isRequired };
