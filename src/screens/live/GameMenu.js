/**
 * The ⋯ button of Live Game and Game Over, with its sheet.
 */

import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { gameShape } from '../../components/recordShapes';
import IconButton from '../../design-system/components/IconButton';
import MenuSheet from '../../design-system/components/MenuSheet';

export default function GameMenu({ game, onEndGame = undefined }) {
  const [isOpen, setIsOpen] = useState(false);
  const navigation = useNavigation();
  const opens =
    (...route) =>
    () =>
      navigation.navigate(...route);
  const items = [
    { label: 'Edit Names', icon: 'create-outline', onPress: opens('EditNames', { game }) },
    { label: 'View Rules', icon: 'book-outline', onPress: opens('ViewRules', { game }) },
  ];
  const liveItems = [
    { label: 'Update Rules', icon: 'options-outline', onPress: opens('UpdateRules') },
    { label: 'End Game', icon: 'stop-circle-outline', tone: 'bad', onPress: onEndGame },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Game menu"
        testID="game-menu"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title="This game"
          items={onEndGame ? [...items, ...liveItems] : items}
          onClosed={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

GameMenu.propTypes = { game: gameShape.isRequired, onEndGame: PropTypes.func };
