/**
 * A side's name, and the mark of a winner.
 */

import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { sideTone } from '../../design-system/palettes';
import { inlineName } from '../../game/text/words';

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });

export default function SideName({ name, index, isWinner }) {
  return (
    <AppText preset="strong" tone={sideTone(index)} style={styles.name}>
      {inlineName(name)}
      {isWinner && <AppText testID={`winner-${index}`} preset="detail"> ·&nbsp;Winner</AppText>}
    </AppText>
  );
}

SideName.propTypes = {
  name: PropTypes.string.isRequired,
  index: PropTypes.number.isRequired,
  isWinner: PropTypes.bool.isRequired,
};
