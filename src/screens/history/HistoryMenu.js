/**
 * History's ⋯ button, with its sheet and the dialogs of Back up and Restore.
 */

import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import IconButton from '../../design-system/components/IconButton';
import MenuSheet from '../../design-system/components/MenuSheet';
import { restoreReport } from '../../game/text/backupText';
import { pickTextFile } from '../../services/files';
import backUp from '../../store/backup/backUp';
import restore, { refusedFor } from '../../store/backup/restore';
import { useStoreApi } from '../../store/StoreContext';
import BackupDialog from '../backup/BackupDialog';
import CopyChoices from '../backup/CopyChoices';
import ProgressDialog from '../../components/dialogs/ProgressDialog';
import ReportDialog from '../../components/dialogs/ReportDialog';

export default function HistoryMenu() {
  const store = useStoreApi();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [job, setJob] = useState(null);
  const [backup, setBackup] = useState(null);
  const [choices, setChoices] = useState(null);
  const [report, setReport] = useState(null);

  const finishJob = (result) => {
    setJob(null);
    job.show(result);
  };

  const startBackup = () =>
    setJob({
      title: 'Backing up',
      run: (work) => backUp(store, work),
      show: (result) => result.outcome !== 'cancelled' && setBackup(result),
    });

  const askWhichCopies = async (conflicts, clearScreen) => {
    await clearScreen();
    const chosen = await new Promise((onChosen) => {
      setChoices({ conflicts, onChosen });
    });
    setChoices(null);
    return chosen;
  };

  const startRestore = (file) =>
    setJob({
      title: 'Restoring',
      run: (work) =>
        restore(store, file, {
          ...work,
          choose: (conflicts) => askWhichCopies(conflicts, work.clearScreen),
        }),
      show: (result) => setReport(restoreReport(result)),
    });

  const chooseBackup = () =>
    pickTextFile().then(
      (file) => file && startRestore(file),
      (error) => store.getState().showError(refusedFor(error).reason),
    );

  const items = [
    { label: 'Back up', icon: 'download-outline', onPress: startBackup },
    { label: 'Restore', icon: 'folder-open-outline', onPress: chooseBackup },
    {
      label: 'About',
      icon: 'information-circle-outline',
      onPress: () => navigation.navigate('About'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="History menu"
        testID="history-menu"
        disabled={job !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title="Your games" items={items} onClosed={() => setIsOpen(false)} />}
      {job && <ProgressDialog title={job.title} run={job.run} onResult={finishJob} />}
      {backup && <BackupDialog backup={backup} onClosed={() => setBackup(null)} />}
      {choices && <CopyChoices {...choices} />}
      {report && <ReportDialog {...report} onClosed={() => setReport(null)} />}
    </>
  );
}
