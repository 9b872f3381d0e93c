/**
 * History's quiet line, once enough games are in no backup.
 */

import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import PushButton from '../../design-system/components/PushButton';
import SplitRow from '../../design-system/components/SplitRow';
import { pageColumn } from '../../design-system/tokens';
import { useAppState } from '../../store/StoreContext';
import BackupJob from './BackupJob';

const WORTH_A_BACKUP = 10;

const styles = StyleSheet.create({ line: pageColumn });

export default function BackupReminder() {
  const history = useAppState((state) => state.history);
  const count = useAppState((state) => state.notBackedUpCount);
  const recount = useAppState((state) => state.countNotBackedUp);
  const [isBackingUp, setIsBackingUp] = useState(false);

  useEffect(() => {
    recount();
  }, [history, recount]);

  return (
    <>
      {count >= WORTH_A_BACKUP && (
        <SplitRow label={`${count} games are not in a backup`} style={styles.line}>
          <PushButton
            label="Back up"
            testID="back-up-now"
            kind="link"
            onPress={() => setIsBackingUp(true)}
          />
        </SplitRow>
      )}
      {isBackingUp && <BackupJob onClosed={() => setIsBackingUp(false)} />}
    </>
  );
}
