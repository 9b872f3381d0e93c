/**
 * The scoreboard's shape and type sizes: the largest that the screen has room for.
 */

import { FULL_PAGE_MARGIN } from '../../design-system/room';
import { space } from '../../design-system/tokens';

export const CARD_GAP = space.sm;
export const CARD_PADDING = space.sm + 2;

// In ems: one of Inter Bold's tabular figures, and a generous average for a letter.
const FIGURE_WIDTH = 0.66;
const LETTER_WIDTH = 0.6;
// So that the totals keep their size as a game goes into the hundreds.
const LEAST_FIGURES = 3;
// The title bar, the dock, and a card's margins and bar.
const FRAME_HEIGHT = 140;
const MOST_LETTERS_BESIDE_PARTNERS = 12;
const WORD_SIZES = { least: 16, most: 36 };

// For each shape: how many words' sizes fill a card's width, and the total's share of that width.
const SHAPES = {
  wide: { wordsAcross: 15, totalShare: 1 },
  narrow: { wordsAcross: 10, totalShare: 1 },
  row: { wordsAcross: 24, totalShare: 0.42 },
};

const type = (size, leading = 1.25) => ({
  fontSize: Math.floor(size),
  lineHeight: Math.round(size * leading),
});

function shapeOf({ isSideways }, sideCount) {
  if (isSideways) return sideCount === 2 ? 'wide' : 'narrow';
  return sideCount === 2 ? 'narrow' : 'row';
}

/** `cards` has each side's `name`, `partners` and `total`, as text. */
export default function boardLayout(room, cards) {
  const shape = shapeOf(room, cards.length);
  const { wordsAcross, totalShare } = SHAPES[shape];
  const across = shape === 'row' ? 1 : cards.length;
  const width =
    (room.width - 2 * FULL_PAGE_MARGIN + CARD_GAP) / across - CARD_GAP - 2 * (CARD_PADDING + 1);
  const words = Math.max(
    WORD_SIZES.least,
    Math.min(width / wordsAcross, room.height / 17.5, WORD_SIZES.most),
  );
  // Besides its total, a card holds about four words' heights.
  const height =
    shape === 'row' ? room.height / (2.6 * cards.length) : room.height - FRAME_HEIGHT - 4 * words;
  const figures = Math.max(LEAST_FIGURES, ...cards.map(({ total }) => total.length));
  const needsTwoLines = ({ name, partners }) =>
    partners || name.length * words * LETTER_WIDTH > width;
  return {
    shape,
    // Every card's head is as high as the highest, so that the totals share a baseline.
    headLines: shape === 'narrow' && cards.some(needsTwoLines) ? 2 : 1,
    // On a wide card they share a line with the name and the bags.
    hasPartners:
      shape !== 'wide' || cards.every(({ name }) => name.length <= MOST_LETTERS_BESIDE_PARTNERS),
    total: type(
      Math.min((width * totalShare) / (figures * FIGURE_WIDTH), Math.max(2 * words, height)),
      1,
    ),
    words: type(words),
    contract: type(words * (shape === 'wide' ? 1.45 : 1.32), 1.15),
    detail: type(Math.max(13, words * 0.62)),
  };
}
