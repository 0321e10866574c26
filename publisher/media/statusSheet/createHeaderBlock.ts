/** The top of a status sheet: the emblem, the species' names and its silhouette. */
import { calculateFitScale } from '../../../src/domain/drawing/box';
import {
  buildEmblemPath,
  EMBLEM_DISC_PATH,
  EMBLEM_VIEW_BOX,
} from '../../../src/domain/drawing/emblem';
import { EMBLEM_COLORS } from '../../../src/theme/artworkColors';
import { DAYLIGHT_COLORS } from '../../../src/theme/colors';
import type { Box, DrawingSize, Silhouette } from '../../../src/types/drawing';
import {
  createColumnBlock,
  createRowBlock,
  createTextBlock,
  type PdfBlock,
} from '../pdfBlocks';
import type { PdfDocument } from '../renderPdf';
import type { SheetText } from './composeSheetText';
import { COLUMN_GAP, CONTENT_WIDTH, SHEET_TEXT_STYLES } from './sheetStyles';

const EMBLEM_SIZE = { width: 14, height: 14 };
const SILHOUETTE_SIZE = { width: 96, height: 72 };
const TEXT_WIDTH = CONTENT_WIDTH - COLUMN_GAP - SILHOUETTE_SIZE.width;

/** Fits `viewBox` into the top right corner of `size`. */
function createArtworkBlock(
  document: PdfDocument,
  viewBox: Box,
  size: DrawingSize,
  drawPaths: () => void,
): PdfBlock {
  const scale = calculateFitScale(viewBox, size);
  return {
    ...size,
    drawAt(x, y) {
      document
        .save()
        .translate(x + size.width - viewBox.width * scale, y)
        .scale(scale)
        .translate(-viewBox.x, -viewBox.y);
      drawPaths();
      document.restore();
    },
  };
}

export function createHeaderBlock(
  document: PdfDocument,
  text: SheetText,
  silhouette: Silhouette,
): PdfBlock {
  const { label, title, subtitle } = SHEET_TEXT_STYLES;
  const emblemBlock = createArtworkBlock(
    document,
    EMBLEM_VIEW_BOX,
    EMBLEM_SIZE,
    () => {
      document.path(EMBLEM_DISC_PATH).fill(EMBLEM_COLORS.background);
      document.path(buildEmblemPath()).fill(EMBLEM_COLORS.foreground);
    },
  );
  const silhouetteBlock = createArtworkBlock(
    document,
    silhouette.boundingBox,
    SILHOUETTE_SIZE,
    () =>
      document
        .path(silhouette.path)
        .fill(DAYLIGHT_COLORS.artwork, silhouette.fillRule),
  );
  const brandBlock = createRowBlock(
    [
      emblemBlock,
      createTextBlock(
        document,
        'PUGMARK · HABITAT AND STATUS',
        TEXT_WIDTH / 2,
        label,
      ),
    ],
    6,
  );
  const namesBlock = createColumnBlock(
    [
      createTextBlock(document, text.commonName, TEXT_WIDTH, title),
      createTextBlock(document, text.scientificName, TEXT_WIDTH, subtitle),
    ],
    0,
  );
  return createRowBlock(
    [createColumnBlock([brandBlock, namesBlock], 6), silhouetteBlock],
    COLUMN_GAP,
  );
}
