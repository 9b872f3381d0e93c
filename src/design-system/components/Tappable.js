/**
 * The base of every control: big enough for a thumb, and dimmed while pressed.
 */

import { Pressable, StyleSheet } from 'react-native';
import { styleShape } from '../propShapes';
import { TOUCH_SIZE } from '../tokens';

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});

export default function Tappable({ style = undefined, ...pressableProps }) {
  return (
    <Pressable
      accessibilityRole="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

Tappable.propTypes = { style: styleShape };
