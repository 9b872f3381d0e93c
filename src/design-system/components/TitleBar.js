/**
 * A screen's title, with the way back and one optional action.
 */

import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { usePageStyle } from '../room';
import { inRow, space, wrapping } from '../tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import CappedTextScale from './CappedTextScale';

export const TITLE_BAR_HEIGHT = 51;

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.line },
  row: { ...inRow, minHeight: TITLE_BAR_HEIGHT - 1, paddingHorizontal: space.xs },
  words: { maxWidth: '100%' },
  titles: {
    ...wrapping,
    alignItems: 'baseline',
    columnGap: space.md,
    flex: 1,
    paddingHorizontal: space.xs,
  },
  titlesAlone: { paddingHorizontal: space.md },
}));

export default function TitleBar({ title, subtitle, hasBack, action = null }) {
  const styles = useStyles();
  const page = usePageStyle();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const goBack = () => navigation.isFocused() && navigation.goBack();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[page, styles.row]}>
        {hasBack && <IconButton icon="chevron-back" label="Back" testID="back" onPress={goBack} />}
        <CappedTextScale cap={action ? 'slot' : 'tight'}>
          <View style={[styles.titles, !hasBack && styles.titlesAlone]}>
            <AppText preset="title" accessibilityRole="header" style={styles.words}>
              {title}
            </AppText>
            {subtitle !== '' && (
              <AppText testID="subtitle" preset="detail" tone="muted" style={styles.words}>
                {subtitle}
              </AppText>
            )}
          </View>
        </CappedTextScale>
        {action}
      </View>
    </View>
  );
}

TitleBar.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string.isRequired,
  hasBack: PropTypes.bool.isRequired,
  action: PropTypes.node,
};
