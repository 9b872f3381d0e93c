/**
 * A side's line, in its colour and with its own dashes.
 */

import { Polyline } from 'react-native-svg';
import PropTypes from 'prop-types';
import { usePalette } from '../../design-system/appearance';
import { sideTone } from '../../design-system/palettes';

const DASHES = [undefined, [8, 4], [2.5, 3], [11, 3, 2.5, 3]];

export default function ScoreChartLine({ sideIndex, path, testID = undefined }) {
  return (
    <Polyline
      testID={testID}
      points={path.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
      fill="none"
      stroke={usePalette()[sideTone(sideIndex)]}
      strokeWidth={2.5}
      strokeLinejoin="round"
      strokeDasharray={DASHES[sideIndex]}
    />
  );
}

ScoreChartLine.propTypes = {
  sideIndex: PropTypes.number.isRequired,
  path: PropTypes.arrayOf(PropTypes.objectOf(PropTypes.number)).isRequired,
  testID: PropTypes.string,
};
