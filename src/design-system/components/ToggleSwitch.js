/**
 * The platform's switch, in the app's colours.
 */

import { Platform, StyleSheet, Switch } from 'react-native';
import PropTypes from 'prop-types';
import { usePalette } from '../appearance';

// A phone sizes its own; a browser would draw it 20 high.
const styles = StyleSheet.create({ size: Platform.select({ web: { height: 26 }, default: {} }) });

export default function ToggleSwitch({ label, value, onChange, testID }) {
  const palette = usePalette();
  return (
    <Switch
      testID={testID}
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: palette.muted, true: palette.primary }}
      thumbColor="white"
      style={styles.size}
    />
  );
}

ToggleSwitch.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
  testID: PropTypes.string.isRequired,
};
