/**
 * What a side scores, line by line, and the total that it comes to. Lines with no room scroll.
 */

import { ScrollView, View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../../design-system/appearance';
import { pointsTone } from '../../../design-system/palettes';
import { space } from '../../../design-system/tokens';
import { deltaText } from '../../../game/words';
import CardText from './CardText';

const useStyles = themedStyles((palette) => ({
  line: { flexDirection: 'row', columnGap: space.xs },
  label: { flexShrink: 1 },
  value: { marginLeft: 'auto', maxWidth: '100%', textAlign: 'right' },
  sum: { flexWrap: 'wrap', paddingTop: 2, borderTopWidth: 1, borderColor: palette.line },
}));

export default function ItemisedScore({ index, score, type }) {
  const styles = useStyles();
  return (
    <>
      <ScrollView testID={`side-${index}`} tabIndex={0} alwaysBounceVertical={false}>
        {score.items.map(({ label, points }, at) => (
          // eslint-disable-next-line react/no-array-index-key -- two penalties are alike
          <View key={at} style={styles.line}>
            <CardText tone="muted" style={[type, styles.label]}>
              {label}
            </CardText>
            <CardText
              testID="line-points"
              preset="tinyFigure"
              tone={pointsTone(points)}
              style={[type, styles.value]}
            >
              {deltaText(points)}
            </CardText>
          </View>
        ))}
      </ScrollView>
      <View style={[styles.line, styles.sum]}>
        <CardText tone="muted" style={type}>
          {score.isChange ? 'Total' : 'New total'}
        </CardText>
        <CardText
          testID={`${score.isChange ? 'change' : 'new-total'}-${index}`}
          preset="tinyFigure"
          style={[type, styles.value]}
        >
          {score.isChange ? score.words.join(' ') : score.total}
        </CardText>
      </View>
    </>
  );
}

ItemisedScore.propTypes = {
  index: PropTypes.number.isRequired,
  score: PropTypes.shape({
    items: PropTypes.arrayOf(
      PropTypes.shape({ label: PropTypes.string, points: PropTypes.number }),
    ),
    total: PropTypes.string,
    isChange: PropTypes.bool,
    words: PropTypes.arrayOf(PropTypes.string),
  }).isRequired,
  type: PropTypes.objectOf(PropTypes.number).isRequired,
};
