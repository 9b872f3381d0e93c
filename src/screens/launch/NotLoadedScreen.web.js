/**
 * Shown when a screen's script did not arrive. Trying again reloads the page: a browser remembers
 * a failed import, and the host may by now hold another version.
 */

import { useState } from 'react';
import PropTypes from 'prop-types';
import Notice from '../../design-system/components/Notice';
import PushButton from '../../design-system/components/PushButton';
import { canReachSite, reloadPage } from '../../services/browserPage';
import { useAppState } from '../../store/StoreContext';
import BarePage from './BarePage';

const NOT_ARRIVED = 'The connection may have dropped, or the site may have been updated.';
const TRYING = 'Looking for the site…';
const UNREACHABLE = 'The site cannot be reached. Check your connection, then try again.';

const ALL_SAVED = 'Your games are unchanged.';
const NOT_SAVED =
  'Your latest changes are not saved. To keep them, back up in History, then delete old games.';

export default function NotLoadedScreen({ resetErrorBoundary }) {
  const hasUnsaved = useAppState((state) => state.hasUnsaved);
  const [status, setStatus] = useState(NOT_ARRIVED);

  const tryAgain = async () => {
    setStatus(TRYING);
    if (await canReachSite()) reloadPage();
    else setStatus(UNREACHABLE);
  };

  return (
    <BarePage>
      <Notice
        icon="warning"
        title="Part of the app did not load"
        detail={`${status}\n\n${hasUnsaved ? NOT_SAVED : ALL_SAVED}`}
      >
        <PushButton
          label={hasUnsaved ? 'Discard and try again' : 'Try again'}
          kind={hasUnsaved ? 'danger' : 'primary'}
          disabled={status === TRYING}
          onPress={tryAgain}
        />
        <PushButton
          label="Back to Games"
          kind="outline"
          disabled={status === TRYING}
          onPress={resetErrorBoundary}
        />
      </Notice>
    </BarePage>
  );
}

NotLoadedScreen.propTypes = { resetErrorBoundary: PropTypes.func.isRequired };
