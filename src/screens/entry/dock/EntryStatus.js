/**
 * The dock's words: how far the step has come, what is wrong, or what finishing it would do to the
 * game. They are spoken too.
 */

import { StyleSheet, View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import { space, wrapping } from '../../../design-system/tokens';
import useAnnouncement from '../../../design-system/useAnnouncement';
import { consequenceText, endingText } from '../../../game/text/consequenceText';
import { statusOf, tookNoneText } from '../../../game/text/entryText';
import withShortNames from '../../../game/text/shortNames';
import { joinParts } from '../../../game/words';
import useEntry, { useEntryApi } from '../useEntry';

const NAME_LETTERS = 12;
// More than this may need a third line.
const LETTERS_IN_TWO_LINES = 56;

const styles = StyleSheet.create({
  line: { ...wrapping, flex: 1, columnGap: space.sm },
  words: { maxWidth: '100%' },
});

const shorten = (game) => withShortNames(game, NAME_LETTERS);

function wordsOf({ game, round, after }, corrected) {
  const textOf = corrected ? consequenceText : endingText;
  const ending = after && textOf(shorten(corrected ?? game), shorten(after));
  return ending
    ? { text: joinParts([tookNoneText(game, round), ending], '. '), isEnding: true }
    : statusOf(shorten(game), round);
}

export default function EntryStatus() {
  const { text, tally, isWrong, isEnding } = wordsOf(useEntry(), useEntryApi().corrected);
  useAnnouncement(joinParts([tally, text], '. '));
  const isStrong = Boolean(isWrong || isEnding || tally);
  const preset = isStrong ? 'label' : 'detail';

  return (
    <View role="status" style={styles.line}>
      <AppText
        testID="entry-hint"
        preset={text.length > LETTERS_IN_TWO_LINES ? 'dense' : preset}
        tone={(isWrong && 'warning') || (isStrong ? 'text' : 'muted')}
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
