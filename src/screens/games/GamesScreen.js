/**
 * The Games tab: the game in progress or else the last one, and the way to a new one.
 */

import { useNavigation } from '@react-navigation/native';
import Notice from '../../design-system/components/Notice';
import PushButton from '../../design-system/components/PushButton';
import Screen from '../../components/Screen';
import { isActive } from '../../game/gameState';
import useShownGame from '../../hooks/useShownGame';
import ActiveGameCard from './ActiveGameCard';
import InstallAdvice from './InstallAdvice';
import LastGameCard from './LastGameCard';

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
        <Notice
          icon="albums"
          title="No game in progress"
          detail="Deal the cards, and keep score here."
        >
          <PushButton label="New Game" onPress={openSetup} />
        </Notice>
      )}
      {game && !isActive(game) && <LastGameCard game={game} />}
    </Screen>
  );
}
