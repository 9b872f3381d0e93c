/**
 * What Resume must ask first: its `warning` of what becomes of the result, or else to end the game
 * in progress.
 */

import PropTypes from 'prop-types';
import EndGameDialog from '../../components/dialogs/EndGameDialog';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';

export default function ResumeDialog({ warning = '', ...answers }) {
  return warning ? (
    <ConfirmDialog
      title="Resume this game?"
      message={`${warning}.`}
      confirmLabel="Resume"
      {...answers}
    />
  ) : (
    <EndGameDialog title="End the current game first?" {...answers} />
  );
}

ResumeDialog.propTypes = { warning: PropTypes.string };
