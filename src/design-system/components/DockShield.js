/**
 * Takes the taps on a dock for a moment after one of its buttons, or the last screen's, was pressed.
 */

import { StyleSheet, View } from 'react-native';
import { useShieldedSpot } from '../tapShield';

export default function DockShield() {
  const isShielded = useShieldedSpot((spot) => Boolean(spot?.hasDock));
  return (
    isShielded && <View testID="dock-shield" collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
