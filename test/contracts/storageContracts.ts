/** Contracts of the key-value store and the file system. */
import { getSettledStatus, writeTextFile } from './contractHelpers';
import type { ContractTable } from './types';

function downloadUrl(fileSystem, url, signal = new AbortController().signal) {
  return fileSystem.downloadFile({
    url,
    signal,
    destinationPath: `${fileSystem.cacheDirectory}/download`,
    onProgress: () => undefined,
  });
}

export const STORAGE_CONTRACTS: ContractTable = {
  keyValueStorage: [
    {
      title: 'reads a written value, and null for a missing key',
      expected: { fox: 'żółw', owl: null },
      async runCase({ keyValueStorage }) {
        await keyValueStorage.setMany({ fox: 'żółw' });
        return keyValueStorage.getMany(['fox', 'owl']);
      },
    },
    {
      title: 'omits a removed key',
      expected: ['owl'],
      async runCase({ keyValueStorage }) {
        await keyValueStorage.setMany({ fox: '1', owl: '2' });
        await keyValueStorage.removeMany(['fox']);
        return keyValueStorage.getAllKeys();
      },
    },
  ],
  fileSystem: [
    {
      title: 'reads a byte range across two appends',
      expected: 'cd',
      async runCase({ fileSystem }) {
        await writeTextFile(fileSystem, 'file', 'abc');
        return fileSystem.readText(
          await writeTextFile(fileSystem, 'file', 'def'),
          2,
          2,
        );
      },
    },
    {
      title: 'reads no bytes for a length of 0',
      expected: 0,
      async runCase({ fileSystem }) {
        const path = await writeTextFile(fileSystem, 'file', 'abc');
        return (await fileSystem.readBytes(path, 0, 0)).length;
      },
    },
    {
      title: 'lists a moved file under its new name only',
      expected: [{ name: 'file.moved', sizeBytes: 3 }],
      async runCase({ fileSystem }) {
        const path = await writeTextFile(fileSystem, 'file', 'abc');
        await fileSystem.moveFile(path, `${path}.moved`);
        return fileSystem.listFiles(`${fileSystem.documentDirectory}/contract`);
      },
    },
    {
      title: 'lists a missing directory as empty',
      expected: [],
      runCase: ({ fileSystem }) => fileSystem.listFiles('/missing'),
    },
    {
      title: 'rejects a copy onto an existing file',
      expected: 'rejected',
      async runCase({ fileSystem }) {
        const sourcePath = await writeTextFile(fileSystem, 'source', 'abc');
        const destinationPath = await writeTextFile(
          fileSystem,
          'destination',
          'def',
        );
        return getSettledStatus(
          fileSystem.copyFile(sourcePath, destinationPath),
        );
      },
    },
    {
      title: 'deletes a directory with its files',
      expected: null,
      async runCase({ fileSystem }) {
        const path = await writeTextFile(fileSystem, 'file', 'abc');
        await fileSystem.deletePath(`${fileSystem.documentDirectory}/contract`);
        return fileSystem.getFileSize(path);
      },
    },
    {
      title: 'tolerates deleting a missing path',
      expected: 'fulfilled',
      runCase: ({ fileSystem }) =>
        getSettledStatus(fileSystem.deletePath('/missing')),
    },
    {
      title: 'calculates a SHA-256 in lower-case hexadecimal',
      expected:
        'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
      runCase: async ({ fileSystem }) =>
        fileSystem.calculateSha256(
          await writeTextFile(fileSystem, 'file', 'abc'),
        ),
    },
    {
      title: 'stores a downloaded body',
      expected: '{"status"',
      async runCase({ fileSystem }, { existingUrl }) {
        await downloadUrl(fileSystem, existingUrl);
        return fileSystem.readText(
          `${fileSystem.cacheDirectory}/download`,
          0,
          9,
        );
      },
    },
    {
      title: 'resolves a download with its HTTP error status',
      expected: { statusCode: 404 },
      runCase: ({ fileSystem }, { missingUrl }) =>
        downloadUrl(fileSystem, missingUrl),
    },
    {
      title: 'rejects an aborted download',
      expected: 'rejected',
      runCase({ fileSystem }, { existingUrl }) {
        const controller = new AbortController();
        const download = downloadUrl(
          fileSystem,
          existingUrl,
          controller.signal,
        );
        controller.abort();
        return getSettledStatus(download);
      },
    },
  ],
};
