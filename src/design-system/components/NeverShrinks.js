/**
 * Keeps the most height that it has had. A page that is scrolled to its end would otherwise slide
 * down, under the finger, when something at that end goes away.
 */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { space } from '../tokens';

const styles = StyleSheet.create({ column: { gap: space.sm } });

export default function NeverShrinks({ children }) {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setMinHeight(Math.round(nativeEvent.layout.height))}
      style={[styles.column, { minHeight }]}
    >
      {children}
    </View>
  );
}

NeverShrinks.propTypes = { children: PropTypes.node.isRequired };
