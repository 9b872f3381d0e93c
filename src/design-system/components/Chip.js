/**
 * A small round control: a button, or with `isOn` a toggle or one of several choices.
 */

import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { centred, space, TOUCH_SIZE } from '../tokens';
import AppText from './AppText';
import Tappable from './Tappable';

const useStyles = themedStyles((palette) => ({
  chip: {
    ...centred,
    flexDirection: 'row',
    minWidth: 52,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: palette.key,
  },
  on: { backgroundColor: palette.text },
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
      <AppText preset="detail" tone={isOn ? 'card' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

Chip.propTypes = { label: PropTypes.string.isRequired, isOn: PropTypes.bool };
