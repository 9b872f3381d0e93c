/**
 * History's ⋯ button, with its sheet and the dialogs of Back up and Restore.
 */

import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import IconButton from '../../design-system/components/IconButton';
import MenuSheet from '../../design-system/components/MenuSheet';
import { pickTextFile } from '../../services/files';
import { refusedFor } from '../../store/backup/restore';
import { useStoreApi } from '../../store/StoreContext';
import BackupJob from '../backup/BackupJob';
import RestoreJob from '../backup/RestoreJob';

export default function HistoryMenu() {
  const store = useStoreApi();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [isBackingUp, setIsBackingUp] = useState(false);
  const [file, setFile] = useState(null);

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
      {file && <RestoreJob file={file} onClosed={() => setFile(null)} />}
    </>
  );
}
