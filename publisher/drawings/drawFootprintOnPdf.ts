/** Draws a foot on a PDF page from the same layers and layout that the screens use. */
import type PDFDocument from 'pdfkit';
import { getFootprintLayers } from '../../src/domain/drawing/footprintLayers';
import {
  calculateFootprintLayout,
  type FootprintDimensions,
} from '../../src/domain/drawing/footprintLayout';
import { DAYLIGHT_COLORS } from '../../src/theme/colors';
import type { FootDrawing } from '../../src/types/drawing';

export const PDF_POINTS_PER_MM = 72 / 25.4;

interface PdfFootprintOptions extends FootprintDimensions {
  /** Top left corner of the whole drawing, claws included, in PDF points. */
  x: number;
  y: number;
  /** Defaults to true size. */
  pointsPerMm?: number;
  color?: string;
}

export function drawFootprintOnPdf(
  document: InstanceType<typeof PDFDocument>,
  drawing: FootDrawing,
  {
    x,
    y,
    pointsPerMm = PDF_POINTS_PER_MM,
    color = DAYLIGHT_COLORS.artwork,
    ...dimensions
  }: PdfFootprintOptions,
): void {
  const { scaleX, scaleY } = calculateFootprintLayout(drawing, dimensions);
  document
    .save()
    .translate(x, y)
    .scale(scaleX * pointsPerMm, scaleY * pointsPerMm)
    .translate(-drawing.boundingBox.x, -drawing.boundingBox.y);
  for (const { path, opacity } of getFootprintLayers(drawing)) {
    document.fillColor(color, opacity).path(path).fill();
  }
  document.restore();
}
