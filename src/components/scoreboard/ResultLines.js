/**
 * A side's round, line by line, down to the sum.
 */

import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import SplitRow from '../../design-system/components/SplitRow';
import { pointsTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';
import { bagsAddedText, lineText } from '../../game/text/roundText';
import { deltaText } from '../../game/text/words';
import { gameShape, resultShape } from '../shapes';

const useStyles = themedStyles((palette) => ({
  sum: {
    marginTop: 'auto', paddingTop: space.xs, borderTopWidth: 1, borderColor: palette.line,
  },
}));

export default function ResultLines({ game, result, preset = 'detail' }) {
  const styles = useStyles();
  return (
    <>
      {result.lines.map((line, position) => (
        // eslint-disable-next-line react/no-array-index-key -- two penalties are alike
        <SplitRow key={position} label={lineText(game, line)} preset={preset}>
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
  game: gameShape.isRequired,
  result: resultShape.isRequired,
  preset: PropTypes.string,
};
