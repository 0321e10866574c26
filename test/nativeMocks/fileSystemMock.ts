/** Mock of @dr.pogodin/react-native-fs, with its differences between iOS and Android. */
import { Platform } from 'react-native';
import { mockPhone } from './mockPhone';

export const DocumentDirectoryPath = mockPhone.disk.documentDirectory;
export const CachesDirectoryPath = mockPhone.disk.cacheDirectory;
export const TemporaryDirectoryPath =
  Platform.OS === 'ios' ? '/container/tmp' : CachesDirectoryPath;

export const exists = async path => mockPhone.disk.listPaths(path).length > 0;
export const mkdir = jest.fn(path => mockPhone.disk.createDirectory(path));
export const hash = path => mockPhone.disk.calculateSha256(path);
export const stat = async path => ({
  size: mockPhone.disk.readFile(path).length,
});
export const appendFile = (path, content, encoding) =>
  mockPhone.disk.appendBytes(path, Buffer.from(content, encoding));
export const stopDownload = jest.fn();

async function assertExists(path) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export async function unlink(path) {
  await assertExists(path);
  await mockPhone.disk.deletePath(path);
}

export async function readDir(path) {
  await assertExists(path);
  const files = await mockPhone.disk.listFiles(path);
  return files.map(({ name, sizeBytes }) => ({
    name,
    path: `${path}/${name}`,
    size: sizeBytes,
    isFile: () => true,
  }));
}

export async function read(path, length, position, encoding) {
  const end =
    length === 0 && Platform.OS === 'ios' ? undefined : position + length;
  return Buffer.from(
    mockPhone.disk.readFile(path).slice(position, end),
  ).toString(encoding);
}

export async function copyFile(sourcePath, destinationPath) {
  if (Platform.OS === 'android') {
    await mockPhone.disk.deletePath(destinationPath);
  }
  await mockPhone.disk.copyFile(sourcePath, destinationPath);
}

export async function moveFile(sourcePath, destinationPath) {
  await copyFile(sourcePath, destinationPath);
  await unlink(sourcePath);
}

export const downloadFile = jest.fn(({ fromUrl, toFile }) => ({
  jobId: 1,
  promise: mockPhone.disk.downloadFile({
    url: fromUrl,
    destinationPath: toFile,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  }),
}));
