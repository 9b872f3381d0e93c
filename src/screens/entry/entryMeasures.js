/**
 * How an entry screen shares out its room. The rows come first: their keys grow as room allows, and
 * the cards above them shrink to three lines, then to nothing, before any row has to scroll.
 * It is worked out and not measured, so that the screen arrives whole and then stands still.
 */

import { dockHeightFor } from '../../design-system/components/ActionDock';
import { TITLE_BAR_HEIGHT } from '../../design-system/components/TitleBar';
import { FULL_PAGE_MARGIN } from '../../design-system/room';
import { space, TOUCH_SIZE } from '../../design-system/tokens';
import { zoomFor } from '../../design-system/zoom';
import { KEYS_A_LINE } from '../../game/round/rowKeys';
import { sumOf } from '../../scoring';

// Seven keys of 44 points fit a 360-point screen only with this gap.
export const KEY_GAP = 3;
export const KEYS_WIDTH = KEYS_A_LINE * (TOUCH_SIZE + KEY_GAP) - KEY_GAP;
export const WORDS_HEIGHT = 46;
export const NOTE_HEIGHT = 20;
export const BRIEF_CARD_HEIGHT = 48;

const KEY_HEIGHTS = { least: TOUCH_SIZE, comfortable: 52, most: 60 };
const ROW_INSET = KEY_GAP + 1;
const LEAST_TABLET_SIDE = 600;
const MOST_ROWS_IN_ONE_COLUMN = 4;

const clamp = (value, least, most) => Math.max(least, Math.min(most, value));

export const isTablet = ({ width, height }) => Math.min(width, height) >= LEAST_TABLET_SIDE;

export const dockZoomFor = (room) => (isTablet(room) ? zoomFor(room) : 1);

/** A turned phone too narrow for two columns has each row's keys beside its name. */
function arrangementOf(room, { keyLines, mostToggles }) {
  const wantsTwo = room.isSideways || (isTablet(room) && keyLines.length > MOST_ROWS_IN_ONE_COLUMN);
  const fitsTwo = room.width >= 2 * (KEYS_WIDTH + 2 * ROW_INSET) + 3 * FULL_PAGE_MARGIN;
  const columns = wantsTwo && fitsTwo ? 2 : 1;
  return { columns, isFlat: room.isSideways && columns === 1 && mostToggles < 2 };
}

/** `keyLines` has each row's lines of keys. `scale` is the system's text size. */
export default function entryMeasures(room, { keyLines, mostToggles, sideCount, hasNote, scale }) {
  const { columns, isFlat } = arrangementOf(room, { keyLines, mostToggles });
  const zoom = dockZoomFor(room);
  const rowZoom = Math.min(zoom, 1.25);
  const headHeight = TOUCH_SIZE * rowZoom;
  const height =
    room.height - TITLE_BAR_HEIGHT - dockHeightFor(WORDS_HEIGHT * scale * zoom, { ...room, zoom });

  // A band is the rows that stand side by side.
  const bands = keyLines
    .filter((_, at) => at % columns === 0)
    .map((_, band) => Math.max(...keyLines.slice(band * columns, (band + 1) * columns)));
  const bandHeight = (lines, keyHeight) =>
    2 + (isFlat ? KEY_GAP : headHeight) + lines * (keyHeight + KEY_GAP);
  const rowsHeight = (keyHeight, gap = space.xs) =>
    gap + sumOf(bands, (lines) => bandHeight(lines, keyHeight) + gap);
  const keysLeaving = (spared) => Math.floor((height - spared - rowsHeight(0)) / sumOf(bands));

  const full = (sideCount > 2 && !room.isSideways ? 220 : 150) * zoom;
  const withCards = Math.max(
    keysLeaving(full),
    Math.min(KEY_HEIGHTS.comfortable, keysLeaving(BRIEF_CARD_HEIGHT)),
  );
  const hasCards = withCards >= KEY_HEIGHTS.least;
  const keyHeight = clamp(
    hasCards ? withCards : keysLeaving(0),
    KEY_HEIGHTS.least,
    KEY_HEIGHTS.most,
  );
  const gap = height - rowsHeight(keyHeight, space.sm) >= full ? space.sm : space.xs;
  const topHeight = Math.max(0, height - rowsHeight(keyHeight, gap));
  const showsNote = hasNote && topHeight - (hasCards ? BRIEF_CARD_HEIGHT : 0) >= NOTE_HEIGHT;

  const margin = isFlat ? space.xs : FULL_PAGE_MARGIN;
  const rowWidth = Math.floor((room.width - 2 * margin - (columns - 1) * gap) / columns);
  const keyWidth = (isFlat ? KEYS_WIDTH : rowWidth - 2 * ROW_INSET) / KEYS_A_LINE - KEY_GAP;
  const digitSize = Math.round(
    Math.min(0.42 * keyHeight * Math.max(scale, rowZoom), 0.6 * keyWidth),
  );

  return {
    topHeight,
    showsNote,
    cardsHeight: hasCards ? topHeight - (showsNote ? NOTE_HEIGHT : 0) : 0,
    rows: {
      zoom: rowZoom,
      isFlat,
      margin,
      gap,
      rowWidth,
      headHeight,
      keyHeight,
      digitSize,
      viewHeight: height - topHeight,
      /** For each row, how far down it begins and ends. */
      spans: keyLines.map((lines, at) => {
        const above = bands.slice(0, Math.floor(at / columns));
        const top = gap + sumOf(above, (one) => bandHeight(one, keyHeight) + gap);
        return { top, bottom: top + bandHeight(lines, keyHeight) };
      }),
    },
  };
}
