/** Tests the coverage of catalog validation, and that it yields to the event loop. */
import { bundledCatalog } from '../../../../test/support/bundledCatalog';
import { createBundledChunkSource } from '../../catalogService';
import { validateCatalog } from '../validateCatalog';

function validateBundledCatalog(onChunkRead) {
  const { version, readChunk } = createBundledChunkSource(bundledCatalog);
  return validateCatalog({
    version,
    readChunk(chunkName) {
      onChunkRead(chunkName);
      return readChunk(chunkName);
    },
  });
}

function getAreaName(chunkName) {
  return chunkName.split('/')[0];
}

describe('validateCatalog', () => {
  it('reads from every area of the catalog', async () => {
    const areaNames = new Set();
    await validateBundledCatalog(chunkName =>
      areaNames.add(getAreaName(chunkName)),
    );
    expect(areaNames).toEqual(
      new Set(Object.keys(bundledCatalog).map(getAreaName)),
    );
  });

  it('lets a pending timer run between any two chunks', async () => {
    const events = [];
    await validateBundledCatalog(() => {
      events.push('chunk');
      setTimeout(() => events.push('timer'), 0);
    });
    expect(events.join()).not.toContain('chunk,chunk');
  });
});
