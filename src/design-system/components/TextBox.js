/**
 * A text input. It stays in sight while it has the focus, with room for a line or two beneath it.
 */

import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles, usePalette } from '../appearance';
import { styleShape } from '../propShapes';
import { useReveal } from '../reveal';
import { space, TOUCH_SIZE } from '../tokens';
import { FONTS, MAX_FONT_SCALE } from '../typography';

const ROOM_BELOW = 56;

// Android's `selectTextOnFocus` selects again at the field's next layout: when the phone turns, or
// the text outgrows it. The next key would then replace what was typed.
const SELECTS_BY_COMMAND = Platform.OS === 'android';
// Android cuts a selection down to the text.
const PAST_THE_END = 2 ** 31 - 1;

const useStyles = themedStyles((palette) => ({
  input: {
    minWidth: 0,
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
  number: { width: 76, paddingHorizontal: space.sm, textAlign: 'right' },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.bad },
}));

export default function TextBox({
  label,
  error = undefined,
  isNumber = false,
  onFocus = undefined,
  onBlur = undefined,
  style = undefined,
  focusRef,
  ...inputProps
}) {
  const styles = useStyles();
  const palette = usePalette();
  const input = useRef(null);
  const [focusCount, setFocusCount] = useState(0);
  useReveal(input, focusCount > 0, { contentKey: `${focusCount} ${error}`, roomBelow: ROOM_BELOW });

  // A field that has the focus already may have been scrolled away, and gets no focus event.
  useImperativeHandle(
    focusRef,
    () => ({
      focus() {
        input.current.focus();
        setFocusCount((count) => count + 1);
      },
    }),
    [],
  );

  return (
    <TextInput
      ref={input}
      accessibilityLabel={label}
      accessibilityHint={error}
      inputMode={isNumber ? 'numeric' : 'text'}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus={!SELECTS_BY_COMMAND}
      // Sideways, Android's own editor would cover the field's label and its error.
      disableFullscreenUI
      maxFontSizeMultiplier={isNumber ? MAX_FONT_SCALE.slot : MAX_FONT_SCALE.roomy}
      placeholderTextColor={palette.muted}
      onFocus={() => {
        if (SELECTS_BY_COMMAND) input.current.setSelection(0, PAST_THE_END);
        setFocusCount((count) => count + 1);
        onFocus?.();
      }}
      onBlur={() => {
        setFocusCount(0);
        onBlur?.();
      }}
      style={[
        styles.input,
        isNumber && styles.number,
        style,
        focusCount > 0 && styles.focused,
        error && styles.invalid,
      ]}
      {...inputProps}
    />
  );
}

TextBox.propTypes = {
  label: PropTypes.string.isRequired,
  error: PropTypes.string,
  isNumber: PropTypes.bool,
  onFocus: PropTypes.func,
  onBlur: PropTypes.func,
  style: styleShape,
  focusRef: PropTypes.func.isRequired,
};
