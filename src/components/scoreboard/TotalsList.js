/**
 * Each side's name and total, for a game in a list.
 */

import AppText from '../../design-system/components/AppText';
import SplitRow from '../../design-system/components/SplitRow';
import { sideTone } from '../../design-system/palettes';
import { sidesOf } from '../../game/seating';
import { totalText } from '../../game/text/words';
import { gameShape } from '../recordShapes';

export default function TotalsList({ game }) {
  return sidesOf(game).map(({ id, name }, index) => (
    <SplitRow key={id} label={name} preset="strong" tone={sideTone(index)}>
      <AppText preset="figure">{totalText(game.totals[id])}</AppText>
    </SplitRow>
  ));
}

TotalsList.propTypes = { game: gameShape.isRequired };
