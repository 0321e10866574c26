/** Tests the headers, encodings, ranges and key checks of the media route. */
import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it, type TestContext } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createTemporaryDirectory } from '../../../../test/support/temporaryDirectory';
import { startTestServer } from '../../../../test/support/testServer';

const BUNDLE_KEY = 'catalog/bundle-2.0123456789.txt';
const BUNDLE_TEXT = 'abcdefghij';
const PDF_KEY = 'status/fox.0123456789.pdf';

const rootDirectory = createTemporaryDirectory({
  'outside.txt': 'outside',
  'media/.hidden': 'hidden',
  'media/catalog/version.json': '{"version":2}',
  [`media/${BUNDLE_KEY}`]: BUNDLE_TEXT,
  [`media/${BUNDLE_KEY}.gz`]: gzipSync(BUNDLE_TEXT),
  [`media/${PDF_KEY}`]: '%PDF-',
});

async function fetchMedia(
  context: TestContext,
  mediaKey: string,
  headers = {},
) {
  const mediaDirectory = path.join(rootDirectory, 'media');
  const baseUrl = await startTestServer(context, { mediaDirectory });
  return fetch(`${baseUrl}/api/v1/media/${mediaKey}`, { headers });
}

describe('media route', () => {
  it('forbids caching of the version file', async context => {
    const { headers } = await fetchMedia(context, 'catalog/version.json');
    assert.equal(headers.get('cache-control'), 'no-store');
  });

  it('marks other files as immutable', async context => {
    const { headers } = await fetchMedia(context, BUNDLE_KEY);
    assert.equal(
      headers.get('cache-control'),
      'public, max-age=31536000, immutable',
    );
  });

  it('does not mark a missing file as cacheable', async context => {
    const { status, headers } = await fetchMedia(context, 'status/missing.pdf');
    assert.deepEqual([status, headers.get('cache-control')], [404, null]);
  });

  it('compresses the bundle for a client that accepts gzip', async context => {
    const response = await fetchMedia(context, BUNDLE_KEY, {
      'accept-encoding': 'br, gzip',
    });
    assert.deepEqual(
      [response.headers.get('content-encoding'), await response.text()],
      ['gzip', BUNDLE_TEXT],
    );
  });

  it('sends the uncompressed bundle to other clients', async context => {
    const response = await fetchMedia(context, BUNDLE_KEY, {
      'accept-encoding': 'identity',
    });
    assert.deepEqual(
      [response.headers.get('content-encoding'), await response.text()],
      [null, BUNDLE_TEXT],
    );
  });

  it('tells caches that the response varies by encoding', async context => {
    const { headers } = await fetchMedia(context, BUNDLE_KEY);
    assert.equal(headers.get('vary'), 'accept-encoding');
  });

  it('serves a byte range', async context => {
    const response = await fetchMedia(context, BUNDLE_KEY, {
      range: 'bytes=2-4',
    });
    assert.deepEqual([response.status, await response.text()], [206, 'cde']);
  });

  it('rejects a range beyond the end of the file', async context => {
    const { status } = await fetchMedia(context, PDF_KEY, {
      range: 'bytes=100-',
    });
    assert.equal(status, 416);
  });

  it('serves a PDF with its content type', async context => {
    const { headers } = await fetchMedia(context, PDF_KEY);
    assert.equal(headers.get('content-type'), 'application/pdf');
  });

  for (const [description, mediaKey] of Object.entries({
    'a parent segment': '..%2Foutside.txt',
    'a nested parent segment': 'catalog%2F%2E%2E%2F..%2Foutside.txt',
    'a backslash': '..%5Coutside.txt',
    'an absolute path': path.join(rootDirectory, 'outside.txt'),
    'a null byte': `${PDF_KEY}%00`,
    'a hidden file': '.hidden',
    'a directory': 'catalog',
  })) {
    it(`responds 404 to a key with ${description}`, async context => {
      assert.equal((await fetchMedia(context, mediaKey)).status, 404);
    });
  }
});
