/**
 * The game's totals now and after a correction. There is no `after` while the tricks are invalid.
 */

import { gameShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import SplitRow from '../../design-system/components/SplitRow';
import { sideTone } from '../../design-system/palettes';
import { sidesOf } from '../../game/seating';
import { NOT_ENTERED, totalText } from '../../game/text/words';

export default function TotalsChange({ before, after = undefined }) {
  return (
    <Panel>
      <AppText preset="detail" tone="muted">Game totals, before and after</AppText>
      {sidesOf(before).map(({ id, name }, index) => (
        <SplitRow key={id} label={name} preset="label" tone={sideTone(index)}>
          <AppText testID={`change-${index}`} preset="smallFigure">
            {`${totalText(before.totals[id])} → ${after ? totalText(after.totals[id]) : NOT_ENTERED}`}
          </AppText>
        </SplitRow>
      ))}
    </Panel>
  );
}

TotalsChange.propTypes = {
  before: gameShape.isRequired,
  after: gameShape,
};
