export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = 12;
export const TOUCH_SIZE = 44;
const PAGE_WIDTH = 640;

/** A centred column, so that a tablet does not stretch rows across its whole width. */
export const pageColumn = {
  width: '100%',
  maxWidth: PAGE_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
};

export const centred = { alignItems: 'center', justifyContent: 'center' };
export const inRow = { flexDirection: 'row', alignItems: 'center' };
export const wrapping = { ...inRow, flexWrap: 'wrap' };
