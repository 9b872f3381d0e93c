// Each weight is a family of its own, the one form that both platforms resolve alike.
export const FONTS = { regular: 'Inter-Regular', bold: 'Inter-Bold' };

const font = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });
const figures = (...args) => ({ ...font(FONTS.bold, ...args), fontVariant: ['tabular-nums'] });

export const textPresets = {
  headline: font(FONTS.bold, 26, 32),
  title: font(FONTS.bold, 19, 24),
  rowName: font(FONTS.bold, 17, 20),
  strong: font(FONTS.bold, 16, 22),
  body: font(FONTS.regular, 16, 22),
  label: font(FONTS.bold, 14, 18),
  detail: font(FONTS.regular, 14, 18),
  smallLabel: font(FONTS.bold, 13, 16),
  caption: font(FONTS.regular, 13, 16),
  dense: font(FONTS.regular, 13, 15),
  bigFigure: figures(28, 34),
  figure: figures(21, 26),
  smallFigure: figures(16, 20),
  tinyFigure: figures(14, 18),
};

// `slot` is for a number in a slot that it nearly fills, since a number must never wrap.
export const MAX_FONT_SCALE = { roomy: 2, tight: 1.4, slot: 1.2 };

// As in both platforms' own type scales, text that is large already grows less.
export const isLarge = (preset) => textPresets[preset].fontSize > textPresets.title.fontSize;
