/** Creates guide summaries for tests. */
import type { GuideSummary } from '../../src/types/guide';

export function createGuideSummary(
  id: string,
  overrides: object = {},
): GuideSummary {
  return {
    id,
    section: 'article',
    topic: 'Topic',
    title: 'Title',
    summary: 'Summary.',
    thumbnail: { canvasSize: { width: 1, height: 1 }, layers: [] },
    speciesIds: [],
    readingMinutes: 3,
    ...overrides,
  };
}
