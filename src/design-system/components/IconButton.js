/**
 * A button that shows only an icon.
 */

import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { styleShape } from '../propShapes';
import { centred } from '../tokens';
import Glyph from './Glyph';
import Tappable from './Tappable';

const styles = StyleSheet.create({ centred });

export default function IconButton({ icon, label, style = undefined, ...tappableProps }) {
  return (
    <Tappable accessibilityLabel={label} style={[styles.centred, style]} {...tappableProps}>
      <Glyph name={icon} />
    </Tappable>
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  style: styleShape,
};
