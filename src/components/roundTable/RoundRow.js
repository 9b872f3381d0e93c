/**
 * A line of the round table: a finalized round, or an adjustment under its note.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Glyph from '../../design-system/components/Glyph';
import Tappable from '../../design-system/components/Tappable';
import { adjustmentTitle, penaltyText, resultSummary } from '../../game/text/resultText';
import { sheetEntryShape, sideShape } from '../recordShapes';
import RoundCell from './RoundCell';
import useTableStyles from './tableStyles';

export default function RoundRow({ sides, entry, testID, onOpen }) {
  const styles = useTableStyles();
  const { round, adjustment, results, totals } = entry;
  return (
    <Tappable
      testID={testID}
      accessibilityHint="Shows how it was scored"
      onPress={() => onOpen(entry)}
      style={styles.row}
    >
      {adjustment && (
        <AppText preset="smallLabel" tone="muted" style={styles.note}>
          {adjustmentTitle(adjustment)}
        </AppText>
      )}
      <View style={styles.columns}>
        <AppText
          preset="detail"
          tone="muted"
          allowFontScaling={false}
          accessibilityLabel={round && `Round ${round.index}`}
          style={styles.index}
        >
          {round?.index ?? '±'}
        </AppText>
        {sides.map(({ id, name }) =>
          results[id].lines.length === 0 ? (
            <View key={id} style={styles.cell} />
          ) : (
            <RoundCell
              key={id}
              name={name}
              total={totals[id]}
              delta={results[id].delta}
              summary={resultSummary(results[id])}
              penalty={penaltyText(results[id])}
              isCrowded={sides.length > 2}
            />
          ),
        )}
        <Glyph name="chevron-forward" size={styles.chevron.width} tone="muted" />
      </View>
    </Tappable>
  );
}

RoundRow.propTypes = {
  sides: PropTypes.arrayOf(sideShape).isRequired,
  entry: sheetEntryShape.isRequired,
  testID: PropTypes.string.isRequired,
  onOpen: PropTypes.func.isRequired,
};
