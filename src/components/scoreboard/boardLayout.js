/**
 * The scoreboard's shape and type sizes: the largest that the screen has room for. Every card gets
 * the same rows at the same heights, so a row that one card needs is kept in all of them.
 *
 * A card is a `stack` of rows; or `split`, with bags and hand beside the total; or `wide`, with
 * two things to a line.
 */

import { dockHeightFor } from '../../design-system/components/ActionDock';
import { TITLE_BAR_HEIGHT } from '../../design-system/components/TitleBar';
import { FULL_PAGE_MARGIN } from '../../design-system/room';
import { space, TOUCH_SIZE } from '../../design-system/tokens';
import { zoomFor } from '../../design-system/zoom';
import { emsOf, LEAST_SIZE, totalSizeFor, typeOf } from './textFit';

export const CARD_GAP = space.sm;
export const CARD_PADDING_DOWN = 6;
export const HAND_PADDING_DOWN = space.xs;
export const BAR_HEIGHT = 10;
// Of a wide card's first line.
export const BAGS_SHARE = 0.42;

// Across: inside the card, from the card's edge to the hand's well, and inside that well.
const MARGINS = { usual: { card: 11, well: 6, hand: 7 }, narrow: { card: 7, well: 4, hand: 6 } };
const ROW_GAPS = { tight: 2, roomy: 5 };
const NARROW_CARD = 160;
// Where there is height to spare, the round table begins in view.
const MOST_OF_HEIGHT = 0.64;
const LEAST_HEIGHT_FOR_TABLE = 700;
const LEAST_TOTAL_SIZE = 36;
const WORD_SIZES = { least: 15, most: 32 };
const WORDS_ACROSS = { stack: 9.4, split: 9.4, wide: 17 };

const mostOf = (cards, countOf) => Math.max(...cards.map(countOf));

function gridOf({ isSideways }, sideCount) {
  if (isSideways) return { shape: sideCount === 2 ? 'wide' : 'stack', across: sideCount };
  return sideCount === 3 ? { shape: 'split', across: 1 } : { shape: 'stack', across: 2 };
}

/** The height that one card may take, inside its border and padding. */
function heightFor(room, down) {
  const zoom = zoomFor(room);
  const dock = dockHeightFor(TOUCH_SIZE * zoom, { ...room, zoom });
  const page = room.height - TITLE_BAR_HEIGHT - dock - space.sm;
  const share = room.height >= LEAST_HEIGHT_FOR_TABLE && down === 1 ? MOST_OF_HEIGHT : 1;
  return (page * share) / down - CARD_GAP - 2 * (CARD_PADDING_DOWN + 1);
}

/** `cards` are from `sideCardsOf`. The system's `textScale` raises the least size of words. */
export default function boardLayout(room, cards, textScale = 1) {
  const { shape, across } = gridOf(room, cards.length);
  const isWide = shape === 'wide';
  const cardWidth = Math.floor((room.width - 2 * FULL_PAGE_MARGIN + CARD_GAP) / across - CARD_GAP);
  const margins = MARGINS[cardWidth < NARROW_CARD ? 'narrow' : 'usual'];
  const inner = cardWidth - 2 * (margins.card + 1);
  const width = shape === 'split' ? (inner - space.lg) / 2 : inner;
  const height = heightFor(room, cards.length / across);

  const size = Math.min(width / WORDS_ACROSS[shape], height / (shape === 'split' ? 7 : 11.2));
  const plain = Math.min(WORD_SIZES.most, Math.max(WORD_SIZES.least, size));
  const words = typeOf(Math.max(plain, WORD_SIZES.least * textScale));
  const detail = typeOf(Math.max(plain * (isWide ? 0.68 : 0.8), LEAST_SIZE * textScale));
  const figure = typeOf(plain * 1.56, 1.15);

  const handWidth = width + 2 * (margins.card - margins.well - margins.hand);
  const figureWidth = isWide ? handWidth / 2 : handWidth;
  const noteWidthOf = ({ hand }) =>
    isWide
      ? handWidth - space.sm - Math.min(figureWidth, emsOf(hand.figure) * figure.fontSize)
      : handWidth;
  const splitsNotes = cards.some(
    (card) => emsOf(card.hand.note) * detail.fontSize > noteWidthOf(card),
  );
  const noteLines = mostOf(
    cards,
    ({ hand }) => Math.min(hand.noteLines.length, splitsNotes ? 2 : 1) + (hand.stake ? 1 : 0),
  );
  const notesHeight = Math.max(1, noteLines) * detail.lineHeight;
  const handHeight =
    2 * HAND_PADDING_DOWN +
    (isWide
      ? Math.max(figure.lineHeight, 2 * detail.lineHeight, notesHeight)
      : figure.lineHeight + notesHeight);

  // In a short card, only a warning is worth a line.
  const isShort = !isWide && height < handHeight + (shape === 'split' ? 2.6 : 11) * plain;
  const fitsBesideBags = ({ names, players }) =>
    emsOf(names.join(' & ')) * words.fontSize + emsOf(players.join(' & ')) * detail.fontSize <
    width * (1 - BAGS_SHARE) - space.lg;
  const hasPlayers =
    cards.some(({ players }) => players.length > 0) &&
    (isWide ? cards.every(fitsBesideBags) : !isShort);
  const rowGap = ROW_GAPS[isShort || shape !== 'stack' ? 'tight' : 'roomy'];
  const hasBagCost = cards.some(({ bags }) => bags.cost && (bags.isNearLimit || !isShort));
  const dangerLines = mostOf(cards, ({ dangers }) => dangers.length);
  const barHeight = cards[0].percent === undefined ? 0 : BAR_HEIGHT;

  const detailLines = 1 + dangerLines + (isWide ? 0 : Number(hasPlayers));
  const bagsHeight = words.lineHeight + Number(hasBagCost) * detail.lineHeight;
  const besideTotal =
    words.lineHeight +
    barHeight +
    detailLines * detail.lineHeight +
    { stack: bagsHeight + handHeight, split: 0, wide: handHeight }[shape] +
    { stack: 3, split: 1, wide: 3 }[shape] * rowGap;
  const totals = cards.map(({ total }) => total);
  const total = Math.min(
    totalSizeFor(totals, width),
    Math.max(LEAST_TOTAL_SIZE, height - besideTotal),
  );

  return {
    shape,
    cardWidth,
    margins,
    rowGap,
    width,
    words,
    detail,
    total: typeOf(total, 1),
    hasPlayers,
    hasBagCost,
    dangerLines,
    hand: {
      figure,
      figureWidth,
      noteWidths: cards.map(noteWidthOf),
      height: handHeight,
      splitsNotes,
      isBare: noteLines === 0,
    },
  };
}
