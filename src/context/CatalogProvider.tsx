/** Provides the active catalog, and verifies and updates it in the background after launch. */
import { useEffect, useState, type ReactNode } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { CatalogManager } from '../services/catalogUpdates/CatalogManager';
import type { Catalog, SerializedCatalog } from '../types/catalog';
import { CatalogContext } from './CatalogContext';
import { useConfig, useDevice } from './DependencyContext';

interface CatalogProviderProps {
  bundledCatalog: SerializedCatalog;
  children: ReactNode;
}

/** Lets the first screen load before background work competes with it. */
const BACKGROUND_TASK_DELAY_MS = 1500;

/** Returns a function that cancels the task. A failure is not reported, because the active catalog keeps working. */
function scheduleBackgroundTask(runTask: () => Promise<void>): () => void {
  const timer = setTimeout(
    () => runTask().catch(() => undefined),
    BACKGROUND_TASK_DELAY_MS,
  );
  return () => clearTimeout(timer);
}

export default function CatalogProvider({
  bundledCatalog,
  children,
}: CatalogProviderProps): ReactNode {
  const device = useDevice();
  const { mediaUrl } = useConfig();
  const isOnline = useIsOnline();
  const [catalog, setCatalog] = useState<Catalog | null>(null);
  const [manager] = useState(
    () => new CatalogManager(device, bundledCatalog, setCatalog),
  );
  const isOpen = catalog !== null;

  useEffect(() => {
    manager.openCatalog();
  }, [manager]);

  useEffect(() => {
    if (isOpen) {
      return scheduleBackgroundTask(() => manager.verifyStorage());
    }
  }, [isOpen, manager]);

  useEffect(() => {
    if (isOpen && isOnline && mediaUrl !== null) {
      return scheduleBackgroundTask(() => manager.installUpdate(mediaUrl));
    }
  }, [isOnline, isOpen, manager, mediaUrl]);

  return isOpen && <CatalogContext value={catalog}>{children}</CatalogContext>;
}
