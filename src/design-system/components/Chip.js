/**
 * A small round control: a button, or with `isOn` a toggle or one of several choices.
 */

import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { centred, space, TOUCH_SIZE } from '../tokens';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

const useStyles = themedStyles((palette) => ({
  chip: {
    ...centred,
    flexDirection: 'row',
    minWidth: 52,
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: space.md,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: palette.key,
  },
  // The tick takes the place of padding, so that the chips do not move under the finger.
  on: { paddingHorizontal: space.xs + 1, backgroundColor: palette.text },
  label: { flexShrink: 1 },
}));

export default function Chip({ label, isOn = undefined, ...tappableProps }) {
  const styles = useStyles();
  return (
    <Tappable
      accessibilityLabel={label}
      aria-checked={isOn}
      style={[styles.chip, isOn && styles.on]}
      {...tappableProps}
    >
      {isOn && <Glyph name="checkmark" size={12} tone="card" />}
      <AppText preset="detail" tone={isOn ? 'card' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

Chip.propTypes = { label: PropTypes.string.isRequired, isOn: PropTypes.bool };
