/**
 * Asks before a game in progress is ended.
 */

import ConfirmDialog from '../design-system/components/ConfirmDialog';

export default function EndGameDialog(props) {
  return (
    <ConfirmDialog
      message="It moves to History with its current totals and no winner."
      confirmLabel="End Game"
      {...props}
    />
  );
}
