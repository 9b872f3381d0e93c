/**
 * One player's bid or tricks. Its props are plain values, so a tap renders only changed rows.
 */

import { memo, useCallback } from 'react';
import { Pressable, View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles, usePalette } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import { panelLook } from '../../design-system/components/Panel';
import { toneShape } from '../../design-system/propShapes';
import { useReveal } from '../../design-system/reveal';
import { inRow, space } from '../../design-system/tokens';
import { NIL_LABELS } from '../../game/text/words';
import NilToggle from './NilToggle';
import Stepper from './Stepper';

const useStyles = themedStyles((palette) => ({
  row: {
    ...panelLook(palette), ...inRow, paddingVertical: space.xs + 2,
  },
  // The thicker border takes its room from the padding, so that nothing shifts.
  highlighted: {
    borderWidth: 3,
    borderColor: palette.primary,
    paddingVertical: space.xs,
    paddingHorizontal: space.md - 2,
  },
  about: { flex: 1, minWidth: 0, gap: 2 },
  nameLine: { ...inRow, flexWrap: 'wrap', columnGap: space.sm },
  words: { flexShrink: 1 },
  named: { ...inRow, gap: space.sm, maxWidth: '100%' },
  dot: { width: 10, height: 10, borderRadius: 5 },
  toggles: { ...inRow, flexWrap: 'wrap', gap: space.xs },
}));

function EntryRow({
  playerId, seat, name, tone, noun, isHighlighted, onSelect, onStep,
  count = undefined, kind = undefined, tag = '', note = '', noteTone = 'muted',
  nilKinds = undefined, onToggle = undefined,
}) {
  const styles = useStyles();
  const palette = usePalette();
  const rowRef = useReveal(isHighlighted, tag);
  const select = useCallback(() => onSelect(playerId), [onSelect, playerId]);
  const step = useCallback((by) => onStep(playerId, by), [onStep, playerId]);
  const toggle = useCallback((nilKind) => onToggle(playerId, nilKind), [onToggle, playerId]);
  return (
    <Pressable
      ref={rowRef}
      testID={`entry-${seat}`}
      accessible={false}
      tabIndex={-1}
      onPress={select}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <View style={styles.about}>
        <View style={styles.nameLine}>
          <View style={styles.named}>
            <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
            <AppText preset="strong" style={styles.words}>{name}</AppText>
          </View>
          {tag !== '' && <AppText preset="caption" tone="muted" style={styles.words}>{tag}</AppText>}
        </View>
        {note !== '' && <AppText preset="detail" tone={noteTone}>{note}</AppText>}
        {nilKinds?.length > 0 && (
          <View style={styles.toggles}>
            {nilKinds.map((nilKind) => (
              <NilToggle
                key={nilKind}
                kind={nilKind}
                seat={seat}
                playerName={name}
                isOn={kind === nilKind}
                onToggle={toggle}
              />
            ))}
          </View>
        )}
      </View>
      <Stepper
        seat={seat}
        label={`${noun} of ${name}`}
        count={count}
        word={NIL_LABELS[kind]}
        onStep={step}
        onSelect={select}
      />
    </Pressable>
  );
}

EntryRow.propTypes = {
  playerId: PropTypes.string.isRequired,
  seat: PropTypes.number.isRequired,
  name: PropTypes.string.isRequired,
  tone: toneShape.isRequired,
  noun: PropTypes.string.isRequired,
  isHighlighted: PropTypes.bool.isRequired,
  onSelect: PropTypes.func.isRequired,
  onStep: PropTypes.func.isRequired,
  count: PropTypes.number,
  kind: PropTypes.string,
  tag: PropTypes.string,
  note: PropTypes.string,
  noteTone: toneShape,
  nilKinds: PropTypes.arrayOf(PropTypes.string),
  onToggle: PropTypes.func,
};

export default memo(EntryRow);
