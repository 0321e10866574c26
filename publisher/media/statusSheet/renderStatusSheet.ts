/** Lays out a status sheet on one A4 page. The map takes the height that the text leaves. */
import { formatRangeSources } from '../../../src/domain/map/rangeSources';
import { DAYLIGHT_COLORS } from '../../../src/theme/colors';
import type { Silhouette } from '../../../src/types/drawing';
import type { SpeciesRange } from '../../../src/types/speciesRange';
import {
  createColumnBlock,
  createRowBlock,
  createRuleBlock,
  createTextBlock,
  type PdfBlock,
} from '../pdfBlocks';
import { renderPdf, type PdfDocument } from '../renderPdf';
import type { SheetFoot } from './composeSheetFeet';
import type { SheetFact, SheetText } from './composeSheetText';
import { createFootprintBlock } from './createFootprintBlock';
import { createHeaderBlock } from './createHeaderBlock';
import { createRangeBlock } from './createRangeBlock';
import { createStatusBlock } from './createStatusBlock';
import {
  COLUMN_GAP,
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  createSectionBlock,
  PAGE_MARGIN,
  SECTION_GAP,
  SHEET_TEXT_STYLES,
} from './sheetStyles';

export interface StatusSheet {
  text: SheetText;
  silhouette: Silhouette;
  feet: readonly SheetFoot[];
  range: SpeciesRange | null;
}

/** Part of every sheet's key. Increase it with any change to the rendering code or its fixed text. */
export const SHEET_LAYOUT_VERSION = 1;

const FACTS_WIDTH = 196;
const FACT_LABEL_WIDTH = 72;
const DESCRIPTION_WIDTH = CONTENT_WIDTH - COLUMN_GAP - FACTS_WIDTH;
/** A longer description ends in an ellipsis, so that the map keeps a useful height. */
const MAX_DESCRIPTION_HEIGHT = 185;
const DISCLAIMER =
  'Compiled by Pugmark. This sheet is not a publication of the IUCN or of BirdLife International, and the category may have changed since. ' +
  'The text is model-written and has not been reviewed by a specialist. Base map: Natural Earth. Some silhouettes: game-icons.net, CC BY 3.0.';

function createFactsBlock(
  document: PdfDocument,
  facts: readonly SheetFact[],
): PdfBlock {
  const valueWidth = FACTS_WIDTH - FACT_LABEL_WIDTH;
  const rowBlocks = facts.flatMap(({ label, value, detail }) => [
    createRuleBlock(document, FACTS_WIDTH, DAYLIGHT_COLORS.hairline),
    createRowBlock(
      [
        createTextBlock(
          document,
          label,
          FACT_LABEL_WIDTH,
          SHEET_TEXT_STYLES.detail,
        ),
        createColumnBlock(
          [
            createTextBlock(
              document,
              value,
              valueWidth,
              SHEET_TEXT_STYLES.value,
            ),
            detail
              ? createTextBlock(
                  document,
                  detail,
                  valueWidth,
                  SHEET_TEXT_STYLES.caption,
                )
              : null,
          ],
          0,
        ),
      ],
      0,
    ),
  ]);
  return createSectionBlock(
    document,
    'Key facts',
    createColumnBlock(rowBlocks, 3),
  );
}

function createDetailsBlock(
  document: PdfDocument,
  { text, feet }: StatusSheet,
): PdfBlock {
  const descriptionBlock = createSectionBlock(
    document,
    'Habitat and habits',
    createTextBlock(document, text.description, DESCRIPTION_WIDTH, {
      ...SHEET_TEXT_STYLES.body,
      height: MAX_DESCRIPTION_HEIGHT,
      ellipsis: true,
    }),
  );
  const footprintBlock =
    feet.length > 0
      ? createFootprintBlock(document, feet, DESCRIPTION_WIDTH)
      : null;
  return createRowBlock(
    [
      createColumnBlock([descriptionBlock, footprintBlock], SECTION_GAP),
      createFactsBlock(document, text.facts),
    ],
    COLUMN_GAP,
  );
}

function createFooterBlock(
  document: PdfDocument,
  { text, range }: StatusSheet,
): PdfBlock {
  const { link, caption } = SHEET_TEXT_STYLES;
  const linkBlocks = text.links.map(({ label, url }) => {
    const width =
      document.font(link.font, link.size).widthOfString(label) + COLUMN_GAP;
    return createTextBlock(document, label, width, { ...link, link: url });
  });
  const credits = range
    ? `${text.credits} ${formatRangeSources(range.sources)}`
    : text.credits;
  return createColumnBlock(
    [
      createRuleBlock(document, CONTENT_WIDTH, DAYLIGHT_COLORS.controlBorder),
      createRowBlock(linkBlocks, 0),
      createTextBlock(document, `Sources. ${credits}`, CONTENT_WIDTH, caption),
      createTextBlock(document, DISCLAIMER, CONTENT_WIDTH, caption),
    ],
    4,
  );
}

function drawSheet(document: PdfDocument, sheet: StatusSheet): void {
  const { text, silhouette, range } = sheet;
  const topBlocks = [
    createHeaderBlock(document, text, silhouette),
    createStatusBlock(document, text.status),
  ];
  const bottomBlocks = [
    createDetailsBlock(document, sheet),
    createFooterBlock(document, sheet),
  ];
  const textHeight = createColumnBlock(
    [...topBlocks, ...bottomBlocks],
    SECTION_GAP,
  ).height;
  const mapHeight = CONTENT_HEIGHT - textHeight - SECTION_GAP;
  const rangeBlock = range && createRangeBlock(document, range, mapHeight);
  createColumnBlock(
    [...topBlocks, rangeBlock, ...bottomBlocks],
    SECTION_GAP,
  ).drawAt(PAGE_MARGIN, PAGE_MARGIN);
}

export function renderStatusSheet(sheet: StatusSheet): Promise<Buffer> {
  return renderPdf(
    { title: `${sheet.text.commonName}: habitat and status`, margin: 0 },
    document => drawSheet(document, sheet),
  );
}
