/**
 * Cancel, beside the action that a dialog asks about.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { space } from '../tokens';
import PushButton from './PushButton';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.sm },
  button: { flexGrow: 1 },
});

export default function DialogButtons({ label, kind, onPress, onCancel }) {
  return (
    <View style={styles.row}>
      <PushButton label="Cancel" kind="outline" onPress={onCancel} style={styles.button} />
      <PushButton label={label} kind={kind} onPress={onPress} style={styles.button} />
    </View>
  );
}

DialogButtons.propTypes = {
  label: PropTypes.string.isRequired,
  kind: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
};
