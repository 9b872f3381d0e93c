/**
 * The ⋯ button of a game from History, with its sheet.
 */

import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { gameShape } from '../../components/recordShapes';
import IconButton from '../../design-system/components/IconButton';
import MenuSheet from '../../design-system/components/MenuSheet';
import { wasStopped } from '../../game/gameState';
import ResumeDialog from '../nextGame/ResumeDialog';
import useResume from '../nextGame/useResume';

export default function PastGameMenu({ game }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { resume, question } = useResume(game);
  const items = [
    {
      label: 'View Rules',
      icon: 'book-outline',
      onPress: () => navigation.navigate('ViewRules', { game }),
    },
    {
      label: 'Edit Names',
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditNames', { game }),
    },
    {
      label: 'Correct scores',
      icon: 'options-outline',
      onPress: () => navigation.navigate('GameOver', { gameId: game.id }),
    },
    ...(wasStopped(game) ? [{ label: 'Resume', icon: 'play-outline', onPress: resume }] : []),
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Past game menu"
        testID="past-menu"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title="This game" items={items} onClosed={() => setIsOpen(false)} />}
      {question && <ResumeDialog {...question} />}
    </>
  );
}

PastGameMenu.propTypes = { game: gameShape.isRequired };
