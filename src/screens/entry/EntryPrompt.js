/**
 * The lines above the pad: whose number is next, and what stands in the way. Both are spoken.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import PushButton from '../../design-system/components/PushButton';
import { inRow } from '../../design-system/tokens';
import useAnnouncement from '../../design-system/useAnnouncement';
import { isReadyToScore } from '../../game/round/roundPreview';
import { hintOf, promptText } from '../../game/text/roundText';
import { joinParts } from '../../game/words';
import useEntry, { useEntryActions } from './useEntry';

const styles = StyleSheet.create({ line: inRow, words: { flex: 1 } });

/** `endingOf(game)` says what finishing the round as it stands would do to the game. */
export default function EntryPrompt({ endingOf }) {
  const { clear } = useEntryActions();
  const { lead, rest, hint, hintTone } = useEntry(({ game, round, highlightedId }) => {
    const { text, isWrong } = hintOf(game, round, highlightedId);
    return {
      ...promptText(game, round, highlightedId),
      hint: text || (isReadyToScore(game) ? endingOf(game) : ''),
      hintTone: (isWrong && 'warning') || (text ? 'muted' : 'text'),
    };
  });
  useAnnouncement(joinParts([lead, rest], ' '));
  useAnnouncement(hint);
  return (
    <View style={styles.line}>
      <View role="status" style={styles.words}>
        <AppText testID="entry-prompt" preset="detail" tone="muted">
          {lead !== '' && <AppText preset="label">{`${lead} `}</AppText>}
          {rest}
        </AppText>
        {hint !== '' && (
          <AppText testID="entry-hint" preset="label" tone={hintTone}>
            {hint}
          </AppText>
        )}
      </View>
      <PushButton label="Clear" kind="link" onPress={clear} />
    </View>
  );
}

EntryPrompt.propTypes = { endingOf: PropTypes.func.isRequired };
