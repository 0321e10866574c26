/** Tests the responses of POST /api/v1/identify to valid and invalid uploads. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { FakeIdentifier } from '../../../../dev/server/FakeIdentifier';
import { CANDIDATES_BY_SCENARIO } from '../../../../dev/server/fakeScenarios';
import { ImageDecodeError } from '../../../../src/types/identifier';
import {
  createIdentifyForm,
  createSolidImage,
  postIdentify,
  startTestServer,
} from '../../../../test/support/testServer';

const MULTIPART_HEADERS = { 'content-type': 'multipart/form-data; boundary=b' };
const IMAGE_PART_HEADER =
  '--b\r\nContent-Disposition: form-data; name="image"; filename="photo.jpg"\r\n\r\n';

async function assertErrorResponse(response, status, code, messagePattern) {
  const body = await response.json();
  assert.deepEqual([response.status, body.code], [status, code]);
  assert.match(body.message, messagePattern);
}

function postImage(baseUrl, image, mode = 'print') {
  return postIdentify(baseUrl, { body: createIdentifyForm({ image, mode }) });
}

/** Sends the start of an image part and never ends the body. */
function postUnfinishedUpload(baseUrl, byteCount) {
  const body = new ReadableStream({
    start: controller =>
      controller.enqueue(
        Buffer.from(IMAGE_PART_HEADER + 'x'.repeat(byteCount)),
      ),
  });
  return postIdentify(baseUrl, {
    body,
    headers: MULTIPART_HEADERS,
    duplex: 'half',
  });
}

describe('a valid upload', () => {
  for (const format of ['jpeg', 'png', 'webp']) {
    it(`returns the candidates for a ${format} file`, async context => {
      const image = await createSolidImage().toFormat(format).toBuffer();
      const response = await postImage(await startTestServer(context), image);
      assert.deepEqual(await response.json(), CANDIDATES_BY_SCENARIO.fixed);
    });
  }

  it('passes the image and the mode to the identifier', async context => {
    const identifier = new FakeIdentifier();
    const { mock } = context.mock.method(identifier, 'identifyImage');
    const image = await createSolidImage().jpeg().toBuffer();

    await postImage(
      await startTestServer(context, {}, identifier),
      image,
      'animal',
    );

    assert.deepEqual(mock.calls[0].arguments[0], { image, mode: 'animal' });
  });
});

describe('an invalid form', () => {
  it('rejects a missing image', async context => {
    const response = await postImage(await startTestServer(context), undefined);
    await assertErrorResponse(
      response,
      400,
      'invalid_request',
      /image file is required/,
    );
  });

  it('rejects a missing mode', async context => {
    const body = createIdentifyForm({ image: Buffer.from('x') });
    const response = await postIdentify(await startTestServer(context), {
      body,
    });
    await assertErrorResponse(
      response,
      400,
      'invalid_request',
      /mode must be print or animal/,
    );
  });

  it('rejects an unknown mode', async context => {
    const response = await postImage(
      await startTestServer(context),
      Buffer.from('x'),
      'plant',
    );
    await assertErrorResponse(
      response,
      400,
      'invalid_request',
      /received "plant"/,
    );
  });

  it('rejects a second file', async context => {
    const body = createIdentifyForm({ image: Buffer.from('x'), mode: 'print' });
    body.append('image', new Blob(['y']), 'second.jpg');
    const response = await postIdentify(await startTestServer(context), {
      body,
    });
    await assertErrorResponse(
      response,
      400,
      'invalid_request',
      /one image file/,
    );
  });

  it('rejects a JSON body', async context => {
    const response = await postIdentify(await startTestServer(context), {
      body: '{}',
      headers: { 'content-type': 'application/json' },
    });
    await assertErrorResponse(response, 400, 'invalid_request', /multipart/);
  });

  it('rejects a request with no body', async context => {
    const response = await postIdentify(await startTestServer(context), {
      body: null,
    });
    await assertErrorResponse(response, 400, 'invalid_request', /multipart/);
  });

  it('rejects a multipart body with no closing boundary', async context => {
    const response = await postIdentify(await startTestServer(context), {
      body: `${IMAGE_PART_HEADER}xxxx`,
      headers: MULTIPART_HEADERS,
    });
    await assertErrorResponse(
      response,
      400,
      'invalid_request',
      /complete multipart/,
    );
  });

  it('rejects an upload that exceeds the timeout', async context => {
    const baseUrl = await startTestServer(context, { uploadTimeoutMs: 50 });
    const response = await postUnfinishedUpload(baseUrl, 100);
    await assertErrorResponse(response, 408, 'upload_timeout', /within 50 ms/);
  });
});

describe('an invalid image', () => {
  it('rejects an empty file', async context => {
    const response = await postImage(
      await startTestServer(context),
      Buffer.alloc(0),
    );
    await assertErrorResponse(response, 400, 'invalid_image', /empty/);
  });

  it('rejects a text file', async context => {
    const response = await postImage(
      await startTestServer(context),
      Buffer.from('plain text'),
    );
    await assertErrorResponse(
      response,
      400,
      'invalid_image',
      /JPEG, PNG or WebP/,
    );
  });

  it('rejects an unsupported image format', async context => {
    const image = await createSolidImage().gif().toBuffer();
    const response = await postImage(await startTestServer(context), image);
    await assertErrorResponse(
      response,
      400,
      'invalid_image',
      /JPEG, PNG or WebP/,
    );
  });

  it('rejects a truncated header', async context => {
    const image = await createSolidImage().jpeg().toBuffer();
    const response = await postImage(
      await startTestServer(context),
      image.subarray(0, 20),
    );
    await assertErrorResponse(response, 400, 'invalid_image', /truncated/);
  });

  it('rejects pixel data that the identifier cannot decode', async context => {
    const identifier = {
      modes: ['print'],
      identifyImage: () =>
        Promise.reject(new ImageDecodeError('image is corrupt')),
    };
    const response = await postIdentify(
      await startTestServer(context, {}, identifier),
    );
    await assertErrorResponse(response, 400, 'invalid_image', /corrupt/);
  });

  it('rejects a file over the byte limit', async context => {
    const response = await postImage(
      await startTestServer(context),
      Buffer.alloc(30_000_000),
    );
    await assertErrorResponse(
      response,
      413,
      'image_too_large',
      /8000000 bytes/,
    );
  });

  it('rejects a chunked upload as soon as it passes the byte limit', async context => {
    const baseUrl = await startTestServer(context, { maxImageBytes: 1000 });
    const response = await postUnfinishedUpload(baseUrl, 2000);
    await assertErrorResponse(response, 413, 'image_too_large', /1000 bytes/);
  });

  it('rejects dimensions over the pixel limit', async context => {
    const response = await postIdentify(
      await startTestServer(context, { maxImagePixels: 1000 }),
    );
    await assertErrorResponse(
      response,
      413,
      'image_too_large',
      /received 64 x 48/,
    );
  });
});

describe('an identifier that cannot respond', () => {
  it('reports a mode whose model is not loaded', async context => {
    const identifier = { modes: ['animal'], identifyImage: async () => [] };
    const response = await postIdentify(
      await startTestServer(context, {}, identifier),
    );
    await assertErrorResponse(response, 501, 'mode_unavailable', /"print"/);
  });

  it('hides the details of an internal error', async context => {
    const baseUrl = await startTestServer(
      context,
      {},
      new FakeIdentifier('failure'),
    );
    await assertErrorResponse(
      await postIdentify(baseUrl),
      500,
      'internal_error',
      /^identification failed$/,
    );
  });
});
