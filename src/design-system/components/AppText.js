/**
 * All text in the app: a preset for the type, a tone for the colour.
 * It applies the system's text size itself, since Android caps a font's size but not its line's height.
 */

import { useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { TONES } from '../palettes';
import { styleShape, toneShape } from '../propShapes';
import { isLarge, MAX_FONT_SCALE, textPresets } from '../typography';
import useTextScale from '../useTextScale';
import { ZoomContext } from '../zoom';

const presets = StyleSheet.create(textPresets);

const useTones = themedStyles((palette) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }])),
);

const scaled = ({ fontSize, lineHeight }, by) =>
  by !== 1 && { fontSize: fontSize * by, lineHeight: lineHeight * by };

export default function AppText({
  preset = 'body',
  tone = 'text',
  allowFontScaling = true,
  maxFontSizeMultiplier = MAX_FONT_SCALE.roomy,
  style = undefined,
  ...textProps
}) {
  const tones = useTones();
  const cap = isLarge(preset) ? MAX_FONT_SCALE.tight : MAX_FONT_SCALE.roomy;
  const scale = Math.min(useTextScale(), cap, maxFontSizeMultiplier);
  const look = [
    presets[preset],
    scaled(textPresets[preset], useContext(ZoomContext)),
    tones[tone],
    style,
  ];
  const isScaled = allowFontScaling && scale !== 1;
  return (
    <Text
      allowFontScaling={false}
      style={isScaled ? [look, scaled(StyleSheet.flatten(look), scale)] : look}
      {...textProps}
    />
  );
}

AppText.propTypes = {
  preset: PropTypes.oneOf(Object.keys(textPresets)),
  tone: toneShape,
  allowFontScaling: PropTypes.bool,
  maxFontSizeMultiplier: PropTypes.number,
  style: styleShape,
};
