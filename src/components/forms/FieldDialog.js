/**
 * A dialog with one field. `children` is a function of `close`, for what stands beneath the field.
 */

import { ScrollView, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { useFormState } from 'react-hook-form';
import * as z from 'zod/mini';
import DialogButtons from '../../design-system/components/DialogButtons';
import Overlay from '../../design-system/components/Overlay';
import { space } from '../../design-system/tokens';
import useSchemaForm from '../../hooks/useSchemaForm';
import LabelledField from './LabelledField';

const styles = StyleSheet.create({ body: { gap: space.sm } });

export default function FieldDialog({
  title,
  initial,
  schema,
  onSave,
  onClosed,
  children = undefined,
  ...fieldProps
}) {
  const form = useSchemaForm({
    initial: { value: initial },
    schema: z.object({ value: schema }),
    textPaths: () => ['value'],
  });
  const { isDirty } = useFormState({ control: form.control });
  return (
    // Android shows no keyboard for a field that takes the focus before its dialog is up.
    <Overlay
      kind="dialog"
      title={title}
      holdsInput={isDirty}
      onShown={() => form.setFocus('value')}
      onClosed={onClosed}
    >
      {(close) => {
        const save = () => form.submit(({ value }) => close(() => onSave(value)));
        return (
          // Sideways, the keyboard leaves less height than the dialog needs.
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            <LabelledField form={form} path="value" onSubmitEditing={save} {...fieldProps} />
            {children?.(close)}
            <DialogButtons label="Save" kind="primary" onPress={save} onCancel={close} />
          </ScrollView>
        );
      }}
    </Overlay>
  );
}

FieldDialog.propTypes = {
  title: PropTypes.string.isRequired,
  initial: PropTypes.string.isRequired,
  schema: PropTypes.shape({ safeParse: PropTypes.func }).isRequired,
  onSave: PropTypes.func.isRequired,
  onClosed: PropTypes.func.isRequired,
  children: PropTypes.func,
};
