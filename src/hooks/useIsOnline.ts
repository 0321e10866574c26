/** Whether the device has a connection. */
import { useContext } from 'react';
import { ConnectivityContext } from '../context/ConnectivityProvider';

export function useIsOnline(): boolean {
  return useContext(ConnectivityContext);
}
