/** Tests the rate limit, the overload response and client disconnection. */
import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { describe, it } from 'node:test';
import { FakeIdentifier } from '../../../../dev/server/FakeIdentifier';
import {
  postIdentify,
  startTestServer,
} from '../../../../test/support/testServer';

function postForwardedRequest(baseUrl, forwardedFor) {
  return postIdentify(baseUrl, {
    headers: { 'x-forwarded-for': forwardedFor },
  });
}

describe('the rate limit', () => {
  it('responds 429 with Retry-After to a client over the limit', async context => {
    const baseUrl = await startTestServer(context, { rateLimitPerMinute: 1 });
    await postIdentify(baseUrl);

    const response = await postIdentify(baseUrl);

    assert.equal(response.status, 429);
    assert.equal((await response.json()).code, 'rate_limited');
    assert.match(response.headers.get('retry-after'), /^\d+$/);
  });

  it('does not apply to other routes', async context => {
    const baseUrl = await startTestServer(context, { rateLimitPerMinute: 1 });
    await postIdentify(baseUrl);
    await fetch(`${baseUrl}/health`);

    assert.equal((await fetch(`${baseUrl}/health`)).status, 200);
  });

  it('counts the clients behind a trusted proxy separately', async context => {
    const baseUrl = await startTestServer(context, {
      rateLimitPerMinute: 1,
      trustedProxies: '127.0.0.1',
    });
    await postForwardedRequest(baseUrl, '192.0.2.1');

    assert.equal(
      (await postForwardedRequest(baseUrl, '192.0.2.2')).status,
      200,
    );
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async context => {
    const baseUrl = await startTestServer(context, { rateLimitPerMinute: 1 });
    await postForwardedRequest(baseUrl, '192.0.2.1');

    assert.equal(
      (await postForwardedRequest(baseUrl, '192.0.2.2')).status,
      429,
    );
  });
});

describe('a busy server', () => {
  it('responds 503 with Retry-After when the queue is full', async context => {
    const baseUrl = await startTestServer(
      context,
      { workerCount: 1, maxQueueLength: 1 },
      new FakeIdentifier('timeout'),
    );

    const response = await Promise.any(
      Array.from({ length: 3 }, () => postIdentify(baseUrl)),
    );

    assert.equal(response.status, 503);
    assert.equal((await response.json()).code, 'overloaded');
    assert.match(response.headers.get('retry-after'), /^\d+$/);
  });

  it('aborts the work of a client that disconnects', async context => {
    const events = new EventEmitter();
    const identifier = {
      modes: ['print'],
      async identifyImage(_request, signal) {
        events.emit('start', signal);
        await once(signal, 'abort');
        return [];
      },
    };
    const baseUrl = await startTestServer(context, {}, identifier);
    const client = new AbortController();
    const rejection = assert.rejects(
      postIdentify(baseUrl, { signal: client.signal }),
    );
    const [serverSignal] = await once(events, 'start');

    client.abort();
    await Promise.all([once(serverSignal, 'abort'), rejection]);

    assert.equal(serverSignal.aborted, true);
  });
});
