/**
 * Asks for the name to save a setup under.
 */

import PropTypes from 'prop-types';
import * as z from 'zod/mini';
import DialogButtons from '../../design-system/components/DialogButtons';
import Overlay from '../../design-system/components/Overlay';
import TextField from '../../design-system/components/TextField';
import { templateNameSchema } from '../../game/valueSchemas';
import useForm from '../../hooks/useForm';

const schema = z.object({ name: templateNameSchema });

export default function TemplateNameDialog({ onSave, onClosed }) {
  const form = useForm({ initial: { name: '' }, schema, textPaths: () => ['name'] });
  return (
    // Android shows no keyboard for a field that takes the focus before its dialog is up.
    <Overlay kind="dialog" title="Name this template" onShown={() => form.focus('name')} onClosed={onClosed}>
      {(close) => {
        const save = () => form.submit(({ name }) => close(() => onSave(name)));
        return (
          <>
            <TextField
              label="Template name"
              testID="template-name"
              {...form.field('name')}
              onSubmitEditing={save}
            />
            <DialogButtons label="Save" kind="primary" onPress={save} onCancel={close} />
          </>
        );
      }}
    </Overlay>
  );
}

TemplateNameDialog.propTypes = {
  onSave: PropTypes.func.isRequired,
  onClosed: PropTypes.func.isRequired,
};
