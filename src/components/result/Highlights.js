/**
 * What the table will remember of a game.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import { space } from '../../design-system/tokens';
import { CARD_PADDING } from './resultLayout';

const useStyles = themedStyles((palette) => ({
  panel: { gap: 0, paddingVertical: 0, paddingHorizontal: CARD_PADDING },
  line: { paddingVertical: space.sm },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
}));

export default function Highlights({ lines }) {
  const styles = useStyles();
  return (
    <Panel style={styles.panel}>
      {lines.map((line, at) => (
        <View key={line} style={[styles.line, at > 0 && styles.ruled]}>
          <AppText testID="highlight" preset="detail">
            {line}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

Highlights.propTypes = { lines: PropTypes.arrayOf(PropTypes.string).isRequired };
