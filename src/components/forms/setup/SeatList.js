/**
 * The players' name fields in seat order. Dragging a row moves its name to another seat.
 */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { announce } from '../../../design-system/useAnnouncement';
import { moveSeat } from '../../../game/forms/formValues';
import { tick } from '../../../services/haptics';
import { formShape } from '../../recordShapes';
import PlayerNameField from '../PlayerNameField';
import RecentNames from './RecentNames';
import SeatRow from './SeatRow';

/** How far a row steps aside while another is dragged past it. */
function shiftOf(seat, drag) {
  if (!drag) return 0;
  if (seat > drag.from && seat <= drag.to) return -drag.pitch;
  return seat < drag.from && seat >= drag.to ? drag.pitch : 0;
}

export default function SeatList({ form, seatCount, teamCount }) {
  const seats = [...Array(seatCount).keys()];
  const [middles, setMiddles] = useState({});
  const [drag, setDrag] = useState(null);
  // The seat last typed in, since a tap on a recent name may take the focus from its field.
  const [namingSeat, setNamingSeat] = useState(null);

  const seatUnder = (from, offset) => {
    const distanceTo = (seat) => Math.abs(middles[seat] - middles[from] - offset);
    return seats.reduce((best, seat) => (distanceTo(seat) < distanceTo(best) ? seat : best), from);
  };

  const hover = (from, offset) => {
    const to = seatUnder(from, offset);
    if (drag?.to === to) return;
    tick();
    setNamingSeat(null);
    setDrag({ from, to, pitch: middles[1] - middles[0] });
  };

  const move = (from, to) => {
    if (to === from || !seats.includes(to)) return;
    const names = form.getValues('playerNames');
    announce(`${names[from]} is now in seat ${to + 1}`);
    form.change('playerNames', moveSeat(names, from, to));
  };

  const seatName = (seat, name) => {
    form.change(`playerNames.${seat}`, name);
    if (seat + 1 < seatCount) form.setFocus(`playerNames.${seat + 1}`);
    else setNamingSeat(null);
  };

  return seats.map((seat) => (
    <SeatRow
      key={seat}
      seat={seat}
      isLifted={drag?.from === seat}
      shift={shiftOf(seat, drag)}
      onMeasured={(middle) => setMiddles((others) => ({ ...others, [seat]: middle }))}
      onDrag={(offset) => hover(seat, offset)}
      onDrop={(offset) => {
        setDrag(null);
        move(seat, seatUnder(seat, offset));
      }}
      onStep={(step) => move(seat, seat + step)}
    >
      {(handle) => (
        <>
          <PlayerNameField
            form={form}
            seat={seat}
            teamCount={teamCount}
            onFocus={() => setNamingSeat(seat)}
          >
            {handle}
          </PlayerNameField>
          {namingSeat === seat && (
            <RecentNames
              form={form}
              seat={seat}
              seatCount={seatCount}
              onPick={(name) => seatName(seat, name)}
            />
          )}
        </>
      )}
    </SeatRow>
  ));
}

SeatList.propTypes = {
  form: formShape.isRequired,
  seatCount: PropTypes.number.isRequired,
  teamCount: PropTypes.number.isRequired,
};
