/**
 * What is at stake for one side, above the pad.
 */

import PropTypes from 'prop-types';
import SidePane from '../../components/scoreboard/SidePane';
import AppText from '../../design-system/components/AppText';
import { pointsTone } from '../../design-system/palettes';
import { stepOf } from '../../game/round/roundShape';
import { sidesOf } from '../../game/seating';
import stakeText from '../../game/text/stakeText';
import { deltaText } from '../../game/words';
import useEntry from './useEntry';

export default function SideStake({ index }) {
  const { name, step, facts, text, delta, isPending, wins } = useEntry(({ game, round }) => {
    const side = sidesOf(game)[index];
    return { name: side.name, step: stepOf(round), ...stakeText(game, round, side) };
  });
  const bidPreset = wins ? 'smallLabel' : 'caption';
  return (
    <SidePane index={index} name={name} facts={facts}>
      <AppText preset={step === 'bids' ? bidPreset : 'detail'} tone={isPending ? 'muted' : 'text'}>
        {delta !== undefined && (
          <AppText testID="delta" preset="tinyFigure" tone={pointsTone(delta)}>
            {deltaText(delta)}
          </AppText>
        )}
        {text}
      </AppText>
    </SidePane>
  );
}

SideStake.propTypes = { index: PropTypes.number.isRequired };
