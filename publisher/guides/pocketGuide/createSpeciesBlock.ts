/** A species' names, traits and sizes with one of its drawings, in one column or across the page. */
import { DAYLIGHT_COLORS } from '../../../src/theme/colors';
import {
  createColumnBlock,
  createRowBlock,
  createRuleBlock,
  createTextBlock,
  type PdfBlock,
} from '../../media/pdfBlocks';
import type { PdfDocument } from '../../media/renderPdf';
import type { PocketGuideSpecies } from './composePocketGuide';
import { BLOCK_GAP, GUIDE_TEXT_STYLES, type PageLayout } from './pageLayout';

const TEXT_GAP = 6;
const FOOT_SIZE_WIDTH = 124;

function createNamesBlock(
  document: PdfDocument,
  species: PocketGuideSpecies,
  width: number,
): PdfBlock {
  const fieldNames = ['commonName', 'scientificName', 'description'] as const;
  return createColumnBlock(
    fieldNames.map(fieldName =>
      createTextBlock(
        document,
        species[fieldName],
        width,
        GUIDE_TEXT_STYLES[fieldName],
      ),
    ),
    1,
  );
}

function createSizeBlocks(
  document: PdfDocument,
  { feet }: PocketGuideSpecies,
): PdfBlock[] {
  return feet.map(({ label, sizeText }) =>
    createColumnBlock(
      [
        createTextBlock(
          document,
          label,
          FOOT_SIZE_WIDTH,
          GUIDE_TEXT_STYLES.strongCaption,
        ),
        createTextBlock(
          document,
          sizeText,
          FOOT_SIZE_WIDTH,
          GUIDE_TEXT_STYLES.caption,
        ),
      ],
      0,
    ),
  );
}

export function createSpeciesBlock(
  document: PdfDocument,
  species: PocketGuideSpecies,
  drawingBlock: PdfBlock,
  { content, columnWidth }: PageLayout,
): PdfBlock {
  function stackUnderRule(width: number, blocks: PdfBlock[]): PdfBlock {
    return createColumnBlock(
      [
        createRuleBlock(document, width, DAYLIGHT_COLORS.secondaryText),
        ...blocks,
      ],
      TEXT_GAP,
    );
  }

  const sizeBlocks = createSizeBlocks(document, species);
  const textBlocks = [
    createNamesBlock(document, species, columnWidth),
    createRowBlock(sizeBlocks, TEXT_GAP),
  ];
  if (drawingBlock.width <= columnWidth) {
    return stackUnderRule(columnWidth, [...textBlocks, drawingBlock]);
  }

  const sideWidth = content.width - BLOCK_GAP - drawingBlock.width;
  if (sideWidth < FOOT_SIZE_WIDTH) {
    return stackUnderRule(content.width, [
      createRowBlock(textBlocks, BLOCK_GAP),
      drawingBlock,
    ]);
  }

  const sideBlock = createColumnBlock(
    [createNamesBlock(document, species, sideWidth), ...sizeBlocks],
    TEXT_GAP,
  );
  return stackUnderRule(content.width, [
    createRowBlock([sideBlock, drawingBlock], BLOCK_GAP),
  ]);
}
