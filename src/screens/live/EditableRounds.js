/**
 * The round table of any game. A line opens to be corrected, edited or deleted.
 */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { gameShape } from '../../components/recordShapes';
import RoundBreakdown from '../../components/roundTable/RoundBreakdown';
import RoundTable from '../../components/roundTable/RoundTable';
import AppText from '../../design-system/components/AppText';
import PushButton from '../../design-system/components/PushButton';
import { space, wrapping } from '../../design-system/tokens';
import { deleteAdjustment, unscoredWithoutAdjustment } from '../../game/moves/adjustments';
import { deleteRound, deletionProblem, unscoredWithoutRound } from '../../game/moves/correction';
import { roundDeletionText } from '../../game/text/consequenceText';
import { useStoreApi } from '../../store/StoreContext';
import { followStatus } from '../gameRoutes';
import DeletionDialog from './DeletionDialog';

const styles = StyleSheet.create({
  actions: { ...wrapping, gap: space.sm },
  grow: { flexGrow: 1 },
});

/** What can be done with a line of the table. */
function editsOf(game, { round, adjustment }) {
  if (adjustment) {
    return {
      editLabel: 'Edit',
      route: ['AdjustScore', { gameId: game.id, adjustmentId: adjustment.id }],
      deleteLabel: 'Delete',
      question: { title: 'Delete this adjustment?', message: 'Later rounds are rescored' },
      preview: () => unscoredWithoutAdjustment(game, adjustment.id),
      move: [deleteAdjustment, adjustment.id],
    };
  }
  return {
    editLabel: 'Correct round',
    route: ['CorrectRound', { gameId: game.id, roundId: round.id }],
    deleteLabel: 'Delete round',
    problem: deletionProblem(game, round),
    question: { title: `Delete round ${round.index}?`, message: roundDeletionText(game, round) },
    preview: () => unscoredWithoutRound(game, round.id),
    move: [deleteRound, round.id],
  };
}

export default function EditableRounds({ game }) {
  const navigation = useNavigation();
  const { correct, previewCorrection } = useStoreApi().getState();
  const [opened, setOpened] = useState(null);
  const [deletion, setDeletion] = useState(null);
  const edits = opened && editsOf(game, opened);

  const askToDelete = () =>
    setDeletion({
      ...edits.question,
      game,
      after: previewCorrection(edits.preview()),
      onConfirm() {
        const after = correct(game.id, ...edits.move);
        if (after) followStatus(navigation, game, after);
      },
    });

  return (
    <>
      <RoundTable game={game} onOpen={setOpened} />
      {opened && (
        <RoundBreakdown game={game} entry={opened} onClosed={() => setOpened(null)}>
          {(close) => (
            <View style={styles.actions}>
              {edits.problem ? (
                <AppText preset="caption" tone="muted">
                  {edits.problem}
                </AppText>
              ) : (
                <PushButton
                  label={edits.deleteLabel}
                  kind="dangerLink"
                  onPress={() => close(askToDelete)}
                />
              )}
              <PushButton
                label={edits.editLabel}
                kind="outline"
                onPress={() => close(() => navigation.navigate(...edits.route))}
                style={styles.grow}
              />
            </View>
          )}
        </RoundBreakdown>
      )}
      {deletion && <DeletionDialog {...deletion} onClosed={() => setDeletion(null)} />}
    </>
  );
}

EditableRounds.propTypes = { game: gameShape.isRequired };
