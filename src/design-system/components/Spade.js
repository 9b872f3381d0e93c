/**
 * A spade, which neither font has. It is drawn with views, so that a launch loads no SVG library.
 */

import { View } from 'react-native';
import { themedStyles } from '../appearance';

const useStyles = themedStyles(({ text }) => {
  const blade = { position: 'absolute', width: 26, height: 26, backgroundColor: text };
  return {
    spade: { width: 48, height: 50 },
    point: { ...blade, left: 11, top: 5, transform: [{ rotate: '45deg' }] },
    left: { ...blade, left: 1.8, top: 14.2, borderRadius: 13 },
    right: { ...blade, left: 20.2, top: 14.2, borderRadius: 13 },
    stem: {
      position: 'absolute',
      left: 15,
      bottom: 0,
      borderLeftWidth: 9,
      borderRightWidth: 9,
      borderBottomWidth: 20,
      borderColor: 'transparent',
      borderBottomColor: text,
    },
  };
});

export default function Spade() {
  const styles = useStyles();
  return (
    <View style={styles.spade}>
      {['point', 'left', 'right', 'stem'].map((part) => (
        <View key={part} style={styles[part]} />
      ))}
    </View>
  );
}
