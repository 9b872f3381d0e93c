/**
 * An icon. It is decoration: the control around it carries the name.
 */

import Ionicons from '@react-native-vector-icons/ionicons/static';
import PropTypes from 'prop-types';
import { usePalette } from '../appearance';
import ICONS from '../icons';
import { toneShape } from '../propShapes';

export default function Glyph({ name, size = 24, tone = 'text' }) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}

Glyph.propTypes = {
  name: PropTypes.oneOf(ICONS).isRequired,
  size: PropTypes.number,
  tone: toneShape,
};
