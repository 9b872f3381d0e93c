/**
 * Takes the taps on the shielded spot. The app has one, and so has each overlay, since a phone
 * shows a modal in a window of its own.
 */

import { StyleSheet, View } from 'react-native';
import { useShieldedSpot } from '../tapShield';

const SIZE = 48;

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    marginLeft: -SIZE / 2,
    marginTop: -SIZE / 2,
  },
});

export default function SpotShield() {
  const spot = useShieldedSpot();
  return (
    spot && (
      <View
        testID="tap-shield"
        collapsable={false}
        style={[styles.shield, { left: spot.x, top: spot.y }]}
      />
    )
  );
}
