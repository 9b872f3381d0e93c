/**
 * How far a long count of the games has come.
 */

import PropTypes from 'prop-types';
import Notice from '../../design-system/components/Notice';
import ProgressBar from '../../design-system/components/ProgressBar';

const TITLE = 'Counting games';

export default function CountingNotice({ progress }) {
  const percent = Math.round(100 * progress);
  return (
    <Notice icon="people" title={TITLE} detail={`${percent}% done`}>
      <ProgressBar label={TITLE} percent={percent} testID="players-progress" />
    </Notice>
  );
}

CountingNotice.propTypes = { progress: PropTypes.number.isRequired };
