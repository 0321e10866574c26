/** The top of a pocket guide's first page: its title, how to use it, and the table of contents. */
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
import type { PocketGuide } from './composePocketGuide';
import { GUIDE_TEXT_STYLES } from './pageLayout';

interface ContentsEntry {
  label: string;
  pageNumbers: number[];
}

const INSTRUCTIONS =
  'Lay the page beside a print, never on it. Each drawing is the right foot of a typical adult, and sizes are length × width on the floor of the print. ' +
  'Close relatives share one outline, so see the last page to tell them apart. Soft ground and melting snow make prints larger. Never follow the fresh trail of an animal that could hurt you.';
const DISCLAIMER =
  'The drawings, the text and any “approx.” size are model-made, with no specialist review. The app names the source of every other size.';

const CONTENTS_COLUMN_COUNT = 3;
const CONTENTS_COLUMN_GAP = 16;
const CONTENTS_LINE_HEIGHT = 11.5;
const PAGE_NUMBERS_WIDTH = 26;

/** The height is fixed, so it is known before the page numbers are. */
function createEntryBlock(
  document: PdfDocument,
  { label, pageNumbers }: ContentsEntry,
  width: number,
): PdfBlock {
  const style = {
    ...GUIDE_TEXT_STYLES.strongCaption,
    height: CONTENTS_LINE_HEIGHT,
    ellipsis: true,
  };
  const rowBlock = createRowBlock(
    [
      createTextBlock(document, label, width - PAGE_NUMBERS_WIDTH, style),
      createTextBlock(document, pageNumbers.join(', '), PAGE_NUMBERS_WIDTH, {
        ...GUIDE_TEXT_STYLES.caption,
        align: 'right',
      }),
    ],
    0,
  );
  return { ...rowBlock, height: CONTENTS_LINE_HEIGHT };
}

function createContentsBlock(
  document: PdfDocument,
  entries: readonly ContentsEntry[],
  width: number,
): PdfBlock {
  const columnWidth =
    (width + CONTENTS_COLUMN_GAP) / CONTENTS_COLUMN_COUNT - CONTENTS_COLUMN_GAP;
  const rowCount = Math.ceil(entries.length / CONTENTS_COLUMN_COUNT);
  const entryBlocks = entries.map(entry =>
    createColumnBlock(
      [
        createEntryBlock(document, entry, columnWidth),
        createRuleBlock(document, columnWidth, DAYLIGHT_COLORS.hairline),
      ],
      0.5,
    ),
  );
  const columnBlocks = range(0, entries.length, rowCount).map(startIndex =>
    createColumnBlock(entryBlocks.slice(startIndex, startIndex + rowCount), 0),
  );
  return createRowBlock(columnBlocks, CONTENTS_COLUMN_GAP);
}

export function createTitleBlock(
  document: PdfDocument,
  { title, summary }: PocketGuide,
  entries: readonly ContentsEntry[],
  width: number,
): PdfBlock {
  const headingBlock = createColumnBlock(
    [
      createTextBlock(
        document,
        'PUGMARK · POCKET GUIDE TO TRACKS',
        width,
        GUIDE_TEXT_STYLES.label,
      ),
      createTextBlock(document, title, width, GUIDE_TEXT_STYLES.title),
      createTextBlock(document, summary, width, GUIDE_TEXT_STYLES.subtitle),
    ],
    1,
  );
  return createColumnBlock(
    [
      headingBlock,
      createTextBlock(
        document,
        INSTRUCTIONS,
        width,
        GUIDE_TEXT_STYLES.description,
      ),
      createContentsBlock(document, entries, width),
      createTextBlock(document, DISCLAIMER, width, GUIDE_TEXT_STYLES.caption),
    ],
    6,
  );
}
