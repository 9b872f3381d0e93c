/**
 * Asks before something that cannot be undone. An `alternative` is a third button, which is
 * heard of before `onClosed`.
 */

import { ScrollView, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { space } from '../tokens';
import AppText from './AppText';
import DialogButtons from './DialogButtons';
import Overlay from './Overlay';
import PushButton from './PushButton';

const styles = StyleSheet.create({ body: { gap: space.sm } });

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClosed,
  alternative = undefined,
  children = null,
}) {
  return (
    <Overlay kind="dialog" title={title} onClosed={onClosed}>
      {(close) => (
        <>
          <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
            <AppText tone="muted">{message}</AppText>
            {children}
          </ScrollView>
          {alternative && (
            <PushButton
              label={alternative.label}
              kind="outline"
              onPress={() => {
                alternative.onChosen();
                close();
              }}
            />
          )}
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
  alternative: PropTypes.shape({ label: PropTypes.string, onChosen: PropTypes.func }),
  children: PropTypes.node,
};
