/**
 * The bar of buttons at the foot of a screen, with a few lines above them, or sideways beside.
 */

import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { usePageStyle, useRoom } from '../room';
import { shieldDock } from '../tapShield';
import { inRow, space } from '../tokens';
import CappedTextScale from './CappedTextScale';
import DockShield from './DockShield';
import PushButton, { BOX_HEIGHT } from './PushButton';

const PADDING = space.xs + 2;
const GAP = 2;

/** For a screen that shares out its height before it is drawn. */
export const dockHeightFor = (wordsHeight, { isSideways, zoom }) =>
  1 +
  2 * PADDING +
  (isSideways ? Math.max(wordsHeight, BOX_HEIGHT * zoom) : wordsHeight + GAP + BOX_HEIGHT * zoom);

const useStyles = themedStyles((palette) => ({
  dock: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.line },
  column: { gap: GAP, paddingVertical: PADDING },
  line: { ...inRow, justifyContent: 'flex-end', gap: space.lg },
  words: { paddingHorizontal: space.xs, gap: 2 },
  wordsBeside: { flex: 1 },
  // On a phone, `flex` would add its share to this least width.
  buttonsBeside: { width: '40%', minWidth: 280 },
  buttonsAlone: { width: '60%', minWidth: 380 },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
}));

export default function ActionDock({ actions, children = null }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const page = usePageStyle();
  const { isSideways } = useRoom();
  const press = (act) => {
    shieldDock();
    if (navigation.isFocused()) act();
  };
  return (
    <View style={styles.dock}>
      <View style={[page, styles.column, isSideways && styles.line]}>
        {children && (
          <View testID="dock-words" style={[styles.words, isSideways && styles.wordsBeside]}>
            <CappedTextScale cap="slot">{children}</CappedTextScale>
          </View>
        )}
        <View
          style={[
            styles.buttons,
            isSideways && (children ? styles.buttonsBeside : styles.buttonsAlone),
          ]}
        >
          {actions.map(({ label, kind, disabled, onPress }) => (
            <PushButton
              key={label}
              label={label}
              kind={kind}
              disabled={disabled}
              onPress={() => press(onPress)}
              style={styles.button}
            />
          ))}
        </View>
      </View>
      <DockShield />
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
