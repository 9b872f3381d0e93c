/**
 * The toasts, just above the dock or tab bar of the screen that is up. They take their room from the
 * page, so they cover nothing.
 */

import { View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { themedStyles } from '../design-system/appearance';
import AppText from '../design-system/components/AppText';
import CappedTextScale from '../design-system/components/CappedTextScale';
import Glyph from '../design-system/components/Glyph';
import { useRoom } from '../design-system/room';
import { inRow, pageColumn, RADIUS, space } from '../design-system/tokens';
import { useAppState } from '../store/StoreContext';

const useStyles = themedStyles((palette) => ({
  stack: { ...pageColumn, gap: space.xs, paddingVertical: space.xs },
  banner: {
    ...inRow,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    borderRadius: RADIUS,
  },
  news: { backgroundColor: palette.text },
  error: { backgroundColor: palette.bad },
  words: { flex: 1 },
}));

export default function ToastStack() {
  const styles = useStyles();
  const { isSideways } = useRoom();
  const toasts = useAppState((state) => state.toasts);
  if (!useIsFocused()) return null;
  return (
    toasts.length > 0 && (
      <View role="alert" style={styles.stack}>
        {toasts.map(({ id, text, tone }) => (
          <View key={id} style={[styles.banner, styles[tone]]}>
            {tone === 'error' && <Glyph name="alert-circle" size={20} tone="onPrimary" />}
            <CappedTextScale cap="slot">
              <AppText testID="toast" preset="label" tone="onPrimary" style={styles.words}>
                {isSideways ? text.replace(/\n/g, ' · ') : text}
              </AppText>
            </CappedTextScale>
          </View>
        ))}
      </View>
    )
  );
}
