/**
 * Marks a place whose width is fixed, such as a key or a column. The system's text size has less
 * effect on the text inside, so that words stay whole and scores stay on the screen.
 */

import { createContext } from 'react';
import PropTypes from 'prop-types';

export const IsScaleCappedContext = createContext(false);

export default function CappedTextScale({ children }) {
  return <IsScaleCappedContext.Provider value>{children}</IsScaleCappedContext.Provider>;
}

CappedTextScale.propTypes = { children: PropTypes.node.isRequired };
