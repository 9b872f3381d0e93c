/**
 * A small pane for each side, two to a line: its name, a few `factsOf` it, and `children(side)`.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import { sideTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';
import { sidesOf } from '../../game/seating';
import { gameShape } from '../recordShapes';

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  pane: { width: '50%', paddingRight: space.xs },
  head: { flexDirection: 'row' },
  name: { flexShrink: 1 },
  facts: { flexShrink: 0 },
});

export default function SidePanes({ game, factsOf, children: renderSide }) {
  return (
    <View style={styles.panes}>
      <CappedTextScale cap="slot">
        {sidesOf(game).map((side, index) => (
          <View key={side.id} testID={`stake-${index}`} accessible style={styles.pane}>
            <View style={styles.head}>
              <AppText preset="smallLabel" tone={sideTone(index)} numberOfLines={1} style={styles.name}>{side.name}</AppText>
              <AppText preset="caption" style={styles.facts}>{`\u00A0· ${factsOf(side)}`}</AppText>
            </View>
            {renderSide(side, index)}
          </View>
        ))}
      </CappedTextScale>
    </View>
  );
}

SidePanes.propTypes = {
  game: gameShape.isRequired,
  factsOf: PropTypes.func.isRequired,
  children: PropTypes.func.isRequired,
};
