/** Page geometry and text styles of a pocket guide, in PDF points. */
import { DAYLIGHT_COLORS } from '../../../src/theme/colors';
import { FONTS } from '../../../src/theme/typography';
import type { DrawingSize } from '../../../src/types/drawing';
import type { PaperSize } from '../../../src/types/guide';
import type { PdfTextStyle } from '../../media/pdfBlocks';
import {
  PAGE_MARGIN,
  SHEET_TEXT_STYLES,
} from '../../media/statusSheet/sheetStyles';

export interface PageLayout {
  page: DrawingSize;
  /** The area inside the margins and above the footer. */
  content: DrawingSize;
  columnWidth: number;
}

const PAGE_SIZES: Record<PaperSize, DrawingSize> = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
};

export const BLOCK_GAP = 14;
const FOOTER_HEIGHT = 26;

export const GUIDE_TEXT_STYLES = {
  ...SHEET_TEXT_STYLES,
  heading: { ...SHEET_TEXT_STYLES.title, size: 17 },
  commonName: { font: FONTS.display, size: 12, color: DAYLIGHT_COLORS.text },
  scientificName: { ...SHEET_TEXT_STYLES.caption, font: FONTS.italic },
  description: {
    ...SHEET_TEXT_STYLES.detail,
    size: 9.5,
    color: DAYLIGHT_COLORS.text,
  },
  strongCaption: {
    ...SHEET_TEXT_STYLES.caption,
    font: FONTS.semiBold,
    color: DAYLIGHT_COLORS.text,
  },
  scaleWarning: {
    ...SHEET_TEXT_STYLES.detail,
    font: FONTS.bold,
    color: DAYLIGHT_COLORS.error,
  },
} satisfies Record<string, PdfTextStyle>;

export function calculatePageLayout(paperSize: PaperSize): PageLayout {
  const page = PAGE_SIZES[paperSize];
  const content = {
    width: page.width - 2 * PAGE_MARGIN,
    height: page.height - 2 * PAGE_MARGIN - BLOCK_GAP - FOOTER_HEIGHT,
  };
  return { page, content, columnWidth: (content.width - BLOCK_GAP) / 2 };
}
