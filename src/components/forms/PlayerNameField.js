/**
 * The name of the player in one seat, marked with its team's letter or its number.
 */

import PropTypes from 'prop-types';
import { sideIndexOfSeat, teamLetter } from '../../game/seating';
import { joinParts } from '../../game/words';
import MarkedNameField from './MarkedNameField';

export default function PlayerNameField({ seat, teamCount, ...lineProps }) {
  const sideIndex = teamCount > 0 ? sideIndexOfSeat(seat, teamCount) : seat;
  const letter = teamCount > 0 && teamLetter(sideIndex);
  return (
    <MarkedNameField
      path={`playerNames.${seat}`}
      label={joinParts([`Seat ${seat + 1}`, letter && `Team ${letter}`])}
      mark={letter || `${seat + 1}`}
      sideIndex={sideIndex}
      testID={`name-${seat}`}
      placeholder="Who sits here?"
      {...lineProps}
    />
  );
}

PlayerNameField.propTypes = {
  seat: PropTypes.number.isRequired,
  teamCount: PropTypes.number.isRequired,
};
