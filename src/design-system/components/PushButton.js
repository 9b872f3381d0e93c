/**
 * A button with a label. Unless given, its testID is the label in kebab case.
 */

import { useContext } from 'react';
import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { styleShape } from '../propShapes';
import { centred, RADIUS, space } from '../tokens';
import { ZoomContext } from '../zoom';
import AppText from './AppText';
import Tappable from './Tappable';
import CappedTextScale from './CappedTextScale';

export const BOX_HEIGHT = 48;

const LABEL_TONES = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  outline: 'primary',
  link: 'primary',
  dangerLink: 'bad',
  disabled: 'muted',
};

const useStyles = themedStyles((palette) => {
  const boxed = { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: RADIUS };
  return {
    button: centred,
    label: { textAlign: 'center' },
    primary: { ...boxed, backgroundColor: palette.primary },
    danger: { ...boxed, backgroundColor: palette.bad },
    disabled: { ...boxed, backgroundColor: palette.key },
    outline: { ...boxed, borderWidth: 2, borderColor: palette.primary },
    bare: { paddingHorizontal: space.sm },
  };
});

export default function PushButton({
  label,
  onPress,
  kind = 'primary',
  disabled = false,
  hint = undefined,
  testID = undefined,
  style = undefined,
}) {
  const styles = useStyles();
  const zoom = useContext(ZoomContext);
  const isLink = kind === 'link' || kind === 'dangerLink';
  const look = disabled ? 'disabled' : kind;
  return (
    <Tappable
      testID={testID ?? label.toLowerCase().replace(/ /g, '-')}
      accessibilityLabel={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        isLink ? styles.bare : [styles[look], { minHeight: BOX_HEIGHT * zoom }],
        style,
      ]}
    >
      <CappedTextScale>
        <AppText preset="strong" tone={LABEL_TONES[look]} style={styles.label}>
          {label}
        </AppText>
      </CappedTextScale>
    </Tappable>
  );
}

PushButton.propTypes = {
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  kind: PropTypes.oneOf(Object.keys(LABEL_TONES)),
  disabled: PropTypes.bool,
  hint: PropTypes.string,
  testID: PropTypes.string,
  style: styleShape,
};
