/**
 * The line under the rows: Clear, Renege, and a word about the step.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import PushButton from '../../design-system/components/PushButton';
import { inRow, space } from '../../design-system/tokens';
import { clearStep } from '../../game/moves/entry';
import { allowsRenege, stepOf } from '../../game/round/roundShape';
import { blindNoteOf, clearQuestion, renegeNoteOf } from '../../game/text/entryText';
import useQuestion from '../../hooks/useQuestion';
import RenegeButton from './dock/RenegeButton';
import useEntry, { useEntryApi } from './useEntry';

const styles = StyleSheet.create({
  line: { ...inRow, gap: space.sm },
  note: { flex: 1, paddingRight: space.sm, textAlign: 'right' },
});

export default function EntryTools({ note = '' }) {
  const { getState, actions } = useEntryApi();
  const { ask, question } = useQuestion();
  const words = useEntry(
    ({ game, round }) => renegeNoteOf(game, round) || note || blindNoteOf(game, round),
  );
  const hasRenege = useEntry(
    ({ game, round }) => stepOf(round) === 'tricks' && allowsRenege(game, round),
  );
  const askToClear = () => ask(clearQuestion(getState().round), () => actions.apply(clearStep));
  return (
    <View style={styles.line}>
      <PushButton label="Clear" kind="link" onPress={askToClear} />
      {hasRenege && <RenegeButton />}
      {words !== '' && (
        <AppText preset="caption" tone="muted" style={styles.note}>
          {words}
        </AppText>
      )}
      {question && <ConfirmDialog {...question} />}
    </View>
  );
}

EntryTools.propTypes = { note: PropTypes.string };
