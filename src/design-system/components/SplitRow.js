/**
 * A line with words on the left, which may wrap, and a value on the right, which never does.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { styleShape, toneShape } from '../propShapes';
import { inRow, space } from '../tokens';
import AppText from './AppText';
import CappedTextScale from './CappedTextScale';

const styles = StyleSheet.create({ row: { ...inRow, gap: space.sm }, label: { flex: 1 } });

export default function SplitRow({
  label,
  preset = 'detail',
  tone = 'muted',
  style = undefined,
  children = null,
}) {
  return (
    <View style={[styles.row, style]}>
      <CappedTextScale>
        <AppText preset={preset} tone={tone} style={styles.label}>
          {label}
        </AppText>
        {children}
      </CappedTextScale>
    </View>
  );
}

SplitRow.propTypes = {
  label: PropTypes.string.isRequired,
  preset: PropTypes.string,
  tone: toneShape,
  style: styleShape,
  children: PropTypes.node,
};
