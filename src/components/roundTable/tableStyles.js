import { useContext } from 'react';
import { themedStyles } from '../../design-system/appearance';
import { panelLook } from '../../design-system/components/Panel';
import { inRow, space } from '../../design-system/tokens';
import { ZoomContext } from '../../design-system/zoom';

// Enough for round 488.
const INDEX_WIDTH = 29;
const CHEVRON_SIZE = 14;

const useStyles = themedStyles((palette) => ({
  frame: { ...panelLook(palette), gap: 0, paddingVertical: 0, paddingHorizontal: space.sm + 2 },
  row: { justifyContent: 'center', borderTopWidth: 1, borderColor: palette.line },
  columns: inRow,
  cell: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: space.xs + 2,
    paddingRight: space.xs + 2,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs + 1,
  },
  note: { paddingTop: space.xs + 2 },
  empty: { paddingVertical: space.md },
}));

/** The round table's frame and columns. */
export default function useTableStyles() {
  const zoom = useContext(ZoomContext);
  return {
    ...useStyles(),
    index: { width: Math.round(INDEX_WIDTH * zoom) },
    chevron: { width: Math.round(CHEVRON_SIZE * zoom) },
  };
}
