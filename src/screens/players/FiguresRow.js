/**
 * A partnership's row, or a player's, which opens their page.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import PairedNames from '../../components/scoreboard/PairedNames';
import AppText from '../../design-system/components/AppText';
import Glyph from '../../design-system/components/Glyph';
import Tappable from '../../design-system/components/Tappable';
import useTextScale from '../../design-system/useTextScale';
import { figureCells, figuresSummary } from '../../game/text/figuresText';
import { CHEVRON_SIZE, figuresShape, useFiguresTableStyles, widthsShape } from './figuresTable';
import RankMark from './RankMark';

export default function FiguresRow({ figures, widths, isLast, testID, onOpen = undefined }) {
  const styles = useFiguresTableStyles();
  const isTextLarge = useTextScale() > 1;
  const { won, rate, streak } = figureCells(figures);
  // Large text leaves too little of a line for two names.
  const nameLines = isTextLarge ? figures.names.map((name) => [name]) : [figures.names];
  const row = {
    testID,
    accessibilityLabel: figuresSummary(figures),
    style: [styles.frame, isLast && styles.last],
  };
  const cells = (
    <View style={[styles.row, styles.body]}>
      {widths.rank.width > 0 && <RankMark figures={figures} style={widths.rank} />}
      <View style={styles.name}>
        {nameLines.map((names) => (
          <PairedNames key={names[0]} names={names} preset="label" />
        ))}
      </View>
      <AppText preset="detail" style={[styles.figure, widths.won]}>
        {won}
      </AppText>
      <AppText preset="detail" style={[styles.figure, widths.rate]}>
        {rate}
      </AppText>
      <AppText preset="detail" tone="muted" style={[styles.figure, widths.streak]}>
        {streak}
      </AppText>
      <View style={styles.chevron}>
        {onOpen && <Glyph name="chevron-forward" size={CHEVRON_SIZE} tone="muted" />}
      </View>
    </View>
  );
  return onOpen ? (
    <Tappable accessibilityHint="Shows more figures" onPress={() => onOpen(figures)} {...row}>
      {cells}
    </Tappable>
  ) : (
    <View accessible role="group" {...row}>
      {cells}
    </View>
  );
}

FiguresRow.propTypes = {
  figures: figuresShape.isRequired,
  widths: widthsShape.isRequired,
  isLast: PropTypes.bool.isRequired,
  testID: PropTypes.string.isRequired,
  onOpen: PropTypes.func,
};
