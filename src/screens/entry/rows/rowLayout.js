import { FULL_PAGE_MARGIN } from '../../../design-system/room';
import { space, TOUCH_SIZE } from '../../../design-system/tokens';
import { KEYS_A_LINE } from '../../../game/round/rowKeys';

// Seven keys of 44 points fit a 360-point screen only with this gap.
export const KEY_GAP = 3;
export const KEY_RING = 2;
export const KEYS_WIDTH = KEYS_A_LINE * (TOUCH_SIZE + KEY_GAP) - KEY_GAP;
export const ROW_GAP = space.xs;
export const COLUMN_SHARE = 0.497;

const ROW_WIDTH = KEYS_WIDTH + 2 * (KEY_GAP + 1);
const LEAST_TABLET_HEIGHT = 600;

/** Rows stand in two columns where both fit. A phone too narrow for that has keys beside names. */
export default function rowLayout({ width, height, isSideways }) {
  const isTwoColumns = (width - 2 * FULL_PAGE_MARGIN) * COLUMN_SHARE >= ROW_WIDTH;
  return {
    isTwoColumns,
    isFlat: isSideways && !isTwoColumns,
    isTall: isTwoColumns && height >= LEAST_TABLET_HEIGHT,
  };
}
