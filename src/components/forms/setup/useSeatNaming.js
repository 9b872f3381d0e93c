import { useState } from 'react';
import { Keyboard } from 'react-native';
import { firstEmptySeat, nextSeatToName } from '../../../game/forms/seatNames';

/**
 * The `seat` that has the recent names beneath it, or null: the first empty one, and later the one
 * last typed in, since a tap on a name may take the focus from its field. Until a field is tapped,
 * picking names brings up no keyboard.
 */
export default function useSeatNaming(form, seatCount) {
  const seatedNames = () => form.getValues('playerNames').slice(0, seatCount);
  const [emptyAtFirst] = useState(() => firstEmptySeat(seatedNames()));
  const [seat, setSeat] = useState(emptyAtFirst);
  const [isTyping, setIsTyping] = useState(false);

  return {
    seat,
    isTyping,

    typeIn(focused) {
      setSeat(focused);
      setIsTyping(true);
    },

    /** `order` holds the seat that each row had before a move. */
    follow(order) {
      setSeat(order.includes(seat) ? order.indexOf(seat) : null);
    },

    pick(name) {
      form.fill(`playerNames.${seat}`, name);
      // Where seats were left empty, those who stayed keep theirs even under a default name.
      const next = nextSeatToName(seatedNames(), seat, { keepsDefaults: emptyAtFirst !== null });
      setSeat(next);
      if (next === null) Keyboard.dismiss();
      else if (isTyping) form.setFocus(`playerNames.${next}`);
    },
  };
}
