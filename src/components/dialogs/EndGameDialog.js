/**
 * Asks before the game in progress is ended, which is left to `onConfirm`. It also offers Pick a
 * winner, and calls `onFinished` when the game is finished.
 */

import { useState } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import { finishGame } from '../../game/moves/lifecycle';
import { unscoredRoundText } from '../../game/text/consequenceText';
import { useStoreApi } from '../../store/StoreContext';
import TotalsList from '../scoreboard/TotalsList';
import WinnerSheet from './WinnerSheet';

export default function EndGameDialog({ title, onConfirm, onFinished = onConfirm, onClosed }) {
  const [{ currentOrLast: game, play }] = useState(useStoreApi().getState);
  const [stage, setStage] = useState('asking');

  if (stage === 'picking') {
    const finish = (winnerIds) => {
      const finished = play(finishGame, winnerIds);
      if (finished) onFinished(finished);
    };
    return <WinnerSheet game={game} onFinish={finish} onClosed={onClosed} />;
  }
  const unscored = unscoredRoundText(game);
  return (
    <ConfirmDialog
      title={title}
      message="End Game moves it to History with its current totals and no winner."
      confirmLabel="End Game"
      alternative={{ label: 'Pick a winner', onChosen: () => setStage('chosen') }}
      onConfirm={onConfirm}
      onClosed={stage === 'chosen' ? () => setStage('picking') : onClosed}
    >
      {unscored !== '' && <AppText preset="strong">{unscored}</AppText>}
      <View testID="ending-totals">
        <TotalsList game={game} />
      </View>
    </ConfirmDialog>
  );
}

EndGameDialog.propTypes = {
  title: PropTypes.string.isRequired,
  onConfirm: PropTypes.func.isRequired,
  onFinished: PropTypes.func,
  onClosed: PropTypes.func.isRequired,
};
