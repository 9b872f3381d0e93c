/**
 * How a backup ended. While a browser still holds the file, it offers to share or download it.
 */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import PushButton from '../../design-system/components/PushButton';
import { space, wrapping } from '../../design-system/tokens';
import { backupReport } from '../../game/text/backupText';
import ReportDialog from '../../components/dialogs/ReportDialog';

const styles = StyleSheet.create({ ways: { ...wrapping, gap: space.sm }, way: { flexGrow: 1 } });

export default function BackupDialog({ backup, onClosed }) {
  const [outcome, setOutcome] = useState(backup.outcome);
  const isHeld = outcome === 'ready' || outcome === 'notShared';
  return (
    <ReportDialog
      {...backupReport({ ...backup, outcome })}
      closeLabel={isHeld ? 'Cancel' : 'Done'}
      onClosed={onClosed}
    >
      {isHeld && (
        <View style={styles.ways}>
          <PushButton
            label="Download"
            kind="outline"
            onPress={() => backup.handOver('download').then(setOutcome)}
            style={styles.way}
          />
          <PushButton
            label="Share"
            onPress={() => backup.handOver('share').then(setOutcome)}
            style={styles.way}
          />
        </View>
      )}
    </ReportDialog>
  );
}

BackupDialog.propTypes = {
  backup: PropTypes.shape({ outcome: PropTypes.string.isRequired, handOver: PropTypes.func })
    .isRequired,
  onClosed: PropTypes.func.isRequired,
};
