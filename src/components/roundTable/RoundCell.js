/**
 * One side's part of a row in the round table: its new total, the change, and what happened.
 * A screen reader cannot see the column heads, so the label repeats the name.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { pointsTone } from '../../design-system/palettes';
import { MAX_FONT_SCALE } from '../../design-system/typography';
import { deltaText, totalText } from '../../game/words';
import useTableStyles from './tableStyles';

export default function RoundCell({ name, total, delta, summary, penalty, isCrowded }) {
  const styles = useTableStyles();
  const maxFontSizeMultiplier = isCrowded ? 1 : MAX_FONT_SCALE.tight;
  return (
    <View style={styles.cell}>
      <View style={styles.figures}>
        <AppText
          preset="smallFigure"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          accessibilityLabel={`${name}: total ${totalText(total)}`}
        >
          {totalText(total)}
        </AppText>
        <AppText
          preset="detail"
          tone={pointsTone(delta)}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {deltaText(delta)}
        </AppText>
      </View>
      {summary !== '' && (
        <AppText preset="caption" tone="muted" maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {summary}
        </AppText>
      )}
      {penalty !== '' && (
        <AppText preset="caption" tone="bad" maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {penalty}
        </AppText>
      )}
    </View>
  );
}

RoundCell.propTypes = {
  name: PropTypes.string.isRequired,
  total: PropTypes.number.isRequired,
  delta: PropTypes.number.isRequired,
  summary: PropTypes.string.isRequired,
  penalty: PropTypes.string.isRequired,
  isCrowded: PropTypes.bool.isRequired,
};
