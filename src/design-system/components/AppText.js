/**
 * All text in the app: a preset for the type, a tone for the colour.
 */

import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { TONES } from '../palettes';
import { styleShape, toneShape } from '../propShapes';
import { MAX_FONT_SCALE, textPresets } from '../typography';

const presets = StyleSheet.create(textPresets);

const useTones = themedStyles((palette) => (
  Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }]))
));

function AppText({
  preset = 'body', tone = 'text', style = undefined, ...textProps
}) {
  const tones = useTones();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[textPresets[preset].fontVariant ? 'figure' : 'text']}
      style={[presets[preset], tones[tone], style]}
      {...textProps}
    />
  );
}

AppText.propTypes = {
  preset: PropTypes.oneOf(Object.keys(textPresets)),
  tone: toneShape,
  style: styleShape,
};

export default memo(AppText);
