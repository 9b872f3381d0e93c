/**
 * One line of a side's itemised score, or the total that it comes to.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../../design-system/appearance';
import { toneShape } from '../../../design-system/propShapes';
import { space } from '../../../design-system/tokens';
import CardText from './CardText';

const useStyles = themedStyles((palette) => ({
  line: { flexDirection: 'row', columnGap: space.xs },
  sum: { flexWrap: 'wrap', paddingTop: 2, borderTopWidth: 1, borderColor: palette.line },
  label: { flexShrink: 1 },
  value: { marginLeft: 'auto', maxWidth: '100%', textAlign: 'right' },
}));

export default function ScoreLine({ label, value, tone = 'text', type, isSum = false, testID }) {
  const styles = useStyles();
  return (
    <View style={[styles.line, isSum && styles.sum]}>
      <CardText tone="muted" style={[type, styles.label]}>
        {label}
      </CardText>
      <CardText testID={testID} preset="tinyFigure" tone={tone} style={[type, styles.value]}>
        {value}
      </CardText>
    </View>
  );
}

ScoreLine.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  tone: toneShape,
  type: PropTypes.objectOf(PropTypes.number).isRequired,
  isSum: PropTypes.bool,
  testID: PropTypes.string.isRequired,
};
