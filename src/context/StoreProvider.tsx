/** Provides the Redux store. Children wait for settings only, never for the journal. */
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import {
  createAppStore,
  type StoreDependencies,
} from '../store/createAppStore';
import { useAppSelector } from '../store/hooks';
import { selectIsLoadingSettings } from '../store/settingsSlice';
import { flushStorage } from '../store/storageStatusSlice';

interface StoreProviderProps extends StoreDependencies {
  children: ReactNode;
}

function SettingsGate({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector(selectIsLoadingSettings) ? null : children;
}

export default function StoreProvider({
  keyValueStorage,
  fileSystem,
  children,
}: StoreProviderProps): ReactNode {
  const [store] = useState(() =>
    createAppStore({ keyValueStorage, fileSystem }),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        store.dispatch(flushStorage());
      }
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <Provider store={store}>
      <SettingsGate>{children}</SettingsGate>
    </Provider>
  );
}
