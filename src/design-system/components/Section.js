/**
 * A card of form controls.
 */

import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { space } from '../tokens';
import AppText from './AppText';
import Panel from './Panel';

const styles = StyleSheet.create({ section: { gap: space.sm } });

export default function Section({ title = undefined, children }) {
  return (
    <Panel style={styles.section}>
      {title && (
        <AppText preset="strong" accessibilityRole="header">
          {title}
        </AppText>
      )}
      {children}
    </Panel>
  );
}

Section.propTypes = { title: PropTypes.string, children: PropTypes.node.isRequired };
