/**
 * The last game's result. Any of its lines can still be put right, and the next game starts here.
 */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Scoreboard from '../../components/scoreboard/Scoreboard';
import ScoreChart from '../../components/chart/ScoreChart';
import Screen from '../../components/Screen';
import ShareButton from '../../components/ShareButton';
import ActionDock from '../../design-system/components/ActionDock';
import AppText from '../../design-system/components/AppText';
import PushButton from '../../design-system/components/PushButton';
import { useRoom } from '../../design-system/room';
import { space, wrapping } from '../../design-system/tokens';
import { finalizedRoundsOf } from '../../game/gameState';
import { endReasonText, outcomeText } from '../../game/text/gameText';
import { resultMessage } from '../../game/text/shareText';
import useShownGame from '../../hooks/useShownGame';
import RematchSheet from '../nextGame/RematchSheet';
import ResumeDialog from '../nextGame/ResumeDialog';
import useResume from '../nextGame/useResume';
import EditableRounds from './EditableRounds';
import useSeriesText from './useSeriesText';

const styles = StyleSheet.create({
  words: { textAlign: 'center' },
  headline: { ...wrapping, justifyContent: 'center', alignItems: 'baseline', columnGap: space.lg },
  links: { ...wrapping, justifyContent: 'space-between' },
});

export default function GameOverScreen() {
  const navigation = useNavigation();
  const { isSideways } = useRoom();
  const game = useShownGame();
  const { resume, question } = useResume(game);
  const [isChoosing, setIsChoosing] = useState(false);
  const rematch = () => setIsChoosing(true);
  const series = useSeriesText(game);
  const lastRound = finalizedRoundsOf(game).at(-1);
  const isEnded = game.status === 'ended';
  const actions = [
    { label: 'Back to Games', kind: 'outline', onPress: () => navigation.goBack() },
    isEnded ? { label: 'Resume', onPress: resume } : { label: 'Rematch', onPress: rematch },
  ];
  return (
    <Screen
      title="Game Over"
      subtitle={series}
      action={<ShareButton messageOf={() => resultMessage(game)} />}
      dock={<ActionDock actions={actions} />}
      isFull
    >
      <View style={isSideways && styles.headline}>
        <AppText testID="winner" preset="headline" accessibilityRole="header" style={styles.words}>
          {outcomeText(game)}
        </AppText>
        <AppText testID="end-reason" preset="detail" tone="muted" style={styles.words}>
          {endReasonText(game)}
        </AppText>
      </View>
      <Scoreboard game={game} />
      <ScoreChart game={game} />
      <EditableRounds game={game} />
      <View style={styles.links}>
        {lastRound && (
          <PushButton
            label="Correct round"
            kind="link"
            onPress={() => navigation.navigate('CorrectRound', { roundId: lastRound.id })}
          />
        )}
        <PushButton
          label="Adjust score"
          kind="link"
          onPress={() => navigation.navigate('AdjustScore')}
        />
        <PushButton
          label="View Rules"
          kind="link"
          onPress={() => navigation.navigate('ViewRules', { rules: game.rules })}
        />
        {game.isWinnerNamed && <PushButton label="Resume" kind="link" onPress={resume} />}
        {isEnded && <PushButton label="Rematch" kind="link" onPress={rematch} />}
      </View>
      {isChoosing && <RematchSheet game={game} onClosed={() => setIsChoosing(false)} />}
      {question && <ResumeDialog {...question} />}
    </Screen>
  );
}
