/**
 * A side's name, total and bags, over its bid and stake, or over its score once the hand adds up.
 * Where a score `isCrowded`, the total moves to its last line. Lines that still have no room scroll.
 */

import { ScrollView, StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Panel from '../../../design-system/components/Panel';
import { pointsTone, sideTone } from '../../../design-system/palettes';
import { inRow, space } from '../../../design-system/tokens';
import { deltaText } from '../../../game/words';
import { CARD_PADDING } from './cardMeasures';
import { cardMeasuresShape, stakeCardShape } from './cardShapes';
import CardText from './CardText';
import ScoreLine from './ScoreLine';

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: 0,
    paddingHorizontal: CARD_PADDING.x,
    paddingVertical: CARD_PADDING.y,
    overflow: 'hidden',
  },
  oneLine: { ...inRow, gap: space.xs + 2, paddingBottom: 2 },
  shrinking: { flex: 1 },
  standing: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});

export default function FullCard({ card, measures: { full }, isCrowded }) {
  const { index, name, total, bags, isNearPenalty, bid, stake, score } = card;
  const { isShort, hasBagsBeside, detail } = full;
  const showsChange = isCrowded || score?.isChange;
  return (
    <Panel testID={`stake-${index}`} style={styles.card}>
      <View style={isShort && styles.oneLine}>
        <CardText
          preset="strong"
          tone={sideTone(index)}
          numberOfLines={1}
          style={[full.name, isShort && styles.shrinking]}
        >
          {name}
        </CardText>
        {!isCrowded && (
          <View style={hasBagsBeside && styles.standing}>
            <CardText preset="bigFigure" style={full.total}>
              {total}
            </CardText>
            <CardText
              preset={isNearPenalty ? 'label' : 'detail'}
              tone={isNearPenalty ? 'warning' : 'muted'}
              style={detail}
            >
              {bags}
            </CardText>
          </View>
        )}
      </View>
      <ScrollView testID={score && `side-${index}`} tabIndex={0} alwaysBounceVertical={false}>
        {score ? (
          score.items.map(({ label, points }, at) => (
            <ScoreLine
              // eslint-disable-next-line react/no-array-index-key -- two penalties are alike
              key={at}
              testID="line-points"
              label={label}
              value={deltaText(points)}
              tone={pointsTone(points)}
              type={detail}
            />
          ))
        ) : (
          <>
            <CardText preset="strong" style={[full.bid, { minHeight: full.bid.lineHeight }]}>
              {bid}
            </CardText>
            <CardText tone="muted" style={detail}>
              {stake}
            </CardText>
          </>
        )}
      </ScrollView>
      {score && (
        <ScoreLine
          testID={`${score.isChange ? 'change' : 'new-total'}-${index}`}
          label={showsChange ? 'Total' : 'New total'}
          value={showsChange ? `${total} → ${score.total}` : score.total}
          type={detail}
          isSum
        />
      )}
    </Panel>
  );
}

FullCard.propTypes = {
  card: stakeCardShape.isRequired,
  measures: cardMeasuresShape.isRequired,
  isCrowded: PropTypes.bool.isRequired,
};
