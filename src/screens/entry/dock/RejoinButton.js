/**
 * Makes a team that was opened for a nil one row again.
 */

import ConfirmDialog from '../../../design-system/components/ConfirmDialog';
import PushButton from '../../../design-system/components/PushButton';
import { rejoinTeams } from '../../../game/moves/entry';
import useRearranging from '../useRearranging';

export default function RejoinButton() {
  const { rearrange, question } = useRearranging();
  return (
    <>
      <PushButton label="Bid as one" kind="link" onPress={() => rearrange(rejoinTeams)} />
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
