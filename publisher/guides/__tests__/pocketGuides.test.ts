/** Tests the pocket guide PDFs of the real content. */
import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import {
  calculateTypicalDimensions,
  findLargerFoot,
} from '../../../src/domain/tracks/footSize';
import { PAPER_SIZES, type PaperSize } from '../../../src/types/guide';
import { CONTENT_DIRECTORY } from '../../buildCatalog';
import { createContentSource } from '../../content/contentSource';
import { readPdf } from '../../media/__tests__/readPdf';
import { loadFootprintRecords } from '../../tracks/loadFootprintRecords';
import { loadGuides } from '../loadGuides';
import { FOOTPRINT_COLOR } from '../pocketGuide/createFeetBlock';
import { SCALE_BAR_COLORS } from '../pocketGuide/createFooterBlock';
import {
  createPocketGuideAsset,
  listPocketGuideAssets,
} from '../pocketGuideAssets';
import {
  measureColor,
  rasterizeFirstPage,
  type RasterizedPage,
} from './measurePdfColor';

const EXPECTED_PAGE_SIZES_MM = { a4: [210, 297], letter: [216, 279] };

const source = createContentSource(CONTENT_DIRECTORY);
const guide = source
  .loadOnce(loadGuides)
  .guides.find(({ section }) => section === 'pocket')!;

function createAsset(species: string[], paperSize: PaperSize = 'a4') {
  return createPocketGuideAsset(source, { ...guide, species }, paperSize);
}

async function readFirstPageText(species: string[]) {
  return (await readPdf(await createAsset(species).render())).text;
}

function assertLengthWithinOneMm(actualMm: number, expectedMm: number) {
  assert.ok(
    Math.abs(actualMm - expectedMm) <= 1,
    `expected ${expectedMm} mm ± 1, measured ${actualMm} mm`,
  );
}

for (const paperSize of PAPER_SIZES) {
  describe(`a rasterized ${paperSize} page with a lion's footprint`, () => {
    const lionRecord = source
      .loadOnce(loadFootprintRecords)
      .get('panthera-leo')!;
    const expectedSize = calculateTypicalDimensions(findLargerFoot(lionRecord));
    let page: RasterizedPage;

    before(async () => {
      page = await rasterizeFirstPage(
        await createAsset(['panthera-leo'], paperSize).render(),
      );
    });

    it('has the size of the paper', () => {
      assert.deepEqual(page.sizeMm, EXPECTED_PAGE_SIZES_MM[paperSize]);
    });

    it('has a scale bar within 1 mm of 100 mm', () => {
      assertLengthWithinOneMm(
        measureColor(page, SCALE_BAR_COLORS.metric).widthMm,
        100,
      );
    });

    it('has a scale bar within 1 mm of 4 inches', () => {
      assertLengthWithinOneMm(
        measureColor(page, SCALE_BAR_COLORS.imperial).widthMm,
        101.6,
      );
    });

    it('has the footprint within 1 mm of its recorded length', () => {
      assertLengthWithinOneMm(
        measureColor(page, FOOTPRINT_COLOR).heightMm,
        expectedSize.lengthMm,
      );
    });

    it('has the footprint within 1 mm of its recorded width', () => {
      assertLengthWithinOneMm(
        measureColor(page, FOOTPRINT_COLOR).widthMm,
        expectedSize.widthMm,
      );
    });
  });
}

describe('a footprint that is larger than the page', () => {
  const speciesId = 'hippopotamus-amphibius';

  it('states its scale', async () => {
    assert.match(await readFirstPageText([speciesId]), /reduced to scale 1:2/);
  });

  it('is drawn at the stated scale', async () => {
    const record = source.loadOnce(loadFootprintRecords).get(speciesId)!;
    const page = await rasterizeFirstPage(
      await createAsset([speciesId]).render(),
    );
    assertLengthWithinOneMm(
      measureColor(page, FOOTPRINT_COLOR).widthMm,
      calculateTypicalDimensions(findLargerFoot(record)).widthMm / 2,
    );
  });
});

it('gives sizes in millimeters and inches', async () => {
  assert.match(
    await readFirstPageText(['vulpes-vulpes']),
    /× [\d–]+ mm .*× [\d.–]+ in/,
  );
});

it('includes the trait that separates two similar species', async () => {
  assert.match(
    await readFirstPageText(['sciurus-vulgaris', 'oryctolagus-cuniculus']),
    /Rabbit or .*Squirrel\? .*staggered/,
  );
});

it('lists the page of each species in the contents', async () => {
  assert.match(
    await readFirstPageText(['panthera-leo', 'giraffa-giraffa']),
    /Lion 2 Southern Giraffe 1|Lion 1 Southern Giraffe 2/,
  );
});

it('changes the media key when the species change', () => {
  assert.notEqual(
    createAsset(['panthera-leo']).key,
    createAsset(['vulpes-vulpes']).key,
  );
});

it('renders every pocket guide on both paper sizes', async () => {
  for (const asset of listPocketGuideAssets(source)) {
    assert.equal((await asset.render()).toString('ascii', 0, 5), '%PDF-');
  }
});
