/** FileSystemAdapter over react-native-fs. */
import * as nativeFiles from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileSystemAdapter } from '../types/storage';
import { convertPathToUri } from './fileUri';
import { downloadToFile } from './nativeDownload';

/** The library treats a length of 0 as the whole file on iOS. */
async function readBase64(
  path: string,
  offset: number,
  length: number,
): Promise<string> {
  return length === 0 ? '' : nativeFiles.read(path, length, offset, 'base64');
}

/** Android would overwrite the file, where iOS rejects. */
async function assertPathIsFree(destinationPath: string): Promise<void> {
  if (await nativeFiles.exists(destinationPath)) {
    throw new Error(`EEXIST: destinationPath "${destinationPath}" exists`);
  }
}

export const nativeFileSystem: FileSystemAdapter = {
  documentDirectory: nativeFiles.DocumentDirectoryPath,
  cacheDirectory: nativeFiles.CachesDirectoryPath,
  getFileUri: convertPathToUri,
  downloadFile: downloadToFile,

  createDirectory(path) {
    return nativeFiles.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  },

  async listFiles(directory) {
    const items = (await nativeFiles.exists(directory))
      ? await nativeFiles.readDir(directory)
      : [];
    return items
      .filter(item => item.isFile())
      .map(item => ({ name: item.name, sizeBytes: item.size }));
  },

  async getFileSize(path) {
    return (await nativeFiles.exists(path))
      ? (await nativeFiles.stat(path)).size
      : null;
  },

  async readBytes(path, offset, length) {
    return toByteArray(await readBase64(path, offset, length));
  },

  async readText(path, offset, length) {
    return atob(await readBase64(path, offset, length));
  },

  appendBytes(path, bytes) {
    return nativeFiles.appendFile(path, fromByteArray(bytes), 'base64');
  },

  async copyFile(sourcePath, destinationPath) {
    await assertPathIsFree(destinationPath);
    await nativeFiles.copyFile(sourcePath, destinationPath);
  },

  async moveFile(sourcePath, destinationPath) {
    await assertPathIsFree(destinationPath);
    await nativeFiles.moveFile(sourcePath, destinationPath);
  },

  async deletePath(path) {
    if (await nativeFiles.exists(path)) {
      await nativeFiles.unlink(path);
    }
  },

  calculateSha256(path) {
    return nativeFiles.hash(path, 'sha256');
  },

  async getFreeBytes() {
    return (await nativeFiles.getFSInfo()).freeSpace;
  },

  async appendJpegToForm(form, field, path) {
    form.append(field, {
      uri: convertPathToUri(path),
      type: 'image/jpeg',
      name: 'photo.jpg',
    });
  },
};
