/**
 * One answer to "Who won?": a side with its `total`, or Share the win.
 */

import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Glyph from '../../design-system/components/Glyph';
import Tappable from '../../design-system/components/Tappable';
import { inRow, space } from '../../design-system/tokens';

const styles = StyleSheet.create({ choice: { ...inRow, gap: space.sm }, label: { flex: 1 } });

export default function WinnerChoice({ label, tone = 'text', total = '', isChosen, ...tappable }) {
  return (
    <Tappable accessibilityRole="radio" aria-checked={isChosen} style={styles.choice} {...tappable}>
      <Glyph name={isChosen ? 'radio-button-on' : 'radio-button-off'} tone="primary" />
      <AppText preset="strong" tone={tone} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      {total !== '' && <AppText preset="figure">{total}</AppText>}
    </Tappable>
  );
}

WinnerChoice.propTypes = {
  label: PropTypes.string.isRequired,
  tone: PropTypes.string,
  total: PropTypes.string,
  isChosen: PropTypes.bool.isRequired,
};
