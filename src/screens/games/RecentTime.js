/**
 * When something happened, as in "Today, 9:40 PM".
 */

import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { useAppState } from '../../store/StoreContext';
import { recentTimeText } from '../../utils/dates';

export default function RecentTime({ time }) {
  const now = useAppState((state) => state.now);
  return (
    <AppText preset="caption" tone="muted">
      {recentTimeText(time, now)}
    </AppText>
  );
}

RecentTime.propTypes = { time: PropTypes.string.isRequired };
