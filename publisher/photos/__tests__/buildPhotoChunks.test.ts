/** Tests the photo chunks through the app's loaders, and the other outputs of an import. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  loadFootprintPhotos,
  loadSubjectPhotos,
  loadThumbnailUri,
} from '../../../src/services/catalogPhotoService';
import { createCatalog } from '../../../src/services/catalogService';
import { serializeChunks } from '../../serializeChunks';
import { buildPhotoChunks, selectThumbnails } from '../buildPhotoChunks';
import { listPhotoAssets } from '../loadImportedPhotos';
import { renderContactSheet } from '../renderContactSheet';
import {
  createImportedSource,
  createPhotoSource,
  runImport,
} from './photoFixtures';

const FOX_KEY = 'species/vulpes-vulpes';
const PARK_ROW = { subject: 'pl-wigry', kind: 'park' };

async function buildTestCatalog(rowOverrides: object[]) {
  const chunks = serializeChunks(
    buildPhotoChunks(await createImportedSource(rowOverrides)),
  );
  return createCatalog({ version: 1, readChunk: async name => chunks[name] });
}

describe('buildPhotoChunks', () => {
  it('adds under 1 KB when no photo is imported', async () => {
    const chunks = buildPhotoChunks(await createPhotoSource([{}]));
    assert.ok(JSON.stringify(chunks).length < 1000);
  });

  it('ships a JPEG thumbnail for a species', async () => {
    const catalog = await buildTestCatalog([{}]);
    assert.match(
      (await loadThumbnailUri(catalog, FOX_KEY))!,
      /^data:image\/jpeg;base64,\/9j\//,
    );
  });

  it("ships the credit of a park's photo", async () => {
    const catalog = await buildTestCatalog([{ ...PARK_ROW, author: '陳達智' }]);
    const [photo] = await loadSubjectPhotos(catalog, 'park/pl-wigry');
    assert.deepEqual(
      [photo.author, photo.license, photo.sourcePageUrl],
      ['陳達智', 'CC BY 4.0', 'https://photos.test/fox'],
    );
  });

  it('omits a row whose import failed', async () => {
    const catalog = await buildTestCatalog([{ image: 'missing.jpg' }]);
    assert.deepEqual(await loadSubjectPhotos(catalog, FOX_KEY), []);
  });

  it('does not ship local file paths', async () => {
    const chunks = buildPhotoChunks(
      await createImportedSource([{ kind: 'print' }]),
    );
    assert.doesNotMatch(JSON.stringify(chunks), /fox\.jpg/);
  });

  it('lists footprint photos with their species', async () => {
    const catalog = await buildTestCatalog([{ kind: 'print' }, PARK_ROW]);
    assert.deepEqual(
      (await loadFootprintPhotos(catalog)).map(photo => photo.speciesId),
      ['vulpes-vulpes'],
    );
  });

  it("does not use a footprint photo as the species' thumbnail", async () => {
    const catalog = await buildTestCatalog([{ kind: 'print' }]);
    assert.equal(await loadThumbnailUri(catalog, FOX_KEY), null);
  });
});

describe('selectThumbnails', () => {
  it('spends the budget on full profiles and parks first', async () => {
    const source = await createImportedSource([
      { subject: 'Vulpes cana' },
      PARK_ROW,
      {},
    ]);
    const budgetBytes = selectThumbnails(source).sizeBytes - 1;
    assert.deepEqual(
      selectThumbnails(source, budgetBytes).thumbnails.map(({ key }) => key),
      [FOX_KEY, 'park/pl-wigry'],
    );
  });
});

describe('listPhotoAssets', () => {
  it('lists an image that two subjects share once', async () => {
    assert.equal(
      listPhotoAssets(await createImportedSource([{}, PARK_ROW])).length,
      1,
    );
  });
});

describe('renderContactSheet', () => {
  it('escapes markup in a credit', async () => {
    const source = await createImportedSource([{ author: '<b>Ann</b>' }]);
    assert.match(renderContactSheet(source, []), /&lt;b&gt;Ann&lt;\/b&gt;/);
  });

  it('lists the failed rows', async () => {
    const source = await createPhotoSource([{ image: 'missing.jpg' }]);
    assert.match(
      renderContactSheet(source, await runImport(source)),
      /Row 2: .*missing\.jpg/,
    );
  });
});
