/**
 * Asks before changes that were never saved are thrown away.
 */

import ConfirmDialog from '../../design-system/components/ConfirmDialog';

export default function DiscardDialog(props) {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      {...props}
    />
  );
}
