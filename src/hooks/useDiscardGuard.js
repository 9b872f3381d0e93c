import { useRef, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import DiscardDialog from '../components/DiscardDialog';

/** Asks before leaving a screen that holds unsaved changes. Call `release` once they are saved. */
export default function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isReleased.current) navigation.dispatch(action);
    else setHeldAction(action);
  });

  return {
    release: () => {
      isReleased.current = true;
    },
    dialog: heldAction && (
      <DiscardDialog
        onConfirm={() => navigation.dispatch(heldAction)}
        onClosed={() => setHeldAction(null)}
      />
    ),
  };
}
