/**
 * One player's or team's bid or tricks: a name and a stepper, over the row's own keys.
 */

import { useState } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles, usePalette } from '../../../design-system/appearance';
import AppText from '../../../design-system/components/AppText';
import { panelLook } from '../../../design-system/components/Panel';
import { sideTone } from '../../../design-system/palettes';
import { inRow, space, wrapping } from '../../../design-system/tokens';
import useTextScale from '../../../design-system/useTextScale';
import { bidOf, rowsOf, tricksInRound } from '../../../game/round/roundShape';
import { rowTagOf } from '../../../game/text/entryText';
import { BID_LABELS } from '../../../game/words';
import { isNil } from '../../../scoring';
import RowKeys from './RowKeys';
import { COLUMN_SHARE, KEY_GAP, KEYS_WIDTH } from './rowLayout';
import Stepper from './Stepper';
import useEntry, { useEntryApi } from '../useEntry';

// Room for the tag to go under a long name, so that a warning never changes the row's height.
const NAME_AND_TAG_HEIGHT = 40;

const useStyles = themedStyles((palette) => ({
  row: { ...panelLook(palette), gap: KEY_GAP, padding: KEY_GAP, paddingTop: 1 },
  half: { width: `${100 * COLUMN_SHARE}%` },
  flat: { flexDirection: 'row', gap: space.sm, paddingTop: KEY_GAP },
  keysBeside: { width: KEYS_WIDTH },
  keys: { gap: KEY_GAP },
  tallHead: { paddingVertical: space.sm },
  headBeside: { flex: 1 },
  head: { ...inRow, gap: space.sm, paddingLeft: space.sm },
  about: { ...wrapping, flex: 1, alignContent: 'center', columnGap: space.sm },
  words: { maxWidth: '100%' },
  dot: { width: 10, height: 10, borderRadius: 5 },
}));

function valueOf(round, step, rowId) {
  if (step === 'tricks') return { count: round.tricks[rowId] };
  const { kind, amount } = bidOf(round, rowId) ?? {};
  return isNil({ kind }) ? { kind, word: BID_LABELS[kind] } : { kind, count: amount };
}

export default function EntryRow({ step, rowId, isTwoColumns, isFlat, isTall }) {
  const styles = useStyles();
  const minHeight = NAME_AND_TAG_HEIGHT * useTextScale();
  const entry = useEntryApi();
  const [{ name, seat, sideIndex, isTeam, actions }] = useState(() => {
    const { game, round } = entry.getState();
    return {
      ...rowsOf(game, round).find(({ id }) => id === rowId),
      actions: entry.actions.forRow(step, rowId),
    };
  });
  const slug = isTeam ? `team-${sideIndex}` : `${seat}`;
  const backgroundColor = usePalette()[sideTone(sideIndex)];
  const { count, kind, word, tag, isWarning, most } = useEntry(({ game, round }) => ({
    ...valueOf(round, step, rowId),
    ...rowTagOf(game, round, rowId),
    most: tricksInRound(game, round),
  }));
  return (
    <View
      testID={`entry-${slug}`}
      style={[styles.row, isTwoColumns && styles.half, isFlat && styles.flat]}
    >
      <View style={[styles.head, isTall && styles.tallHead, isFlat && styles.headBeside]}>
        <View style={[styles.dot, { backgroundColor }]} />
        <View style={[styles.about, { minHeight }]}>
          <AppText preset="strong" numberOfLines={1} style={styles.words}>
            {name}
          </AppText>
          {tag !== '' && (
            <AppText
              preset={isWarning ? 'label' : 'detail'}
              tone={isWarning ? 'warning' : 'muted'}
              numberOfLines={1}
              style={styles.words}
            >
              {tag}
            </AppText>
          )}
        </View>
        <Stepper
          slug={slug}
          label={`${step === 'bids' ? 'Bid' : 'Tricks'} of ${name}`}
          count={count}
          word={word}
          most={most}
          onStep={actions.stepNumber}
        />
      </View>
      <View style={[styles.keys, isFlat && styles.keysBeside]}>
        <RowKeys
          rowId={rowId}
          slug={slug}
          name={name}
          isTeam={isTeam}
          count={count}
          kind={kind}
          isTall={isTall}
          actions={actions}
        />
      </View>
    </View>
  );
}

EntryRow.propTypes = {
  step: PropTypes.string.isRequired,
  rowId: PropTypes.string.isRequired,
  isTwoColumns: PropTypes.bool.isRequired,
  isFlat: PropTypes.bool.isRequired,
  isTall: PropTypes.bool.isRequired,
};
