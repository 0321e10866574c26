/** Provides the Redux store. Children wait for settings only, never for the journal. */
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import {
  createAppStore,
  type StoreDependencies,
} from '../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { cleanUpJournalFiles } from '../store/journal/cleanUpJournalFiles';
import { selectIsJournalLoaded } from '../store/journal/journalSelectors';
import { selectIsLoadingSettings } from '../store/settingsSlice';
import { flushStorage } from '../store/storageStatusSlice';

interface StoreProviderProps extends StoreDependencies {
  children: ReactNode;
}

function SettingsGate({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector(selectIsLoadingSettings) ? null : children;
}

function JournalCleanup(): ReactNode {
  const dispatch = useAppDispatch();
  const isJournalLoaded = useAppSelector(selectIsJournalLoaded);
  useEffect(() => {
    if (isJournalLoaded) {
      dispatch(cleanUpJournalFiles());
    }
  }, [dispatch, isJournalLoaded]);
  return null;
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
      <JournalCleanup />
      <SettingsGate>{children}</SettingsGate>
    </Provider>
  );
}
