/**
 * Shown when a screen throws.
 */

import PropTypes from 'prop-types';
import Notice from '../../design-system/components/Notice';
import PushButton from '../../design-system/components/PushButton';
import BarePage from './BarePage';

export default function CrashScreen({ resetErrorBoundary }) {
  return (
    <BarePage>
      <Notice
        icon="warning"
        title="Something went wrong"
        detail="This screen could not be shown. Your games are unchanged."
      >
        <PushButton label="Back to Games" onPress={resetErrorBoundary} />
      </Notice>
    </BarePage>
  );
}

CrashScreen.propTypes = { resetErrorBoundary: PropTypes.func.isRequired };
