/**
 * Asks before something that cannot be undone.
 */

import { ScrollView, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { space } from '../tokens';
import AppText from './AppText';
import DialogButtons from './DialogButtons';
import Overlay from './Overlay';

const styles = StyleSheet.create({ body: { gap: space.sm } });

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClosed,
  children = null,
}) {
  return (
    <Overlay kind="dialog" title={title} onClosed={onClosed}>
      {(close) => (
        <>
          <ScrollView contentContainerStyle={styles.body}>
            <AppText tone="muted">{message}</AppText>
            {children}
          </ScrollView>
          <DialogButtons
            label={confirmLabel}
            kind="danger"
            onPress={() => close(onConfirm)}
            onCancel={close}
          />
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
  children: PropTypes.node,
};
