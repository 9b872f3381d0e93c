/**
 * An on/off setting. The whole row is the switch, so the target is as wide as the card.
 */

import { memo } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { inRow, space } from '../tokens';
import AppText from './AppText';
import Tappable from './Tappable';

const useStyles = themedStyles((palette) => ({
  row: { ...inRow, gap: space.md },
  label: { flex: 1 },
  track: {
    width: 52, padding: 3, borderRadius: 16, borderWidth: 2, borderColor: palette.muted,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.primary, backgroundColor: palette.primary },
  thumb: {
    width: 22, height: 22, borderRadius: 11, backgroundColor: palette.muted,
  },
  thumbOn: { backgroundColor: palette.onPrimary },
}));

function SwitchRow({
  label, value, onChange, testID,
}) {
  const styles = useStyles();
  return (
    <Tappable
      testID={testID}
      accessibilityRole="switch"
      accessibilityLabel={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <AppText style={styles.label}>{label}</AppText>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

SwitchRow.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
  testID: PropTypes.string.isRequired,
};

export default memo(SwitchRow);
