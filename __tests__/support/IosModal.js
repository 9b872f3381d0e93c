/**
 * A stand-in for the native modal, in iOS's order: it stays presented for a moment after it is
 * hidden or unmounted, only then calls `onDismiss`, and no other can be presented meanwhile.
 */

import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';

const DISMISSAL_MS = 20;

let presentedCount = 0;

export const dismissEveryModal = () => {
  presentedCount = 0;
};

export default function IosModal({ visible, onDismiss = () => {}, children }) {
  const [isDismissed, setIsDismissed] = useState(false);
  const reportDismissal = useEffectEvent(() => {
    setIsDismissed(true);
    onDismiss();
  });

  useEffect(() => {
    if (!visible) return undefined;
    if (presentedCount > 0) throw new Error('iOS cannot present a modal while another is up');
    presentedCount += 1;
    return () => setTimeout(dismissEveryModal, DISMISSAL_MS);
  }, [visible]);

  useEffect(() => {
    const timer = !visible && setTimeout(reportDismissal, DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [visible]);

  return isDismissed ? null : <View testID="modal">{children}</View>;
}

IosModal.propTypes = {
  visible: PropTypes.bool.isRequired,
  onDismiss: PropTypes.func,
  children: PropTypes.node.isRequired,
};
