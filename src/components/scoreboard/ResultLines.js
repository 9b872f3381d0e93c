/**
 * A side's round, line by line, down to the sum.
 */

import { memo } from 'react';
import isEqual from 'fast-deep-equal';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import SplitRow from '../../design-system/components/SplitRow';
import { pointsTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';
import { bagsAddedText, lineText } from '../../game/text/roundText';
import { deltaText } from '../../game/text/words';
import { resultShape } from '../recordShapes';

const useStyles = themedStyles((palette) => ({
  sum: {
    marginTop: 'auto', paddingTop: space.xs, borderTopWidth: 1, borderColor: palette.line,
  },
}));

function ResultLines({ players, result, preset = 'detail' }) {
  const styles = useStyles();
  return (
    <>
      {result.lines.map((line, position) => (
        // eslint-disable-next-line react/no-array-index-key -- two penalties are alike
        <SplitRow key={position} label={lineText(players, line)} preset={preset}>
          <AppText testID="line-points" preset="tinyFigure" tone={pointsTone(line.points)}>
            {deltaText(line.points)}
          </AppText>
        </SplitRow>
      ))}
      <SplitRow label={bagsAddedText(result)} preset={preset} style={styles.sum}>
        <AppText testID="delta" preset="figure">{deltaText(result.delta)}</AppText>
      </SplitRow>
    </>
  );
}

ResultLines.propTypes = {
  players: PropTypes.arrayOf(PropTypes.shape({ name: PropTypes.string })).isRequired,
  result: resultShape.isRequired,
  preset: PropTypes.string,
};

export default memo(ResultLines, isEqual);
