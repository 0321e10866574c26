/** Opens the catalog and provides it. */
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  createBundledChunkSource,
  createCatalog,
} from '../services/catalogService';
import type { SerializedCatalog } from '../types/catalog';
import { CatalogContext } from './CatalogContext';

interface CatalogProviderProps {
  bundledCatalog: SerializedCatalog;
  children: ReactNode;
}

export default function CatalogProvider({
  bundledCatalog,
  children,
}: CatalogProviderProps): ReactElement {
  const [catalog] = useState(() =>
    createCatalog(createBundledChunkSource(bundledCatalog)),
  );
  return <CatalogContext value={catalog}>{children}</CatalogContext>;
}
