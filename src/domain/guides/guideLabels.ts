/** User-facing names of the guide sections and paper sizes, and the length of a guide. */
import type { GuideSection, GuideSummary, PaperSize } from '../../types/guide';
import { formatCount } from '../units/formatNumber';

export const GUIDE_SECTION_LABELS: Record<GuideSection, string> = {
  article: 'Articles',
  pocket: 'Pocket guides',
  anatomy: 'Tracking anatomy',
  tip: 'Tips',
};

export const PAPER_SIZE_LABELS: Record<PaperSize, string> = {
  a4: 'A4',
  letter: 'Letter',
};

export function formatGuideLength(guide: GuideSummary): string {
  switch (guide.section) {
    case 'pocket':
      return formatCount(guide.gallerySpeciesIds.length, 'animal');
    case 'tip':
      return formatCount(guide.tipCount, 'tip');
    default:
      return `${guide.readingMinutes} min read`;
  }
}
