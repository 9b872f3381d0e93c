/**
 * The players' name fields in seat order. Dragging a row moves its name to another seat. No row
 * changes height during a drag, which would move the dragged one from under the finger.
 */

import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { space, TOUCH_SIZE } from '../../../design-system/tokens';
import { announce } from '../../../design-system/useAnnouncement';
import { moveSeat } from '../../../game/forms/reseating';
import { seatMovedText } from '../../../game/text/setupText';
import useKnownNames from '../../../hooks/useKnownNames';
import { tick } from '../../../services/haptics';
import { formShape } from '../../recordShapes';
import PlayerNameField from '../PlayerNameField';
import RecentNames from './RecentNames';
import { seatUnder, shiftOf } from './seatDrag';
import SeatNotes from './SeatNotes';
import SeatRow from './SeatRow';
import useSeatNaming from './useSeatNaming';

const ROW_GAP = space.sm;

const styles = StyleSheet.create({ list: { gap: ROW_GAP, zIndex: 1 } });

export default function SeatList({ form, seatCount, teamCount, waitingNames = undefined }) {
  const seats = [...Array(seatCount).keys()];
  const heights = useRef({});
  const [drag, setDrag] = useState(null);
  const naming = useSeatNaming(form, seatCount);
  const known = useKnownNames(naming.seat !== null && naming.isTyping, waitingNames);
  const pitchesNow = () => seats.map((seat) => (heights.current[seat] ?? TOUCH_SIZE) + ROW_GAP);

  const measure = (seat, height) => {
    heights.current[seat] = height;
  };

  const hover = (from, offset) => {
    const pitches = pitchesNow();
    const to = seatUnder(pitches, from, offset);
    if (drag?.to === to) return;
    tick();
    setDrag({ from, to, pitches });
  };

  const move = (from, to) => {
    if (to === from || !seats.includes(to)) return;
    announce(seatMovedText(form.getValues(`playerNames.${from}`), to));
    const names = form.getValues('playerNames');
    form.rearrange('playerNames', moveSeat(names, from, to), moveSeat([...names.keys()], from, to));
    naming.follow(moveSeat(seats, from, to));
  };

  return (
    <View style={styles.list}>
      {seats.map((seat) => (
        <SeatRow
          key={seat}
          seat={seat}
          staysInSight={naming.seat === seat && !naming.isTyping}
          isLifted={drag?.from === seat}
          shift={drag ? shiftOf(seat, drag) : 0}
          onMeasured={(height) => measure(seat, height)}
          onDrag={(offset) => hover(seat, offset)}
          onDrop={(offset) => {
            setDrag(null);
            move(seat, seatUnder(pitchesNow(), seat, offset));
          }}
          onStep={(step) => move(seat, seat + step)}
        >
          {(handle) => (
            <>
              <PlayerNameField
                form={form}
                seat={seat}
                teamCount={teamCount}
                onFocus={() => naming.typeIn(seat)}
              >
                {handle}
              </PlayerNameField>
              {naming.seat === seat && (
                <RecentNames
                  form={form}
                  known={known}
                  seat={seat}
                  seatCount={seatCount}
                  onPick={naming.pick}
                />
              )}
            </>
          )}
        </SeatRow>
      ))}
      <SeatNotes form={form} seatCount={seatCount} teamCount={teamCount} drag={drag} />
    </View>
  );
}

SeatList.propTypes = {
  form: formShape.isRequired,
  seatCount: PropTypes.number.isRequired,
  teamCount: PropTypes.number.isRequired,
  waitingNames: PropTypes.arrayOf(PropTypes.string),
};
