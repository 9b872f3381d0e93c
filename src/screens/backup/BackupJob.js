/**
 * Backs up as soon as it is mounted: the progress, then the report.
 */

import { useState } from 'react';
import PropTypes from 'prop-types';
import ProgressDialog from '../../components/dialogs/ProgressDialog';
import backUp from '../../store/backup/backUp';
import { useStoreApi } from '../../store/StoreContext';
import BackupDialog from './BackupDialog';

export default function BackupJob({ onClosed }) {
  const store = useStoreApi();
  const [backup, setBackup] = useState(null);
  if (backup) return <BackupDialog backup={backup} onClosed={onClosed} />;
  return (
    <ProgressDialog
      title="Backing up"
      run={(work) => backUp(store, work)}
      onResult={(result) => (result.outcome === 'cancelled' ? onClosed() : setBackup(result))}
    />
  );
}

BackupJob.propTypes = { onClosed: PropTypes.func.isRequired };
