/**
 * The ways to play again after `game`.
 */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import LowRoomNotice from '../../components/LowRoomNotice';
import { gameShape } from '../../components/recordShapes';
import MenuSheet from '../../design-system/components/MenuSheet';
import { newPartners, sameTable, setupOfGame, winnersStay } from '../../game/moves/rematch';
import { setupSidesText } from '../../game/text/ruleText';
import { inlineName } from '../../game/words';
import { useAppState } from '../../store/StoreContext';
import { showGame } from '../gameRoutes';

export default function RematchSheet({ game, onClosed }) {
  const navigation = useNavigation();
  const startGame = useAppState((state) => state.startGame);

  const starts =
    ({ setup, carried }) =>
    () => {
      const next = startGame(setup, { carried });
      if (next) showGame(navigation, next);
    };
  const opensSetup = (template) => () =>
    navigation.navigate('Setup', { template, carried: { byTeam: game.byTeam } });

  const items = [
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
    winnersStay(game) && {
      label: 'Winners stay',
      icon: 'trophy-outline',
      detail: 'Others take the losers’ seats',
      onPress: opensSetup(winnersStay(game)),
    },
    { label: 'Change setup', icon: 'options-outline', onPress: opensSetup(setupOfGame(game)) },
  ];
  return (
    <MenuSheet
      title="Rematch"
      header={<LowRoomNotice />}
      items={items.filter(Boolean)}
      onClosed={onClosed}
    />
  );
}

RematchSheet.propTypes = { game: gameShape.isRequired, onClosed: PropTypes.func.isRequired };
