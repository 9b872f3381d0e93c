/**
 * Type sizes that fit a width. They are worked out before drawing, so nothing jumps afterwards.
 */

// Inter Bold's widths in ems, rounded up. Regular is a little narrower.
const WIDTHS = [
  [/[\u200E\u2068\u2069]/, 0],
  [/[ ijlI]/, 0.28],
  [/[frt.,:'’]/, 0.39],
  [/[a-ln-vx-z]/, 0.61],
  [/[\d+−–&BEFLPRSTZ]/, 0.68],
  [/[A-LN-VX-Y]/, 0.76],
];
const WIDEST = 1;

export const LEAST_SIZE = 13;

export const emsOf = (text) =>
  [...text].reduce(
    (sum, letter) => sum + (WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? WIDEST),
    0,
  );

export const typeOf = (size, leading = 1.25) => ({
  fontSize: Math.floor(size),
  lineHeight: Math.round(size * leading),
});

/** The same line height, with letters small enough for `text` to fit. */
export const fitted = ({ fontSize, lineHeight }, text, width) => ({
  fontSize: Math.max(LEAST_SIZE, Math.min(fontSize, Math.floor(width / emsOf(text)))),
  lineHeight,
});

const FIGURE_WIDTH = 0.66;
// So that totals keep their size as a game goes into the hundreds.
const LEAST_FIGURES = 3;

/** The size at which the longest of these totals fills the width. */
export const totalSizeFor = (totals, width) =>
  width / (FIGURE_WIDTH * Math.max(LEAST_FIGURES, ...totals.map(({ length }) => length)));
