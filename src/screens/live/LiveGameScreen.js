/**
 * The scoreboard that the table reads.
 */

import { useCallback, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from '@sayem314/react-native-keep-awake';
import EndGameDialog from '../../components/EndGameDialog';
import RoundTable from '../../components/scoreboard/RoundTable';
import Scoreboard from '../../components/scoreboard/Scoreboard';
import ActionDock from '../../design-system/components/ActionDock';
import IconButton from '../../design-system/components/IconButton';
import Screen from '../../design-system/components/Screen';
import { openRoundOf } from '../../game/progress';
import { roundTitle } from '../../game/text/gameText';
import useShownGame from '../../hooks/useShownGame';
import { stackFor } from '../../navigation/gameRoutes';
import { useStoreApi } from '../../store/StoreContext';
import GameMenu from './GameMenu';
import RoundStatus from './RoundStatus';

export default function LiveGameScreen() {
  // This screen stays mounted beneath the others of a game, so they stay awake too.
  useKeepAwake();
  const navigation = useNavigation();
  const { endGame, showNews } = useStoreApi().getState();
  const game = useShownGame();
  const round = openRoundOf(game);
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const askToEnd = () => setOverlay('end');
  const correct = useCallback((roundId) => navigation.navigate('CorrectRound', { roundId }), [navigation]);

  const end = () => {
    navigation.reset(stackFor(endGame()));
    showNews('The game was moved to History');
  };

  const mainAction = round
    ? { label: round.state === 'bidding' ? 'Enter Bids' : 'Enter Tricks', onPress: () => navigation.navigate('Entry') }
    : { label: 'End Game', kind: 'danger', onPress: askToEnd };

  return (
    <Screen
      title={roundTitle(game)}
      action={<IconButton icon="ellipsis-horizontal" label="Game menu" testID="game-menu" onPress={() => setOverlay('menu')} />}
      dock={<ActionDock actions={[mainAction]} />}
    >
      <Scoreboard game={game} />
      <RoundStatus game={game} />
      <RoundTable game={game} onCorrect={correct} />
      {overlay === 'menu' && <GameMenu onEndGame={askToEnd} onClosed={closeOverlay} />}
      {overlay === 'end' && <EndGameDialog title="End this game?" onConfirm={end} onClosed={closeOverlay} />}
    </Screen>
  );
}
