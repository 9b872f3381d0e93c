/**
 * Restore's dialogs in turn: the work, any question of two copies, the rest of it, and the report.
 */

import { useEffect, useState } from 'react';
import PropTypes from 'prop-types';
import ProgressDialog from '../../components/dialogs/ProgressDialog';
import ReportDialog from '../../components/dialogs/ReportDialog';
import { restoreReport } from '../../game/text/backupText';
import { noteLongWork } from '../../services/longWork';
import restore from '../../store/backup/restore';
import { useStoreApi } from '../../store/StoreContext';
import CopyChoices from './CopyChoices';

export default function RestoreJob({ file, onClosed }) {
  const store = useStoreApi();
  const [{ step, conflicts, finish, ...report }, setStage] = useState({
    step: (work) => restore(store, file, work),
  });

  const run = async (work) => {
    const { pastGameTags, markBackedUp } = store.getState();
    const before = new Set(pastGameTags());
    const result = await step(work);
    const added = pastGameTags().filter((tag) => !before.has(tag));
    if (added.length > 0) await markBackedUp(added);
    return result;
  };

  useEffect(() => (conflicts ? noteLongWork('Restoring') : undefined), [conflicts]);

  if (step) return <ProgressDialog title="Restoring" run={run} onResult={setStage} />;
  if (conflicts) {
    const onChosen = (chosen) => setStage({ step: (work) => finish(chosen, work) });
    return <CopyChoices conflicts={conflicts} onChosen={onChosen} />;
  }
  return <ReportDialog {...restoreReport(report)} onClosed={onClosed} />;
}

RestoreJob.propTypes = {
  file: PropTypes.shape({ read: PropTypes.func }).isRequired,
  onClosed: PropTypes.func.isRequired,
};
