/**
 * The head of the table of players or of partnerships.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import RecordCell from './RecordCell';
import { useRecordTableStyles } from './recordTable';

const HEADING = { preset: 'smallLabel', tone: 'muted' };

export default function RecordHead({ isPlayers = false }) {
  const styles = useRecordTableStyles();
  return (
    <View style={[styles.row, styles.head]}>
      <RecordCell {...HEADING} accessibilityRole="header" style={styles.name}>
        {isPlayers ? 'Player' : 'Partners'}
      </RecordCell>
      <View style={isPlayers ? styles.playerFigures : styles.partnerFigures}>
        <RecordCell {...HEADING} style={styles.count}>
          Won
        </RecordCell>
        <RecordCell {...HEADING} style={styles.rate}>
          Win rate
        </RecordCell>
        {isPlayers && (
          <RecordCell {...HEADING} style={styles.count}>
            Nils made
          </RecordCell>
        )}
        {isPlayers && <View style={styles.chevron} />}
      </View>
    </View>
  );
}

RecordHead.propTypes = { isPlayers: PropTypes.bool };
