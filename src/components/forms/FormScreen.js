/**
 * A form with one main button. Leaving it with unsaved changes asks first. `onSave(values, leave)`
 * stores the values, and then calls `leave`, which goes back or goes wherever its argument does.
 */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useFormState } from 'react-hook-form';
import ActionDock from '../../design-system/components/ActionDock';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import DiscardDialog from '../dialogs/DiscardDialog';
import { formShape } from '../recordShapes';
import Screen from '../Screen';

export default function FormScreen({
  title,
  form,
  saveLabel = 'Save',
  onSave,
  disabled = false,
  preview = null,
  children,
}) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const guard = useDiscardGuard(isDirty);
  const leave = (go) => {
    guard.release();
    (go ?? navigation.goBack)();
  };
  const save = () => form.submit((values) => onSave(values, leave));
  const actions = [{ label: saveLabel, disabled, onPress: save }];
  return (
    <Screen title={title} dock={<ActionDock actions={actions}>{preview}</ActionDock>}>
      {children}
      {guard.question && <DiscardDialog {...guard.question} />}
    </Screen>
  );
}

FormScreen.propTypes = {
  title: PropTypes.string.isRequired,
  form: formShape.isRequired,
  saveLabel: PropTypes.string,
  onSave: PropTypes.func.isRequired,
  disabled: PropTypes.bool,
  preview: PropTypes.node,
  children: PropTypes.node.isRequired,
};
