/**
 * A form that ends in Save. It goes back once `onSave` has stored the values.
 */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import ActionDock from '../../design-system/components/ActionDock';
import Screen from '../../design-system/components/Screen';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import { formShape } from '../recordShapes';

export default function FormScreen({
  title, form, onSave, disabled = false, children,
}) {
  const navigation = useNavigation();
  const guard = useDiscardGuard(form.hasTypedText);
  const save = () => form.submit((values) => {
    if (!onSave(values)) return;
    guard.release();
    navigation.goBack();
  });
  return (
    <Screen title={title} dock={<ActionDock actions={[{ label: 'Save', disabled, onPress: save }]} />}>
      {children}
      {guard.dialog}
    </Screen>
  );
}

FormScreen.propTypes = {
  title: PropTypes.string.isRequired,
  form: formShape.isRequired,
  onSave: PropTypes.func.isRequired,
  disabled: PropTypes.bool,
  children: PropTypes.node.isRequired,
};
