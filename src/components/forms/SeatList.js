/**
 * The players' name fields in seat order. Dragging a row moves its name to another seat.
 */

import { useRef, useState } from 'react';
import { announce } from '../../design-system/useAnnouncement';
import { moveSeat } from '../../game/formValues';
import { tick } from '../../services/haptics';
import { formShape } from '../recordShapes';
import PlayerNameField from './PlayerNameField';
import SeatRow from './SeatRow';

/** How far a row steps aside while another is dragged past it. */
function shiftOf(seat, drag) {
  if (!drag) return 0;
  if (seat > drag.from && seat <= drag.to) return -drag.pitch;
  return seat < drag.from && seat >= drag.to ? drag.pitch : 0;
}

export default function SeatList({ form }) {
  const names = form.values.playerNames;
  const seats = [...names.keys()];
  const middles = useRef([]).current;
  const [drag, setDrag] = useState(null);

  const seatUnder = (from, offset) => {
    const distanceTo = (seat) => Math.abs(middles[seat] - middles[from] - offset);
    return seats.reduce((best, seat) => (distanceTo(seat) < distanceTo(best) ? seat : best), from);
  };

  const hover = (from, offset) => {
    const to = seatUnder(from, offset);
    if (drag?.to === to) return;
    tick();
    setDrag({ from, to, pitch: middles[1] - middles[0] });
  };

  const move = (from, to) => {
    if (to === from || !seats.includes(to)) return;
    form.setterOf('playerNames')(moveSeat(form.draft.playerNames, from, to));
    announce(`${names[from]} is now in seat ${to + 1}`);
  };

  return seats.map((seat) => (
    <SeatRow
      key={seat}
      seat={seat}
      name={names[seat]}
      isLifted={drag?.from === seat}
      shift={shiftOf(seat, drag)}
      onMeasured={(middle) => { middles[seat] = middle; }}
      onDrag={(offset) => hover(seat, offset)}
      onDrop={(offset) => {
        setDrag(null);
        move(seat, seatUnder(seat, offset));
      }}
      onStep={(step) => move(seat, seat + step)}
    >
      <PlayerNameField form={form} seat={seat} />
    </SeatRow>
  ));
}

SeatList.propTypes = { form: formShape.isRequired };
