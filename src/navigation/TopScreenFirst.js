/**
 * Holds back a screen that starts out covered, such as the tabs beneath a resumed game, until the
 * screen on top has been drawn.
 */

import { useDeferredValue } from 'react';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

export default function TopScreenFirst({ children }) {
  return useDeferredValue(true, useNavigation().isFocused()) ? children : null;
}

TopScreenFirst.propTypes = { children: PropTypes.node.isRequired };
