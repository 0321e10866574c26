/** Tests the settings read from the environment. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { loadConfig } from '../config';

it('reads the rate limit from RATE_LIMIT_PER_MINUTE', () => {
  assert.equal(
    loadConfig({ RATE_LIMIT_PER_MINUTE: '5' }).rateLimitPerMinute,
    5,
  );
});

it('treats an empty variable as unset', () => {
  assert.deepEqual(loadConfig({ PORT: '' }), loadConfig({}));
});

it('names the variable and the value that is invalid', () => {
  assert.throws(
    () => loadConfig({ WORKER_COUNT: 'many' }),
    /WORKER_COUNT="many"/,
  );
});
