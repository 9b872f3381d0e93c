/**
 * The scoreboard that the table reads.
 */

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from '@sayem314/react-native-keep-awake';
import EndGameDialog from '../../components/dialogs/EndGameDialog';
import Scoreboard from '../../components/scoreboard/Scoreboard';
import Screen from '../../components/Screen';
import ActionDock from '../../design-system/components/ActionDock';
import AppText from '../../design-system/components/AppText';
import IconButton from '../../design-system/components/IconButton';
import PushButton from '../../design-system/components/PushButton';
import { GAME_FULL } from '../../game/moves/entry';
import { endGame } from '../../game/moves/lifecycle';
import { openRoundOf } from '../../game/gameState';
import { roundTitle } from '../../game/text/gameText';
import useShownGame from '../../hooks/useShownGame';
import { useAppState } from '../../store/StoreContext';
import { showGame, TABS_ALONE } from '../gameRoutes';
import EditableRounds from './EditableRounds';
import GameMenu from './GameMenu';
import RoundStatus from './RoundStatus';
import useSeriesText from './useSeriesText';

const styles = StyleSheet.create({ adjust: { alignSelf: 'flex-start' } });

export default function LiveGameScreen() {
  // This screen stays mounted beneath the others of a game, so they stay awake too.
  useKeepAwake();
  const navigation = useNavigation();
  const play = useAppState((state) => state.play);
  const showNews = useAppState((state) => state.showNews);
  const game = useShownGame();
  const series = useSeriesText(game);
  const round = openRoundOf(game);
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const askToEnd = () => setOverlay('end');

  const end = () => {
    if (!play(endGame)) return;
    navigation.reset(TABS_ALONE);
    showNews('The game was moved to History');
  };

  const mainAction = round
    ? {
        label: round.state === 'bidding' ? 'Enter Bids' : 'Enter Tricks',
        onPress: () => navigation.navigate('Entry'),
      }
    : { label: 'End Game', kind: 'danger', onPress: askToEnd };

  return (
    <Screen
      title={roundTitle(game)}
      subtitle={series}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label="Game menu"
          testID="game-menu"
          onPress={() => setOverlay('menu')}
        />
      }
      dock={
        <ActionDock actions={[mainAction]}>
          {round ? (
            <RoundStatus game={game} round={round} />
          ) : (
            <AppText preset="label">{GAME_FULL}</AppText>
          )}
        </ActionDock>
      }
      isFull
    >
      <Scoreboard game={game} />
      <EditableRounds game={game} />
      <PushButton
        label="Adjust score"
        kind="link"
        onPress={() => navigation.navigate('AdjustScore')}
        style={styles.adjust}
      />
      {overlay === 'menu' && <GameMenu game={game} onEndGame={askToEnd} onClosed={closeOverlay} />}
      {overlay === 'end' && (
        <EndGameDialog
          title="End this game?"
          onConfirm={end}
          onFinished={(finished) => showGame(navigation, finished)}
          onClosed={closeOverlay}
        />
      )}
    </Screen>
  );
}
