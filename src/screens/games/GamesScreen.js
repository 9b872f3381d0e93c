/**
 * The Games tab: the game in progress or else the last one, and the way to a new one.
 */

import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Screen from '../../components/Screen';
import Notice from '../../design-system/components/Notice';
import PushButton from '../../design-system/components/PushButton';
import { useRoom } from '../../design-system/room';
import { space } from '../../design-system/tokens';
import { isActive } from '../../game/gameState';
import useShownGame from '../../hooks/useShownGame';
import ActiveGameCard from './ActiveGameCard';
import InstallAdvice from './InstallAdvice';
import LastGameCard from './LastGameCard';

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  half: { flex: 1 },
});

export default function GamesScreen() {
  const navigation = useNavigation();
  const { isSideways } = useRoom();
  const game = useShownGame();
  const openSetup = () => navigation.navigate('Setup');
  const noGame = (
    <Notice icon="spade" title="No game in progress" detail="Deal the cards, and keep score here.">
      <PushButton label="New Game" onPress={openSetup} />
    </Notice>
  );
  return (
    <Screen title="Games" isTab>
      <InstallAdvice />
      {!game && noGame}
      {isActive(game) && (
        <>
          <ActiveGameCard game={game} onResume={() => navigation.navigate('LiveGame')} />
          <PushButton label="New Game" kind="outline" onPress={openSetup} />
        </>
      )}
      {game && !isActive(game) && (
        // These keep to the top, so that no button moves when a toast leaves.
        <View style={isSideways && styles.beside}>
          <View style={isSideways && styles.half}>{noGame}</View>
          <View style={isSideways && styles.half}>
            <LastGameCard game={game} />
          </View>
        </View>
      )}
    </Screen>
  );
}
