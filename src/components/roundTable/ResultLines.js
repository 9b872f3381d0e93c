/**
 * A side's round, line by line.
 */

import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import SplitRow from '../../design-system/components/SplitRow';
import { pointsTone } from '../../design-system/palettes';
import { lineText } from '../../game/text/resultText';
import { deltaText } from '../../game/words';
import { resultShape } from '../recordShapes';

export default function ResultLines({ players, result }) {
  return result.lines.map((line, position) => (
    // eslint-disable-next-line react/no-array-index-key -- two penalties are alike
    <SplitRow key={position} label={lineText(players, line)}>
      <AppText testID="line-points" preset="tinyFigure" tone={pointsTone(line.points)}>
        {deltaText(line.points)}
      </AppText>
    </SplitRow>
  ));
}

ResultLines.propTypes = {
  players: PropTypes.arrayOf(PropTypes.shape({ name: PropTypes.string })).isRequired,
  result: resultShape.isRequired,
};
