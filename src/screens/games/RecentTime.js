/**
 * When something happened, as in "Today, 9:40 PM".
 */

import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { recentTimeText } from '../../utils/dates';

export default function RecentTime({ time }) {
  return (
    <AppText preset="caption" tone="muted">
      {recentTimeText(time)}
    </AppText>
  );
}

RecentTime.propTypes = { time: PropTypes.string.isRequired };
