import { useRef, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * Holds a screen that has unsaved changes, and gives the `question` for a DiscardDialog when the
 * user tries to leave it. Call `release` once they are saved.
 */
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
    question: heldAction && {
      onConfirm: () => navigation.dispatch(heldAction),
      onClosed: () => setHeldAction(null),
    },
  };
}
