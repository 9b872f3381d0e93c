/**
 * How the sides' cards share the room above the rows, and the type that fills them.
 */

import { emsOf, LEAST_SIZE, totalSizeFor, typeOf } from '../../../components/scoreboard/textFit';
import { FULL_PAGE_MARGIN } from '../../../design-system/room';
import { space } from '../../../design-system/tokens';
import { deltaText } from '../../../game/words';
import { sumOf } from '../../../scoring';
import { BRIEF_CARD_HEIGHT } from '../entryMeasures';

export const CARD_GAP = space.sm;
export const CARD_PADDING = { x: space.sm + 2, y: space.xs + 2 };

const LEAST_WIDE_CARD = 150;
const LEAST_FULL_HEIGHT = { wide: 92, narrow: 128 };
const LEAST_HEIGHT_FOR_A_NAME_LINE = 100;
const LEAST_NAME_WIDTH = 50;
const SUM_RULE_HEIGHT = 3;
const BAGS_EMS = emsOf(' 10 bags');
// Kept for the score: three items and the new total, which take more lines where they wrap.
const LINES_BENEATH = { wide: 4.6, narrow: 6.4 };
// The widths that a brief card's longest lines take.
const BRIEF_WIDTH = { wide: 146, narrow: 86 };

/** A card that `isShort` has its name, total and bags on one line. Undefined if they do not fit. */
function fullType({ width, height }, shape, totals, scale) {
  const isShort = height < LEAST_HEIGHT_FOR_A_NAME_LINE;
  const canScale = shape === 'wide' && height >= LEAST_HEIGHT_FOR_A_NAME_LINE * scale;
  const least = LEAST_SIZE * (canScale ? scale : 1);
  const detail = typeOf(Math.max(least, Math.min(width / 11, height / 10, 26)));
  const name = typeOf(detail.fontSize * 1.12);
  const besideBags = width - BAGS_EMS * detail.fontSize;

  const spare = height - name.lineHeight - LINES_BENEATH[shape] * detail.lineHeight;
  const sizeIn = (across, down) =>
    Math.min(totalSizeFor(totals, across), Math.max(26, down / 1.1), 150);
  const beside = isShort ? 1.3 * detail.fontSize : sizeIn(besideBags, spare);
  const above = sizeIn(width, spare - detail.lineHeight);
  const hasBagsBeside = isShort || 1.3 * beside >= above;
  const total = typeOf(hasBagsBeside ? beside : above, 1.1);
  if (isShort && totalSizeFor(totals, besideBags - LEAST_NAME_WIDTH) < total.fontSize)
    return undefined;

  // A bid with a nil may take two lines.
  const left =
    height - name.lineHeight - total.lineHeight - (hasBagsBeside ? 1 : 2) * detail.lineHeight;
  const bid = typeOf(Math.max(1.25 * detail.fontSize, Math.min(left / 2.7, width / 5.2, 60)), 1.25);
  const itemsRoom = { width, height: left - SUM_RULE_HEIGHT };
  return { isShort, hasBagsBeside, detail, name, total, bid, itemsRoom };
}

/** Whether these items of a score need the room that the total and bags take. */
export function crowdsOutTotal(items, { isShort, detail, itemsRoom: { width, height } }) {
  const widthOf = (text) => emsOf(text) * detail.fontSize;
  const linesOf = ({ label, points }) =>
    Math.ceil(widthOf(label) / (width - space.xs - widthOf(deltaText(points))));
  return !isShort && sumOf(items, linesOf) * detail.lineHeight > height;
}

/** For the sides' `totals`, as text. A card has the `full` type, or three lines that grow by `briefZoom`. */
export default function cardMeasures({ width, height }, totals, scale) {
  const sideCount = totals.length;
  const widthIn = (columns) =>
    Math.floor((width - 2 * FULL_PAGE_MARGIN - (columns - 1) * CARD_GAP) / columns);
  const isSquare =
    sideCount === 4 && widthIn(4) < LEAST_WIDE_CARD && height >= 2 * BRIEF_CARD_HEIGHT;
  const lines = isSquare ? 2 : 1;
  const card = { width: widthIn(sideCount / lines), height: height / lines };
  const shape = card.width < LEAST_WIDE_CARD ? 'narrow' : 'wide';
  const inner = {
    width: card.width - 2 * (CARD_PADDING.x + 1),
    height: card.height - CARD_GAP - 2 * (CARD_PADDING.y + 1),
  };
  const hasRoom = card.height - CARD_GAP >= LEAST_FULL_HEIGHT[shape];
  const briefRoom = Math.min(
    card.height / (BRIEF_CARD_HEIGHT + 6),
    card.width / BRIEF_WIDTH[shape],
  );
  return {
    perLine: sideCount / lines,
    isNarrow: shape === 'narrow',
    full: hasRoom ? fullType(inner, shape, totals, scale) : undefined,
    briefZoom: Math.max(1, briefRoom),
  };
}
