/**
 * Shows the app once storage is open. A crash in a screen lands here, with a way back.
 */

import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { NotLoaded } from '../design-system/deferred';
import CrashScreen from '../screens/launch/CrashScreen';
import NotLoadedScreen from '../screens/launch/NotLoadedScreen';
import StoppedWorkDialog from '../screens/launch/StoppedWorkDialog';
import StorageProblemScreen from '../screens/launch/StorageProblemScreen';
import useSiteDataGuards from '../screens/launch/useSiteDataGuards';
import { useAppState } from '../store/StoreContext';
import AppStack from './AppStack';

function renderFailure({ error, resetErrorBoundary }) {
  const Failure = error instanceof NotLoaded ? NotLoadedScreen : CrashScreen;
  return <Failure resetErrorBoundary={resetErrorBoundary} />;
}

export default function LaunchGate() {
  const launch = useAppState((state) => state.launch);
  const load = useAppState((state) => state.load);
  const [hasCrashed, setHasCrashed] = useState(false);
  useSiteDataGuards();

  if (launch === 'loading') return null;
  if (launch !== 'ready') return <StorageProblemScreen problem={launch} load={load} />;
  return (
    <ErrorBoundary fallbackRender={renderFailure} onError={() => setHasCrashed(true)}>
      <AppStack resumesGame={!hasCrashed} />
      <StoppedWorkDialog />
    </ErrorBoundary>
  );
}
