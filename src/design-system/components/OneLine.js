/**
 * A small line that never wraps. Where room is short its `lead` is cut, and its `rest` stays whole.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from './AppText';

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  lead: { flexShrink: 1 },
  rest: { flexShrink: 0 },
});

export default function OneLine({ lead, rest = '', ...leadProps }) {
  return (
    <View style={styles.line}>
      <AppText preset="caption" numberOfLines={1} style={styles.lead} {...leadProps}>
        {lead}
      </AppText>
      {rest !== '' && (
        <AppText preset="caption" style={styles.rest}>
          {rest}
        </AppText>
      )}
    </View>
  );
}

OneLine.propTypes = { lead: PropTypes.string.isRequired, rest: PropTypes.string };
