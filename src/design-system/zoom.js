/**
 * On a tablet, what the table reads from a distance is drawn larger than what one person reads.
 */

import { createContext } from 'react';

const PHONE_SIDE = 500;
const MOST_ZOOM = 1.5;

/** Multiplies the presets' type, and the height of a button, inside it. */
export const ZoomContext = createContext(1);

export const zoomFor = ({ width, height }) =>
  Math.max(1, Math.min(MOST_ZOOM, Math.min(width, height) / PHONE_SIDE));
