/**
 * The base of every control: big enough for a thumb, dimmed while pressed, and safe from a double
 * tap. One that `isRepeatable`, such as a stepper's, counts every tap however fast.
 */

import { Pressable, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { styleShape } from '../propShapes';
import { shieldSpotOf } from '../tapShield';
import { TOUCH_SIZE } from '../tokens';

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});

export default function Tappable({
  onPress,
  isRepeatable = false,
  style = undefined,
  ...pressableProps
}) {
  const press = (event) => {
    if (!isRepeatable) shieldSpotOf(event);
    onPress();
  };
  return (
    <Pressable
      accessibilityRole="button"
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

Tappable.propTypes = {
  onPress: PropTypes.func.isRequired,
  isRepeatable: PropTypes.bool,
  style: styleShape,
};
