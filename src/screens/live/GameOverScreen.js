/**
 * A game's result. Any of its lines can still be put right, and the next game starts here.
 */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation, useNavigationState } from '@react-navigation/native';
import ScoreChart from '../../components/chart/ScoreChart';
import GameResult from '../../components/result/GameResult';
import ShareButton from '../../components/ShareButton';
import TableScreen from '../../components/TableScreen';
import ActionDock from '../../design-system/components/ActionDock';
import AppText from '../../design-system/components/AppText';
import PushButton from '../../design-system/components/PushButton';
import { space, wrapping } from '../../design-system/tokens';
import { finalizedRoundsOf, isActive } from '../../game/gameState';
import { resultMessage } from '../../game/text/shareText';
import useRouteGame from '../../hooks/useRouteGame';
import { useAppState } from '../../store/StoreContext';
import { TABS_ALONE } from '../gameRoutes';
import RematchSheet from '../nextGame/RematchSheet';
import ResumeDialog from '../nextGame/ResumeDialog';
import useResume from '../nextGame/useResume';
import EditableRounds from './EditableRounds';
import GameMenu from './GameMenu';
import useSeriesText from './useSeriesText';

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.xs },
  links: { ...wrapping, justifyContent: 'space-between' },
});

export default function GameOverScreen() {
  const navigation = useNavigation();
  const game = useRouteGame();
  const { resume, question } = useResume(game);
  const [isChoosing, setIsChoosing] = useState(false);
  const rematch = () => setIsChoosing(true);
  const series = useSeriesText(game);
  const lastRound = finalizedRoundsOf(game).at(-1);
  const isEnded = game.status === 'ended';
  const isTableFree = useAppState((state) => !isActive(state.currentOrLast));
  // Correct scores opens this screen over a past game, whose chart and highlights were just seen.
  const isCorrecting = useNavigationState(({ routes }) => routes[1]?.name === 'PastGame');
  const backToGames = () => (isCorrecting ? navigation.reset(TABS_ALONE) : navigation.goBack());
  const actions = [
    { label: 'Back to Games', kind: 'outline', onPress: backToGames },
    isEnded && { label: 'Resume', onPress: resume },
    !isEnded && isTableFree && { label: 'Rematch', onPress: rematch },
  ].filter(Boolean);
  return (
    <TableScreen
      title="Game Over"
      subtitle={series}
      action={
        <>
          <ShareButton messageOf={() => resultMessage(game, series)} />
          <GameMenu game={game} />
        </>
      }
      dock={<ActionDock actions={actions} />}
    >
      <GameResult game={game} hasHighlights={!isCorrecting} />
      {isCorrecting ? (
        <AppText preset="label" style={styles.hint}>
          Tap a round to correct it
        </AppText>
      ) : (
        <ScoreChart game={game} />
      )}
      <EditableRounds game={game} />
      <View style={styles.links}>
        {lastRound && (
          <PushButton
            label="Correct round"
            kind="link"
            onPress={() =>
              navigation.navigate('CorrectRound', { gameId: game.id, roundId: lastRound.id })
            }
          />
        )}
        <PushButton
          label="Adjust score"
          kind="link"
          onPress={() => navigation.navigate('AdjustScore', { gameId: game.id })}
        />
        {game.isWinnerNamed && <PushButton label="Resume" kind="link" onPress={resume} />}
        {isEnded && isTableFree && <PushButton label="Rematch" kind="link" onPress={rematch} />}
      </View>
      {isChoosing && <RematchSheet game={game} onClosed={() => setIsChoosing(false)} />}
      {question && <ResumeDialog {...question} />}
    </TableScreen>
  );
}
