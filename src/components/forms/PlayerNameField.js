/**
 * The name of the player in one seat, labelled with the team that the seat belongs to.
 */

import PropTypes from 'prop-types';
import TextField from '../../design-system/components/TextField';
import { sideTone } from '../../design-system/palettes';
import { sideIndexOfSeat } from '../../game/seating';
import { inlineName, joinParts } from '../../game/text/words';
import { formShape } from '../recordShapes';

export default function PlayerNameField({ form, seat }) {
  const { teamNames, playerNames } = form.values;
  const sideIndex = sideIndexOfSeat(seat, teamNames.length || playerNames.length);
  return (
    <TextField
      label={joinParts([`Seat ${seat + 1}`, inlineName(teamNames[sideIndex]?.trim() ?? '')])}
      labelTone={sideTone(sideIndex)}
      testID={`name-${seat}`}
      {...form.field(`playerNames.${seat}`)}
    />
  );
}

PlayerNameField.propTypes = {
  form: formShape.isRequired,
  seat: PropTypes.number.isRequired,
};
