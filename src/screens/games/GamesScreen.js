/**
 * The Games tab: the game in progress or else the last one, and the way to a new one.
 */

import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Notice from '../../design-system/components/Notice';
import PushButton from '../../design-system/components/PushButton';
import Screen from '../../components/Screen';
import { isActive } from '../../game/gameState';
import useShownGame from '../../hooks/useShownGame';
import ActiveGameCard from './ActiveGameCard';
import InstallAdvice from './InstallAdvice';
import LastGameCard from './LastGameCard';

// Above a last game it stays at the top, so that no button moves when a toast leaves.
const styles = StyleSheet.create({ alone: { flexGrow: 1 } });

export default function GamesScreen() {
  const navigation = useNavigation();
  const game = useShownGame();
  const openSetup = () => navigation.navigate('Setup');
  return (
    <Screen title="Games" isTab>
      <InstallAdvice />
      {isActive(game) ? (
        <>
          <ActiveGameCard game={game} onResume={() => navigation.navigate('LiveGame')} />
          <PushButton label="New Game" kind="outline" onPress={openSetup} />
        </>
      ) : (
        <View style={!game && styles.alone}>
          <Notice
            icon="spade"
            title="No game in progress"
            detail="Deal the cards, and keep score here."
          >
            <PushButton label="New Game" onPress={openSetup} />
          </Notice>
        </View>
      )}
      {game && !isActive(game) && <LastGameCard game={game} />}
    </Screen>
  );
}
