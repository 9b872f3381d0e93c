/**
 * Asks before a round or an adjustment is struck out, and shows the totals before and after.
 */

import PropTypes from 'prop-types';
import { gameShape } from '../../components/recordShapes';
import TotalsChange from '../../components/scoreboard/TotalsChange';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import { consequenceText } from '../../game/text/consequenceText';
import { joinParts } from '../../game/words';

export default function DeletionDialog({ game, after, message, ...dialogProps }) {
  return (
    <ConfirmDialog
      message={`${joinParts([message, consequenceText(game, after)], '. ')}.`}
      confirmLabel="Delete"
      {...dialogProps}
    >
      <TotalsChange before={game} after={after} />
    </ConfirmDialog>
  );
}

DeletionDialog.propTypes = {
  game: gameShape.isRequired,
  after: gameShape.isRequired,
  message: PropTypes.string.isRequired,
};
