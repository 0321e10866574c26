import { z } from 'zod';
import { createCatalog } from '../catalogService';

function createCountingCatalog() {
  const readChunk = jest.fn(async () => '1');
  return { readChunk, catalog: createCatalog({ version: 1, readChunk }) };
}

async function loadManyShards(catalog) {
  for (let index = 1; index <= 200; index++) {
    await catalog.loadChunk(`shard-${index}`, z.number());
  }
}

describe('catalog reader', () => {
  it('rejects a chunk that violates its schema', async () => {
    const { catalog } = createCountingCatalog();
    await expect(catalog.loadChunk('index', z.string())).rejects.toThrow(
      'expected string',
    );
  });

  it('reads a chunk again after a failed read', async () => {
    const { catalog, readChunk } = createCountingCatalog();
    readChunk.mockRejectedValueOnce(new Error('injected failure'));
    await catalog.loadChunk('index', z.number()).catch(() => undefined);
    await expect(catalog.loadChunk('index', z.number())).resolves.toBe(1);
  });

  it.each([
    ['keeps an index cached', 'index', 0],
    ['evicts an old shard', 'shard-0', 1],
  ])(
    '%s while other shards load',
    async (_title, chunkName, expectedReadCount) => {
      const { catalog, readChunk } = createCountingCatalog();
      await catalog.loadChunk(chunkName, z.number());
      await loadManyShards(catalog);
      readChunk.mockClear();
      await catalog.loadChunk(chunkName, z.number());
      expect(readChunk).toHaveBeenCalledTimes(expectedReadCount);
    },
  );
});
