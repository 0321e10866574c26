/** Tests the production entry point, with the committed footprint model and without Google's files. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { request as createRequest } from 'node:http';
import { after, before, describe, it } from 'node:test';
import { startServerProcess } from '../../test/support/serverProcess';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';
import {
  createIdentifyForm,
  createSolidImage,
  IDENTIFY_PATH,
  postIdentify,
} from '../../test/support/testServer';
import { renderFootprintPhoto } from '../../vision/footprints/renderFootprintPhoto';

const PRIVATE_MARKER = 'private-marker';
const CLIENT_ADDRESS = '192.0.2.77';

/** Makes `directory` the server's working, home, temporary, media and model directory. */
function startIsolatedServer(directory = createTemporaryDirectory()) {
  return startServerProcess({
    workingDirectory: directory,
    environment: {
      HOME: directory,
      TMPDIR: directory,
      MEDIA_DIRECTORY: directory,
      MODEL_DIRECTORY: directory,
      TRUSTED_PROXIES: '127.0.0.1',
      TSX_DISABLE_CACHE: '1',
      WORKER_COUNT: '1',
    },
  });
}

function postImage({ baseUrl }, image, mode = 'print') {
  return postIdentify(baseUrl, {
    body: createIdentifyForm({ image, mode }),
    headers: {
      'x-forwarded-for': CLIENT_ADDRESS,
      'user-agent': PRIVATE_MARKER,
    },
  });
}

describe("a server without Google's model files", () => {
  let server;
  let photo;
  before(async () => {
    server = await startIsolatedServer();
    photo = await renderFootprintPhoto('cougar');
  });
  after(() => server.stopServer());

  it('lists only print mode at /health', async () => {
    const response = await fetch(`${server.baseUrl}/health`);
    assert.deepEqual((await response.json()).modes, ['print']);
  });

  it('returns candidates for a footprint', async () => {
    const candidates = await (await postImage(server, photo)).json();
    assert.deepEqual(Object.keys(candidates[0]).sort(), [
      'confidence',
      'name',
      'reason',
      'scientificName',
    ]);
  });

  it('reports that animal mode is unavailable', async () => {
    const response = await postImage(server, photo, 'animal');
    assert.equal((await response.json()).code, 'mode_unavailable');
  });

  it('rejects a photo whose pixel data is truncated', async () => {
    const response = await postImage(
      server,
      photo.subarray(0, photo.length / 2),
    );
    assert.deepEqual(await response.json(), {
      code: 'invalid_image',
      message: 'image is truncated or corrupt',
    });
  });

  for (const [width, height] of [
    [1, 1],
    [4000, 2],
    [2, 4000],
  ]) {
    it(`accepts a ${width} x ${height} image`, async () => {
      const response = await postImage(
        server,
        await createSolidImage(width, height).png().toBuffer(),
      );
      assert.equal(response.status, 200);
    });
  }
});

describe('the privacy of requests', () => {
  const directory = createTemporaryDirectory();
  let modifiedAtStart;
  let log;
  before(async () => {
    const image = await createSolidImage(1280, 960)
      .withExif({ IFD0: { Artist: PRIVATE_MARKER } })
      .jpeg()
      .toBuffer();
    const server = await startIsolatedServer(directory);
    modifiedAtStart = statSync(directory).mtimeMs;
    try {
      await postImage(server, image);
      await postImage(server, image.subarray(0, image.length / 2));
      await postImage(server, image, PRIVATE_MARKER);
      await fetch(`${server.baseUrl}/api/v1/media/${PRIVATE_MARKER}`);
      await fetch(`${server.baseUrl}/${PRIVATE_MARKER}`);
    } finally {
      log = (await server.stopServer()).output;
    }
  });

  it('creates no file, not even a temporary one', () => {
    assert.deepEqual(readdirSync(directory), []);
    assert.equal(statSync(directory).mtimeMs, modifiedAtStart);
  });

  it('logs the route and the status', () => {
    assert.match(log, /"route":"\/api\/v1\/identify","statusCode":200/);
  });

  it('logs no image data, field, header or URL', () => {
    assert.equal(log.includes(PRIVATE_MARKER), false);
  });

  it('logs no client address', () => {
    assert.equal(log.includes(CLIENT_ADDRESS), false);
  });
});

it('finishes a request in progress before exiting on SIGTERM', async context => {
  const server = await startIsolatedServer();
  context.after(() => server.child.kill('SIGKILL'));
  const form = new Response(
    createIdentifyForm({
      image: await createSolidImage().jpeg().toBuffer(),
      mode: 'print',
    }),
  );
  const request = createRequest(server.baseUrl + IDENTIFY_PATH, {
    method: 'POST',
    headers: {
      'content-type': form.headers.get('content-type'),
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exit = server.stopServer();
  await once(server.child.stdout, 'data');
  request.end(Buffer.from(await form.arrayBuffer()));
  const [response] = await once(request, 'response');
  response.resume();

  assert.equal(response.statusCode, 200);
  assert.equal((await exit).exitCode, 0);
});
