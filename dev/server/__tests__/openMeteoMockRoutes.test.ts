/** Tests the forecast service against the Open-Meteo mock over loopback HTTP. */
import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import Fastify from 'fastify';
import { fetchForecast } from '../../../src/services/forecastService';
import { createTestPark } from '../../../test/factories/park';
import { registerOpenMeteoMockRoutes } from '../openMeteoMockRoutes';

describe('registerOpenMeteoMockRoutes', () => {
  const mockServer = Fastify().register(registerOpenMeteoMockRoutes);
  const config = { openMeteoUrl: '', openMeteoApiKey: null };
  const park = createTestPark();

  function injectFailure(failure: string) {
    return mockServer.inject({
      method: 'PUT',
      url: '/failure',
      body: { failure },
    });
  }

  before(async () => {
    config.openMeteoUrl = await mockServer.listen({
      host: '127.0.0.1',
      port: 0,
    });
  });
  beforeEach(async () => {
    await injectFailure('none');
  });
  after(() => mockServer.close());

  it('returns seven days', async () => {
    assert.equal((await fetchForecast(config, park)).days.length, 7);
  });

  it('returns the UTC offset of the coordinates', async () => {
    assert.equal((await fetchForecast(config, park)).utcOffsetSeconds, 7200);
  });

  it('rejects an invalid latitude with status 400', async () => {
    await assert.rejects(fetchForecast(config, { ...park, lat: 999 }), {
      status: 400,
    });
  });

  it('responds with status 429 when rate limited', async () => {
    await injectFailure('rateLimited');
    await assert.rejects(fetchForecast(config, park), { status: 429 });
  });

  it('responds with status 503 when overloaded', async () => {
    await injectFailure('overloaded');
    await assert.rejects(fetchForecast(config, park), { status: 503 });
  });

  it('sends a truncated body that fails validation', async () => {
    await injectFailure('truncatedBody');
    await assert.rejects(fetchForecast(config, park), { name: 'ZodError' });
  });

  it('sends null rain probabilities on demand', async () => {
    await injectFailure('nullRainProbability');
    assert.equal((await fetchForecast(config, park)).days[0].rainPct, null);
  });

  it('rejects an unknown failure name', async () => {
    assert.equal((await injectFailure('unknown')).statusCode, 400);
  });
});
