import { FakeFileSystem } from '../../../test/fakes/FakeFileSystem';
import {
  deleteInterruptedDownloads,
  downloadVerifiedFile,
  STALL_TIMEOUT_MS,
} from '../downloadService';

const FILE_URL = 'https://media.test/file';
const DESTINATION_PATH = '/container/Documents/files/file';

let fileSystem;

beforeEach(() => {
  jest.useFakeTimers();
  fileSystem = new FakeFileSystem();
  setResponse(200, 'content');
});
afterEach(() => jest.useRealTimers());

function setResponse(statusCode, body) {
  fileSystem.handleDownload = async () => ({ statusCode, body });
}

/** Writes part of the file, as Android does, and then settles as `finishTransfer` does. */
function setPartialTransfer(finishTransfer) {
  fileSystem.handleDownload = request => {
    fileSystem.writeFile(request.destinationPath, 'cont');
    return finishTransfer(request);
  };
}

function waitForever() {
  return new Promise(() => {});
}

/** Resolves with the DownloadError's code, or with "success". */
async function runDownload(overrides = {}) {
  const outcome = downloadVerifiedFile(fileSystem, {
    url: FILE_URL,
    destinationPath: DESTINATION_PATH,
    maxSizeBytes: 100,
    verifyFile: async (path, sizeBytes) =>
      (await fileSystem.readText(path, 0, sizeBytes)) === 'content',
    ...overrides,
  }).then(
    () => 'success',
    error => error.code,
  );
  await jest.runAllTimersAsync();
  return outcome;
}

it('leaves only the destination file after a success', async () => {
  await runDownload();
  expect(fileSystem.listPaths()).toEqual([DESTINATION_PATH]);
});

it('succeeds when the destination already exists', async () => {
  fileSystem.writeFile(DESTINATION_PATH, 'content');
  expect(await runDownload()).toBe('success');
});

it('completes a slow transfer whose bytes keep arriving', async () => {
  setPartialTransfer(async ({ onProgress }) => {
    for (const receivedBytes of [2, 4, 6]) {
      await new Promise(resolve => setTimeout(resolve, STALL_TIMEOUT_MS - 1));
      onProgress(receivedBytes, 7);
    }
    return { statusCode: 200, body: 'content' };
  });
  expect(await runDownload()).toBe('success');
});

describe.each([
  ['a 404', 'httpStatus', () => setResponse(404, 'Not found')],
  ['a captive portal page', 'invalidContent', () => setResponse(200, '<html>')],
  ['an empty response', 'invalidContent', () => setResponse(200, '')],
  [
    'a dropped connection',
    'network',
    () => setPartialTransfer(() => Promise.reject(new Error('ECONNRESET'))),
  ],
  [
    'a transfer that never settles',
    'stalled',
    () => setPartialTransfer(waitForever),
  ],
  [
    'an oversized response',
    'invalidContent',
    () =>
      setPartialTransfer(({ onProgress }) => {
        onProgress(101, null);
        return waitForever();
      }),
  ],
  [
    'a full disk',
    'storage',
    () => {
      fileSystem.capacityBytes = 3;
    },
  ],
  [
    'a 200 response that was not stored',
    'storage',
    () => {
      fileSystem.downloadFile = async () => ({ statusCode: 200 });
    },
  ],
  ['a failed move', 'storage', () => fileSystem.injectFailure('moveFile')],
])('%s', (_failureName, expectedCode, injectFailure) => {
  beforeEach(() => {
    injectFailure();
  });

  it(`rejects with the code ${expectedCode}`, async () => {
    expect(await runDownload()).toBe(expectedCode);
  });

  it('leaves no file', async () => {
    await runDownload();
    expect(fileSystem.listPaths()).toEqual([]);
  });
});

it('stops a running transfer when its signal is aborted', async () => {
  const controller = new AbortController();
  setPartialTransfer(waitForever);
  setTimeout(() => controller.abort(), 10);
  expect(await runDownload({ signal: controller.signal })).toBe('aborted');
});

it('sends no request for a signal that is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  await runDownload({ signal: controller.signal });
  expect(fileSystem.downloadRequests).toEqual([]);
});

describe('deleteInterruptedDownloads', () => {
  it('deletes the partial file of an earlier launch', async () => {
    fileSystem.writeFile(`${fileSystem.cacheDirectory}/downloads/1-1`, 'cont');
    await deleteInterruptedDownloads(fileSystem);
    expect(fileSystem.listPaths()).toEqual([]);
  });

  it('keeps the file of a running download', async () => {
    async function verifyFile() {
      await deleteInterruptedDownloads(fileSystem);
      return true;
    }
    expect(await runDownload({ verifyFile })).toBe('success');
  });
});
