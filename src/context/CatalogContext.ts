/** The active catalog. */
import { createContext, useContext } from 'react';
import type { Catalog } from '../types/catalog';

export const CatalogContext = createContext<Catalog | null>(null);

export function useCatalog(): Catalog {
  const catalog = useContext(CatalogContext);
  if (!catalog) {
    throw new Error('CatalogContext has no provider');
  }
  return catalog;
}
