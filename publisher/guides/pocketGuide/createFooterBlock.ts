/** The footer of every pocket guide page: the scale bars, the printing instruction and the page number. */
import { SCALE_BARS } from '../../../src/domain/guides/scaleBars';
import { DAYLIGHT_COLORS } from '../../../src/theme/colors';
import type { UnitSystem } from '../../../src/types/settings';
import { PDF_POINTS_PER_MM } from '../../drawings/drawFootprintOnPdf';
import {
  createColumnBlock,
  createRowBlock,
  createTextBlock,
  type PdfBlock,
} from '../../media/pdfBlocks';
import type { PdfDocument } from '../../media/renderPdf';
import { GUIDE_TEXT_STYLES } from './pageLayout';

export const SCALE_BAR_COLORS: Record<UnitSystem, string> = {
  metric: DAYLIGHT_COLORS.primary,
  imperial: DAYLIGHT_COLORS.warningText,
};

const BAR_HEIGHT = 9;
const BASE_HEIGHT = 3;
const TICK_WIDTH = 0.7;
const LABEL_WIDTH = 34;

function createScaleBarBlock(
  document: PdfDocument,
  unitSystem: UnitSystem,
): PdfBlock {
  const { label, lengthMm, divisionCount } = SCALE_BARS[unitSystem];
  const width = lengthMm * PDF_POINTS_PER_MM;
  const tickSpacing = (width - TICK_WIDTH) / divisionCount;
  const barBlock: PdfBlock = {
    width,
    height: BAR_HEIGHT,
    drawAt(x, y) {
      document.rect(x, y + BAR_HEIGHT - BASE_HEIGHT, width, BASE_HEIGHT);
      for (let tickIndex = 0; tickIndex <= divisionCount; tickIndex += 1) {
        document.rect(x + tickIndex * tickSpacing, y, TICK_WIDTH, BAR_HEIGHT);
      }
      document.fill(SCALE_BAR_COLORS[unitSystem]);
    },
  };
  return createRowBlock(
    [
      barBlock,
      createTextBlock(
        document,
        label,
        LABEL_WIDTH,
        GUIDE_TEXT_STYLES.strongCaption,
      ),
    ],
    5,
  );
}

export function createFooterBlock(
  document: PdfDocument,
  pageLabel: string,
  width: number,
): PdfBlock {
  const barsBlock = createColumnBlock(
    [
      createScaleBarBlock(document, 'metric'),
      createScaleBarBlock(document, 'imperial'),
    ],
    3,
  );
  const lineBlocks = [
    'Print at 100%, then measure a bar to check.',
    pageLabel,
  ].map(text =>
    createTextBlock(document, text, width - barsBlock.width, {
      ...GUIDE_TEXT_STYLES.caption,
      align: 'right',
    }),
  );
  return createRowBlock([barsBlock, createColumnBlock(lineBlocks, 3)], 0);
}
