/**
 * Asks before something that cannot be undone.
 */

import { ScrollView } from 'react-native';
import PropTypes from 'prop-types';
import AppText from './AppText';
import DialogButtons from './DialogButtons';
import Overlay from './Overlay';

export default function ConfirmDialog({
  title, message, confirmLabel, onConfirm, onClosed,
}) {
  return (
    <Overlay kind="dialog" title={title} onClosed={onClosed}>
      {(close) => (
        <>
          <ScrollView><AppText tone="muted">{message}</AppText></ScrollView>
          <DialogButtons label={confirmLabel} kind="danger" onPress={() => close(onConfirm)} onCancel={close} />
        </>
      )}
    </Overlay>
  );
}

ConfirmDialog.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  confirmLabel: PropTypes.string.isRequired,
  onConfirm: PropTypes.func.isRequired,
  onClosed: PropTypes.func.isRequired,
};
