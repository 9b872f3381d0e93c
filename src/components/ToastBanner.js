/**
 * One toast. It announces itself and leaves on its own.
 */

import { useEffect } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../design-system/appearance';
import AppText from '../design-system/components/AppText';
import Glyph from '../design-system/components/Glyph';
import CappedTextScale from '../design-system/components/CappedTextScale';
import { inRow, RADIUS, space } from '../design-system/tokens';
import useAnnouncement from '../design-system/useAnnouncement';
import { useStoreApi } from '../store/StoreContext';

const SHOWN_MS = { news: 4000, error: 7000 };

const useStyles = themedStyles((palette) => ({
  banner: {
    ...inRow,
    minHeight: 46,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: RADIUS,
  },
  news: { backgroundColor: palette.text },
  error: { backgroundColor: palette.bad },
  words: { flex: 1 },
}));

export default function ToastBanner({ id, text, tone }) {
  const styles = useStyles();
  const { dismissToast } = useStoreApi().getState();

  useAnnouncement(text);
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), SHOWN_MS[tone]);
    return () => clearTimeout(timer);
  }, [id, tone, dismissToast]);

  return (
    <View style={[styles.banner, styles[tone]]}>
      {tone === 'error' && <Glyph name="alert-circle" size={20} tone="onPrimary" />}
      <CappedTextScale>
        <AppText testID="toast" preset="label" tone="onPrimary" style={styles.words}>{text}</AppText>
      </CappedTextScale>
    </View>
  );
}

ToastBanner.propTypes = {
  id: PropTypes.number.isRequired,
  text: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(Object.keys(SHOWN_MS)).isRequired,
};
