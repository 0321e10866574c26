/** Renders a pocket guide's PDF: the title and contents, the footprints, and the traits of similar species. */
import { sort } from 'd3-array';
import { PAPER_SIZE_LABELS } from '../../../src/domain/guides/guideLabels';
import type { PaperSize } from '../../../src/types/guide';
import { createColumnBlock, createTextBlock } from '../../media/pdfBlocks';
import { renderPdf, type PdfDocument } from '../../media/renderPdf';
import { PAGE_MARGIN } from '../../media/statusSheet/sheetStyles';
import type { PocketGuide } from './composePocketGuide';
import { createFooterBlock } from './createFooterBlock';
import { createSpeciesBlocks } from './createSpeciesBlocks';
import { createTitleBlock } from './createTitleBlock';
import { packPages, type PackedPage } from './packPages';
import {
  BLOCK_GAP,
  calculatePageLayout,
  GUIDE_TEXT_STYLES,
  type PageLayout,
} from './pageLayout';

/** Part of every PDF's key. Increase it with any change to the rendering code or its fixed text. */
export const POCKET_GUIDE_LAYOUT_VERSION = 1;

function createFootprintPages(
  document: PdfDocument,
  guide: PocketGuide,
  layout: PageLayout,
): PackedPage[] {
  const speciesEntries = guide.species.map(species => ({
    label: species.commonName,
    blocks: createSpeciesBlocks(document, species, layout),
  }));
  // Packing wide and tall blocks first lets the small ones fill the gaps.
  const sortedBlocks = sort(
    speciesEntries.flatMap(({ blocks }) => blocks),
    block => block.width <= layout.columnWidth,
    block => -block.height,
  );

  function packPagesWithContents(numberedPages: PackedPage[]): PackedPage[] {
    const contents = speciesEntries.map(({ label, blocks }) => ({
      label,
      pageNumbers: numberedPages.flatMap((page, pageIndex) =>
        blocks.some(block => page.blocks.includes(block)) ? pageIndex + 1 : [],
      ),
    }));
    const titleBlock = createTitleBlock(
      document,
      guide,
      contents,
      layout.content.width,
    );
    return packPages([titleBlock, ...sortedBlocks], layout);
  }

  // The first pass yields the page numbers that the second pass prints.
  const firstPassPages = packPagesWithContents([]);
  return packPagesWithContents(firstPassPages);
}

function createSimilarPairPages(
  document: PdfDocument,
  { similarPairs }: PocketGuide,
  layout: PageLayout,
): PackedPage[] {
  if (similarPairs.length === 0) {
    return [];
  }
  const headingBlock = createTextBlock(
    document,
    'Telling look-alikes apart',
    layout.content.width,
    GUIDE_TEXT_STYLES.heading,
  );
  const pairBlocks = similarPairs.map(({ title, diagnosticTrait }) =>
    createColumnBlock(
      [
        createTextBlock(
          document,
          title,
          layout.columnWidth,
          GUIDE_TEXT_STYLES.value,
        ),
        createTextBlock(
          document,
          diagnosticTrait,
          layout.columnWidth,
          GUIDE_TEXT_STYLES.description,
        ),
      ],
      1,
    ),
  );
  return packPages([headingBlock, ...pairBlocks], layout);
}

/** The similar pairs share the last footprint page when all of them fit under it. */
function createPages(
  document: PdfDocument,
  guide: PocketGuide,
  layout: PageLayout,
): PackedPage[] {
  const footprintPages = createFootprintPages(document, guide, layout);
  const finalBlocks = [
    ...footprintPages.slice(-1),
    ...createSimilarPairPages(document, guide, layout),
  ];
  return [...footprintPages.slice(0, -1), ...packPages(finalBlocks, layout)];
}

export function renderPocketGuide(
  guide: PocketGuide,
  paperSize: PaperSize,
): Promise<Buffer> {
  const layout = calculatePageLayout(paperSize);
  const { page, content } = layout;

  function drawPages(document: PdfDocument): void {
    const pageBlocks = createPages(document, guide, layout);
    pageBlocks.forEach((pageBlock, pageIndex) => {
      const pageLabel = `${guide.title} · ${PAPER_SIZE_LABELS[paperSize]} · ${
        pageIndex + 1
      } of ${pageBlocks.length}`;
      document.addPage();
      pageBlock.drawAt(PAGE_MARGIN, PAGE_MARGIN);
      createFooterBlock(document, pageLabel, content.width).drawAt(
        PAGE_MARGIN,
        PAGE_MARGIN + content.height + BLOCK_GAP,
      );
    });
  }

  return renderPdf(
    {
      title: `${guide.title}: pocket guide to tracks`,
      size: [page.width, page.height],
      margin: 0,
      autoFirstPage: false,
    },
    drawPages,
  );
}
