/**
 * The native stack over the tabs. With `resumesGame`, it opens on the game in progress.
 */

import {
  useContext, useMemo, useRef, useState,
} from 'react';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PropTypes from 'prop-types';
import { SchemeContext, usePalette } from '../design-system/appearance';
import { FONTS } from '../design-system/typography';
import CorrectRoundScreen from '../screens/entry/CorrectRoundScreen';
import EntryScreen from '../screens/entry/EntryScreen';
import PastGameScreen from '../screens/history/PastGameScreen';
import EditNamesScreen from '../screens/live/EditNamesScreen';
import GameOverScreen from '../screens/live/GameOverScreen';
import LiveGameScreen from '../screens/live/LiveGameScreen';
import UpdateRulesScreen from '../screens/rules/UpdateRulesScreen';
import ViewRulesScreen from '../screens/rules/ViewRulesScreen';
import SetupScreen from '../screens/setup/SetupScreen';
import TemplateEditorScreen from '../screens/templates/TemplateEditorScreen';
import { useStoreApi } from '../store/StoreContext';
import { stackFor } from './gameRoutes';
import HomeTabs from './HomeTabs';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };

// Entry opens and closes four times a round, so it does not make the table wait for a slide.
const INSTANT = { animation: 'none' };

function useNavigationTheme() {
  const scheme = useContext(SchemeContext);
  const palette = usePalette();
  return useMemo(() => ({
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
  }), [scheme, palette]);
}

export default function AppStack({ resumesGame }) {
  const store = useStoreApi();
  const [initialState] = useState(() => stackFor(resumesGame ? store.getState().game : null));
  const depth = useRef(initialState.index);

  // News lies over the title bar, so it gives way when another screen is opened.
  const onStateChange = ({ index }) => {
    if (index > depth.current) store.getState().dismissNews();
    depth.current = index;
  };

  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      initialState={initialState}
      onStateChange={onStateChange}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={HomeTabs} />
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="LiveGame" component={LiveGameScreen} />
        <Stack.Screen name="Entry" component={EntryScreen} options={INSTANT} />
        <Stack.Screen name="CorrectRound" component={CorrectRoundScreen} />
        <Stack.Screen name="EditNames" component={EditNamesScreen} />
        <Stack.Screen name="ViewRules" component={ViewRulesScreen} />
        <Stack.Screen name="UpdateRules" component={UpdateRulesScreen} />
        <Stack.Screen name="GameOver" component={GameOverScreen} />
        <Stack.Screen name="PastGame" component={PastGameScreen} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

AppStack.propTypes = { resumesGame: PropTypes.bool.isRequired };
