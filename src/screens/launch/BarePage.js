/**
 * The frame of a message that stands in for the whole app, clear of the system's bars.
 */

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PropTypes from 'prop-types';
import ScrollBody from '../../design-system/components/ScrollBody';

export default function BarePage({ children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View style={[{ flex: 1 }, insets]}>
      <ScrollBody>{children}</ScrollBody>
    </View>
  );
}

BarePage.propTypes = { children: PropTypes.node.isRequired };
