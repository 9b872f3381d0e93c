/**
 * One cell for each side, two to a row.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Panel from '../../design-system/components/Panel';
import { sideTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';
import { sidesOf } from '../../game/seating';
import { gameShape } from '../recordShapes';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, flexBasis: '40%', minWidth: 0 },
});

export default function SideGrid({ game, children: renderSide }) {
  return (
    <View style={styles.grid}>
      {sidesOf(game).map((side, index) => (
        <Panel key={side.id} testID={`side-${index}`} style={styles.cell}>
          {renderSide(side, sideTone(index))}
        </Panel>
      ))}
    </View>
  );
}

SideGrid.propTypes = {
  game: gameShape.isRequired,
  children: PropTypes.func.isRequired,
};
