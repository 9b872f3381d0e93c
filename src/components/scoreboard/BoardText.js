/**
 * One line of the scoreboard. Its `type` already has the system's text size, and its letters
 * shrink to fit `width`. An empty line keeps its height.
 */

import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { styleShape } from '../../design-system/propShapes';
import { fitted } from './textFit';

export default function BoardText({
  type,
  width = Infinity,
  style = undefined,
  children = '',
  ...textProps
}) {
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      style={[fitted(type, children, width), { minHeight: type.lineHeight }, style]}
      {...textProps}
    >
      {children}
    </AppText>
  );
}

BoardText.propTypes = {
  type: PropTypes.shape({ fontSize: PropTypes.number, lineHeight: PropTypes.number }).isRequired,
  width: PropTypes.number,
  style: styleShape,
  children: PropTypes.string,
};
