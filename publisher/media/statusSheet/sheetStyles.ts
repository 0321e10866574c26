/** Page size, colors and text styles of the status sheet, in PDF points. */
import { DAYLIGHT_COLORS } from '../../../src/theme/colors';
import { FONTS } from '../../../src/theme/typography';
import {
  createColumnBlock,
  createTextBlock,
  type PdfBlock,
  type PdfTextStyle,
} from '../pdfBlocks';
import type { PdfDocument } from '../renderPdf';

const A4_SIZE = { width: 595.28, height: 841.89 };

export const PAGE_MARGIN = 36;
export const CONTENT_WIDTH = A4_SIZE.width - 2 * PAGE_MARGIN;
export const CONTENT_HEIGHT = A4_SIZE.height - 2 * PAGE_MARGIN;
export const SECTION_GAP = 13;
export const COLUMN_GAP = 22;

const { text, secondaryText, heading, highlight } = DAYLIGHT_COLORS;

export const SHEET_TEXT_STYLES = {
  title: { font: FONTS.display, size: 27, color: text },
  subtitle: { font: FONTS.italic, size: 14, color: secondaryText },
  status: { font: FONTS.display, size: 17, color: text },
  label: {
    font: FONTS.semiBold,
    size: 9,
    color: heading,
    characterSpacing: 0.8,
  },
  body: { font: FONTS.regular, size: 11, color: text, lineGap: -0.6 },
  detail: {
    font: FONTS.regular,
    size: 10,
    color: secondaryText,
    lineGap: -1.2,
  },
  value: { font: FONTS.semiBold, size: 10, color: text, lineGap: -1.2 },
  link: { font: FONTS.semiBold, size: 10.5, color: highlight, underline: true },
  caption: {
    font: FONTS.regular,
    size: 8.5,
    color: secondaryText,
    lineGap: -1,
  },
} satisfies Record<string, PdfTextStyle>;

export function createSectionBlock(
  document: PdfDocument,
  title: string,
  content: PdfBlock,
): PdfBlock {
  const titleBlock = createTextBlock(
    document,
    title.toUpperCase(),
    content.width,
    SHEET_TEXT_STYLES.label,
  );
  return createColumnBlock([titleBlock, content], 4);
}
