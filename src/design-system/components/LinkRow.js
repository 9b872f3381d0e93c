/**
 * A setting that opens to be changed: its name, a line about it, and its value.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { inRow, space } from '../tokens';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

const styles = StyleSheet.create({
  row: { ...inRow, gap: space.xs, paddingVertical: space.xs },
  words: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
});

export default function LinkRow({
  label, detail = '', value, ...tappableProps
}) {
  return (
    <Tappable style={styles.row} {...tappableProps}>
      <View style={styles.words}>
        <AppText preset="strong">{label}</AppText>
        {detail !== '' && <AppText preset="detail" tone="muted">{detail}</AppText>}
      </View>
      <AppText preset="label" tone="primary" style={styles.value}>{value}</AppText>
      <Glyph name="chevron-forward" size={16} tone="primary" />
    </Tappable>
  );
}

LinkRow.propTypes = {
  label: PropTypes.string.isRequired,
  detail: PropTypes.string,
  value: PropTypes.string.isRequired,
};
