/**
 * A heading, over a card that has a ruled line between its children.
 */

import { Children } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import { space } from '../../design-system/tokens';

const useStyles = themedStyles((palette) => ({
  title: { paddingTop: space.sm, paddingHorizontal: space.xs },
  card: { gap: 0, paddingVertical: 0 },
  rule: { paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
}));

export default function RuleGroup({ title, children }) {
  const styles = useStyles();
  return (
    <>
      <AppText preset="label" tone="muted" accessibilityRole="header" style={styles.title}>
        {title}
      </AppText>
      <Panel testID={`group-${title}`} style={styles.card}>
        {Children.map(children, (child, index) => (
          <View style={[styles.rule, index > 0 && styles.ruled]}>{child}</View>
        ))}
      </Panel>
    </>
  );
}

RuleGroup.propTypes = { title: PropTypes.string.isRequired, children: PropTypes.node.isRequired };
