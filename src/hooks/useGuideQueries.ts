/** Catalog queries for the guide index, a guide's text, its figures and the search entries. */
import type { UseQueryResult } from '@tanstack/react-query';
import type { GuideSearchEntry } from '../domain/guides/searchGuides';
import {
  loadGuideDocument,
  loadGuideFigure,
  loadGuideIndex,
  loadGuideSearchEntries,
} from '../services/guideService';
import type { GuideDocument, GuideIndex } from '../types/guide';
import type { GuideFigure } from '../types/guideFigure';
import { useCatalogQuery } from './useCatalogQuery';

export function useGuideIndex(): UseQueryResult<GuideIndex> {
  return useCatalogQuery(['guideIndex'], loadGuideIndex);
}

export function useGuideDocument(
  guideId: string,
): UseQueryResult<GuideDocument | null> {
  return useCatalogQuery(['guideDocument', guideId], catalog =>
    loadGuideDocument(catalog, guideId),
  );
}

export function useGuideFigure(figureId: string): UseQueryResult<GuideFigure> {
  return useCatalogQuery(['guideFigure', figureId], catalog =>
    loadGuideFigure(catalog, figureId),
  );
}

export function useGuideSearchEntries(): UseQueryResult<GuideSearchEntry[]> {
  return useCatalogQuery(['guideSearchEntries'], loadGuideSearchEntries);
}
