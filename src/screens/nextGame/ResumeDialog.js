/**
 * What Resume must ask first: to end the game in progress, or that the rules end this one at once.
 */

import PropTypes from 'prop-types';
import EndGameDialog from '../../components/dialogs/EndGameDialog';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';

export default function ResumeDialog({ ending = '', ...answers }) {
  return ending ? (
    <ConfirmDialog
      title="Resume this game?"
      message={`${ending}.`}
      confirmLabel="Resume"
      {...answers}
    />
  ) : (
    <EndGameDialog title="End the current game first?" {...answers} />
  );
}

ResumeDialog.propTypes = { ending: PropTypes.string };
