/**
 * The Games, History and Templates tabs.
 */

import { StyleSheet } from 'react-native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../design-system/appearance';
import Glyph from '../design-system/components/Glyph';
import deferred from '../design-system/deferred';
import { textPresets } from '../design-system/typography';
import GamesScreen from '../screens/games/GamesScreen';
import { useStoreApi } from '../store/StoreContext';

const Tab = createBottomTabNavigator();

const TABS = [
  ['Games', 'albums', GamesScreen],
  ['History', 'time', deferred(() => import('../screens/history/HistoryScreen'))],
  ['Templates', 'bookmarks', deferred(() => import('../screens/templates/TemplatesScreen'))],
];

const BAR_HEIGHT = 58;

const styles = StyleSheet.create({ label: textPresets.caption });

const tabOptions = (name, icon) => ({
  tabBarButtonTestID: `tab-${name.toLowerCase()}`,
  tabBarAccessibilityLabel: name,
  tabBarIcon: ({ focused }) => (
    <Glyph name={focused ? icon : `${icon}-outline`} tone={focused ? 'primary' : 'muted'} />
  ),
});

export default function HomeTabs() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { dismissNews, refreshClock } = useStoreApi().getState();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: dismissNews, focus: refreshClock }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(([name, icon, screen]) => (
        <Tab.Screen key={name} name={name} component={screen} options={tabOptions(name, icon)} />
      ))}
    </Tab.Navigator>
  );
}
