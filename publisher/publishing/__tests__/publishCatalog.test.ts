/** Tests versioning, incremental writes and write order, on a two-chunk catalog. */
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, describe, it, mock } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { VERSION_FILE_KEY } from '../../../src/domain/catalog/bundleFormat';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { publishCatalog } from '../publishCatalog';

const FIRST_VERSION = 20270108153000;

let contentDirectory: string;
let outputDirectory: string;

function createChunks(text: string, version = 1) {
  return {
    manifest: JSON.stringify({ schemaVersion: 1, version }),
    greeting: JSON.stringify(text),
  };
}

function createAsset(key: string) {
  return { key, render: mock.fn(async () => Buffer.from(key)) };
}

function publishText(text: string, overrides: object = {}) {
  return publishCatalog({
    chunks: createChunks(text),
    assets: [],
    contentDirectory,
    outputDirectory,
    ...overrides,
  });
}

function readOutputFile(mediaKey: string) {
  return readFileSync(path.join(outputDirectory, mediaKey));
}

function readVersionFile() {
  return JSON.parse(readOutputFile(VERSION_FILE_KEY).toString());
}

describe('publishCatalog', () => {
  beforeEach(async () => {
    mock.timers.enable({
      apis: ['Date'],
      now: Date.parse('2027-01-08T15:30:00Z'),
    });
    contentDirectory = createTemporaryDirectory();
    outputDirectory = createTemporaryDirectory();
    await publishText('first');
  });
  afterEach(() => mock.timers.reset());

  it('uses the UTC time as the version', () => {
    assert.equal(readVersionFile().version, FIRST_VERSION);
  });

  it("writes the bundle's size and hash in the version file", () => {
    const { bundleKey, sizeBytes, sha256 } = readVersionFile();
    const bundle = readOutputFile(bundleKey);
    assert.deepEqual(
      [sizeBytes, sha256],
      [bundle.length, hash('sha256', bundle)],
    );
  });

  it('writes a gzip copy of the bundle', () => {
    const { bundleKey } = readVersionFile();
    assert.deepEqual(
      gunzipSync(readOutputFile(`${bundleKey}.gz`)),
      readOutputFile(bundleKey),
    );
  });

  it('records the version for later app builds', () => {
    const text = readFileSync(
      path.join(contentDirectory, 'catalog.json'),
      'utf8',
    );
    assert.deepEqual(JSON.parse(text), { version: FIRST_VERSION });
  });

  it('keeps the version when nothing changed', async () => {
    mock.timers.tick(60_000);
    await publishText('first');
    assert.equal(readVersionFile().version, FIRST_VERSION);
  });

  it('increases the version when content changed and the clock is behind', async () => {
    mock.timers.setTime(0);
    await publishText('second');
    assert.equal(readVersionFile().version, FIRST_VERSION + 1);
  });

  it('increases the version when an edit is reverted', async () => {
    await publishText('second');
    await publishText('first');
    assert.equal(readVersionFile().version, FIRST_VERSION + 2);
  });

  it('increases the version without any record of the previous one', async () => {
    outputDirectory = createTemporaryDirectory();
    mock.timers.tick(60_000);
    await publishText('second');
    assert.ok(readVersionFile().version > FIRST_VERSION);
  });

  it('exceeds a later version that was published from another directory', async () => {
    await publishText('first', {
      chunks: createChunks('first', FIRST_VERSION + 5),
    });
    assert.equal(readVersionFile().version, FIRST_VERSION + 6);
  });

  it('keeps the previous bundle for downloads in progress', async () => {
    const { bundleKey, sha256 } = readVersionFile();
    await publishText('second');
    assert.equal(hash('sha256', readOutputFile(bundleKey)), sha256);
  });

  it('restores a deleted bundle', async () => {
    const bundlePath = path.join(outputDirectory, readVersionFile().bundleKey);
    rmSync(bundlePath);
    await publishText('first');
    assert.ok(existsSync(bundlePath));
  });

  it('does not render a published asset again', async () => {
    const asset = createAsset('status/fox.01.pdf');
    await publishText('second', { assets: [asset] });
    await publishText('third', { assets: [asset] });
    assert.equal(asset.render.mock.callCount(), 1);
  });

  it('reports progress after each asset', async () => {
    const onProgress = mock.fn();
    await publishText('second', {
      assets: ['fox.pdf', 'wolf.pdf'].map(createAsset),
      onProgress,
    });
    assert.deepEqual(
      onProgress.mock.calls.map(call => call.arguments),
      [
        [1, 2],
        [2, 2],
      ],
    );
  });

  it('leaves the version file unchanged when an asset fails to render', async () => {
    const asset = {
      key: 'fox.pdf',
      render: () => Promise.reject(new Error('injected failure')),
    };
    await assert.rejects(
      publishText('second', { assets: [asset] }),
      /injected failure/,
    );
    assert.equal(readVersionFile().version, FIRST_VERSION);
  });

  it('rejects an asset key outside the output directory', async () => {
    await assert.rejects(
      publishText('second', { assets: [createAsset('../fox.pdf')] }),
      /mediaKey must be a relative path/,
    );
  });
});
