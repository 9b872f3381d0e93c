/**
 * A finalized round in the table: for each side, what happened, the change and the new total.
 * A screen reader cannot see the column heads, so the labels repeat them.
 */

import { memo } from 'react';
import { View } from 'react-native';
import isEqual from 'fast-deep-equal';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Tappable from '../../design-system/components/Tappable';
import { pointsTone } from '../../design-system/palettes';
import { inRow, space } from '../../design-system/tokens';
import { MAX_FONT_SCALE } from '../../design-system/typography';
import { deltaText, totalText } from '../../game/text/words';

export const tableColumns = {
  inset: { paddingHorizontal: space.md },
  row: { flexDirection: 'row', gap: space.sm, paddingVertical: space.sm },
  index: { minWidth: 24, alignSelf: 'center' },
  cell: { flex: 1, minWidth: 0 },
};

const CROWDED_FIGURE = { preset: 'tinyFigure', maxFontSizeMultiplier: MAX_FONT_SCALE.slot };

const useStyles = themedStyles((palette) => ({
  ...tableColumns,
  rule: { borderTopWidth: 1, borderColor: palette.line },
  sideBySide: {
    ...inRow, flexWrap: 'wrap', justifyContent: 'space-between', marginTop: 'auto', paddingRight: space.sm,
  },
  stacked: { marginTop: 'auto' },
}));

function RoundRow({ index, cells, onPress }) {
  const styles = useStyles();
  const isCrowded = cells.length > 2;
  const figure = isCrowded ? CROWDED_FIGURE : { preset: 'smallFigure' };
  return (
    <Tappable
      testID={`round-${index}`}
      accessibilityHint="Shows how it was scored"
      onPress={() => onPress(index)}
      style={[styles.row, styles.rule]}
    >
      <AppText preset="caption" tone="muted" accessibilityLabel={`Round ${index}`} style={styles.index}>{index}</AppText>
      {cells.map((cell) => (
        <View key={cell.id} style={styles.cell}>
          <AppText preset="caption" tone="muted" accessibilityLabel={`${cell.name}: ${cell.summary}`}>
            {cell.summary}
          </AppText>
          {cell.penalty !== '' && <AppText preset="caption" tone="bad">{cell.penalty}</AppText>}
          <View style={isCrowded ? styles.stacked : styles.sideBySide}>
            <AppText {...figure} tone={pointsTone(cell.delta)}>{deltaText(cell.delta)}</AppText>
            <AppText {...figure} accessibilityLabel={`total ${totalText(cell.total)}`}>
              {totalText(cell.total)}
            </AppText>
          </View>
        </View>
      ))}
    </Tappable>
  );
}

RoundRow.propTypes = {
  index: PropTypes.number.isRequired,
  cells: PropTypes.arrayOf(PropTypes.shape({ id: PropTypes.string })).isRequired,
  onPress: PropTypes.func.isRequired,
};

// Each replay makes new cells, though nearly all of them read the same as before.
export default memo(RoundRow, isEqual);
