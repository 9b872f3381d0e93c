/**
 * The icon library's component, for a browser. The library itself loads all of react-native-web.
 */

import { StyleSheet, Text } from 'react-native';
import PropTypes from 'prop-types';
// fontSubsets.mjs writes it.
import glyphs from './generated/Ionicons.json';

const styles = StyleSheet.create({ icon: { fontFamily: 'Ionicons' } });

export default function Ionicons({ name, size, color, ...textProps }) {
  return (
    <Text allowFontScaling={false} style={[styles.icon, { fontSize: size, color }]} {...textProps}>
      {glyphs[name] ? String.fromCodePoint(glyphs[name]) : '?'}
    </Text>
  );
}

Ionicons.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number.isRequired,
  color: PropTypes.string.isRequired,
};
