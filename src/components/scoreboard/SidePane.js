/**
 * One side in a few words: its name and `facts`, over one line more.
 * Panes stand two to a line, in a view of the style `paneLines`.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import OneLine from '../../design-system/components/OneLine';
import { sideTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  pane: { width: '50%', paddingRight: space.xs },
});

export const paneLines = styles.lines;

export default function SidePane({ index, name, facts, children }) {
  return (
    <View testID={`stake-${index}`} accessible style={styles.pane}>
      <OneLine lead={name} rest={`: ${facts}`} preset="smallLabel" tone={sideTone(index)} />
      {children}
    </View>
  );
}

SidePane.propTypes = {
  index: PropTypes.number.isRequired,
  name: PropTypes.string.isRequired,
  facts: PropTypes.string.isRequired,
  children: PropTypes.node.isRequired,
};
