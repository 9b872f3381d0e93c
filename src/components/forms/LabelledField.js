/**
 * A form's text input, with its label above and its error beneath.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { styleShape, toneShape } from '../../design-system/propShapes';
import { space } from '../../design-system/tokens';
import { formShape } from '../recordShapes';
import BoundTextBox from './BoundTextBox';
import ErrorLine from './ErrorLine';

const styles = StyleSheet.create({ field: { gap: space.xs } });

export default function LabelledField({
  form,
  path,
  label,
  tone = 'muted',
  style = undefined,
  ...boxProps
}) {
  return (
    <View style={[styles.field, style]}>
      <AppText preset="detail" tone={tone}>
        {label}
      </AppText>
      <BoundTextBox form={form} path={path} label={label} {...boxProps} />
      <ErrorLine form={form} path={path} label={label} />
    </View>
  );
}

LabelledField.propTypes = {
  form: formShape.isRequired,
  path: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  tone: toneShape,
  style: styleShape,
};
