/**
 * Hands the system's text size to all the text inside.
 */

import { useWindowDimensions } from 'react-native';
import PropTypes from 'prop-types';
import { MAX_FONT_SCALE } from '../typography';
import { TextScaleContext } from '../useTextScale';

export default function SystemTextScale({ children }) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.roomy);
  return <TextScaleContext.Provider value={scale}>{children}</TextScaleContext.Provider>;
}

SystemTextScale.propTypes = { children: PropTypes.node.isRequired };
