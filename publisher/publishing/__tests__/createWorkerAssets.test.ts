/** Tests rendering on a worker thread, with one real asset. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { CONTENT_DIRECTORY } from '../../buildCatalog';
import { createContentSource } from '../../content/contentSource';
import { listMediaAssets } from '../../media/listMediaAssets';
import { createWorkerAssets } from '../createWorkerAssets';

describe('createWorkerAssets', () => {
  it('renders the same bytes as the main thread', async () => {
    const [asset] = listMediaAssets(createContentSource(CONTENT_DIRECTORY));
    const [workerAsset] = createWorkerAssets([asset], CONTENT_DIRECTORY);
    assert.deepEqual(await workerAsset.render(), await asset.render());
  });
});
