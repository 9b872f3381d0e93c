import PropTypes from 'prop-types';
import { emsOf } from '../../components/scoreboard/textFit';
import { themedStyles } from '../../design-system/appearance';
import { inRow, RADIUS, space, TOUCH_SIZE } from '../../design-system/tokens';
import { textPresets } from '../../design-system/typography';
import { figureCells } from '../../game/text/figuresText';

export const CHEVRON_SIZE = 12;

export const HEADINGS = { rank: '', won: 'Won', rate: 'Rate', streak: 'Streak' };

/** Each column is as wide as its longest cell, and the names take the rest. */
export function columnWidthsOf(rows, textScale) {
  const lines = [HEADINGS, ...rows.map(figureCells)];
  const widthOf = (column) =>
    Math.max(...[...new Set(lines.map((cells) => cells[column]))].map(emsOf)) *
    textPresets.detail.fontSize *
    textScale;
  return Object.fromEntries(
    Object.keys(HEADINGS).map((column) => [column, { width: Math.ceil(widthOf(column)) }]),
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
