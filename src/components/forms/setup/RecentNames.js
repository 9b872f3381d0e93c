/**
 * Players of recent games who are not seated yet, a tap away.
 */

import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { useWatch } from 'react-hook-form';
import Chip from '../../../design-system/components/Chip';
import { space } from '../../../design-system/tokens';
import recentNames from '../../../game/stats/recentNames';
import { useAppState } from '../../../store/StoreContext';
import { formShape } from '../../recordShapes';

const RECENT_GAMES = 12;

const styles = StyleSheet.create({ names: { gap: space.xs, paddingLeft: space.xl } });

export default function RecentNames({ form, seat, seatCount, onPick }) {
  const game = useAppState((state) => state.game);
  const { items, hasMore } = useAppState((state) => state.history);
  const { readMore } = useAppState((state) => state.historyActions);
  const seated = useWatch({
    control: form.control,
    compute: (typed) => typed.playerNames.slice(0, seatCount),
  });

  const needsMore = hasMore && items.length < RECENT_GAMES;
  useEffect(() => {
    if (needsMore) readMore();
  }, [needsMore, readMore]);

  const names = game ? recentNames([game, ...items.slice(0, RECENT_GAMES)], seated, seat) : [];
  return (
    names.length > 0 && (
      <ScrollView
        horizontal
        testID="recent-names"
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.names}
      >
        {names.map((name) => (
          <Chip key={name} label={name} onPress={() => onPick(name)} />
        ))}
      </ScrollView>
    )
  );
}

RecentNames.propTypes = {
  form: formShape.isRequired,
  seat: PropTypes.number.isRequired,
  seatCount: PropTypes.number.isRequired,
  onPick: PropTypes.func.isRequired,
};
