/** The status panel: the category, its position on the Red List scale, its meaning and its source. */
import { DAYLIGHT_COLORS, IUCN_STATUS_COLORS } from '../../../src/theme/colors';
import { IUCN_STATUSES, type IucnStatus } from '../../../src/types/species';
import {
  createColumnBlock,
  createRowBlock,
  createTextBlock,
  type PdfBlock,
} from '../pdfBlocks';
import type { PdfDocument } from '../renderPdf';
import type { SheetStatus } from './composeSheetText';
import { CONTENT_WIDTH, SHEET_TEXT_STYLES } from './sheetStyles';

const SCALE_CATEGORIES = IUCN_STATUSES.filter(
  category => category !== 'DD' && category !== 'NE',
);
const PANEL_PADDING = 11;
const PANEL_RADIUS = 7;
const INNER_WIDTH = CONTENT_WIDTH - 2 * PANEL_PADDING;
const STEP_SIZE = { width: 31, height: 22 };
const STEP_BAR_HEIGHT = 2.5;

function createStepBlock(
  document: PdfDocument,
  category: IucnStatus,
  isCurrent: boolean,
): PdfBlock {
  const { width, height } = STEP_SIZE;
  const { fill, text } = IUCN_STATUS_COLORS[category];
  const barHeight = isCurrent ? height : STEP_BAR_HEIGHT;
  const labelBlock = createTextBlock(document, category, width, {
    ...SHEET_TEXT_STYLES.value,
    color: isCurrent ? text : DAYLIGHT_COLORS.secondaryText,
    align: 'center',
  });
  return {
    ...STEP_SIZE,
    drawAt(x, y) {
      document.rect(x, y, width, height).fill(DAYLIGHT_COLORS.card);
      document.rect(x, y + height - barHeight, width, barHeight).fill(fill);
      // The outline marks the category in a monochrome print too.
      if (isCurrent) {
        document
          .rect(x, y, width, height)
          .lineWidth(1)
          .stroke(DAYLIGHT_COLORS.text);
      }
      labelBlock.drawAt(x, y + (height - labelBlock.height) / 2 - 1);
    },
  };
}

export function createStatusBlock(
  document: PdfDocument,
  { category, title, explanation, sourceLabel }: SheetStatus,
): PdfBlock {
  const { status, body, caption } = SHEET_TEXT_STYLES;
  const stepBlocks = category
    ? SCALE_CATEGORIES.map(step =>
        createStepBlock(document, step, step === category),
      )
    : [];
  const scaleBlock = createRowBlock(stepBlocks, 3);
  const titleBlock = createTextBlock(
    document,
    title,
    INNER_WIDTH - scaleBlock.width,
    status,
  );
  const contentBlock = createColumnBlock(
    [
      createRowBlock([titleBlock, scaleBlock], 0),
      createTextBlock(document, explanation, INNER_WIDTH, body),
      sourceLabel === null
        ? null
        : createTextBlock(
            document,
            `Source of the category: ${sourceLabel}.`,
            INNER_WIDTH,
            caption,
          ),
    ],
    4,
  );
  const height = contentBlock.height + 2 * PANEL_PADDING;
  return {
    width: CONTENT_WIDTH,
    height,
    drawAt(x, y) {
      document
        .roundedRect(x, y, CONTENT_WIDTH, height, PANEL_RADIUS)
        .fill(DAYLIGHT_COLORS.page);
      contentBlock.drawAt(x + PANEL_PADDING, y + PANEL_PADDING);
    },
  };
}
