/**
 * The key of one number. A tap renders only the keys whose look it changes.
 */

import PropTypes from 'prop-types';
import Key from './Key';
import { measuresShape, rowShape } from './rowShapes';

export default function NumberKey({ row, number, measures, isChosen, isRinged, disabled }) {
  return (
    <Key
      testID={`key-${row.slug}-${number}`}
      accessibilityRole="radio"
      accessibilityLabel={`${number} for ${row.name}`}
      face={`${number}`}
      tone={row.tone}
      height={measures.keyHeight}
      fontSize={measures.digitSize}
      isChosen={isChosen}
      isRinged={isRinged}
      disabled={disabled}
      isRepeatable
      onPress={() => row.actions.setNumber(number)}
    />
  );
}

NumberKey.propTypes = {
  row: rowShape.isRequired,
  number: PropTypes.number.isRequired,
  measures: measuresShape.isRequired,
  isChosen: PropTypes.bool.isRequired,
  isRinged: PropTypes.bool.isRequired,
  disabled: PropTypes.bool.isRequired,
};
