import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import { inRow, RADIUS, space, TOUCH_SIZE, wrapping } from '../../design-system/tokens';

export const CHEVRON_SIZE = 14;

const FIGURES = { ...inRow, gap: space.xs, marginLeft: 'auto' };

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
  row: {
    ...wrapping,
    alignContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  head: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  body: { minHeight: TOUCH_SIZE },
  last: { marginBottom: space.sm, borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  // A name too long for its column takes the line, and the figures go below it.
  name: { flexGrow: 1, maxWidth: '100%', textAlign: 'left' },
  playerFigures: { ...FIGURES, width: '76%' },
  partnerFigures: { ...FIGURES, width: '48%' },
  count: { flex: 4, textAlign: 'right' },
  rate: { flex: 3, textAlign: 'right' },
  chevron: { width: CHEVRON_SIZE },
}));
