/**
 * Where one side stands, and what the round holds for it.
 */

import PropTypes from 'prop-types';
import { sideShape } from '../../components/recordShapes';
import SidePane from '../../components/scoreboard/SidePane';
import OneLine from '../../design-system/components/OneLine';
import { pointsTone } from '../../design-system/palettes';
import { stakeText, standingText } from '../../game/text/stakeText';
import useEntry from './useEntry';

export default function SideStake({ side, index }) {
  const { standing, lead, rest, delta } = useEntry((view) => ({
    standing: standingText(view.game, side),
    ...stakeText(view, side),
  }));
  const scored = delta !== undefined && {
    testID: 'delta',
    preset: 'smallLabel',
    tone: pointsTone(delta),
  };
  return (
    <SidePane index={index} name={side.name} facts={standing}>
      <OneLine lead={lead} rest={rest} {...scored} />
    </SidePane>
  );
}

SideStake.propTypes = { side: sideShape.isRequired, index: PropTypes.number.isRequired };
