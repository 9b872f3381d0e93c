/**
 * Scrolls to its content once whenever `changeKey` changes, and then leaves the page alone.
 */

import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { RevealContext } from '../../design-system/reveal';

export default function ShownAfterChange({ changeKey, children }) {
  const view = useRef(null);
  const reveal = useContext(RevealContext);
  const show = useEffectEvent(() => {
    const release = reveal(view.current, 0);
    release();
  });
  useEffect(() => show(), [changeKey]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}

ShownAfterChange.propTypes = {
  changeKey: PropTypes.string.isRequired,
  children: PropTypes.node.isRequired,
};
