/** Catalog queries for footprint forms, gait diagrams and species artwork. */
import type { UseQueryResult } from '@tanstack/react-query';
import type { GaitLayout } from '../domain/drawing/gaitLayout';
import {
  loadFootprintForm,
  loadGaitLayout,
  loadSpeciesArtwork,
  type SpeciesArtwork,
  type SpeciesArtworkKeys,
} from '../services/drawingService';
import type { FootprintForm } from '../types/drawing';
import type { Gait } from '../types/observation';
import { useCatalogQuery } from './useCatalogQuery';

export function useFootprintForm(
  formKey: string,
): UseQueryResult<FootprintForm> {
  return useCatalogQuery(['footprintForm', formKey], catalog =>
    loadFootprintForm(catalog, formKey),
  );
}

export function useGaitLayout(gait: Gait): UseQueryResult<GaitLayout> {
  return useCatalogQuery(['gaitLayout', gait], catalog =>
    loadGaitLayout(catalog, gait),
  );
}

export function useSpeciesArtwork(
  keys: SpeciesArtworkKeys,
): UseQueryResult<SpeciesArtwork> {
  return useCatalogQuery(
    ['speciesArtwork', keys.silhouetteKey, keys.pawIllustrationKey],
    catalog => loadSpeciesArtwork(catalog, keys),
  );
}
