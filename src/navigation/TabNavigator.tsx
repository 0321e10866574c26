/** The five bottom tabs. */
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Icon, { type IconName } from '../components/common/Icon';
import { FONTS } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { ROUTE_TABLE } from './routeTable';
import TabStack from './TabStack';
import type { RouteName, TabName, TabParamList } from './types';

interface TabDefinition {
  name: TabName;
  /** Also the tab's label. */
  homeRouteName: RouteName;
  icon: IconName;
}

const TABS: TabDefinition[] = [
  { name: 'AnimalsTab', homeRouteName: 'Animals', icon: 'paw' },
  { name: 'IdentifyTab', homeRouteName: 'Identify', icon: 'magnify-scan' },
  { name: 'ParksTab', homeRouteName: 'Parks', icon: 'pine-tree' },
  {
    name: 'GuidesTab',
    homeRouteName: 'Guides',
    icon: 'book-open-page-variant',
  },
  { name: 'JournalTab', homeRouteName: 'Journal', icon: 'notebook' },
];

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  tab: TabDefinition,
  route: RouteProp<TabParamList>,
): BottomTabNavigationOptions {
  const focusedRouteName = (getFocusedRouteNameFromRoute(route) ??
    tab.homeRouteName) as RouteName;
  return {
    title: tab.homeRouteName,
    tabBarAccessibilityLabel: `${tab.homeRouteName} tab`,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={tab.icon}
        size={24}
        color={focused ? 'heading' : 'secondaryText'}
      />
    ),
    tabBarStyle: ROUTE_TABLE[focusedRouteName].hidesTabBar
      ? styles.hidden
      : undefined,
  };
}

export default function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.heading,
        tabBarActiveBackgroundColor: colors.raised,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: styles.label,
        tabBarIconStyle: styles.icon,
        tabBarAllowFontScaling: false,
      }}
    >
      {TABS.map(tab => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          options={({ route }) => createTabOptions(tab, route)}
        >
          {() => <TabStack homeRouteName={tab.homeRouteName} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  icon: { height: 24 },
  label: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 14 },
});
