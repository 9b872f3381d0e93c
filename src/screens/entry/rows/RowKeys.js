/**
 * A row's keys, seven to a line, so that a number is always in the same column.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { KEYS_A_LINE } from '../../../game/round/rowKeys';
import { KEY_GAP } from '../entryMeasures';
import NumberKey from './NumberKey';
import { measuresShape, rowShape } from './rowShapes';
import SpecialBid from './SpecialBid';

const COLUMNS = [...Array(KEYS_A_LINE).keys()];
const LINES = [COLUMNS, COLUMNS.map((column) => KEYS_A_LINE + column)];

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: KEY_GAP } });

export default function RowKeys({
  row,
  lineCount,
  measures,
  count = undefined,
  isNil,
  least,
  most,
  ringed = undefined,
}) {
  const keyOf = (number) =>
    number === 0 && row.hasNilKey ? (
      <SpecialBid key={number} row={row} kind="nil" isOn={isNil} most={most} measures={measures} />
    ) : (
      <NumberKey
        key={number}
        row={row}
        number={number}
        measures={measures}
        isChosen={number === count}
        isRinged={number === ringed}
        disabled={number < least || number > most}
      />
    );

  return LINES.slice(0, lineCount).map((numbers) => (
    <View key={numbers[0]} style={styles.line}>
      {numbers.map(keyOf)}
    </View>
  ));
}

RowKeys.propTypes = {
  row: rowShape.isRequired,
  lineCount: PropTypes.number.isRequired,
  measures: measuresShape.isRequired,
  count: PropTypes.number,
  isNil: PropTypes.bool.isRequired,
  least: PropTypes.number.isRequired,
  most: PropTypes.number.isRequired,
  ringed: PropTypes.number,
};
