/**
 * A side's line, in its colour. Its `place` gives it its own dashes, and a winner's is strong.
 */

import { Polyline } from 'react-native-svg';
import PropTypes from 'prop-types';
import { usePalette } from '../../design-system/appearance';
import { sideTone } from '../../design-system/palettes';

const DASHES = [undefined, [7, 4], [2, 3], [11, 3, 2.5, 3]];

export default function ScoreChartLine({
  line: { index, place, isWinner },
  path,
  testID = undefined,
}) {
  return (
    <Polyline
      testID={testID}
      points={path.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
      fill="none"
      stroke={usePalette()[sideTone(index)]}
      strokeWidth={isWinner ? 4 : 2}
      strokeLinejoin="round"
      strokeDasharray={DASHES[place]}
    />
  );
}

ScoreChartLine.propTypes = {
  line: PropTypes.shape({
    index: PropTypes.number,
    place: PropTypes.number,
    isWinner: PropTypes.bool,
  }).isRequired,
  path: PropTypes.arrayOf(PropTypes.objectOf(PropTypes.number)).isRequired,
  testID: PropTypes.string,
};
