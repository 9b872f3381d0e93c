/**
 * The text input for one path of a form. Next moves on to the form's next field.
 */

import PropTypes from 'prop-types';
import { useController, useWatch } from 'react-hook-form';
import TextBox from '../../design-system/components/TextBox';
import { formShape } from '../recordShapes';

export default function BoundTextBox({ form, path, ...boxProps }) {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: path });
  const next = useWatch({
    control,
    compute(typed) {
      const paths = form.textPaths(typed);
      return paths[paths.indexOf(path) + 1] ?? '';
    },
  });
  return (
    <TextBox
      focusRef={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      returnKeyType={next ? 'next' : 'done'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => next && form.setFocus(next)}
      {...boxProps}
    />
  );
}

BoundTextBox.propTypes = { form: formShape.isRequired, path: PropTypes.string.isRequired };
