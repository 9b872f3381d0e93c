/**
 * A row with a drag handle. Only the handle drags, so the rest of the row still scrolls the page.
 * `children` is a function of the handle.
 */

import { useRef, useState } from 'react';
import { Animated, Keyboard, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import PropTypes from 'prop-types';
import { themedStyles } from '../../../design-system/appearance';
import Glyph from '../../../design-system/components/Glyph';
import { useReveal } from '../../../design-system/reveal';
import { centred, space, TOUCH_SIZE } from '../../../design-system/tokens';

const STEPS = { moveUp: -1, moveDown: 1 };
const STEP_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

const useStyles = themedStyles((palette) => ({
  row: { gap: space.xs, backgroundColor: palette.card },
  lifted: { zIndex: 1, borderRadius: space.sm, boxShadow: `0 0 0 2px ${palette.primary}` },
  handle: { ...centred, width: TOUCH_SIZE, height: TOUCH_SIZE },
}));

export default function SeatRow({
  seat,
  staysInSight,
  isLifted,
  shift,
  onMeasured,
  onDrag,
  onDrop,
  onStep,
  children,
}) {
  const styles = useStyles();
  const row = useRef(null);
  useReveal(row, staysInSight);
  const [offset] = useState(() => new Animated.Value(0));

  // It starts after 2 points, before the scroll view's own threshold lets that take the touch.
  const pan = Gesture.Pan()
    .withTestId(`drag-${seat}`)
    .runOnJS(true)
    .minDistance(2)
    .onUpdate(({ translationY }) => {
      offset.setValue(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, wasReleased) => {
      // Not sooner: the page may scroll when the keyboard gives back its room.
      Keyboard.dismiss();
      offset.setValue(0);
      onDrop(wasReleased ? translationY : 0);
    });

  const handle = (
    <GestureDetector gesture={pan}>
      <View
        testID={`seat-handle-${seat}`}
        accessible
        accessibilityRole="button"
        accessibilityLabel={`Reorder seat ${seat + 1}`}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(STEPS[nativeEvent.actionName])}
        collapsable={false}
        style={styles.handle}
      >
        <Glyph name="reorder-three" size={28} tone="muted" />
      </View>
    </GestureDetector>
  );

  return (
    <Animated.View
      ref={row}
      testID={`seat-row-${seat}`}
      onLayout={({ nativeEvent: { layout } }) => onMeasured(layout.height)}
      style={[
        styles.row,
        isLifted && styles.lifted,
        { transform: [{ translateY: isLifted ? offset : shift }] },
      ]}
    >
      {children(handle)}
    </Animated.View>
  );
}

SeatRow.propTypes = {
  seat: PropTypes.number.isRequired,
  staysInSight: PropTypes.bool.isRequired,
  isLifted: PropTypes.bool.isRequired,
  shift: PropTypes.number.isRequired,
  onMeasured: PropTypes.func.isRequired,
  onDrag: PropTypes.func.isRequired,
  onDrop: PropTypes.func.isRequired,
  onStep: PropTypes.func.isRequired,
  children: PropTypes.func.isRequired,
};
