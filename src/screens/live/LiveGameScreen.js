/**
 * The scoreboard that the table reads.
 */

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from '@sayem314/react-native-keep-awake';
import EndGameDialog from '../../components/dialogs/EndGameDialog';
import Scoreboard from '../../components/scoreboard/Scoreboard';
import TableScreen from '../../components/TableScreen';
import ActionDock from '../../design-system/components/ActionDock';
import AppText from '../../design-system/components/AppText';
import PushButton from '../../design-system/components/PushButton';
import { GAME_FULL } from '../../game/moves/entry';
import { endGame } from '../../game/moves/lifecycle';
import { openRoundOf } from '../../game/gameState';
import { roundTitle } from '../../game/text/gameText';
import useRouteGame from '../../hooks/useRouteGame';
import { useAppState } from '../../store/StoreContext';
import { showGame, TABS_ALONE } from '../gameRoutes';
import EditableRounds from './EditableRounds';
import GameMenu from './GameMenu';
import LeadLine from './LeadLine';
import RoundStatus from './RoundStatus';
import ShownAfterChange from './ShownAfterChange';
import useSeriesText from './useSeriesText';

const styles = StyleSheet.create({ adjust: { alignSelf: 'flex-start' } });

export default function LiveGameScreen() {
  // This screen stays mounted beneath the others of a game, so they stay awake too.
  useKeepAwake();
  const navigation = useNavigation();
  const play = useAppState((state) => state.play);
  const showNews = useAppState((state) => state.showNews);
  const game = useRouteGame();
  const series = useSeriesText(game);
  const [isEnding, setIsEnding] = useState(false);
  const round = openRoundOf(game);
  const askToEnd = () => setIsEnding(true);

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
    <TableScreen
      title={roundTitle(game)}
      subtitle={series}
      action={<GameMenu game={game} onEndGame={askToEnd} />}
      dock={
        <ActionDock actions={[mainAction]}>
          {round ? (
            <RoundStatus game={game} round={round} />
          ) : (
            <AppText preset="label">{GAME_FULL}</AppText>
          )}
        </ActionDock>
      }
    >
      <ShownAfterChange changeKey={JSON.stringify([round?.id, round?.state, game.totals])}>
        <Scoreboard game={game} />
      </ShownAfterChange>
      <LeadLine game={game} />
      <EditableRounds game={game} />
      <PushButton
        label="Adjust score"
        kind="link"
        onPress={() => navigation.navigate('AdjustScore')}
        style={styles.adjust}
      />
      {isEnding && (
        <EndGameDialog
          title="End this game?"
          onConfirm={end}
          onFinished={(finished) => showGame(navigation, finished)}
          onClosed={() => setIsEnding(false)}
        />
      )}
    </TableScreen>
  );
}
