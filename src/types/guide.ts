/** The records of the Guides tab: articles, pocket guides, anatomy pages and tips. */
import { z } from 'zod';
import { guideThumbnailSchema } from './guideFigure';
import { mediaKeySchema } from './media';

export const GUIDE_SECTIONS = ['article', 'pocket', 'anatomy', 'tip'] as const;
export type GuideSection = (typeof GUIDE_SECTIONS)[number];

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

const baseSummarySchema = z.object({
  id: z.string(),
  topic: z.string(),
  title: z.string(),
  summary: z.string(),
  thumbnail: guideThumbnailSchema,
  /** The species that the guide links to or draws. */
  speciesIds: z.array(z.string()),
});

const pocketGuideSummarySchema = baseSummarySchema.extend({
  section: z.literal('pocket'),
  gallerySpeciesIds: z.array(z.string()),
  pdfKeys: z.record(z.enum(PAPER_SIZES), mediaKeySchema),
});
export type PocketGuideSummary = z.infer<typeof pocketGuideSummarySchema>;

const guideSummarySchema = z.discriminatedUnion('section', [
  baseSummarySchema.extend({
    section: z.literal(['article', 'anatomy']),
    readingMinutes: z.int().positive(),
  }),
  baseSummarySchema.extend({ section: z.literal('tip'), tipCount: z.int() }),
  pocketGuideSummarySchema,
]);
export type GuideSummary = z.infer<typeof guideSummarySchema>;

export const guideIndexSchema = z.object({
  /** In display order. */
  guides: z.array(guideSummarySchema),
  /** The ids of the "Start here" steps, in reading order. */
  beginnerGuideIds: z.array(z.string()),
});
export type GuideIndex = z.infer<typeof guideIndexSchema>;

export interface GuideDocument {
  guide: GuideSummary;
  /** Markdown. */
  body: string;
  /** Null for a guide that is not one of the "Start here" steps. */
  beginnerStep: { stepNumber: number; stepCount: number } | null;
  nextGuide: GuideSummary | null;
}

export interface GuideSearchResult {
  guide: GuideSummary;
  /** The sentence that matches best, or the summary when the title matches. */
  excerpt: string;
}
