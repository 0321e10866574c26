/** The footprint drawings of a status sheet, at one common scale, beside their sizes. */
import { calculateFitScale } from '../../../src/domain/drawing/box';
import { calculateFootprintLayout } from '../../../src/domain/drawing/footprintLayout';
import { drawFootprintOnPdf } from '../../drawings/drawFootprintOnPdf';
import {
  createColumnBlock,
  createRowBlock,
  createTextBlock,
  type PdfBlock,
} from '../pdfBlocks';
import type { PdfDocument } from '../renderPdf';
import type { SheetFoot } from './composeSheetFeet';
import { createSectionBlock, SHEET_TEXT_STYLES } from './sheetStyles';

const DRAWING_SIZE = { width: 56, height: 62 };
const DRAWING_GAP = 10;

function createFootBlock(
  document: PdfDocument,
  { label, drawing, size }: SheetFoot,
  pointsPerMm: number,
): PdfBlock {
  const layout = calculateFootprintLayout(drawing, size);
  const drawingBlock: PdfBlock = {
    ...DRAWING_SIZE,
    drawAt: (x, y) =>
      drawFootprintOnPdf(document, drawing, {
        ...size,
        pointsPerMm,
        x: x + (DRAWING_SIZE.width - layout.width * pointsPerMm) / 2,
        y: y + DRAWING_SIZE.height - layout.height * pointsPerMm,
      }),
  };
  const labelBlock = createTextBlock(document, label, DRAWING_SIZE.width, {
    ...SHEET_TEXT_STYLES.caption,
    align: 'center',
  });
  return createColumnBlock([drawingBlock, labelBlock], 3);
}

export function createFootprintBlock(
  document: PdfDocument,
  feet: readonly SheetFoot[],
  width: number,
): PdfBlock {
  const pointsPerMm = Math.min(
    ...feet.map(({ drawing, size }) =>
      calculateFitScale(calculateFootprintLayout(drawing, size), DRAWING_SIZE),
    ),
  );
  const drawingsBlock = createRowBlock(
    feet.map(foot => createFootBlock(document, foot, pointsPerMm)),
    DRAWING_GAP,
  );
  const textWidth = width - drawingsBlock.width - DRAWING_GAP;
  const paragraphs = feet[0].sizeText
    ? feet.map(
        ({ label, sizeText }) => `${label}, length × width:\n${sizeText}`,
      )
    : [
        'A print typical of its relatives, not to scale. The guide has no record of this animal’s own print.',
      ];
  const textBlock = createColumnBlock(
    paragraphs.map(text =>
      createTextBlock(document, text, textWidth, SHEET_TEXT_STYLES.detail),
    ),
    4,
  );
  return createSectionBlock(
    document,
    'Print',
    createRowBlock([drawingsBlock, textBlock], DRAWING_GAP),
  );
}
