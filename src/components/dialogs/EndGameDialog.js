/**
 * Asks before the game in progress is ended, which is left to `onConfirm`. Once anything is scored,
 * it also offers Finish now, and calls `onFinished` when the game is finished.
 */

import { useState } from 'react';
import PropTypes from 'prop-types';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import { hasScores } from '../../game/gameState';
import { finishGame } from '../../game/moves/lifecycle';
import { useStoreApi } from '../../store/StoreContext';
import FinishSheet from './FinishSheet';

const NO_WINNER = 'End Game moves it to History with its current totals and no winner.';

export default function EndGameDialog({ title, onConfirm, onFinished = onConfirm, onClosed }) {
  const [{ game, play }] = useState(useStoreApi().getState);
  const [stage, setStage] = useState('asking');

  if (stage === 'finishing') {
    const finish = (winnerIds) => {
      const finished = play(finishGame, winnerIds);
      if (finished) onFinished(finished);
    };
    return <FinishSheet game={game} onFinish={finish} onClosed={onClosed} />;
  }
  const canFinish = hasScores(game);
  return (
    <ConfirmDialog
      title={title}
      message={`${NO_WINNER}${canFinish ? ' With Finish now, the table names a winner.' : ''}`}
      confirmLabel="End Game"
      alternative={
        canFinish ? { label: 'Finish now', onChosen: () => setStage('chosen') } : undefined
      }
      onConfirm={onConfirm}
      onClosed={stage === 'chosen' ? () => setStage('finishing') : onClosed}
    />
  );
}

EndGameDialog.propTypes = {
  title: PropTypes.string.isRequired,
  onConfirm: PropTypes.func.isRequired,
  onFinished: PropTypes.func,
  onClosed: PropTypes.func.isRequired,
};
