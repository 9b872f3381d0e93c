/**
 * The head of a table of figures.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import FiguresCell from './FiguresCell';
import { useFiguresTableStyles } from './figuresTable';

const HEADING = { preset: 'smallLabel', tone: 'muted' };

export default function FiguresHead({ title, hasNils = false }) {
  const styles = useFiguresTableStyles();
  return (
    <View style={[styles.row, styles.head]}>
      <FiguresCell {...HEADING} accessibilityRole="header" style={styles.name}>
        {title}
      </FiguresCell>
      <View style={hasNils ? styles.playerFigures : styles.partnerFigures}>
        <FiguresCell {...HEADING} style={styles.count}>
          Won
        </FiguresCell>
        <FiguresCell {...HEADING} style={styles.rate}>
          Win rate
        </FiguresCell>
        {hasNils && (
          <FiguresCell {...HEADING} style={styles.count}>
            Nils made
          </FiguresCell>
        )}
        {hasNils && <View style={styles.chevron} />}
      </View>
    </View>
  );
}

FiguresHead.propTypes = { title: PropTypes.string.isRequired, hasNils: PropTypes.bool };
