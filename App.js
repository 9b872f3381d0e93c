/**
 * Spades Score: the providers around the app.
 */

import { StatusBar, useColorScheme } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { storeShape } from './src/components/shapes';
import ToastHost from './src/components/ToastHost';
import { SchemeContext } from './src/design-system/appearance';
import { palettes } from './src/design-system/palettes';
import LaunchGate from './src/navigation/LaunchGate';
import createAppStore from './src/store/createAppStore';
import { StoreContext } from './src/store/StoreContext';

// Outlives the component: Android may recreate its activity while writes are still queued.
const deviceStore = createAppStore(AsyncStorage);

export default function App({ store = deviceStore }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palettes[scheme].ground }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SchemeContext.Provider value={scheme}>
          <StoreContext.Provider value={store}>
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            <LaunchGate />
            <ToastHost />
          </StoreContext.Provider>
        </SchemeContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

App.propTypes = { store: storeShape };
