/**
 * One player's or team's bid or tricks. `children` stand beneath the name.
 */

import { useRef } from 'react';
import { Pressable, View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles, usePalette } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import { panelLook } from '../../design-system/components/Panel';
import { sideTone } from '../../design-system/palettes';
import { useReveal } from '../../design-system/reveal';
import { inRow, space, wrapping } from '../../design-system/tokens';
import { tricksInRound } from '../../game/round/roundShape';
import Stepper from './Stepper';
import useEntry, { useEntryActions } from './useEntry';

const useStyles = themedStyles((palette) => ({
  row: { ...panelLook(palette), ...inRow, paddingVertical: space.xs + 2 },
  // The thicker border takes its room from the padding, so that nothing shifts.
  highlighted: {
    borderWidth: 3,
    borderColor: palette.primary,
    paddingVertical: space.xs,
    paddingHorizontal: space.md - 2,
  },
  about: { flex: 1, minWidth: 0, gap: 2 },
  nameLine: { ...wrapping, columnGap: space.sm },
  words: { flexShrink: 1 },
  named: { ...inRow, gap: space.sm, maxWidth: '100%' },
  dot: { width: 10, height: 10, borderRadius: 5 },
}));

export default function EntryRow({
  rowId,
  slug,
  name,
  sideIndex,
  noun,
  count = undefined,
  word = undefined,
  tag = '',
  warning = '',
  children = null,
}) {
  const styles = useStyles();
  const palette = usePalette();
  const actions = useEntryActions();
  const isHighlighted = useEntry(({ highlightedId }) => highlightedId === rowId);
  const most = useEntry(({ game, round }) => tricksInRound(game, round));
  const row = useRef(null);
  useReveal(row, isHighlighted, { contentKey: warning });
  const select = () => actions.highlight(rowId);
  return (
    <Pressable
      ref={row}
      testID={`entry-${slug}`}
      accessible={false}
      tabIndex={-1}
      onPress={select}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <View style={styles.about}>
        <View style={styles.nameLine}>
          <View style={styles.named}>
            <View style={[styles.dot, { backgroundColor: palette[sideTone(sideIndex)] }]} />
            <AppText preset="strong" numberOfLines={1} style={styles.words}>
              {name}
            </AppText>
          </View>
          {tag !== '' && (
            <AppText preset="caption" tone="muted" style={styles.words}>
              {tag}
            </AppText>
          )}
          {warning !== '' && (
            <AppText preset="smallLabel" tone="warning" style={styles.words}>
              {warning}
            </AppText>
          )}
        </View>
        {children}
      </View>
      <Stepper
        slug={slug}
        label={`${noun} of ${name}`}
        count={count}
        word={word}
        most={most}
        onStep={(by) => actions.step(rowId, by)}
        onSelect={select}
      />
    </Pressable>
  );
}

EntryRow.propTypes = {
  rowId: PropTypes.string.isRequired,
  slug: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  sideIndex: PropTypes.number.isRequired,
  noun: PropTypes.string.isRequired,
  count: PropTypes.number,
  word: PropTypes.string,
  tag: PropTypes.string,
  warning: PropTypes.string,
  children: PropTypes.node,
};
