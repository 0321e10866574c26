/** A species' names, traits and sizes with its footprints: at true size where they fit the page, else reduced. */
import { range } from 'd3-array';
import { DAYLIGHT_COLORS } from '../../../src/theme/colors';
import {
  createColumnBlock,
  createRowBlock,
  createRuleBlock,
  createTextBlock,
  type PdfBlock,
} from '../../media/pdfBlocks';
import type { PdfDocument } from '../../media/renderPdf';
import type { PocketGuideFoot, PocketGuideSpecies } from './composePocketGuide';
import { createFeetBlock } from './createFeetBlock';
import { BLOCK_GAP, GUIDE_TEXT_STYLES, type PageLayout } from './pageLayout';

const TEXT_GAP = 6;
const FOOT_SIZE_WIDTH = 124;
const MAX_SCALE_DIVISOR = 10;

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

/** Uses one column if possible, else the full width with the text beside or above the footprints. */
function arrangeSpeciesBlock(
  document: PdfDocument,
  species: PocketGuideSpecies,
  feetBlock: PdfBlock,
  { content, columnWidth }: PageLayout,
): PdfBlock {
  function createRuledColumn(width: number, blocks: PdfBlock[]): PdfBlock {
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
  const columnBlock = createRuledColumn(columnWidth, [
    ...textBlocks,
    feetBlock,
  ]);
  if (
    columnBlock.width <= columnWidth &&
    columnBlock.height <= content.height
  ) {
    return columnBlock;
  }

  const sideWidth = Math.floor(
    Math.min(columnWidth, content.width - BLOCK_GAP - feetBlock.width),
  );
  if (sideWidth < FOOT_SIZE_WIDTH) {
    return createRuledColumn(content.width, [
      createRowBlock(textBlocks, BLOCK_GAP),
      feetBlock,
    ]);
  }

  const sideBlock = createColumnBlock(
    [createNamesBlock(document, species, sideWidth), ...sizeBlocks],
    TEXT_GAP,
  );
  return createRuledColumn(content.width, [
    createRowBlock([sideBlock, feetBlock], BLOCK_GAP),
  ]);
}

/** Returns one block, or one for each foot when two distinct feet do not fit side by side. */
export function createSpeciesBlocks(
  document: PdfDocument,
  species: PocketGuideSpecies,
  layout: PageLayout,
): PdfBlock[] {
  const { content, columnWidth } = layout;

  function createBlock(
    feet: PocketGuideFoot[],
    scaleDivisor: number,
  ): PdfBlock {
    return arrangeSpeciesBlock(
      document,
      species,
      createFeetBlock(document, feet, scaleDivisor),
      layout,
    );
  }

  function isWithinLimits(block: PdfBlock, maxWidth: number): boolean {
    return block.width <= maxWidth && block.height <= content.height;
  }

  function createLargestBlock(foot: PocketGuideFoot): PdfBlock {
    const scaleDivisor = range(1, MAX_SCALE_DIVISOR).find(divisor =>
      isWithinLimits(createBlock([foot], divisor), content.width),
    );
    return createBlock([foot], scaleDivisor ?? MAX_SCALE_DIVISOR);
  }

  // Two similar feet are both drawn only when they fit one column.
  const allFeetBlock = createBlock(species.feet, 1);
  if (
    isWithinLimits(
      allFeetBlock,
      species.hasDistinctFeet ? content.width : columnWidth,
    )
  ) {
    return [allFeetBlock];
  }
  return species.feet
    .filter(({ isLarger }) => isLarger || species.hasDistinctFeet)
    .map(createLargestBlock);
}
