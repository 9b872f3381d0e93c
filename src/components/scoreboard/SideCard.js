/**
 * One side on the scoreboard. Only its names stand above the total, so nothing pushes that down.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import ProgressBar from '../../design-system/components/ProgressBar';
import { sideTone } from '../../design-system/palettes';
import { inRow, space } from '../../design-system/tokens';
import { boardLayoutShape, sideCardShape } from '../recordShapes';
import { CARD_PADDING } from './boardLayout';
import SideCardFoot from './SideCardFoot';
import SideCardNames from './SideCardNames';

const useStyles = themedStyles((palette) => ({
  card: { gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: space.xs + 2 },
  winner: { borderColor: palette.primary, boxShadow: `0 0 0 2px ${palette.primary}` },
  line: { ...inRow, gap: space.sm },
  grow: { flex: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
}));

export default function SideCard({ card, index, layout }) {
  const styles = useStyles();
  const isWide = layout.shape === 'wide';
  const parts = { card, index, layout };
  const look = [styles.card, card.isWinner && styles.winner];
  const total = (
    <AppText
      testID={`total-${index}`}
      preset="bigFigure"
      allowFontScaling={false}
      style={[layout.total, isWide && styles.centred]}
    >
      {card.total}
    </AppText>
  );
  const bags = (
    <AppText
      testID={`bags-${index}`}
      preset="strong"
      tone={card.bagWarning ? 'warning' : 'text'}
      style={layout.words}
    >
      {card.bags}
    </AppText>
  );

  if (layout.shape === 'row') {
    return (
      <Panel testID={`score-${index}`} style={[look, styles.line]}>
        <View style={styles.grow}>
          <SideCardNames {...parts} />
          <SideCardFoot {...parts}>{bags}</SideCardFoot>
        </View>
        {total}
      </Panel>
    );
  }
  return (
    <Panel testID={`score-${index}`} style={[look, styles.grow]}>
      <View style={isWide && styles.line}>
        <SideCardNames {...parts} />
        {isWide && bags}
      </View>
      {total}
      {card.toGo !== '' && <ProgressBar percent={card.percent} tone={sideTone(index)} />}
      <SideCardFoot {...parts}>{!isWide && bags}</SideCardFoot>
    </Panel>
  );
}

SideCard.propTypes = {
  card: sideCardShape.isRequired,
  index: PropTypes.number.isRequired,
  layout: boardLayoutShape.isRequired,
};
