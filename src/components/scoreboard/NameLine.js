/**
 * A name and what is said of it, on one line. Where room is short the name is cut, and not the rest.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { styleShape } from '../../design-system/propShapes';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  name: { flexShrink: 1 },
  rest: { flexShrink: 0 },
});

export default function NameLine({ name, rest, style = undefined, ...textProps }) {
  return (
    <View style={styles.line}>
      <AppText numberOfLines={1} style={[style, styles.name]} {...textProps}>
        {name}
      </AppText>
      <AppText style={[style, styles.rest]} {...textProps}>
        {`\u00A0${rest}`}
      </AppText>
    </View>
  );
}

NameLine.propTypes = {
  name: PropTypes.string.isRequired,
  rest: PropTypes.string.isRequired,
  style: styleShape,
};
