/** Composes the providers that every screen relies on. */
import {
  notifyManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { SerializedCatalog } from '../types/catalog';
import CatalogProvider from './CatalogProvider';
import ConnectivityProvider from './ConnectivityProvider';
import { DependencyContext, type Dependencies } from './DependencyContext';
import StoreProvider from './StoreProvider';
import ThemeProvider from './ThemeProvider';

export interface AppDependencies extends Dependencies {
  bundledCatalog: SerializedCatalog;
}

interface AppProvidersProps extends AppDependencies {
  children: ReactNode;
}

// The default is one timer per query, which commits each list row's picture separately.
notifyManager.setScheduler(queueMicrotask);

/** The catalog reader has its own bounded cache, and every retry is the user's choice. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export default function AppProviders({
  device,
  config,
  bundledCatalog,
  children,
}: AppProvidersProps): ReactElement {
  const dependencies = useMemo(() => ({ device, config }), [device, config]);
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <DependencyContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <StoreProvider
          keyValueStorage={device.keyValueStorage}
          fileSystem={device.fileSystem}
        >
          <ConnectivityProvider>
            <CatalogProvider bundledCatalog={bundledCatalog}>
              <ThemeProvider>{children}</ThemeProvider>
            </CatalogProvider>
          </ConnectivityProvider>
        </StoreProvider>
      </QueryClientProvider>
    </DependencyContext>
  );
}
