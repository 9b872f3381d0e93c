/**
 * The bar of buttons at the foot of a screen, with room above them for the number pad.
 *
 * Every screen has its main button in the same place, so the second half of a double tap would
 * press the next screen's. For a moment after a press, a shield covers the buttons of all docks.
 */

import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { create } from 'zustand';
import { themedStyles } from '../appearance';
import { pageColumn, space } from '../tokens';
import PushButton from './PushButton';

const DOUBLE_TAP_MS = 350;

const useShield = create(() => ({ timer: null }));

function raiseShield() {
  clearTimeout(useShield.getState().timer);
  const timer = setTimeout(() => useShield.setState({ timer: null }), DOUBLE_TAP_MS);
  useShield.setState({ timer });
}

const useStyles = themedStyles((palette) => ({
  dock: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.line },
  column: { ...pageColumn, gap: space.sm, paddingVertical: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
}));

export default function ActionDock({ actions, children = null }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isShielded = useShield(({ timer }) => timer !== null);

  const press = (onPress) => {
    if (!navigation.isFocused()) return;
    raiseShield();
    onPress();
  };

  return (
    <View style={styles.dock}>
      <View style={styles.column}>
        {children}
        <View style={styles.buttons}>
          {actions.map(({
            label, kind, disabled, onPress,
          }) => (
            <PushButton
              key={label}
              label={label}
              kind={kind}
              disabled={disabled}
              onPress={() => press(onPress)}
              style={styles.button}
            />
          ))}
          {isShielded && <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />}
        </View>
      </View>
    </View>
  );
}

ActionDock.propTypes = {
  actions: PropTypes.arrayOf(PropTypes.shape({
    label: PropTypes.string.isRequired,
    kind: PropTypes.string,
    disabled: PropTypes.bool,
    onPress: PropTypes.func.isRequired,
  })).isRequired,
  children: PropTypes.node,
};
