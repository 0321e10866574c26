/** Tests the model download against a loopback server. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { it } from 'node:test';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { downloadModels } from '../downloadModels';
import { calculateSha256 } from '../modelFiles';

const FILE_NAME = 'weights.tflite';
const CONTENT = 'model weights';

// The requests must reach the loopback server even where a proxy is configured.
process.env.no_proxy = '127.0.0.1';

async function createOptions(context, handleRequest, existingFiles = {}) {
  const mockServer = createServer(handleRequest).listen(0, '127.0.0.1');
  context.after(() => mockServer.close().closeAllConnections());
  await once(mockServer, 'listening');
  return {
    baseUrl: `http://127.0.0.1:${mockServer.address().port}`,
    modelDirectory: createTemporaryDirectory(existingFiles),
    files: [
      { fileName: FILE_NAME, sha256: calculateSha256(Buffer.from(CONTENT)) },
    ],
    reportProgress: context.mock.fn(),
  };
}

function sendContent(_request, response) {
  response.end(CONTENT);
}

function readDownloadedFile({ modelDirectory }) {
  return readFileSync(path.join(modelDirectory, FILE_NAME), 'utf8');
}

it('downloads a missing file', async context => {
  const options = await createOptions(context, sendContent);
  await downloadModels(options);
  assert.equal(readDownloadedFile(options), CONTENT);
});

it('reports progress', async context => {
  const options = await createOptions(context, sendContent);
  await downloadModels(options);
  assert.deepEqual(options.reportProgress.mock.calls[0].arguments, [
    'Downloading file 1 of 1',
  ]);
});

it('replaces a corrupt file', async context => {
  const options = await createOptions(context, sendContent, {
    [FILE_NAME]: 'corrupt',
  });
  await downloadModels(options);
  assert.equal(readDownloadedFile(options), CONTENT);
});

it('sends no request for a file that is already valid', async context => {
  const handleRequest = context.mock.fn(sendContent);
  await downloadModels(
    await createOptions(context, handleRequest, { [FILE_NAME]: CONTENT }),
  );
  assert.equal(handleRequest.mock.callCount(), 0);
});

it('discards a download whose checksum does not match', async context => {
  const options = await createOptions(context, (_request, response) =>
    response.end('other'),
  );
  await assert.rejects(downloadModels(options), /SHA-256 of weights.tflite/);
  assert.deepEqual(readdirSync(options.modelDirectory), []);
});

it('names the URL and the status of a failed request', async context => {
  const options = await createOptions(context, (_request, response) =>
    response.writeHead(404).end(),
  );
  await assert.rejects(downloadModels(options), /weights.tflite failed.*404/);
});

it('fails when the server never responds', async context => {
  const options = await createOptions(context, () => {});
  await assert.rejects(
    downloadModels({ ...options, idleTimeoutMs: 50 }),
    /timeout/,
  );
});

it('fails when the response body stalls', async context => {
  const options = await createOptions(context, (_request, response) =>
    response.write('model'),
  );
  await assert.rejects(
    downloadModels({ ...options, idleTimeoutMs: 200 }),
    /failed/,
  );
});
