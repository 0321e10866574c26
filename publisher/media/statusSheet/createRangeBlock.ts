/** The range map of a status sheet, above its legend. */
import { RANGE_KIND_LABELS } from '../../../src/domain/ranges/speciesRange';
import {
  LIGHT_MAP_COLORS,
  RANGE_FILL_OPACITY,
} from '../../../src/theme/mapColors';
import type { SpeciesRange } from '../../../src/types/speciesRange';
import {
  createColumnBlock,
  createRowBlock,
  createTextBlock,
  type PdfBlock,
} from '../pdfBlocks';
import type { PdfDocument } from '../renderPdf';
import { drawRangeMap } from './drawRangeMap';
import { CONTENT_WIDTH, SHEET_TEXT_STYLES } from './sheetStyles';

const SWATCH_SIZE = { width: 15, height: 9 };
const SWATCH_OFFSET_Y = 2.5;
const LEGEND_GAP = 5;

function createLegendBlock(document: PdfDocument, label: string): PdfBlock {
  const swatchBlock: PdfBlock = {
    ...SWATCH_SIZE,
    drawAt: (x, y) =>
      document
        .save()
        .lineWidth(0.8)
        .fillOpacity(RANGE_FILL_OPACITY)
        .roundedRect(
          x,
          y + SWATCH_OFFSET_Y,
          SWATCH_SIZE.width,
          SWATCH_SIZE.height,
          2,
        )
        .fillAndStroke(LIGHT_MAP_COLORS.range, LIGHT_MAP_COLORS.rangeOutline)
        .restore(),
  };
  const labelWidth = CONTENT_WIDTH - SWATCH_SIZE.width - LEGEND_GAP;
  return createRowBlock(
    [
      swatchBlock,
      createTextBlock(document, label, labelWidth, SHEET_TEXT_STYLES.detail),
    ],
    LEGEND_GAP,
  );
}

export function createRangeBlock(
  document: PdfDocument,
  range: SpeciesRange,
  height: number,
): PdfBlock {
  const legendBlock = createLegendBlock(
    document,
    RANGE_KIND_LABELS[range.kind],
  );
  const mapSize = {
    width: CONTENT_WIDTH,
    height: height - legendBlock.height - LEGEND_GAP,
  };
  const mapBlock: PdfBlock = {
    ...mapSize,
    drawAt: (x, y) => drawRangeMap(document, range, { x, y, ...mapSize }),
  };
  return createColumnBlock([mapBlock, legendBlock], LEGEND_GAP);
}
