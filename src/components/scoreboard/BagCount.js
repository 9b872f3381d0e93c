/**
 * A side's bags: their count, and a pip for each bag up to the limit.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import { inRow, space } from '../../design-system/tokens';
import { boardLayoutShape, sideCardShape } from '../recordShapes';
import BoardText from './BoardText';

const MOST_SPACED_PIPS = 12;

const useStyles = themedStyles((palette) => ({
  line: { ...inRow, gap: space.xs + 2 },
  pips: { flex: 1, flexDirection: 'row' },
  pip: { flex: 1, borderRadius: 2 },
  empty: { backgroundColor: palette.line },
  text: { backgroundColor: palette.text },
  warning: { backgroundColor: palette.warning },
}));

export default function BagCount({ card: { bags }, index, layout: { words } }) {
  const styles = useStyles();
  const tone = bags.isNearLimit ? 'warning' : 'text';
  const pips = {
    height: Math.round(words.fontSize * 0.75),
    gap: bags.limit > MOST_SPACED_PIPS ? 1 : 2,
  };
  return (
    <View style={styles.line}>
      <BoardText testID={`bags-${index}`} preset="smallFigure" tone={tone} type={words}>
        {bags.text}
      </BoardText>
      <View testID={`pips-${index}`} style={[styles.pips, pips]}>
        {Array.from({ length: bags.limit ?? 0 }, (_, pip) => (
          <View key={pip} style={[styles.pip, pip < bags.held ? styles[tone] : styles.empty]} />
        ))}
      </View>
    </View>
  );
}

BagCount.propTypes = {
  card: sideCardShape.isRequired,
  index: PropTypes.number.isRequired,
  layout: boardLayoutShape.isRequired,
};
