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
import readWaitingNames from '../../store/players/readWaitingNames';
import { useStoreApi } from '../../store/StoreContext';
import { showGame } from '../gameRoutes';

export default function RematchSheet({ game, onClosed }) {
  const navigation = useNavigation();
  const store = useStoreApi();

  const starts =
    ({ setup, carried }) =>
    () => {
      const next = store.getState().startGame(setup, { carried });
      if (next) showGame(navigation, next);
    };
  const openSetup = (params) =>
    navigation.navigate('Setup', { ...params, carried: { byTeam: game.byTeam } });
  // The names are read first, so that none moves under a finger.
  const refillSeats = async () => {
    const waitingNames = await readWaitingNames(store.getState().storage, game);
    if (navigation.isFocused()) openSetup({ template: winnersStay(game), waitingNames });
  };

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
      onPress: refillSeats,
    },
    {
      label: 'Change setup',
      icon: 'options-outline',
      onPress: () => openSetup({ template: setupOfGame(game) }),
    },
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
