import { themedStyles } from '../../design-system/appearance';
import { panelLook } from '../../design-system/components/Panel';
import { space } from '../../design-system/tokens';

/** The round table's frame and columns. A rule between the sides keeps their figures apart. */
export default themedStyles((palette) => ({
  frame: { ...panelLook(palette), gap: 0, padding: 0, overflow: 'hidden' },
  head: { flexDirection: 'row' },
  row: { borderTopWidth: 1, borderColor: palette.line },
  columns: { flexDirection: 'row', flexGrow: 1 },
  index: { width: 30, marginTop: space.sm, alignSelf: 'flex-start', textAlign: 'center' },
  cell: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.xs + 2,
    paddingLeft: space.sm,
    paddingRight: 2,
    borderLeftWidth: 1,
    borderColor: palette.line,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs + 2,
  },
  note: { paddingHorizontal: space.sm, paddingVertical: space.xs, backgroundColor: palette.key },
  empty: { padding: space.md },
}));
