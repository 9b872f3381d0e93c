/**
 * The words above the buttons: how far the step has come, what is wrong, or what finishing it
 * would do to the game. They keep one height, and are spoken.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../../design-system/components/AppText';
import { inRow, space } from '../../../design-system/tokens';
import { textPresets } from '../../../design-system/typography';
import useAnnouncement from '../../../design-system/useAnnouncement';
import useTextScale from '../../../design-system/useTextScale';
import { statusOf } from '../../../game/text/entryText';
import { joinParts } from '../../../game/words';
import useEntry from '../useEntry';

const styles = StyleSheet.create({ line: { ...inRow, gap: space.sm }, words: { flex: 1 } });

/** `endingOf(view)` is asked once the hand can be scored. */
export default function EntryStatus({ endingOf, lines = 1 }) {
  const endingPreset = lines > 1 ? 'smallLabel' : 'label';
  const minHeight = lines * textPresets[endingPreset].lineHeight * useTextScale();
  const { text, tally, isWrong, isEnding } = useEntry((view) => {
    const ending = view.results && endingOf(view);
    return ending ? { text: ending, isEnding: true } : statusOf(view.game, view.round);
  });
  useAnnouncement(joinParts([tally, text], '. '));
  return (
    <View role="status" style={[styles.line, { minHeight }]}>
      <AppText
        testID="entry-hint"
        preset={(isEnding && endingPreset) || (isWrong ? 'label' : 'detail')}
        tone={(isWrong && 'warning') || (isEnding ? 'text' : 'muted')}
        numberOfLines={lines}
        style={styles.words}
      >
        {text}
      </AppText>
      {tally && (
        <AppText testID="entry-tally" preset="detail" tone="muted">
          {tally}
        </AppText>
      )}
    </View>
  );
}

EntryStatus.propTypes = { endingOf: PropTypes.func.isRequired, lines: PropTypes.number };
