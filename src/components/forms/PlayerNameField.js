/**
 * The name of the player in one seat, marked with its team's letter or its number.
 * `children` stand at the end of its line.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { sideTone } from '../../design-system/palettes';
import { inRow, space } from '../../design-system/tokens';
import { MAX_FONT_SCALE } from '../../design-system/typography';
import { sideIndexOfSeat, teamLetter } from '../../game/seating';
import { joinParts } from '../../game/words';
import { formShape } from '../recordShapes';
import BoundTextBox from './BoundTextBox';
import ErrorLine from './ErrorLine';

const styles = StyleSheet.create({
  line: { ...inRow, gap: space.xs },
  mark: { width: 20 },
  box: { flex: 1 },
});

export default function PlayerNameField({
  form,
  seat,
  teamCount,
  onFocus = undefined,
  children = null,
}) {
  const sideIndex = teamCount > 0 ? sideIndexOfSeat(seat, teamCount) : seat;
  const letter = teamCount > 0 && teamLetter(sideIndex);
  const label = joinParts([`Seat ${seat + 1}`, letter && `Team ${letter}`]);
  const field = { form, path: `playerNames.${seat}`, label };
  return (
    <View>
      <View style={styles.line}>
        <AppText
          preset="strong"
          tone={sideTone(sideIndex)}
          maxFontSizeMultiplier={MAX_FONT_SCALE.tight}
          aria-hidden
          style={styles.mark}
        >
          {letter || seat + 1}
        </AppText>
        <BoundTextBox
          testID={`name-${seat}`}
          placeholder="Who sits here?"
          onFocus={onFocus}
          style={styles.box}
          {...field}
        />
        {children}
      </View>
      <ErrorLine {...field} />
    </View>
  );
}

PlayerNameField.propTypes = {
  form: formShape.isRequired,
  seat: PropTypes.number.isRequired,
  teamCount: PropTypes.number.isRequired,
  onFocus: PropTypes.func,
  children: PropTypes.node,
};
