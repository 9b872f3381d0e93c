/**
 * The bar of buttons at the foot of a screen, with room above them for a few lines.
 */

import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { pageColumn, space } from '../tokens';
import CappedTextScale from './CappedTextScale';
import PushButton from './PushButton';

const useStyles = themedStyles((palette) => ({
  dock: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.line },
  column: { ...pageColumn, gap: 2, paddingVertical: space.xs + 2 },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
}));

export default function ActionDock({ actions, children = null }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.dock}>
      <View style={styles.column}>
        {children && <CappedTextScale cap="slot">{children}</CappedTextScale>}
        <View style={styles.buttons}>
          {actions.map(({ label, kind, disabled, onPress }) => (
            <PushButton
              key={label}
              label={label}
              kind={kind}
              disabled={disabled}
              onPress={() => navigation.isFocused() && onPress()}
              style={styles.button}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

ActionDock.propTypes = {
  actions: PropTypes.arrayOf(
    PropTypes.shape({
      label: PropTypes.string.isRequired,
      kind: PropTypes.string,
      disabled: PropTypes.bool,
      onPress: PropTypes.func.isRequired,
    }),
  ).isRequired,
  children: PropTypes.node,
};
