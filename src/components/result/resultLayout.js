/**
 * The sizes at which a result, with the last round's toast beneath it, fits one screenshot.
 */

import { FULL_PAGE_MARGIN } from '../../design-system/room';
import { space } from '../../design-system/tokens';
import { zoomFor } from '../../design-system/zoom';
import { totalSizeFor, typeOf } from '../scoreboard/textFit';

export const CARD_PADDING = space.lg;

// The title bar, the dock, the page's margins and a toast.
const FRAME_HEIGHT = { upright: 204, sideways: 168 };
// The winner's card without its total.
const HEADLINE_HEIGHT = 96;
const HIGHLIGHT_HEIGHT = 36;
const TOTAL_SIZES = { least: 58, most: 124 };
const ROW_HEIGHTS = { least: 40, most: 64 };

const within = ({ least, most }, zoom, size) => Math.max(least, Math.min(most * zoom, size));

/** `rowCount` sides stand under the headline, or sideways beside it. */
export default function resultLayout(room, { total, rowCount, highlightCount }) {
  const { isSideways } = room;
  const zoom = zoomFor(room);
  const height = room.height - FRAME_HEIGHT[isSideways ? 'sideways' : 'upright'];
  const highlightsHeight = highlightCount * HIGHLIGHT_HEIGHT * zoom;
  const headlineHeight = HEADLINE_HEIGHT * zoom;
  const highlightsStandApart =
    isSideways &&
    highlightCount > 0 &&
    rowCount * (ROW_HEIGHTS.least + space.sm) + highlightsHeight > height;
  const columns = 1 + Number(isSideways) + Number(highlightsStandApart);

  const forRows =
    height -
    (highlightsStandApart ? 0 : highlightsHeight) -
    (isSideways ? 0 : headlineHeight + (total ? TOTAL_SIZES.most * 0.8 : 0));
  const rowHeight = Math.floor(within(ROW_HEIGHTS, zoom, forRows / rowCount - space.sm));
  const beneath = isSideways ? 0 : rowCount * (rowHeight + space.sm) + highlightsHeight;
  const columnWidth = (room.width - 2 * FULL_PAGE_MARGIN + space.sm) / columns - space.sm;
  return {
    isSideways,
    columnWidth,
    highlightsStandApart,
    rowHeight,
    rowTotal: typeOf(rowHeight * (highlightsStandApart ? 0.5 : 0.62), 1.1),
    total: typeOf(
      Math.min(
        totalSizeFor([total], columnWidth - 2 * (CARD_PADDING + 1)),
        within(TOTAL_SIZES, zoom * zoom, height - headlineHeight - beneath),
      ),
      1,
    ),
  };
}
