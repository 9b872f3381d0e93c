/**
 * The `known` players who are not seated yet, a tap away. Typing in the seat narrows them.
 */

import { FlatList, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { useWatch } from 'react-hook-form';
import Chip from '../../../design-system/components/Chip';
import { space } from '../../../design-system/tokens';
import { namesForSeat } from '../../../game/stats/recentNames';
import { formShape } from '../../recordShapes';

const styles = StyleSheet.create({ names: { gap: space.xs, paddingLeft: space.xl } });

export default function RecentNames({ form, known, seat, seatCount, onPick }) {
  const seated = useWatch({ control: form.control, name: 'playerNames' }).slice(0, seatCount);
  const offered = namesForSeat(known, seated, seat);
  return (
    offered.length > 0 && (
      <FlatList
        horizontal
        testID="recent-names"
        data={offered}
        renderItem={({ item }) => <Chip label={item.name} onPress={() => onPick(item.name)} />}
        windowSize={3}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.names}
      />
    )
  );
}

RecentNames.propTypes = {
  form: formShape.isRequired,
  known: PropTypes.arrayOf(PropTypes.shape({ name: PropTypes.string, key: PropTypes.string }))
    .isRequired,
  seat: PropTypes.number.isRequired,
  seatCount: PropTypes.number.isRequired,
  onPick: PropTypes.func.isRequired,
};
