/** The device adapters and config that the entry point injected. */
import { createContext, useContext } from 'react';
import type { AppConfig } from '../types/config';
import type { DeviceAdapters } from '../types/device';

export interface Dependencies {
  device: DeviceAdapters;
  config: AppConfig;
}

export const DependencyContext = createContext<Dependencies | null>(null);

function useDependencies(): Dependencies {
  const dependencies = useContext(DependencyContext);
  if (!dependencies) {
    throw new Error('DependencyContext has no provider');
  }
  return dependencies;
}

export function useDevice(): DeviceAdapters {
  return useDependencies().device;
}

export function useConfig(): AppConfig {
  return useDependencies().config;
}
