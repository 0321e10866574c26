/** Tests the health route of the assembled server. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { startTestServer } from '../../test/support/testServer';

it('lists the modes that work at /health', async context => {
  const identifier = { modes: ['print'], identifyImage: async () => [] };
  const baseUrl = await startTestServer(context, {}, identifier);

  const response = await fetch(`${baseUrl}/health`);

  assert.equal(response.status, 200);
  assert.deepEqual(await response.json(), { status: 'ok', modes: ['print'] });
});
