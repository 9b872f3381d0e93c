/**
 * The Games, History and Templates tabs.
 */

import { StyleSheet } from 'react-native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../design-system/appearance';
import Glyph from '../design-system/components/Glyph';
import { textPresets } from '../design-system/typography';
import GamesScreen from '../screens/games/GamesScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import TemplatesScreen from '../screens/templates/TemplatesScreen';

const Tab = createBottomTabNavigator();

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
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen name="Games" component={GamesScreen} options={tabOptions('Games', 'albums')} />
      <Tab.Screen name="History" component={HistoryScreen} options={tabOptions('History', 'time')} />
      <Tab.Screen name="Templates" component={TemplatesScreen} options={tabOptions('Templates', 'bookmarks')} />
    </Tab.Navigator>
  );
}
