/**
 * The native stack over the tabs. With `resumesGame`, it opens on the game in progress.
 */

import { useContext, useRef, useState } from 'react';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PropTypes from 'prop-types';
import { SchemeContext, usePalette } from '../design-system/appearance';
import { loadDeferred } from '../design-system/deferred';
import { FONTS } from '../design-system/typography';
import { isActive } from '../game/gameState';
import { stackFor, TABS_ALONE } from '../screens/gameRoutes';
import { useStoreApi } from '../store/StoreContext';
import STACK_SCREENS from './stackScreens';

const Stack = createNativeStackNavigator();

const optionsOf = ({ route }) => ({
  headerShown: false,
  // From iOS 26 a slide anywhere, even on the keys, would go back.
  fullScreenGestureEnabled: false,
  // Entry opens and closes four times a round, so it does not make the table wait for a slide.
  animation: route.name === 'Entry' ? 'none' : 'default',
});

// The timer runs once the first screen has been drawn.
const onceDrawn = (work) => global.requestAnimationFrame(() => setTimeout(work));

function useNavigationTheme() {
  const scheme = useContext(SchemeContext);
  const palette = usePalette();
  return {
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: palette.primary,
      background: palette.ground,
      card: palette.card,
      text: palette.text,
      border: palette.line,
    },
    fonts: { ...DefaultTheme.fonts, medium: { fontFamily: FONTS.regular, fontWeight: 'normal' } },
  };
}

export default function AppStack({ resumesGame }) {
  const store = useStoreApi();
  const [initialState] = useState(() => {
    const game = store.getState().currentOrLast;
    return resumesGame && isActive(game) ? stackFor(game) : TABS_ALONE;
  });
  const depth = useRef(initialState.index);

  const prepareOtherScreens = () => {
    loadDeferred();
    // So that History arrives with its backup line, and nothing moves under a finger.
    store.getState().countNotBackedUp();
  };

  // News is about the screen that it appeared on, so it gives way when another screen is opened.
  const onStateChange = ({ index }) => {
    if (index > depth.current) store.getState().dismissNews();
    depth.current = index;
  };

  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      initialState={initialState}
      onReady={() => onceDrawn(prepareOtherScreens)}
      onStateChange={onStateChange}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={optionsOf}>
        {Object.entries(STACK_SCREENS).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

AppStack.propTypes = { resumesGame: PropTypes.bool.isRequired };
