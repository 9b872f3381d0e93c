/**
 * The lines above the pad: whose number is next, and what stands in the way. Both are spoken.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import PushButton from '../../design-system/components/PushButton';
import { toneShape } from '../../design-system/propShapes';
import { inRow } from '../../design-system/tokens';
import useAnnouncement from '../../design-system/useAnnouncement';
import { joinParts } from '../../game/text/words';

const styles = StyleSheet.create({
  line: inRow,
  words: { flex: 1 },
});

export default function EntryPrompt({
  lead, rest, hint, hintTone, onClear,
}) {
  useAnnouncement(joinParts([lead, rest], ' '));
  useAnnouncement(hint);
  return (
    <View style={styles.line}>
      <View role="status" style={styles.words}>
        <AppText testID="entry-prompt" preset="detail" tone="muted">
          {lead !== '' && <AppText preset="label">{`${lead} `}</AppText>}
          {rest}
        </AppText>
        {hint !== '' && <AppText testID="entry-hint" preset="label" tone={hintTone}>{hint}</AppText>}
      </View>
      <PushButton label="Clear" kind="link" onPress={onClear} />
    </View>
  );
}

EntryPrompt.propTypes = {
  lead: PropTypes.string.isRequired,
  rest: PropTypes.string.isRequired,
  hint: PropTypes.string.isRequired,
  hintTone: toneShape.isRequired,
  onClear: PropTypes.func.isRequired,
};
