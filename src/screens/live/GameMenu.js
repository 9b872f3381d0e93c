/**
 * The ⋯ sheet of a live game.
 */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import MenuSheet from '../../design-system/components/MenuSheet';

export default function GameMenu({ onEndGame, onClosed }) {
  const navigation = useNavigation();
  const opens = (screen) => () => navigation.navigate(screen);
  const items = [
    { label: 'Edit Names', icon: 'create-outline', onPress: opens('EditNames') },
    { label: 'View Rules', icon: 'book-outline', onPress: opens('ViewRules') },
    { label: 'Update Rules', icon: 'options-outline', onPress: opens('UpdateRules') },
    { label: 'End Game', icon: 'stop-circle-outline', tone: 'bad', onPress: onEndGame },
  ];
  return <MenuSheet title="This game" items={items} onClosed={onClosed} />;
}

GameMenu.propTypes = { onEndGame: PropTypes.func.isRequired, onClosed: PropTypes.func.isRequired };
