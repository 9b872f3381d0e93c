import PropTypes from 'prop-types';
import { TONES } from './palettes';

export const styleShape = PropTypes.oneOfType([PropTypes.object, PropTypes.array, PropTypes.bool]);

export const toneShape = PropTypes.oneOf(TONES);
