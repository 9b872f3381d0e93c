/**
 * Which line of the score chart is whose.
 */

import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { sideTone } from '../../design-system/palettes';
import { inRow, space, wrapping } from '../../design-system/tokens';
import { inlineName } from '../../game/words';
import ScoreChartLine from './ScoreChartLine';

const SAMPLE = { width: 31, height: 4 };
const SAMPLE_PATH = [0, SAMPLE.width].map((x) => ({ x, y: SAMPLE.height / 2 }));

const styles = StyleSheet.create({
  key: { ...wrapping, justifyContent: 'center', columnGap: space.lg },
  entry: { ...inRow, gap: space.xs, maxWidth: '100%' },
  name: { flexShrink: 1 },
});

export default function ScoreChartKey({ lines }) {
  return (
    <View style={styles.key}>
      {lines.map((line, index) => (
        <View key={line.id} style={styles.entry}>
          <Svg {...SAMPLE}>
            <ScoreChartLine line={line} path={SAMPLE_PATH} />
          </Svg>
          <AppText
            testID={`chart-key-${index}`}
            preset="smallLabel"
            tone={sideTone(index)}
            style={styles.name}
          >
            {inlineName(line.name)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

ScoreChartKey.propTypes = {
  lines: PropTypes.arrayOf(PropTypes.shape({ name: PropTypes.string })).isRequired,
};
