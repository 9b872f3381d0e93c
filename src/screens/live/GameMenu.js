/**
 * The ⋯ sheet of a live game.
 */

import { ScrollView, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Glyph from '../../design-system/components/Glyph';
import Overlay from '../../design-system/components/Overlay';
import Tappable from '../../design-system/components/Tappable';
import { inRow, space } from '../../design-system/tokens';

const styles = StyleSheet.create({ item: { ...inRow, minHeight: 52, gap: space.lg } });

export default function GameMenu({ onEndGame, onClosed }) {
  const navigation = useNavigation();
  const opens = (screen) => () => navigation.navigate(screen);
  const items = [
    { label: 'Edit Names', icon: 'create-outline', action: opens('EditNames') },
    { label: 'View Rules', icon: 'book-outline', action: opens('ViewRules') },
    { label: 'Update Rules', icon: 'options-outline', action: opens('UpdateRules') },
    {
      label: 'End Game', icon: 'stop-circle-outline', action: onEndGame, tone: 'bad',
    },
  ];
  return (
    <Overlay kind="sheet" title="This game" onClosed={onClosed}>
      {(close) => (
        <ScrollView>
          {items.map(({
            label, icon, action, tone,
          }, index) => (
            <Tappable
              key={label}
              testID={`menu-${index}`}
              accessibilityLabel={label}
              onPress={() => close(action)}
              style={styles.item}
            >
              <Glyph name={icon} tone={tone} />
              <AppText preset="strong" tone={tone}>{label}</AppText>
            </Tappable>
          ))}
        </ScrollView>
      )}
    </Overlay>
  );
}

GameMenu.propTypes = {
  onEndGame: PropTypes.func.isRequired,
  onClosed: PropTypes.func.isRequired,
};
