/**
 * A labelled text input, with its error beneath it. It stays in sight while it has the focus.
 */

import { memo, useState } from 'react';
import { TextInput, View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles, usePalette } from '../appearance';
import { toneShape } from '../propShapes';
import { useReveal } from '../reveal';
import { space, TOUCH_SIZE } from '../tokens';
import { FONTS, MAX_FONT_SCALE } from '../typography';
import useAnnouncement from '../useAnnouncement';
import AppText from './AppText';

const useStyles = themedStyles((palette) => ({
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: space.sm,
    borderWidth: 2,
    borderColor: palette.key,
    backgroundColor: palette.key,
    color: palette.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.bad },
}));

function TextField({
  label, labelTone = 'muted', error = undefined, isNumber = false, inputRef, ...inputProps
}) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useReveal(isFocused, error);
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <AppText preset="detail" tone={labelTone}>{label}</AppText>
      <TextInput
        ref={inputRef}
        accessibilityLabel={label}
        accessibilityHint={error}
        inputMode={isNumber ? 'numeric' : 'text'}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE.roomy}
        placeholderTextColor={palette.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, error && styles.invalid]}
        {...inputProps}
      />
      {error && <AppText preset="detail" tone="bad" role="alert">{error}</AppText>}
    </View>
  );
}

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  labelTone: toneShape,
  error: PropTypes.string,
  isNumber: PropTypes.bool,
  inputRef: PropTypes.func.isRequired,
};

export default memo(TextField);
