/**
 * One side on the scoreboard. Two sides stand next to each other; more become compact rows.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles, usePalette } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import { sideTone } from '../../design-system/palettes';
import { inRow, space } from '../../design-system/tokens';
import { isActive } from '../../game/progress';
import { hasTarget } from '../../game/rules';
import { partnersText, targetProgress } from '../../game/text/gameText';
import { totalText } from '../../game/text/words';
import { gameShape, sideShape } from '../recordShapes';
import BagMeter from './BagMeter';

const useStyles = themedStyles((palette) => ({
  card: { flex: 1, minWidth: 0 },
  row: { ...inRow, gap: space.md, paddingVertical: space.sm },
  grow: { flex: 1, gap: 2 },
  names: { flexGrow: 1, gap: 2 },
  nameLine: {
    flexDirection: 'row', alignItems: 'baseline', flexWrap: 'wrap', columnGap: space.sm,
  },
  name: { maxWidth: '100%' },
  track: {
    height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: palette.line,
  },
}));

export default function SideScore({
  game, side, index, isRow, totalSize,
}) {
  const styles = useStyles();
  const tone = sideTone(index);
  const colour = usePalette()[tone];
  const total = game.totals[side.id];
  const partners = partnersText(game, side);
  const progress = isActive(game) && hasTarget(game.rules) && targetProgress(game.rules, total);

  const name = <AppText preset="strong" tone={tone} style={styles.name}>{side.name}</AppText>;
  const players = partners !== '' && <AppText preset="caption" tone="muted">{partners}</AppText>;
  const score = (
    <AppText
      testID={`total-${index}`}
      preset="bigFigure"
      allowFontScaling={false}
      style={{ fontSize: totalSize, lineHeight: Math.round(totalSize * 1.15) }}
    >
      {totalText(total)}
    </AppText>
  );
  const distance = progress && <AppText preset="caption" tone="muted">{progress.text}</AppText>;
  const bags = <BagMeter game={game} bags={game.bags[side.id]} isInline={isRow} testID={`bags-${index}`} />;

  if (isRow) {
    return (
      <Panel style={styles.row}>
        <View style={styles.grow}>
          <View style={styles.nameLine}>
            {name}
            {distance}
          </View>
          {players}
          {bags}
        </View>
        {score}
      </Panel>
    );
  }
  return (
    <Panel style={styles.card}>
      <View style={styles.names}>
        {name}
        {players}
      </View>
      {score}
      {progress && (
        <View style={styles.track}>
          <View style={{ flex: 1, width: `${progress.fraction * 100}%`, backgroundColor: colour }} />
        </View>
      )}
      {distance}
      {bags}
    </Panel>
  );
}

SideScore.propTypes = {
  game: gameShape.isRequired,
  side: sideShape.isRequired,
  index: PropTypes.number.isRequired,
  isRow: PropTypes.bool.isRequired,
  totalSize: PropTypes.number.isRequired,
};
