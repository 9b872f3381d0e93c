/**
 * The head of the table of players or of partnerships.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import FiguresCell from './FiguresCell';
import { useFiguresTableStyles } from './figuresTable';

const HEADING = { preset: 'smallLabel', tone: 'muted' };

export default function FiguresHead({ isPlayers = false }) {
  const styles = useFiguresTableStyles();
  return (
    <View style={[styles.row, styles.head]}>
      <FiguresCell {...HEADING} accessibilityRole="header" style={styles.name}>
        {isPlayers ? 'Player' : 'Partners'}
      </FiguresCell>
      <View style={isPlayers ? styles.playerFigures : styles.partnerFigures}>
        <FiguresCell {...HEADING} style={styles.count}>
          Won
        </FiguresCell>
        <FiguresCell {...HEADING} style={styles.rate}>
          Win rate
        </FiguresCell>
        {isPlayers && (
          <FiguresCell {...HEADING} style={styles.count}>
            Nils made
          </FiguresCell>
        )}
        {isPlayers && <View style={styles.chevron} />}
      </View>
    </View>
  );
}

FiguresHead.propTypes = { isPlayers: PropTypes.bool };
