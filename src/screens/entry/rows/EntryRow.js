/**
 * One player's or team's bid or tricks: a name and a stepper, over the row's own keys.
 */

import { useState } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../../design-system/appearance';
import { panelLook } from '../../../design-system/components/Panel';
import { sideTone } from '../../../design-system/palettes';
import { inRow, space } from '../../../design-system/tokens';
import { bidOf, rowsOf } from '../../../game/round/roundShape';
import { rangeOfRow, togglesOf, tricksLeftFor } from '../../../game/round/rowKeys';
import { rowTagOf } from '../../../game/text/entryText';
import { BID_LABELS } from '../../../game/words';
import { isNil } from '../../../scoring';
import { KEY_GAP, KEYS_WIDTH } from '../entryMeasures';
import useEntry, { useEntryApi } from '../useEntry';
import { measuresShape } from './rowShapes';
import RowKeys from './RowKeys';
import RowName from './RowName';
import SpecialBid from './SpecialBid';
import Stepper from './Stepper';

const useStyles = themedStyles((palette) => ({
  row: { ...panelLook(palette), gap: 0, padding: KEY_GAP, paddingTop: 0 },
  flat: { flexDirection: 'row', gap: space.xs, paddingTop: KEY_GAP },
  head: inRow,
  headBeside: { flex: 1 },
  keys: { gap: KEY_GAP },
  keysBeside: { width: KEYS_WIDTH },
}));

function valueOf(round, step, rowId) {
  if (step === 'tricks') return { count: round.tricks[rowId] };
  const { kind, amount } = bidOf(round, rowId) ?? {};
  return isNil({ kind }) ? { kind, word: BID_LABELS[kind] } : { kind, count: amount };
}

/** What stays the same for as long as the row is there, so that no key ever moves. */
function describeRow({ getState, actions }, step, rowId) {
  const { game, round } = getState();
  const { name, seat, sideIndex, isTeam } = rowsOf(game, round).find(({ id }) => id === rowId);
  return {
    id: rowId,
    name,
    isTeam,
    slug: isTeam ? `team-${sideIndex}` : `${seat}`,
    tone: sideTone(sideIndex),
    ...togglesOf(game, round, rowId),
    actions: actions.forRow(step, rowId),
  };
}

export default function EntryRow({ step, rowId, lineCount, measures }) {
  const styles = useStyles();
  const entry = useEntryApi();
  const [row] = useState(() => describeRow(entry, step, rowId));
  const { isFlat, rowWidth, headHeight } = measures;
  const { count, kind, word, tag, least, most, ringed } = useEntry(({ game, round }) => ({
    ...valueOf(round, step, rowId),
    ...rangeOfRow(game, round, rowId),
    tag: rowTagOf(game, round, rowId),
    ringed: tricksLeftFor(game, round, rowId),
  }));

  return (
    <View
      testID={`entry-${row.slug}`}
      style={[styles.row, isFlat && styles.flat, { width: rowWidth }]}
    >
      <View style={[styles.head, isFlat ? styles.headBeside : { height: headHeight }]}>
        <RowName name={row.name} tone={row.tone} tag={tag} isTight={isFlat} />
        {row.besideName.map((special) => (
          <SpecialBid key={special} row={row} kind={special} isOn={kind === special} most={most} />
        ))}
        <Stepper
          slug={row.slug}
          label={`${step === 'bids' ? 'Bid' : 'Tricks'} of ${row.name}`}
          count={count}
          word={word}
          most={most}
          onStep={row.actions.stepNumber}
        />
      </View>
      <View style={[styles.keys, isFlat && styles.keysBeside]}>
        <RowKeys
          row={row}
          lineCount={lineCount}
          measures={measures}
          count={count}
          isNil={kind === 'nil'}
          least={least}
          most={most}
          ringed={ringed}
        />
      </View>
    </View>
  );
}

EntryRow.propTypes = {
  step: PropTypes.oneOf(['bids', 'tricks']).isRequired,
  rowId: PropTypes.string.isRequired,
  lineCount: PropTypes.number.isRequired,
  measures: measuresShape.isRequired,
};
