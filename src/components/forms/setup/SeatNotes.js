/**
 * What the seating comes to. During a `drag`, it is what a drop there would give.
 */

import PropTypes from 'prop-types';
import { useWatch } from 'react-hook-form';
import AppText from '../../../design-system/components/AppText';
import { moveSeat } from '../../../game/forms/reseating';
import { sharedNames } from '../../../game/forms/seatNames';
import { partnersText, seatingHint, sharedNameText } from '../../../game/text/setupText';
import { formShape } from '../../recordShapes';

export default function SeatNotes({ form, seatCount, teamCount, drag = null }) {
  const seated = useWatch({ control: form.control, name: 'playerNames' }).slice(0, seatCount);
  const names = drag ? moveSeat(seated, drag.from, drag.to) : seated;
  const namesakes = sharedNames(seated).map(sharedNameText).join('\n');
  return (
    <>
      {teamCount > 0 && (
        <AppText testID="partners" preset="label">
          {partnersText(names, teamCount)}
        </AppText>
      )}
      {namesakes !== '' && (
        <AppText testID="shared-names" preset="detail">
          {namesakes}
        </AppText>
      )}
      <AppText preset="caption" tone="muted">
        {seatingHint(teamCount)}
      </AppText>
    </>
  );
}

SeatNotes.propTypes = {
  form: formShape.isRequired,
  seatCount: PropTypes.number.isRequired,
  teamCount: PropTypes.number.isRequired,
  drag: PropTypes.shape({ from: PropTypes.number, to: PropTypes.number }),
};
