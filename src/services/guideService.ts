/** Loads the guides, their figures and their search entries from the catalog. */
import { z } from 'zod';
import {
  getGuideChunkName,
  GUIDE_INDEX_CHUNK_NAME,
  GUIDE_SENTENCES_CHUNK_NAME,
} from '../domain/guides/guideChunks';
import {
  findBeginnerStep,
  findGuide,
  findNextGuide,
} from '../domain/guides/guideLists';
import {
  createSearchEntry,
  type GuideSearchEntry,
} from '../domain/guides/searchGuides';
import type { Catalog } from '../types/catalog';
import {
  guideIndexSchema,
  type GuideDocument,
  type GuideIndex,
} from '../types/guide';
import { guideFigureSchema, type GuideFigure } from '../types/guideFigure';

const markdownSchema = z.string();
const sentencesByGuideIdSchema = z.record(z.string(), z.array(z.string()));

export function loadGuideIndex(catalog: Catalog): Promise<GuideIndex> {
  return catalog.loadChunk(GUIDE_INDEX_CHUNK_NAME, guideIndexSchema);
}

/** Resolves to null when the catalog has no guide with `guideId`. */
export async function loadGuideDocument(
  catalog: Catalog,
  guideId: string,
): Promise<GuideDocument | null> {
  const index = await loadGuideIndex(catalog);
  const guide = findGuide(index, guideId);
  if (!guide) {
    return null;
  }
  return {
    guide,
    body: await catalog.loadChunk(
      getGuideChunkName('body', guideId),
      markdownSchema,
    ),
    beginnerStep: findBeginnerStep(index, guideId),
    nextGuide: findNextGuide(index, guide),
  };
}

export function loadGuideFigure(
  catalog: Catalog,
  figureId: string,
): Promise<GuideFigure> {
  return catalog.loadChunk(
    getGuideChunkName('figure', figureId),
    guideFigureSchema,
  );
}

export async function loadGuideSearchEntries(
  catalog: Catalog,
): Promise<GuideSearchEntry[]> {
  const [{ guides }, sentencesByGuideId] = await Promise.all([
    loadGuideIndex(catalog),
    catalog.loadChunk(GUIDE_SENTENCES_CHUNK_NAME, sentencesByGuideIdSchema),
  ]);
  return guides.map(guide =>
    createSearchEntry(guide, sentencesByGuideId[guide.id]),
  );
}
