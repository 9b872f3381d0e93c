/**
 * History's ⋯ button, with its sheet and the dialogs of Back up and Restore.
 */

import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import IconButton from '../../design-system/components/IconButton';
import MenuSheet from '../../design-system/components/MenuSheet';
import { restoreReport } from '../../game/text/backupText';
import { pickTextFile } from '../../services/files';
import restore, { refusedFor } from '../../store/backup/restore';
import { useStoreApi } from '../../store/StoreContext';
import BackupJob from '../backup/BackupJob';
import CopyChoices from '../backup/CopyChoices';
import ProgressDialog from '../../components/dialogs/ProgressDialog';
import ReportDialog from '../../components/dialogs/ReportDialog';

export default function HistoryMenu() {
  const store = useStoreApi();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [isBackingUp, setIsBackingUp] = useState(false);
  const [file, setFile] = useState(null);
  const [choices, setChoices] = useState(null);
  const [report, setReport] = useState(null);

  const askWhichCopies = async (conflicts, clearScreen) => {
    await clearScreen();
    const chosen = await new Promise((onChosen) => {
      setChoices({ conflicts, onChosen });
    });
    setChoices(null);
    return chosen;
  };

  const restoreFile = async (work) => {
    const { pastGameIds, markBackedUp } = store.getState();
    const before = new Set(pastGameIds());
    const result = await restore(store, file, {
      ...work,
      choose: (conflicts) => askWhichCopies(conflicts, work.clearScreen),
    });
    const added = pastGameIds().filter((id) => !before.has(id));
    if (added.length > 0) markBackedUp(added);
    return result;
  };

  const reportRestore = (result) => {
    setFile(null);
    setReport(restoreReport(result));
  };

  const chooseBackup = () =>
    pickTextFile().then(setFile, (error) => store.getState().showError(refusedFor(error).reason));

  const items = [
    { label: 'Back up', icon: 'download-outline', onPress: () => setIsBackingUp(true) },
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
        disabled={isBackingUp || file !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title="Your games" items={items} onClosed={() => setIsOpen(false)} />}
      {isBackingUp && <BackupJob onClosed={() => setIsBackingUp(false)} />}
      {file && <ProgressDialog title="Restoring" run={restoreFile} onResult={reportRestore} />}
      {choices && <CopyChoices {...choices} />}
      {report && <ReportDialog {...report} onClosed={() => setReport(null)} />}
    </>
  );
}
