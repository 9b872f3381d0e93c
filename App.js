/**
 * Spades Score: the providers around the app.
 */

import { useEffect } from 'react';
import { AppState, StatusBar, useColorScheme } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import PropTypes from 'prop-types';
import { storeShape } from './src/components/recordShapes';
import { SchemeContext } from './src/design-system/appearance';
import SpotShield from './src/design-system/components/SpotShield';
import SystemTextScale from './src/design-system/components/SystemTextScale';
import { palettes } from './src/design-system/palettes';
import useToastLifetimes from './src/hooks/useToastLifetimes';
import LaunchGate from './src/navigation/LaunchGate';
import createAppStore from './src/store/createAppStore';
import { StoreContext } from './src/store/StoreContext';

// Outlives the component: Android may recreate its activity while writes are still queued.
const deviceStore = createAppStore(AsyncStorage);
deviceStore.getState().load();

export default function App({ store = deviceStore, windowMetrics = initialWindowMetrics }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useToastLifetimes(store);

  useEffect(() => {
    const { refreshClock, saveUnsaved } = store.getState();
    const subscription = AppState.addEventListener('change', () => {
      refreshClock();
      // In the background the app may be ended before its next retry.
      saveUnsaved();
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <SafeAreaProvider
      initialMetrics={windowMetrics}
      style={{ backgroundColor: palettes[scheme].ground }}
    >
      <SchemeContext.Provider value={scheme}>
        <StoreContext.Provider value={store}>
          <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
          <GestureHandlerRootView>
            <SystemTextScale>
              <LaunchGate />
            </SystemTextScale>
          </GestureHandlerRootView>
          <SpotShield />
        </StoreContext.Provider>
      </SchemeContext.Provider>
    </SafeAreaProvider>
  );
}

App.propTypes = {
  store: storeShape,
  windowMetrics: PropTypes.objectOf(PropTypes.objectOf(PropTypes.number)),
};
