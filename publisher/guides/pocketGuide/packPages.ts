/** First-fit packing of blocks onto pages, with full-width blocks above two columns. */
import {
  createColumnBlock,
  createRowBlock,
  type PdfBlock,
} from '../../media/pdfBlocks';
import { BLOCK_GAP, type PageLayout } from './pageLayout';

export interface PackedPage extends PdfBlock {
  blocks: PdfBlock[];
}

type PackingLayout = Pick<PageLayout, 'content' | 'columnWidth'>;

function stackBlocks(blocks: readonly PdfBlock[]): PdfBlock {
  return createColumnBlock(blocks, BLOCK_GAP);
}

/** Each narrow block is added to the shorter column. */
function arrangePage(blocks: PdfBlock[], columnWidth: number): PackedPage {
  const rows = blocks.filter(({ width }) => width > columnWidth);
  const leftBlocks: PdfBlock[] = [];
  const rightBlocks: PdfBlock[] = [];
  for (const block of blocks.filter(({ width }) => width <= columnWidth)) {
    const isLeftShorter =
      stackBlocks(leftBlocks).height <= stackBlocks(rightBlocks).height;
    (isLeftShorter ? leftBlocks : rightBlocks).push(block);
  }
  if (leftBlocks.length > 0) {
    rows.push(
      createRowBlock([leftBlocks, rightBlocks].map(stackBlocks), BLOCK_GAP),
    );
  }
  return { ...stackBlocks(rows), blocks };
}

/** Adds each block, in order, to the first page on which it fits. */
export function packPages(
  blocks: readonly PdfBlock[],
  { content, columnWidth }: PackingLayout,
): PackedPage[] {
  const pages: PdfBlock[][] = [];
  for (const block of blocks) {
    if (block.height > content.height) {
      throw new RangeError(
        `block.height must be at most ${content.height}, received ${block.height}`,
      );
    }
    const firstFittingPage = pages.find(
      pageBlocks =>
        arrangePage([...pageBlocks, block], columnWidth).height <=
        content.height,
    );
    if (firstFittingPage) {
      firstFittingPage.push(block);
    } else {
      pages.push([block]);
    }
  }
  return pages.map(pageBlocks => ({
    ...arrangePage(pageBlocks, columnWidth),
    width: content.width,
  }));
}
