/**
 * The game's totals now and after a change. There is no `after` while the change is incomplete.
 */

import { View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import { sidesOf } from '../../game/seating';
import { countOf, totalText } from '../../game/words';
import { gameShape } from '../recordShapes';
import SidePane, { paneLines } from './SidePane';

export default function TotalsChange({ before, after = undefined }) {
  return (
    <View style={paneLines}>
      <CappedTextScale cap="slot">
        {sidesOf(before).map(({ id, name }, index) => (
          <SidePane
            key={id}
            index={index}
            name={name}
            facts={countOf((after ?? before).bags[id], 'bag')}
          >
            <AppText testID={`change-${index}`} preset="smallFigure">
              {`${totalText(before.totals[id])} → ${after ? totalText(after.totals[id]) : '…'}`}
            </AppText>
          </SidePane>
        ))}
      </CappedTextScale>
    </View>
  );
}

TotalsChange.propTypes = { before: gameShape.isRequired, after: gameShape };
