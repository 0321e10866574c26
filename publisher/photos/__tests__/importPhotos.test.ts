/** Tests importing from local files and a loopback host. */
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it, type TestContext } from 'node:test';
import { MAX_CONSECUTIVE_FAILURES } from '../HostDownloader';
import { importPhotos } from '../importPhotos';
import { loadImportedPhotos } from '../loadImportedPhotos';
import {
  createImportedSource,
  createJpeg,
  createPhotoSource,
  runImport,
  startImageHost,
} from './photoFixtures';

/** Each row's URL responds with an image, under the status code at the same index. */
async function createRemoteSource(context: TestContext, statusCodes: number[]) {
  const jpeg = await createJpeg();
  const { hostUrl, requests } = await startImageHost(
    context,
    (request, response) =>
      response.writeHead(statusCodes[Number(request.url!.slice(1))]).end(jpeg),
  );
  const source = await createPhotoSource(
    statusCodes.map((_statusCode, index) => ({ image: `${hostUrl}/${index}` })),
  );
  return { source, requests };
}

describe('importPhotos from a host', () => {
  it('imports an image', async context => {
    const { source } = await createRemoteSource(context, [200]);
    await runImport(source);
    assert.equal(loadImportedPhotos(source).length, 1);
  });

  it('reports a dead link with its row and status code', async context => {
    const { source } = await createRemoteSource(context, [200, 404]);
    const [{ rowNumber, message }] = await runImport(source);
    assert.equal(rowNumber, 3);
    assert.match(message, /status code 404/);
  });

  it('continues after any number of dead links', async context => {
    const deadLinks = Array(MAX_CONSECUTIVE_FAILURES).fill(404);
    const { source } = await createRemoteSource(context, [...deadLinks, 200]);
    await runImport(source);
    assert.equal(loadImportedPhotos(source).length, 1);
  });

  it('requests only the failed rows on a second run', async context => {
    const { source, requests } = await createRemoteSource(context, [200, 404]);
    await runImport(source);
    requests.resetCalls();
    await runImport(source);
    assert.deepEqual(
      requests.calls.map(call => call.arguments[0].url),
      ['/1'],
    );
  });

  it('retries a request that the host rate limits', async context => {
    const { source, requests } = await createRemoteSource(context, [200]);
    requests.mockImplementationOnce((_request, response) =>
      response.writeHead(429).end(),
    );
    assert.deepEqual(await runImport(source), []);
  });

  it('skips the remaining rows of an unavailable host', async context => {
    const hostFailures = Array(MAX_CONSECUTIVE_FAILURES).fill(503);
    const { source } = await createRemoteSource(context, [
      ...hostFailures,
      200,
    ]);
    assert.match((await runImport(source)).at(-1)!.message, /skipped after/);
  });

  it('pauses between two requests to a host', async context => {
    const { source } = await createRemoteSource(context, [404, 404]);
    const startedAtMs = Date.now();
    await importPhotos(source, { requestIntervalMs: 500 });
    assert.ok(Date.now() - startedAtMs >= 500);
  });

  it('identifies itself in the User-Agent header', async context => {
    const { source, requests } = await createRemoteSource(context, [200]);
    await runImport(source);
    assert.match(
      requests.calls[0].arguments[0].headers['user-agent']!,
      /^PugmarkPublisher\//,
    );
  });
});

describe('importPhotos from local files', () => {
  it('reports a missing file', async () => {
    const source = await createPhotoSource([{ image: 'missing.jpg' }]);
    assert.match((await runImport(source))[0].message, /no such file/);
  });

  it('reports a file that is not an image', async () => {
    const source = await createPhotoSource([{}], Buffer.from('<html>'));
    assert.match(
      (await runImport(source))[0].message,
      /unsupported image format/,
    );
  });

  it('imports a changed file under a new key', async () => {
    const source = await createImportedSource([{}]);
    const [{ imageKey }] = loadImportedPhotos(source);
    writeFileSync(
      path.join(source.directory, 'fox.jpg'),
      await createJpeg(300, 300),
    );
    await runImport(source);
    assert.notEqual(loadImportedPhotos(source)[0].imageKey, imageKey);
  });

  it('reports progress after each row', async context => {
    const onProgress = context.mock.fn();
    const source = await createPhotoSource([{}, { image: 'missing.jpg' }]);
    await importPhotos(source, { requestIntervalMs: 0, onProgress });
    assert.deepEqual(
      onProgress.mock.calls.map(call => call.arguments),
      [
        [1, 2],
        [2, 2],
      ],
    );
  });
});
