/**
 * By player or By team, for the open step. Going back to players asks before it clears a number.
 */

import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import Segments from '../../design-system/components/Segments';
import { enterByTeam } from '../../game/moves/entry';
import { stepOf } from '../../game/round/roundShape';
import useEntry, { useEntryApi } from './useEntry';
import useRearranging from './useRearranging';

const OPTIONS = [
  [false, 'By player'],
  [true, 'By team'],
];

export default function TeamSwitch() {
  const { play } = useEntryApi().actions;
  const { askIfItDrops, question } = useRearranging();
  const step = useEntry(({ round }) => stepOf(round));
  const isByTeam = useEntry(
    ({ game, round }) => game.byTeam[step] || round.joined[step].length > 0,
  );
  const choose = (byTeam) => {
    const move = (game) => enterByTeam(game, byTeam);
    askIfItDrops(move, () => play(move));
  };
  return (
    <>
      <Segments
        label={`Enter ${step}`}
        options={OPTIONS}
        value={isByTeam}
        onChange={choose}
        isSnug
      />
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
