/**
 * A partnership's row, or a player's, which adds nils and opens their page.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import Glyph from '../../design-system/components/Glyph';
import Tappable from '../../design-system/components/Tappable';
import { recordCells, recordName, recordSummary } from '../../game/text/recordText';
import RecordCell from './RecordCell';
import { CHEVRON_SIZE, recordShape, useRecordTableStyles } from './recordTable';

export default function RecordRow({ record, isLast, testID, onOpen = undefined }) {
  const styles = useRecordTableStyles();
  const { won, winRate, nils } = recordCells(record);
  const row = {
    testID,
    accessibilityLabel: recordSummary(record),
    style: [styles.row, styles.body, isLast && styles.last],
  };
  const cells = (
    <>
      <RecordCell preset="label" style={styles.name}>
        {recordName(record)}
      </RecordCell>
      <View style={nils ? styles.playerFigures : styles.partnerFigures}>
        <RecordCell style={styles.count}>{won}</RecordCell>
        <RecordCell preset="tinyFigure" style={styles.rate}>
          {winRate}
        </RecordCell>
        {nils && <RecordCell style={styles.count}>{nils}</RecordCell>}
        {onOpen && <Glyph name="chevron-forward" size={CHEVRON_SIZE} tone="muted" />}
      </View>
    </>
  );
  return onOpen ? (
    <Tappable accessibilityHint="Shows more figures" onPress={() => onOpen(record)} {...row}>
      {cells}
    </Tappable>
  ) : (
    <View accessible role="group" {...row}>
      {cells}
    </View>
  );
}

RecordRow.propTypes = {
  record: recordShape.isRequired,
  isLast: PropTypes.bool.isRequired,
  testID: PropTypes.string.isRequired,
  onOpen: PropTypes.func,
};
