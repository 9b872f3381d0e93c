/**
 * A button that shows only an icon.
 */

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { styleShape } from '../propShapes';
import { centred } from '../tokens';
import Glyph from './Glyph';
import Tappable from './Tappable';

const styles = StyleSheet.create({ centred });

function IconButton({
  icon, label, testID, onPress, style = undefined,
}) {
  return (
    <Tappable
      testID={testID}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.centred, style]}
    >
      <Glyph name={icon} />
    </Tappable>
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  testID: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  style: styleShape,
};

export default memo(IconButton);
