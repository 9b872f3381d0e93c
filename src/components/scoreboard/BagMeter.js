/**
 * A side's bags, apart from its points: the count, and a dot for each bag up to the limit.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import { inRow, space } from '../../design-system/tokens';
import { bagStatus } from '../../game/text/gameText';
import { gameShape } from '../recordShapes';

const useStyles = themedStyles((palette) => ({
  meter: { gap: space.xs },
  inline: { ...inRow, flexWrap: 'wrap', columnGap: space.sm },
  dots: {
    flexDirection: 'row', flexGrow: 1, minWidth: 100, gap: 3,
  },
  dot: {
    flex: 1, maxWidth: 10, height: 10, borderRadius: 5, backgroundColor: palette.line,
  },
  held: { backgroundColor: palette.muted },
  near: { backgroundColor: palette.warning },
}));

export default function BagMeter({
  game: { rules }, bags, isInline, testID,
}) {
  const styles = useStyles();
  const { text, isNear } = bagStatus(rules, bags);
  const heldStyle = isNear ? styles.near : styles.held;
  return (
    <View style={isInline ? styles.inline : styles.meter}>
      <AppText testID={testID} preset="label" tone={isNear ? 'warning' : 'text'}>{text}</AppText>
      {rules.bagPenaltyOn && (
        <View accessible role="img" aria-label={`${bags} of ${rules.bagLimit} bags`} style={styles.dots}>
          {Array.from({ length: rules.bagLimit }, (_, bag) => (
            <View key={bag} style={[styles.dot, bag < bags && heldStyle]} />
          ))}
        </View>
      )}
    </View>
  );
}

BagMeter.propTypes = {
  game: gameShape.isRequired,
  bags: PropTypes.number.isRequired,
  isInline: PropTypes.bool.isRequired,
  testID: PropTypes.string.isRequired,
};
