/**
 * Marks a place whose width is fixed, such as a key or a column. The system's text size has less
 * effect on the text inside, so that words stay whole and scores stay on the screen.
 */

import PropTypes from 'prop-types';
import { MAX_FONT_SCALE } from '../typography';
import useTextScale, { TextScaleContext } from '../useTextScale';

export default function CappedTextScale({ cap = 'tight', children }) {
  const lowest = Math.min(MAX_FONT_SCALE[cap], useTextScale());
  return <TextScaleContext.Provider value={lowest}>{children}</TextScaleContext.Provider>;
}

CappedTextScale.propTypes = {
  cap: PropTypes.oneOf(Object.keys(MAX_FONT_SCALE)),
  children: PropTypes.node.isRequired,
};
