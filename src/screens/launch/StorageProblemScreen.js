/**
 * Shown when storage cannot be opened at launch. Nothing has been written.
 */

import { useState } from 'react';
import PropTypes from 'prop-types';
import Notice from '../../design-system/components/Notice';
import PushButton from '../../design-system/components/PushButton';
import BarePage from './BarePage';

export default function StorageProblemScreen({ problem, load }) {
  const [hasFailedAgain, setHasFailedAgain] = useState(false);
  const retry = () => load().then(() => setHasFailedAgain(true));
  return (
    <BarePage>
      {problem === 'newer' ? (
        <Notice
          icon="arrow-up-circle"
          title="Your games were saved by a newer version"
          detail="Update the app to open them. Nothing has been changed."
        />
      ) : (
        <Notice
          icon="warning"
          title="Saved games could not be loaded"
          detail={
            hasFailedAgain
              ? 'It failed again. Open anyway skips what cannot be read, and keeps it on the device.'
              : 'The device’s storage could not be read. Nothing has been changed.'
          }
        >
          <PushButton label="Try again" onPress={retry} />
          {hasFailedAgain && (
            <PushButton
              label="Open anyway"
              kind="outline"
              onPress={() => load({ skipUnreadable: true })}
            />
          )}
        </Notice>
      )}
    </BarePage>
  );
}

StorageProblemScreen.propTypes = {
  problem: PropTypes.oneOf(['newer', 'unreadable']).isRequired,
  load: PropTypes.func.isRequired,
};
