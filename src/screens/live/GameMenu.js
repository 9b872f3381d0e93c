/**
 * The ⋯ sheet of a live game.
 */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { gameShape } from '../../components/recordShapes';
import MenuSheet from '../../design-system/components/MenuSheet';

export default function GameMenu({ game, onEndGame, onClosed }) {
  const navigation = useNavigation();
  const opens =
    (...route) =>
    () =>
      navigation.navigate(...route);
  const items = [
    { label: 'Edit Names', icon: 'create-outline', onPress: opens('EditNames', { game }) },
    {
      label: 'View Rules',
      icon: 'book-outline',
      onPress: opens('ViewRules', { rules: game.rules }),
    },
    { label: 'Update Rules', icon: 'options-outline', onPress: opens('UpdateRules') },
    { label: 'End Game', icon: 'stop-circle-outline', tone: 'bad', onPress: onEndGame },
  ];
  return <MenuSheet title="This game" items={items} onClosed={onClosed} />;
}

GameMenu.propTypes = {
  game: gameShape.isRequired,
  onEndGame: PropTypes.func.isRequired,
  onClosed: PropTypes.func.isRequired,
};
