import { palettes } from '../../src/design-system/palettes';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [dark, light] = colours.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const INKS = [
  'text',
  'muted',
  'primary',
  'good',
  'bad',
  'warning',
  'side0',
  'side1',
  'side2',
  'side3',
];
const PAIRS = [
  ...INKS.flatMap((ink) => [
    [ink, 'ground'],
    [ink, 'card'],
  ]),
  ...['good', 'bad', 'side0', 'side1', 'side2', 'side3'].map((ink) => [ink, 'key']),
  ...['side0', 'side1', 'side2', 'side3'].map((paper) => ['onPrimary', paper]),
  ['text', 'key'],
  ['muted', 'key'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'bad'],
  ['onPrimary', 'text'],
];

test.each(Object.keys(palettes))(
  'all text in the %s palette has a contrast of 4.5 or more',
  (scheme) => {
    const palette = palettes[scheme];
    expect(PAIRS.filter(([ink, paper]) => contrast(palette[ink], palette[paper]) < 4.5)).toEqual(
      [],
    );
  },
);
