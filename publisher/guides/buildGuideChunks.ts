/** Builds the guide index, the search sentences, and one chunk for each body and figure. */
import {
  getGuideChunkName,
  GUIDE_INDEX_CHUNK_NAME,
  GUIDE_SENTENCES_CHUNK_NAME,
} from '../../src/domain/guides/guideChunks';
import { parseLinkTarget } from '../../src/domain/guides/guideReferences';
import type { GuideIndex, GuideSummary } from '../../src/types/guide';
import type { ChunkMap, ContentSource } from '../content/contentSource';
import { loadFigures } from './loadFigures';
import type { GuideFile } from './loadGuideFiles';
import { loadGuides } from './loadGuides';
import { createPocketGuideAsset } from './pocketGuideAssets';
import { resolveThumbnail } from './resolveThumbnail';

const WORDS_PER_MINUTE = 200;
const MINUTES_PER_FIGURE = 0.25;

function listSpeciesIds({ species, linkTargets }: GuideFile): string[] {
  const linkedIds = linkTargets
    .map(parseLinkTarget)
    .flatMap(target => (target?.type === 'species' ? target.id : []));
  return [...new Set([...species, ...linkedIds])];
}

function calculateReadingMinutes({
  wordCount,
  imageSources,
}: GuideFile): number {
  const minutes =
    wordCount / WORDS_PER_MINUTE + imageSources.length * MINUTES_PER_FIGURE;
  return Math.max(1, Math.ceil(minutes));
}

function createGuideSummary(
  source: ContentSource,
  guide: GuideFile,
): GuideSummary {
  const { id, section, topic, title, summary } = guide;
  const commonFields = {
    id,
    topic,
    title,
    summary,
    thumbnail: resolveThumbnail(source, guide),
    speciesIds: listSpeciesIds(guide),
  };
  switch (section) {
    case 'pocket':
      return {
        ...commonFields,
        section,
        gallerySpeciesIds: guide.species,
        pdfKeys: {
          a4: createPocketGuideAsset(source, guide, 'a4').key,
          letter: createPocketGuideAsset(source, guide, 'letter').key,
        },
      };
    case 'tip':
      return { ...commonFields, section, tipCount: guide.headingCount };
    default:
      return {
        ...commonFields,
        section,
        readingMinutes: calculateReadingMinutes(guide),
      };
  }
}

export function buildGuideChunks(source: ContentSource): ChunkMap {
  const { guides, beginnerGuideIds } = source.loadOnce(loadGuides);
  const index: GuideIndex = {
    guides: guides.map(guide => createGuideSummary(source, guide)),
    beginnerGuideIds,
  };
  const chunks: ChunkMap = {
    [GUIDE_INDEX_CHUNK_NAME]: index,
    [GUIDE_SENTENCES_CHUNK_NAME]: Object.fromEntries(
      guides.map(({ id, sentences }) => [id, sentences]),
    ),
  };
  for (const { id, markdown } of guides) {
    chunks[getGuideChunkName('body', id)] = markdown;
  }
  for (const [id, figure] of source.loadOnce(loadFigures)) {
    chunks[getGuideChunkName('figure', id)] = figure;
  }
  return chunks;
}
