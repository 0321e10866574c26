/** The native stack inside one tab. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import IconButton from '../components/common/IconButton';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { FONTS, TEXT_STYLES } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { ROUTE_NAMES, ROUTE_TABLE } from './routeTable';
import type { RouteName, StackParamList } from './types';

interface TabStackProps {
  homeRouteName: RouteName;
}

const Stack = createNativeStackNavigator<StackParamList>();

function SettingsButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="cog-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

function renderSettingsButton(): ReactElement {
  return <SettingsButton />;
}

/** Without the tab bar, a screen must keep clear of the home indicator itself. */
function renderSafeAreaLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <SafeAreaView edges={['bottom']} style={styles.fill}>
      {children}
    </SafeAreaView>
  );
}

export default function TabStack({
  homeRouteName,
}: TabStackProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack.Navigator
      initialRouteName={homeRouteName}
      screenOptions={({ route }) => ({
        headerTintColor: colors.heading,
        headerTitleStyle: {
          fontFamily: FONTS.display,
          fontSize: TEXT_STYLES.header.fontSize,
        },
        headerBackButtonDisplayMode: 'minimal',
        // The iOS back menu pops natively, past the editor's guard on unsaved changes.
        headerBackButtonMenuEnabled: false,
        headerRight:
          route.name === homeRouteName ? renderSettingsButton : undefined,
      })}
    >
      {ROUTE_NAMES.map(name => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={ROUTE_TABLE[name].getComponent}
          options={ROUTE_TABLE[name].options}
          layout={
            ROUTE_TABLE[name].hidesTabBar ? renderSafeAreaLayout : undefined
          }
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
