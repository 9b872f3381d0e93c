/**
 * Asks which of two copies to keep: one by one, or once for all that are left. Back keeps the
 * device's of those.
 */

import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Overlay from '../../design-system/components/Overlay';
import PushButton from '../../design-system/components/PushButton';
import { useRoom } from '../../design-system/room';
import { space, wrapping } from '../../design-system/tokens';
import useTextScale from '../../design-system/useTextScale';
import { isGame } from '../../game/stored/copies';
import { differenceText, originText } from '../../game/text/copyText';
import CopyPanel from './CopyPanel';

const ANSWERS = [
  ['Keep mine', false],
  ['Use backup', true],
];

const styles = StyleSheet.create({
  body: { gap: space.sm },
  buttons: { ...wrapping, columnGap: space.sm, rowGap: space.xs },
  button: { flexGrow: 1 },
});

export default function CopyChoices({ conflicts, onChosen }) {
  const [{ at, chosen, isOver }, setAnswers] = useState({ at: 0, chosen: [], isOver: false });
  const { isSideways } = useRoom();
  const isCramped = useTextScale() > 1 || isSideways;
  const { mine, theirs } = conflicts[at];
  const place = conflicts.length > 1 ? `${at + 1} of ${conflicts.length}. ` : '';
  const leftCount = conflicts.length - at;

  const answer = (usesBackup, count, close) => {
    if (isOver) return;
    const isLast = count === leftCount;
    setAnswers({
      at: isLast ? at : at + 1,
      chosen: usesBackup ? [...chosen, ...conflicts.slice(at, at + count)] : chosen,
      isOver: isLast,
    });
    if (isLast) close();
  };

  const buttons = (close, count) => (
    <View style={styles.buttons}>
      {ANSWERS.map(([label, usesBackup]) => (
        <PushButton
          key={label}
          label={count > 1 ? `${label} for all` : label}
          hint={count > 1 ? `Answers the ${count} that are left` : undefined}
          kind={count > 1 ? 'link' : 'outline'}
          onPress={() => answer(usesBackup, count, close)}
          style={styles.button}
        />
      ))}
    </View>
  );
  const forAll = (close) => leftCount > 1 && buttons(close, leftCount);

  // In a sheet, the buttons stay where they are from one question to the next.
  return (
    <Overlay
      kind="sheet"
      title={`Two copies of a ${isGame(mine) ? 'game' : 'template'}`}
      holdsInput
      onClosed={() => onChosen(chosen)}
    >
      {(close) => (
        <>
          <ScrollView key={at} tabIndex={0} contentContainerStyle={styles.body}>
            <AppText testID="copy-difference" preset="strong">
              {differenceText(mine, theirs)}
            </AppText>
            <AppText preset="detail" tone="muted">
              {`${place}${originText(mine)} Only one copy can stay.`}
            </AppText>
            <CopyPanel testID="copy-mine" title="Mine, on this device" copy={mine} other={theirs} />
            <CopyPanel testID="copy-backup" title="In the backup" copy={theirs} other={mine} />
            {isCramped && forAll(close)}
          </ScrollView>
          {!isCramped && forAll(close)}
          {buttons(close, 1)}
        </>
      )}
    </Overlay>
  );
}

const copyShape = PropTypes.shape({ id: PropTypes.string });

CopyChoices.propTypes = {
  conflicts: PropTypes.arrayOf(PropTypes.shape({ mine: copyShape, theirs: copyShape })).isRequired,
  onChosen: PropTypes.func.isRequired,
};
