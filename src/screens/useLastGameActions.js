import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import MenuSheet from '../design-system/components/MenuSheet';
import { resumeGame } from '../game/moves/lifecycle';
import { newPartners, sameTable, setupOfGame } from '../game/moves/rematch';
import { setupSidesText } from '../game/text/ruleText';
import { inlineName } from '../game/words';
import { useAppState } from '../store/StoreContext';
import { stackFor } from './gameRoutes';

/** What the last game offers, on its Game Over and on its card: Resume, and Rematch's sheet. */
export default function useLastGameActions(game) {
  const navigation = useNavigation();
  const play = useAppState((state) => state.play);
  const startGame = useAppState((state) => state.startGame);
  const [isChoosing, setIsChoosing] = useState(false);

  const open = (next) => next && navigation.reset(stackFor(next));
  const starts =
    ({ setup, carried }) =>
    () =>
      open(startGame(setup, { carried }));

  const choices = () =>
    [
      {
        label: 'Same table',
        icon: 'repeat',
        detail: `${inlineName(game.players[sameTable(game).carried.dealerSeat].name)} deals first`,
        onPress: starts(sameTable(game)),
      },
      game.mode === 'teams' && {
        label: 'New partners',
        icon: 'shuffle',
        detail: setupSidesText(newPartners(game).setup).join('\n'),
        onPress: starts(newPartners(game)),
      },
      {
        label: 'Change setup',
        icon: 'options-outline',
        onPress: () =>
          navigation.navigate('Setup', {
            template: setupOfGame(game),
            carried: { byTeam: game.byTeam },
          }),
      },
    ].filter(Boolean);

  return {
    resume: () => open(play(resumeGame)),
    rematch: () => setIsChoosing(true),
    sheet: isChoosing && (
      <MenuSheet title="Rematch" items={choices()} onClosed={() => setIsChoosing(false)} />
    ),
  };
}
