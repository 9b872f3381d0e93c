/**
 * Asks before a game in progress is ended.
 */

import PropTypes from 'prop-types';
import ConfirmDialog from '../design-system/components/ConfirmDialog';

export default function EndGameDialog({ title, onConfirm, onClosed }) {
  return (
    <ConfirmDialog
      title={title}
      message="It moves to History with its current totals and no winner. An unfinished round is dropped."
      confirmLabel="End Game"
      onConfirm={onConfirm}
      onClosed={onClosed}
    />
  );
}

EndGameDialog.propTypes = {
  title: PropTypes.string.isRequired,
  onConfirm: PropTypes.func.isRequired,
  onClosed: PropTypes.func.isRequired,
};
