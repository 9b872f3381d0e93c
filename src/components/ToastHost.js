/**
 * Shows toasts over the title bar, away from the buttons. Taps pass through them.
 */

import { View, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageColumn, space } from '../design-system/tokens';
import { useAppState } from '../store/StoreContext';
import ToastBanner from './ToastBanner';

const styles = StyleSheet.create({
  host: {
    ...pageColumn, position: 'absolute', gap: space.xs, paddingHorizontal: space.sm, pointerEvents: 'none',
  },
});

export default function ToastHost() {
  const toasts = useAppState((state) => state.toasts);
  const { top } = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.host, { top: top + space.xs }]}>
      {toasts.map(({ id, text, tone }) => <ToastBanner key={id} id={id} text={text} tone={tone} />)}
    </View>
  );
}
