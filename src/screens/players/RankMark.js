/**
 * A row's rank. "2=" is a tie for second.
 */

import AppText from '../../design-system/components/AppText';
import { styleShape } from '../../design-system/propShapes';
import { figureCells } from '../../game/text/figuresText';
import { figuresShape } from './figuresTable';

export default function RankMark({ figures, style }) {
  return (
    <AppText preset="label" tone={figures.rank === 1 ? 'primary' : 'muted'} style={style}>
      {figureCells(figures).rank}
    </AppText>
  );
}

RankMark.propTypes = { figures: figuresShape.isRequired, style: styleShape.isRequired };
