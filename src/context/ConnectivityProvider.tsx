/** Tracks whether the device has a connection. */
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useDevice } from './DependencyContext';

interface ConnectivityProviderProps {
  children: ReactNode;
}

export const ConnectivityContext = createContext(true);

/** Children wait for the first state, so that nothing sends a request while offline. */
export default function ConnectivityProvider({
  children,
}: ConnectivityProviderProps): ReactNode {
  const { network } = useDevice();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  if (isOnline === null) {
    return null;
  }
  return <ConnectivityContext value={isOnline}>{children}</ConnectivityContext>;
}
