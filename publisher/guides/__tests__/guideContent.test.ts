/** Tests the coverage and size of the real guides. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sum } from 'd3-array';
import { GUIDE_INDEX_CHUNK_NAME } from '../../../src/domain/guides/guideChunks';
import { CONTINENTS } from '../../../src/types/geography';
import { guideIndexSchema, type GuideSection } from '../../../src/types/guide';
import { CONTENT_DIRECTORY } from '../../buildCatalog';
import { createContentSource } from '../../content/contentSource';
import { serializeChunks } from '../../serializeChunks';
import { loadSpecies } from '../../species/loadSpecies';
import { buildGuideChunks } from '../buildGuideChunks';
import { loadGuides } from '../loadGuides';
import { listPocketGuideAssets } from '../pocketGuideAssets';

const source = createContentSource(CONTENT_DIRECTORY);
const chunks = buildGuideChunks(source);

function listGuides(section: GuideSection) {
  return source
    .loadOnce(loadGuides)
    .guides.filter(guide => guide.section === section);
}

it('has at least 20 articles', () => {
  assert.ok(listGuides('article').length >= 20);
});

it('has at least 8 anatomy pages with a diagram', () => {
  assert.ok(
    listGuides('anatomy').filter(({ imageSources }) => imageSources.length > 0)
      .length >= 8,
  );
});

it('has at least 40 tips', () => {
  assert.ok(sum(listGuides('tip'), guide => guide.headingCount) >= 40);
});

for (const continent of CONTINENTS.filter(name => name !== 'Antarctica')) {
  it(`has a pocket guide whose species are mostly from ${continent}`, () => {
    const localIds = new Set(
      source
        .loadOnce(loadSpecies)
        .species.filter(({ continents }) => continents.includes(continent))
        .map(({ id }) => id),
    );
    assert.ok(
      listGuides('pocket').some(
        ({ species }) =>
          species.filter(id => localIds.has(id)).length >= 0.9 * species.length,
      ),
    );
  });
}

it('publishes every PDF key that the index refers to', () => {
  const { guides } = guideIndexSchema.parse(chunks[GUIDE_INDEX_CHUNK_NAME]);
  assert.deepEqual(
    guides.flatMap(guide =>
      'pdfKeys' in guide ? Object.values(guide.pdfKeys) : [],
    ),
    listPocketGuideAssets(source).map(({ key }) => key),
  );
});

it('adds at most 0.4 MB to the catalog', () => {
  assert.ok(JSON.stringify(serializeChunks(chunks)).length <= 400_000);
});
