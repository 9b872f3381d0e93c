/**
 * Rename, and its dialogs in turn: the new name, the search, any question, and the work.
 */

import { useState } from 'react';
import PropTypes from 'prop-types';
import ProgressDialog from '../../components/dialogs/ProgressDialog';
import ReportDialog from '../../components/dialogs/ReportDialog';
import FieldDialog from '../../components/forms/FieldDialog';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import PushButton from '../../design-system/components/PushButton';
import { playerNameSchema } from '../../game/moves/renamePlayer';
import {
  combineQuestion,
  renamedText,
  sharedGameReport,
  unfinishedReport,
} from '../../game/text/renameText';
import useQuestion from '../../hooks/useQuestion';
import { carryOutRename, planRename } from '../../store/players/renaming';
import { useStoreApi } from '../../store/StoreContext';

export default function RenameButton({ name, onRenamed }) {
  const store = useStoreApi();
  const { ask, question } = useQuestion();
  const [isTyping, setIsTyping] = useState(false);
  const [job, setJob] = useState(null);
  const [report, setReport] = useState(null);

  const start = (title, run, then) =>
    setJob({
      title,
      run,
      onResult(result) {
        setJob(null);
        then(result);
      },
    });

  function rename(from, to, { isAgreed = false } = {}) {
    const carryOut = (plan) =>
      start(
        'Renaming',
        (work) => carryOutRename(store, plan, work),
        (result) => {
          const isDone = result.outcome === 'done';
          const unfinished = unfinishedReport(result, plan);
          const again = () => rename(from, to, { isAgreed: true });
          if (isDone) onRenamed(to);
          if (unfinished) setReport({ ...unfinished, onTryAgain: isDone ? again : undefined });
          else store.getState().showNews(renamedText(result.renamed));
        },
      );

    start(
      'Checking the games',
      (work) => planRename(store, from, to, work),
      (plan) => {
        if (plan?.sharedGame) setReport(sharedGameReport(plan));
        else if (plan)
          ask(plan.isTaken && !isAgreed && combineQuestion(plan), () => carryOut(plan));
      },
    );
  }

  return (
    <>
      <PushButton label="Rename" kind="link" onPress={() => setIsTyping(true)} />
      {isTyping && (
        <FieldDialog
          title="Rename this player"
          label="Name in every game and template"
          testID="player-name"
          initial={name}
          schema={playerNameSchema}
          onSave={(to) => rename(name, to)}
          onClosed={() => setIsTyping(false)}
        />
      )}
      {job && <ProgressDialog key={job.title} {...job} />}
      {question && <ConfirmDialog {...question} />}
      {report && <ReportDialog {...report} onClosed={() => setReport(null)} />}
    </>
  );
}

RenameButton.propTypes = {
  name: PropTypes.string.isRequired,
  onRenamed: PropTypes.func.isRequired,
};
