/**
 * The game's totals now and after a change. There is no `after` while the change is incomplete.
 */

import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import { sideTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';
import { sidesOf } from '../../game/seating';
import { countOf, inlineName, totalText } from '../../game/words';
import { gameShape } from '../recordShapes';
import NameLine from './NameLine';

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  pane: { width: '50%', paddingRight: space.xs },
});

export default function TotalsChange({ before, after = undefined }) {
  return (
    <View style={styles.panes}>
      <CappedTextScale cap="slot">
        {sidesOf(before).map(({ id, name }, index) => (
          <View key={id} testID={`stake-${index}`} accessible style={styles.pane}>
            <NameLine
              name={`${inlineName(name)}:`}
              rest={countOf((after ?? before).bags[id], 'bag')}
              preset="smallLabel"
              tone={sideTone(index)}
            />
            <AppText testID={`change-${index}`} preset="smallFigure">
              {`${totalText(before.totals[id])} → ${after ? totalText(after.totals[id]) : '…'}`}
            </AppText>
          </View>
        ))}
      </CappedTextScale>
    </View>
  );
}

TotalsChange.propTypes = { before: gameShape.isRequired, after: gameShape };
