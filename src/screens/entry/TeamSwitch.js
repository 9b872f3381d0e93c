/**
 * By player or By team, for the open step. Going back to players asks before it clears a number.
 */

import { StyleSheet } from 'react-native';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import Segments from '../../design-system/components/Segments';
import { space } from '../../design-system/tokens';
import { enterByTeam } from '../../game/moves/entry';
import { stepOf } from '../../game/round/roundShape';
import useEntry from './useEntry';
import useRearranging from './useRearranging';

const OPTIONS = [
  [false, 'By player'],
  [true, 'By team'],
];

const styles = StyleSheet.create({ clearOfEdge: { marginRight: space.xs } });

export default function TeamSwitch() {
  const { rearrange, question } = useRearranging();
  const step = useEntry(({ round }) => stepOf(round));
  const isByTeam = useEntry(
    ({ game, round }) => game.byTeam[step] || round.joined[step].length > 0,
  );
  const choose = (byTeam) => rearrange((game) => enterByTeam(game, byTeam));
  return (
    <>
      <Segments
        label={`Enter ${step}`}
        options={OPTIONS}
        value={isByTeam}
        onChange={choose}
        isSnug
        style={styles.clearOfEdge}
      />
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
