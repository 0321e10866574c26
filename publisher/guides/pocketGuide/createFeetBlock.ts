/** A row of footprints at one scale, each with a caption that states the scale. */
import { calculateFootprintLayout } from '../../../src/domain/drawing/footprintLayout';
import { DAYLIGHT_COLORS } from '../../../src/theme/colors';
import {
  drawFootprintOnPdf,
  PDF_POINTS_PER_MM,
} from '../../drawings/drawFootprintOnPdf';
import {
  createColumnBlock,
  createRowBlock,
  createTextBlock,
  type PdfBlock,
} from '../../media/pdfBlocks';
import type { PdfDocument } from '../../media/renderPdf';
import type { PocketGuideFoot } from './composePocketGuide';
import { BLOCK_GAP, GUIDE_TEXT_STYLES } from './pageLayout';

/** A mid tone, because a true-size footprint in the artwork color uses a lot of ink. */
export const FOOTPRINT_COLOR = DAYLIGHT_COLORS.controlBorder;

/** Keeps the caption of a tiny footprint on one line. */
const MIN_FOOT_WIDTH = 76;

/** A `scaleDivisor` of 2 draws at half of true size. */
export function createFeetBlock(
  document: PdfDocument,
  feet: readonly PocketGuideFoot[],
  scaleDivisor: number,
): PdfBlock {
  const pointsPerMm = PDF_POINTS_PER_MM / scaleDivisor;
  const layouts = feet.map(({ drawing, size }) =>
    calculateFootprintLayout(drawing, size),
  );
  const rowHeight =
    Math.max(...layouts.map(({ height }) => height)) * pointsPerMm;
  const isTrueSize = scaleDivisor === 1;
  const scaleText = isTrueSize
    ? 'life size'
    : `reduced to scale 1:${scaleDivisor}`;
  const captionStyle = isTrueSize
    ? GUIDE_TEXT_STYLES.caption
    : GUIDE_TEXT_STYLES.scaleWarning;

  const footBlocks = feet.map(({ label, drawing, size }, footIndex) => {
    const drawingWidth = layouts[footIndex].width * pointsPerMm;
    const drawingHeight = layouts[footIndex].height * pointsPerMm;
    const width = Math.max(drawingWidth, MIN_FOOT_WIDTH);
    const drawingBlock: PdfBlock = {
      width,
      height: rowHeight,
      drawAt: (x, y) =>
        drawFootprintOnPdf(document, drawing, {
          ...size,
          pointsPerMm,
          color: FOOTPRINT_COLOR,
          x: x + (width - drawingWidth) / 2,
          y: y + rowHeight - drawingHeight,
        }),
    };
    const captionBlock = createTextBlock(
      document,
      `${label}, ${scaleText}`,
      width,
      { ...captionStyle, align: 'center' },
    );
    return createColumnBlock([drawingBlock, captionBlock], 4);
  });
  return createRowBlock(footBlocks, BLOCK_GAP);
}
