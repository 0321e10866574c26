/** Tests how edits to a copy of the real content change the media keys. */
import assert from 'node:assert/strict';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { loadSpeciesMedia } from '../../../src/services/speciesMediaService';
import {
  bundledCatalog,
  openBundledCatalog,
} from '../../../test/support/bundledCatalog';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { CONTENT_DIRECTORY } from '../../buildCatalog';
import { createContentSource } from '../../content/contentSource';
import { serializeChunks } from '../../serializeChunks';
import { buildSpeciesChunks } from '../../species/buildSpeciesChunks';
import { buildMediaChunks } from '../buildMediaChunks';
import { listMediaAssets } from '../listMediaAssets';
import type { MediaAsset } from '../mediaAsset';
import { readPdf } from './readPdf';

const SUPPLIED_PDF = '%PDF-1.5\n%%EOF\n';

const originalSource = createContentSource(CONTENT_DIRECTORY);
const originalAssets = listMediaAssets(originalSource);

function findStatusAsset(assets: MediaAsset[], speciesId: string) {
  return assets.find(({ key }) => key.startsWith(`status/${speciesId}.`))!;
}

function createEditedSource() {
  const directory = createTemporaryDirectory({
    'status-pdfs/panthera-leo.pdf': SUPPLIED_PDF,
  });
  cpSync(CONTENT_DIRECTORY, directory, { recursive: true });
  function editFile(fileName: string, pattern: RegExp, replacement: string) {
    const filePath = path.join(directory, fileName);
    writeFileSync(
      filePath,
      readFileSync(filePath, 'utf8').replace(pattern, replacement),
    );
  }
  editFile(
    'profiles/africa.csv',
    /^Orycteropus afer.*? termites/m,
    `$&${' and more'.repeat(400)}`,
  );
  // A blank line changes the row number of every species.
  editFile('species.csv', /\n/, '\n\n');
  editFile('ranges/grids.csv', /^Lemur catta,.*\n/m, '');
  return createContentSource(directory);
}

it('lists the key that the app reads from the catalog', async () => {
  const chunks = serializeChunks({
    ...buildSpeciesChunks(originalSource),
    ...buildMediaChunks(originalSource),
  });
  const media = await loadSpeciesMedia(
    openBundledCatalog({ ...bundledCatalog, ...chunks }),
    'vulpes-vulpes',
  );
  assert.equal(
    media?.statusPdfKey,
    findStatusAsset(originalAssets, 'vulpes-vulpes').key,
  );
});

describe('after editing one description and one range, and supplying one PDF', () => {
  const editedAssets = listMediaAssets(createEditedSource());

  it('changes the keys of those three species only', () => {
    const originalKeys = new Set(originalAssets.map(({ key }) => key));
    const changedNames = editedAssets
      .filter(({ key }) => !originalKeys.has(key))
      .map(({ key }) => key.split('.')[0]);
    assert.deepEqual(changedNames.sort(), [
      'status/lemur-catta',
      'status/orycteropus-afer',
      'status/panthera-leo',
    ]);
  });

  it('publishes the supplied PDF instead of the sheet', async () => {
    assert.equal(
      String(await findStatusAsset(editedAssets, 'panthera-leo').render()),
      SUPPLIED_PDF,
    );
  });

  it('keeps a sheet with a very long description on one page', async () => {
    const bytes = await findStatusAsset(
      editedAssets,
      'orycteropus-afer',
    ).render();
    assert.equal((await readPdf(bytes)).pageCount, 1);
  });
});
