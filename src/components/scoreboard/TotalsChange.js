/**
 * The game's totals now and after a change. There is no `after` while the change is incomplete.
 */

import AppText from '../../design-system/components/AppText';
import { countOf, totalText } from '../../game/text/words';
import { gameShape } from '../recordShapes';
import SidePanes from './SidePanes';

export default function TotalsChange({ before, after = undefined }) {
  return (
    <SidePanes game={before} factsOf={({ id }) => countOf((after ?? before).bags[id], 'bag')}>
      {({ id }, index) => (
        <AppText testID={`change-${index}`} preset="smallFigure">
          {`${totalText(before.totals[id])} → ${after ? totalText(after.totals[id]) : '…'}`}
        </AppText>
      )}
    </SidePanes>
  );
}

TotalsChange.propTypes = {
  before: gameShape.isRequired,
  after: gameShape,
};
