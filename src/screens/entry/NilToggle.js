/**
 * The Nil or Blind Nil chip of one player.
 */

import { memo } from 'react';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Glyph from '../../design-system/components/Glyph';
import Tappable from '../../design-system/components/Tappable';
import { centred, space, TOUCH_SIZE } from '../../design-system/tokens';
import { NIL_LABELS } from '../../game/text/words';

const TEST_IDS = { nil: 'nil', blindNil: 'blind' };

const useStyles = themedStyles((palette) => ({
  chip: {
    ...centred,
    flexDirection: 'row',
    minWidth: 56,
    gap: 2,
    paddingHorizontal: space.md,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: palette.muted,
  },
  // The tick takes the place of padding, so that the chips do not move under the finger.
  on: { paddingHorizontal: space.xs + 1, borderColor: palette.text, backgroundColor: palette.text },
}));

function NilToggle({
  kind, seat, playerName, isOn, onToggle,
}) {
  const styles = useStyles();
  return (
    <Tappable
      testID={`${TEST_IDS[kind]}-${seat}`}
      accessibilityRole="checkbox"
      accessibilityLabel={`${NIL_LABELS[kind]} for ${playerName}`}
      aria-checked={isOn}
      onPress={() => onToggle(kind)}
      style={[styles.chip, isOn && styles.on]}
    >
      {isOn && <Glyph name="checkmark" size={12} tone="card" />}
      <AppText preset="detail" tone={isOn ? 'card' : 'text'}>{NIL_LABELS[kind]}</AppText>
    </Tappable>
  );
}

NilToggle.propTypes = {
  kind: PropTypes.oneOf(Object.keys(NIL_LABELS)).isRequired,
  seat: PropTypes.number.isRequired,
  playerName: PropTypes.string.isRequired,
  isOn: PropTypes.bool.isRequired,
  onToggle: PropTypes.func.isRequired,
};

export default memo(NilToggle);
