/**
 * Rename, and its dialogs in turn: the new name, the work, and any question or report.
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

  function rename(from, to, { isAgreed = false } = {}) {
    const asks = (plan) => plan.sharedGame || (plan.isTaken && !isAgreed);
    const again = () => rename(from, to, { isAgreed: true });

    async function run(work) {
      const plan = await planRename(store, from, to, work);
      return { plan, result: plan && !asks(plan) && (await carryOutRename(store, plan, work)) };
    }

    function onResult({ plan, result }) {
      setJob(null);
      if (result) {
        const isDone = result.outcome === 'done';
        const unfinished = unfinishedReport(result, plan);
        if (isDone) onRenamed(to);
        if (unfinished) setReport({ ...unfinished, onTryAgain: isDone ? again : undefined });
        else store.getState().showNews(renamedText(result.renamed));
      } else if (plan?.sharedGame) setReport(sharedGameReport(plan));
      else if (plan) ask(combineQuestion(plan), again);
    }

    setJob({ run, onResult });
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
      {job && <ProgressDialog title="Renaming" {...job} />}
      {question && <ConfirmDialog {...question} />}
      {report && <ReportDialog {...report} onClosed={() => setReport(null)} />}
    </>
  );
}

RenameButton.propTypes = {
  name: PropTypes.string.isRequired,
  onRenamed: PropTypes.func.isRequired,
};
