/**
 * A partnership's row, or a player's, which adds nils and opens their page.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import Glyph from '../../design-system/components/Glyph';
import Tappable from '../../design-system/components/Tappable';
import { figureCells, ownerName, figuresSummary } from '../../game/text/figuresText';
import FiguresCell from './FiguresCell';
import { CHEVRON_SIZE, figuresShape, useFiguresTableStyles } from './figuresTable';

export default function FiguresRow({ figures, isLast, testID, onOpen = undefined }) {
  const styles = useFiguresTableStyles();
  const { won, winRate, nils } = figureCells(figures);
  const row = {
    testID,
    accessibilityLabel: figuresSummary(figures),
    style: [styles.row, styles.body, isLast && styles.last],
  };
  const cells = (
    <>
      <FiguresCell preset="label" style={styles.name}>
        {ownerName(figures)}
      </FiguresCell>
      <View style={nils ? styles.playerFigures : styles.partnerFigures}>
        <FiguresCell style={styles.count}>{won}</FiguresCell>
        <FiguresCell preset="tinyFigure" style={styles.rate}>
          {winRate}
        </FiguresCell>
        {nils && <FiguresCell style={styles.count}>{nils}</FiguresCell>}
        {onOpen && <Glyph name="chevron-forward" size={CHEVRON_SIZE} tone="muted" />}
      </View>
    </>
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
  isLast: PropTypes.bool.isRequired,
  testID: PropTypes.string.isRequired,
  onOpen: PropTypes.func,
};
