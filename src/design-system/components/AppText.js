/**
 * All text in the app: a preset for the type, a tone for the colour.
 */

import { useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { TONES } from '../palettes';
import { styleShape, toneShape } from '../propShapes';
import { isLarge, MAX_FONT_SCALE, textPresets } from '../typography';
import { ScaleCapContext } from './CappedTextScale';

const presets = StyleSheet.create(textPresets);

const useTones = themedStyles((palette) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }])),
);

export default function AppText({
  preset = 'body',
  tone = 'text',
  style = undefined,
  ...textProps
}) {
  const tones = useTones();
  const cap = useContext(ScaleCapContext);
  return (
    <Text
      maxFontSizeMultiplier={isLarge(preset) ? Math.min(cap, MAX_FONT_SCALE.tight) : cap}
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
