/**
 * The Games tab: the game in progress, or else the last one and its night, and the way to a new one.
 */

import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Screen from '../../components/Screen';
import ActionDock from '../../design-system/components/ActionDock';
import AppText from '../../design-system/components/AppText';
import Notice from '../../design-system/components/Notice';
import PushButton from '../../design-system/components/PushButton';
import { useRoom } from '../../design-system/room';
import { space } from '../../design-system/tokens';
import { isActive } from '../../game/gameState';
import useShownGame from '../../hooks/useShownGame';
import ActiveGameCard from './ActiveGameCard';
import InstallAdvice from './InstallAdvice';
import LastGameCard from './LastGameCard';
import NightStandings from './NightStandings';
import UpdateOffer from './UpdateOffer';

const NO_GAME = 'No game in progress';

const styles = StyleSheet.create({
  down: { gap: space.sm },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  half: { flex: 1 },
  noGame: { paddingVertical: space.xs, textAlign: 'center' },
});

export default function GamesScreen() {
  const navigation = useNavigation();
  const { isSideways } = useRoom();
  const game = useShownGame();
  const newGame = { label: 'New Game', onPress: () => navigation.navigate('Setup') };
  const resume = { label: 'Resume', onPress: () => navigation.navigate('LiveGame') };
  const dock = isActive(game) ? (
    <ActionDock actions={[{ ...newGame, kind: 'outline' }, resume]} />
  ) : (
    <ActionDock actions={[newGame]}>
      <AppText tone="muted" accessibilityRole="header" style={!isSideways && styles.noGame}>
        {NO_GAME}
      </AppText>
    </ActionDock>
  );
  return (
    <Screen title="Games" isTab dock={game && dock}>
      <UpdateOffer />
      <InstallAdvice />
      {!game && (
        <Notice icon="spade" title={NO_GAME} detail="Deal the cards, and keep score here.">
          <PushButton {...newGame} />
        </Notice>
      )}
      {isActive(game) && <ActiveGameCard game={game} onResume={resume.onPress} />}
      {game && !isActive(game) && (
        <View style={isSideways ? styles.beside : styles.down}>
          <View style={isSideways && styles.half}>
            <LastGameCard game={game} />
          </View>
          <View style={isSideways && styles.half}>
            <NightStandings />
          </View>
        </View>
      )}
    </Screen>
  );
}
