import PropTypes from 'prop-types';
import { emsOf } from '../../components/scoreboard/textFit';
import { themedStyles } from '../../design-system/appearance';
import { inRow, RADIUS, space, TOUCH_SIZE } from '../../design-system/tokens';
import { textPresets } from '../../design-system/typography';
import { figureCells } from '../../game/text/figuresText';
import { sumOf } from '../../scoring';

export const CHEVRON_SIZE = 12;

export const HEADINGS = { rank: '', won: 'Won', rate: 'Rate', streak: 'Streak' };

// The page's margins, the frame, the gaps and the chevron.
const FRAME_WIDTH = 84;
const NAME_WIDTH = 110;
const MOST_PADDING = 12;

/** Each column is as wide as its longest cell, with padding if the names can spare it. */
export function columnWidthsOf(rows, pageWidth, textScale) {
  const lines = [HEADINGS, ...rows.map(figureCells)];
  const columns = Object.keys(HEADINGS);
  const widths = columns.map((column) => {
    const cells = new Set(lines.map((line) => line[column]));
    return Math.max(...[...cells].map(emsOf)) * textPresets.detail.fontSize * textScale;
  });
  const spare = pageWidth - FRAME_WIDTH - NAME_WIDTH * textScale - sumOf(widths);
  const padding = Math.max(0, Math.min(MOST_PADDING, spare / columns.length));
  return Object.fromEntries(
    columns.map((column, at) => [column, { width: widths[at] && Math.ceil(widths[at] + padding) }]),
  );
}

export const widthsShape = PropTypes.objectOf(PropTypes.shape({ width: PropTypes.number }));

export const figuresShape = PropTypes.shape({
  names: PropTypes.arrayOf(PropTypes.string),
  games: PropTypes.number,
  wins: PropTypes.number,
});

export const tablesShape = PropTypes.arrayOf(
  PropTypes.shape({ title: PropTypes.string, rows: PropTypes.arrayOf(figuresShape) }),
);

/** A table is drawn a row at a time, so that a list can leave out those that are off the screen. */
export const useFiguresTableStyles = themedStyles((palette) => ({
  frame: {
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: {
    marginBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
  row: { ...inRow, gap: space.xs + 2, paddingVertical: space.sm },
  body: { minHeight: TOUCH_SIZE + 1, borderTopWidth: 1, borderColor: palette.line },
  name: { flex: 1 },
  figure: { textAlign: 'right' },
  chevron: { width: CHEVRON_SIZE, marginLeft: -space.xs + 1 },
}));
