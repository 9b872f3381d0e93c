/**
 * One side on the scoreboard: its name, total, distance to go, bags and hand.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Panel from '../../design-system/components/Panel';
import ProgressBar from '../../design-system/components/ProgressBar';
import { sideTone } from '../../design-system/palettes';
import { inRow, space } from '../../design-system/tokens';
import { boardLayoutShape, sideCardShape } from '../recordShapes';
import BagCount from './BagCount';
import { BAGS_SHARE, BAR_HEIGHT, CARD_PADDING_DOWN } from './boardLayout';
import BoardText from './BoardText';
import PairedNames from './PairedNames';
import SideHand from './SideHand';

const styles = StyleSheet.create({
  card: { paddingVertical: CARD_PADDING_DOWN },
  split: { flexDirection: 'row', gap: space.lg },
  half: { flex: 1, justifyContent: 'space-between' },
  line: { ...inRow, justifyContent: 'space-between', gap: space.sm },
  names: { ...inRow, flex: 1, gap: space.sm },
  name: { flexShrink: 1 },
  players: { flex: 1 },
  bagsBeside: { width: `${100 * BAGS_SHARE}%` },
  centred: { textAlign: 'center' },
  bar: { height: BAR_HEIGHT, justifyContent: 'center' },
});

export default function SideCard({ card, index, layout }) {
  const { shape, width, words, detail } = layout;
  const isWide = shape === 'wide';
  const parts = { card, index, layout };
  const small = { type: detail, width: isWide ? width / 2 : width, tone: 'muted' };

  const names = (
    <View style={isWide && styles.names}>
      <View style={isWide && styles.name}>
        <PairedNames
          names={card.names}
          preset="strong"
          tone={sideTone(index)}
          allowFontScaling={false}
          style={words}
        />
      </View>
      {layout.hasPlayers && (
        <View style={[isWide && styles.players, { height: detail.lineHeight }]}>
          <PairedNames names={card.players} tone="muted" allowFontScaling={false} style={detail} />
        </View>
      )}
    </View>
  );
  const total = (
    <View>
      <BoardText
        testID={`total-${index}`}
        preset="bigFigure"
        type={layout.total}
        numberOfLines={undefined}
        style={isWide && styles.centred}
      >
        {card.total}
      </BoardText>
      {card.percent !== undefined && (
        <View style={styles.bar}>
          <ProgressBar percent={card.percent} tone={sideTone(index)} />
        </View>
      )}
    </View>
  );
  const distance = (
    <BoardText testID={`distance-${index}`} {...small}>
      {card.distance}
    </BoardText>
  );
  const dangers = Array.from({ length: layout.dangerLines }, (_, line) => (
    <BoardText key={line} {...small} tone="bad">
      {card.dangers[line]}
    </BoardText>
  ));
  const bagCost = layout.hasBagCost && (
    <BoardText {...small} {...(card.bags.isNearLimit && { preset: 'strong', tone: 'warning' })}>
      {card.bags.cost}
    </BoardText>
  );
  const frame = {
    testID: `score-${index}`,
    style: [
      styles.card,
      { width: layout.cardWidth, gap: layout.rowGap, paddingHorizontal: layout.margins.card },
    ],
  };

  if (isWide) {
    return (
      <Panel {...frame}>
        <View style={styles.line}>
          {names}
          <View style={styles.bagsBeside}>
            <BagCount {...parts} />
          </View>
        </View>
        {total}
        <View style={styles.line}>
          {distance}
          {bagCost}
        </View>
        {dangers}
        <SideHand {...parts} />
      </Panel>
    );
  }
  const half = [{ gap: layout.rowGap }, shape === 'split' && styles.half];
  return (
    <Panel {...frame} style={[frame.style, shape === 'split' && styles.split]}>
      <View style={half}>
        {names}
        <View>
          {total}
          {distance}
          {dangers}
        </View>
      </View>
      <View style={half}>
        <View>
          <BagCount {...parts} />
          {bagCost}
        </View>
        <SideHand {...parts} />
      </View>
    </Panel>
  );
}

SideCard.propTypes = {
  card: sideCardShape.isRequired,
  index: PropTypes.number.isRequired,
  layout: boardLayoutShape.isRequired,
};
