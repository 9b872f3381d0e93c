/**
 * The winner and the final totals, with a last chance to correct the deciding round.
 */

import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import RoundTable from '../../components/scoreboard/RoundTable';
import Scoreboard from '../../components/scoreboard/Scoreboard';
import ActionDock from '../../design-system/components/ActionDock';
import AppText from '../../design-system/components/AppText';
import Glyph from '../../design-system/components/Glyph';
import Screen from '../../design-system/components/Screen';
import { space } from '../../design-system/tokens';
import { outcomeText, roundsPlayedText } from '../../game/text/gameText';
import useShownGame from '../../hooks/useShownGame';

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  words: { maxWidth: '100%', textAlign: 'center' },
});

export default function GameOverScreen() {
  const navigation = useNavigation();
  const game = useShownGame();
  const correct = () => navigation.navigate('CorrectRound', { roundId: game.rounds.at(-1).id });
  const actions = [
    { label: 'Correct round', kind: 'outline', onPress: correct },
    { label: 'Back to Games', onPress: () => navigation.goBack() },
  ];
  return (
    <Screen title="Game Over" dock={<ActionDock actions={actions} />}>
      <View style={styles.banner}>
        <Glyph name="trophy" size={44} tone="primary" />
        <AppText testID="winner" preset="headline" accessibilityRole="header" style={styles.words}>
          {outcomeText(game)}
        </AppText>
        <AppText preset="detail" tone="muted" style={styles.words}>{`After ${roundsPlayedText(game)}`}</AppText>
      </View>
      <Scoreboard game={game} />
      <RoundTable game={game} />
    </Screen>
  );
}
