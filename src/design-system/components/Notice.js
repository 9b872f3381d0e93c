/**
 * A message that stands in for a screen's content: empty, locked or failed.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import { centred, space } from '../tokens';
import AppText from './AppText';
import Glyph from './Glyph';
import Spade from './Spade';

const useStyles = themedStyles((palette) => ({
  notice: { ...centred, flexGrow: 1, gap: space.md, paddingVertical: space.xl },
  badge: { ...centred, width: 88, height: 88, borderRadius: 44, backgroundColor: palette.key },
  words: { maxWidth: '100%', textAlign: 'center' },
  actions: { minWidth: 200, gap: space.sm, paddingTop: space.sm },
}));

export default function Notice({ icon, title, detail, children = null }) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <View testID={`icon-${icon}`} style={styles.badge}>
        {icon === 'spade' ? <Spade /> : <Glyph name={icon} size={40} />}
      </View>
      <AppText preset="title" accessibilityRole="header" style={styles.words}>
        {title}
      </AppText>
      <AppText tone="muted" style={styles.words}>
        {detail}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

Notice.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string.isRequired,
  children: PropTypes.node,
};
