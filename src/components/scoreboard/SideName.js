/**
 * A side's name, on one line, and the mark of a winner.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { sideTone } from '../../design-system/palettes';
import { wrapping } from '../../design-system/tokens';
import { inlineName } from '../../game/words';

const styles = StyleSheet.create({
  line: { ...wrapping, maxWidth: '100%' },
  name: { maxWidth: '100%' },
});

export default function SideName({ name, index, isWinner }) {
  return (
    <View style={styles.line}>
      <AppText preset="strong" tone={sideTone(index)} numberOfLines={1} style={styles.name}>
        {inlineName(name)}
      </AppText>
      {isWinner && (
        <AppText testID={`won-${index}`} preset="detail">
          &nbsp;· Winner
        </AppText>
      )}
    </View>
  );
}

SideName.propTypes = {
  name: PropTypes.string.isRequired,
  index: PropTypes.number.isRequired,
  isWinner: PropTypes.bool.isRequired,
};
