/** The app's root: providers, safe area, error boundary, banners and navigation. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ConnectivityBanner from './components/common/ConnectivityBanner';
import RenderErrorBoundary from './components/common/RenderErrorBoundary';
import StorageErrorBanner from './components/journal/StorageErrorBanner';
import AppProviders, { type AppDependencies } from './context/AppProviders';
import { useDownloadCleanup } from './hooks/useDownloadCleanup';
import { useScanCleanup } from './hooks/useScanCleanup';
import { useSetting } from './hooks/useSettings';
import RootNavigation from './navigation/RootNavigation';
import WelcomeScreen from './screens/WelcomeScreen';
import { createThemedStyles } from './theme/useTheme';

function AppContent(): ReactElement {
  const styles = useStyles();
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  useScanCleanup();
  useDownloadCleanup();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RenderErrorBoundary>
          <ConnectivityBanner />
          {/* Below a banner, a nested provider reports a top inset of 0. */}
          <SafeAreaProvider>
            <StorageErrorBanner />
            <SafeAreaProvider>
              {hasCompletedOnboarding ? <RootNavigation /> : <WelcomeScreen />}
            </SafeAreaProvider>
          </SafeAreaProvider>
        </RenderErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export default function App(dependencies: AppDependencies): ReactElement {
  return (
    <AppProviders {...dependencies}>
      <AppContent />
    </AppProviders>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.page },
  }),
);
