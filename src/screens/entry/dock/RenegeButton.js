/**
 * Marks the side that reneged in this round, or takes the mark back.
 */

import { useState } from 'react';
import MenuSheet from '../../../design-system/components/MenuSheet';
import PushButton from '../../../design-system/components/PushButton';
import { markRenege } from '../../../game/moves/entry';
import { sidesOf } from '../../../game/seating';
import { useEntryApi } from '../useEntry';

const NOBODY = { id: null, name: 'Nobody' };

export default function RenegeButton() {
  const { getState, actions } = useEntryApi();
  const [items, setItems] = useState(null);
  const open = () => {
    const { game, round } = getState();
    setItems(
      [...sidesOf(game), NOBODY].map(({ id, name }) => ({
        label: name,
        isChosen: id === round.renegedSideId,
        onPress: () => actions.play((latest) => markRenege(latest, id)),
      })),
    );
  };
  return (
    <>
      <PushButton label="Renege" kind="link" onPress={open} />
      {items && <MenuSheet title="Who reneged?" items={items} onClosed={() => setItems(null)} />}
    </>
  );
}
