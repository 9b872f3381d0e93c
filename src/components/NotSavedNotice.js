/**
 * Stays at the foot of every page for as long as a change has not reached the device. At the top
 * it would push the keys from under the finger.
 */

import { Platform, View } from 'react-native';
import { themedStyles } from '../design-system/appearance';
import AppText from '../design-system/components/AppText';
import CappedTextScale from '../design-system/components/CappedTextScale';
import { pageColumn, space } from '../design-system/tokens';
import { useAppState } from '../store/StoreContext';

// A browser gives the site a fixed share, however much room the phone has.
const CURE =
  Platform.OS === 'web'
    ? 'Keep the app open. In History, back up, then delete old games.'
    : 'Free some storage, and keep the app open.';

const useStyles = themedStyles((palette) => ({
  band: { backgroundColor: palette.bad },
  column: { ...pageColumn, paddingVertical: space.xs },
}));

export default function NotSavedNotice() {
  const styles = useStyles();
  if (!useAppState((state) => state.hasUnsaved)) return null;
  return (
    <View testID="not-saved" accessible style={styles.band}>
      <View style={styles.column}>
        <CappedTextScale>
          <AppText preset="label" tone="onPrimary">
            Not saved
          </AppText>
          <AppText preset="caption" tone="onPrimary">
            {CURE}
          </AppText>
        </CappedTextScale>
      </View>
    </View>
  );
}
