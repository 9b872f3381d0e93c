/**
 * A number or word on the score chart, with its middle at the height `y`.
 */

import { Text } from 'react-native-svg';
import PropTypes from 'prop-types';
import { usePalette } from '../../design-system/appearance';
import { FONTS } from '../../design-system/typography';
import { LABEL_SIZE } from './chartLayout';

export default function ScoreChartLabel({ text, x, y, anchor }) {
  return (
    <Text
      x={x}
      y={y + LABEL_SIZE / 3}
      textAnchor={anchor}
      fill={usePalette().muted}
      fontFamily={FONTS.regular}
      fontSize={LABEL_SIZE}
    >
      {text}
    </Text>
  );
}

ScoreChartLabel.propTypes = {
  text: PropTypes.string.isRequired,
  x: PropTypes.number.isRequired,
  y: PropTypes.number.isRequired,
  anchor: PropTypes.oneOf(['start', 'middle', 'end']).isRequired,
};
