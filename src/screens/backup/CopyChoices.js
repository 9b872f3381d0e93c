/**
 * Asks, game by game, which of two copies to keep. Back keeps the device's of those that are left.
 */

import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { gameShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import Overlay from '../../design-system/components/Overlay';
import Panel from '../../design-system/components/Panel';
import PushButton from '../../design-system/components/PushButton';
import { space, wrapping } from '../../design-system/tokens';
import { copyLines } from '../../game/text/backupText';
import { startedText } from '../../utils/dates';

const styles = StyleSheet.create({
  body: { gap: space.sm },
  buttons: { ...wrapping, gap: space.sm },
  button: { flexGrow: 1 },
});

export default function CopyChoices({ conflicts, onChosen }) {
  const [{ at, chosen }, setAnswers] = useState({ at: 0, chosen: [] });
  const { mine, theirs } = conflicts[Math.min(at, conflicts.length - 1)];
  const place =
    conflicts.length > 1 ? ` (${Math.min(at + 1, conflicts.length)} of ${conflicts.length})` : '';

  const answer = (usesBackup, close) => {
    if (at === conflicts.length) return;
    setAnswers({ at: at + 1, chosen: usesBackup ? [...chosen, conflicts[at]] : chosen });
    if (at + 1 === conflicts.length) close();
  };

  return (
    <Overlay
      kind="dialog"
      title={`Two copies of a game${place}`}
      holdsInput
      onClosed={() => onChosen(chosen)}
    >
      {(close) => (
        <>
          <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
            <AppText
              preset="detail"
              tone="muted"
            >{`It began on ${startedText(mine)}. Only one copy can stay.`}</AppText>
            {[
              ['mine', 'Mine, on this device', mine],
              ['backup', 'In the backup', theirs],
            ].map(([id, title, game]) => (
              <Panel key={id} testID={`copy-${id}`}>
                <AppText preset="label">{title}</AppText>
                <AppText preset="detail">{copyLines(game).join('\n')}</AppText>
              </Panel>
            ))}
          </ScrollView>
          <View style={styles.buttons}>
            <PushButton
              label="Keep mine"
              kind="outline"
              onPress={() => answer(false, close)}
              style={styles.button}
            />
            <PushButton
              label="Use backup"
              kind="outline"
              onPress={() => answer(true, close)}
              style={styles.button}
            />
          </View>
        </>
      )}
    </Overlay>
  );
}

CopyChoices.propTypes = {
  conflicts: PropTypes.arrayOf(PropTypes.shape({ mine: gameShape, theirs: gameShape })).isRequired,
  onChosen: PropTypes.func.isRequired,
};
