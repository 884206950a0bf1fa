import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import HelpScreen from '../help/screens/HelpScreen';
import MapScreen from '../map/screens/MapScreen';
import { useUnreadNewsCount } from '../news/hooks/useUnreadNewsCount';
import NewsScreen from '../news/screens/NewsScreen';
import RegionsScreen from '../regions/screens/RegionsScreen';
import SettingsScreen from '../settings/screens/SettingsScreen';
import Icon from '../ui/Icon';
import { DARK_COLORS, FONTS, MAP_COLORS } from '../ui/theme';
import { useColors } from '../ui/useColors';
import { STACK_SCREENS } from './stackScreens';

const TAB_BAR_HEIGHT = 56;
const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function createTab(name, icon, RootScreen) {
  function TabStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={name} component={RootScreen} />
        {Object.entries(STACK_SCREENS).map(([screenName, { component, options }]) => (
          <Stack.Screen
            key={screenName}
            name={screenName}
            component={component}
            options={options}
          />
        ))}
      </Stack.Navigator>
    );
  }
  const renderIcon = ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
  );
  return { name, TabStack, renderIcon };
}

const TABS = [
  createTab('Map', 'map', MapScreen),
  createTab('Regions', 'cloud-download', RegionsScreen),
  createTab('News', 'newspaper', NewsScreen),
  createTab('Help', 'help-circle', HelpScreen),
  createTab('Settings', 'settings', SettingsScreen),
];

function createNavigationTheme(colors) {
  const baseTheme = colors === DARK_COLORS ? DarkTheme : DefaultTheme;
  const { accent: primary, background, tabBar: card, text, border } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text, border } };
}

export default function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadNewsCount();
  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: styles.badge,
    tabBarStyle: STACK_SCREENS[getFocusedRouteNameFromRoute(route)]?.hidesTabBar
      ? styles.hidden
      : { height: TAB_BAR_HEIGHT + insets.bottom },
  });
  return (
    <NavigationContainer theme={createNavigationTheme(colors)} documentTitle={{ enabled: false }}>
      <Tab.Navigator backBehavior="history" screenOptions={getScreenOptions}>
        {TABS.map(({ name, TabStack, renderIcon }) => {
          const hasBadge = name === 'News' && unreadCount > 0;
          return (
            <Tab.Screen
              key={name}
              name={`${name}Tab`}
              component={TabStack}
              options={{
                title: name,
                tabBarIcon: renderIcon,
                tabBarBadge: hasBadge ? unreadCount : undefined,
                tabBarAccessibilityLabel: hasBadge ? `${name}, ${unreadCount} unread` : name,
              }}
            />
          );
        })}
      </Tab.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  badge: {
    fontFamily: FONTS.semibold,
    fontSize: 11,
    color: MAP_COLORS.halo,
    backgroundColor: MAP_COLORS.danger,
  },
});
