/** Tests the Xeno-canto service against its mock over loopback HTTP. */
import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { inspect } from 'node:util';
import Fastify from 'fastify';
import { searchRecordings } from '../../../src/services/xenoCantoService';
import { registerXenoCantoMockRoutes } from '../xenoCantoMockRoutes';

describe('registerXenoCantoMockRoutes', () => {
  const mockServer = Fastify().register(registerXenoCantoMockRoutes);
  const config = { xenoCantoUrl: '', xenoCantoApiKey: 'private-test-key' };

  function injectFailure(failure: string) {
    return mockServer.inject().put('/failure').body({ failure });
  }

  async function searchWithFailure(failure: string) {
    await injectFailure(failure);
    return searchRecordings(config, 'Vulpes vulpes');
  }

  before(async () => {
    config.xenoCantoUrl = await mockServer.listen({
      host: '127.0.0.1',
      port: 0,
    });
  });
  beforeEach(async () => {
    await injectFailure('none');
  });
  after(() => mockServer.close());

  it('marks its recordings as sample data', async () => {
    const result = await searchWithFailure('none');
    assert.ok(result.status === 'found');
    assert.match(result.recordings[0].recordist, /^Sample data/);
  });

  it('gives a restricted species no playable recordings', async () => {
    assert.deepEqual(await searchWithFailure('restrictedSpecies'), {
      status: 'found',
      recordings: [],
    });
  });

  it('rejects a revoked key', async () => {
    assert.deepEqual(await searchWithFailure('keyRevoked'), {
      status: 'keyRejected',
    });
  });

  it('fails a rate-limited search with an error that does not contain the key', async () => {
    await assert.rejects(
      searchWithFailure('rateLimited'),
      error => !inspect(error, { depth: 5 }).includes(config.xenoCantoApiKey),
    );
  });

  it('rejects a query without tags', async () => {
    const response = await mockServer.inject(
      '/api/3/recordings?key=any&query=red+fox',
    );
    assert.equal(response.statusCode, 400);
  });
});
