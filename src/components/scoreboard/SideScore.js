/**
 * One side on the scoreboard. Two sides stand next to each other; more become compact rows.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import ProgressBar from '../../design-system/components/ProgressBar';
import { sideTone } from '../../design-system/palettes';
import { inRow, space, wrapping } from '../../design-system/tokens';
import { linesForNames } from '../../design-system/typography';
import { isActive, openRoundOf } from '../../game/gameState';
import { hasTarget } from '../../game/rules';
import { bagStatus, dangerText, partnersText, targetProgress } from '../../game/text/gameText';
import { contractText, partnerBidsText } from '../../game/text/roundText';
import { totalText } from '../../game/words';
import { gameShape, sideShape } from '../recordShapes';
import SideContract from './SideContract';
import SideName from './SideName';

const useStyles = themedStyles((palette) => ({
  card: { flex: 1, minWidth: 0, gap: 2, paddingHorizontal: space.sm, paddingVertical: space.sm },
  row: { paddingVertical: space.xs, gap: 2 },
  winner: { borderColor: palette.primary, boxShadow: `0 0 0 2px ${palette.primary}` },
  columns: { ...inRow, gap: space.sm },
  about: { flex: 1 },
  names: { flexGrow: 1 },
  line: { ...wrapping, columnGap: space.sm },
  words: { maxWidth: '100%' },
  beside: { maxWidth: '36%' },
}));

export default function SideScore({ game, side, index, isRow, totalSize }) {
  const styles = useStyles();
  const isWinner = game.winnerSideIds.includes(side.id);
  const round = isActive(game) && openRoundOf(game);
  const progress = isActive(game) && hasTarget(game.rules) && targetProgress(game, side.id);
  const partners = partnersText(game, side);
  const danger = dangerText(game, side.id);
  const bags = bagStatus(game, side.id);
  const bid = round ? contractText(side, round) : '';

  const names = (
    <View style={isRow ? styles.line : styles.names}>
      <SideName name={side.name} index={index} isWinner={isWinner} />
      {partners !== '' && (
        <AppText preset="detail" numberOfLines={linesForNames(partners)} style={styles.words}>
          {partners}
        </AppText>
      )}
    </View>
  );
  const score = (
    <AppText
      testID={`total-${index}`}
      preset="bigFigure"
      allowFontScaling={false}
      style={{ fontSize: totalSize, lineHeight: Math.round(totalSize * 1.15) }}
    >
      {totalText(game.totals[side.id])}
    </AppText>
  );
  const standing = (
    <View style={isRow && styles.line}>
      {progress && (
        <AppText preset="caption" tone="muted">
          {progress.text}
        </AppText>
      )}
      <AppText
        testID={`bags-${index}`}
        preset="label"
        tone={bags.isNear ? 'warning' : 'text'}
        style={styles.words}
      >
        {bags.text}
      </AppText>
      {danger !== '' && (
        <AppText preset="label" tone="bad" style={styles.words}>
          {danger}
        </AppText>
      )}
    </View>
  );
  const contract = bid !== '' && (
    <SideContract
      contract={bid}
      partnerBids={partnerBidsText(game, side, round)}
      index={index}
      isInline={isRow}
    />
  );

  if (isRow) {
    const isTeam = partners !== '';
    return (
      <Panel testID={`score-${index}`} style={[styles.row, isWinner && styles.winner]}>
        <View style={styles.columns}>
          <View style={styles.about}>
            {names}
            {standing}
          </View>
          {!isTeam && contract && <View style={styles.beside}>{contract}</View>}
          {score}
        </View>
        {isTeam && contract}
      </Panel>
    );
  }
  return (
    <Panel testID={`score-${index}`} style={[styles.card, isWinner && styles.winner]}>
      {names}
      {score}
      {progress && <ProgressBar percent={100 * progress.fraction} tone={sideTone(index)} />}
      {standing}
      {contract}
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
