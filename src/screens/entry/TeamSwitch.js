/**
 * By player or By team, for the open step. Going back to players asks before it clears a number.
 */

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import Segments from '../../design-system/components/Segments';
import { space } from '../../design-system/tokens';
import { stepOf } from '../../game/round/roundShape';
import { partingClears } from '../../game/round/teamRows';
import useEntry, { useEntryActions } from './useEntry';

const OPTIONS = [
  [false, 'By player'],
  [true, 'By team'],
];

const styles = StyleSheet.create({ inTitle: { marginRight: space.md } });

export default function TeamSwitch() {
  const { enterByTeam } = useEntryActions();
  const step = useEntry(({ round }) => stepOf(round));
  const isByTeam = useEntry(
    ({ game, round }) => game.byTeam[step] || round.joined[step].length > 0,
  );
  const wouldClear = useEntry(({ round }) => partingClears(round, step));
  const [isAsking, setIsAsking] = useState(false);
  const choose = (byTeam) => (!byTeam && wouldClear ? setIsAsking(true) : enterByTeam(byTeam));
  return (
    <>
      <Segments
        label={`Enter ${step}`}
        options={OPTIONS}
        value={isByTeam}
        onChange={choose}
        style={styles.inTitle}
      />
      {isAsking && (
        <ConfirmDialog
          title={`Clear the teams’ ${step}?`}
          message="A team’s number cannot be shared out, so each player’s is entered afresh."
          confirmLabel="Clear"
          onConfirm={() => enterByTeam(false)}
          onClosed={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
