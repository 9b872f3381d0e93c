import { useRef, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import ConfirmDialog from '../design-system/components/ConfirmDialog';

/** Asks before leaving a form that holds typed text. Call `release` once the text is saved. */
export default function useDiscardGuard(hasTypedText) {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(hasTypedText, ({ data: { action } }) => {
    if (isReleased.current) navigation.dispatch(action);
    else setHeldAction(action);
  });

  return {
    release: () => { isReleased.current = true; },
    dialog: heldAction && (
      <ConfirmDialog
        title="Discard changes?"
        message="What you typed here has not been saved."
        confirmLabel="Discard"
        onConfirm={() => navigation.dispatch(heldAction)}
        onClosed={() => setHeldAction(null)}
      />
    ),
  };
}
