/** SharingAdapter over react-native-share. */
import Share from 'react-native-share';
import type { SharingAdapter } from '../types/device';
import { convertPathToUri } from './fileUri';
import { nativeFileSystem } from './nativeFileSystem';

const STAGING_DIRECTORY = `${nativeFileSystem.cacheDirectory}/sharing`;

/** The library's Android FileProvider exposes only the cache directory. */
async function stageFile(path: string): Promise<string> {
  if (path.startsWith(`${nativeFileSystem.cacheDirectory}/`)) {
    return path;
  }
  const stagedPath = STAGING_DIRECTORY + path.slice(path.lastIndexOf('/'));
  await nativeFileSystem.copyFile(path, stagedPath);
  return stagedPath;
}

export const nativeSharing: SharingAdapter = {
  async shareContent({ title, text, filePaths, mimeType }) {
    await nativeFileSystem.deletePath(STAGING_DIRECTORY);
    await nativeFileSystem.createDirectory(STAGING_DIRECTORY);
    const stagedPaths = await Promise.all(filePaths.map(stageFile));
    // The Android module tests for the presence of a key, so unused keys are omitted.
    const textOptions = text ? { message: text } : {};
    const fileOptions =
      stagedPaths.length > 0
        ? { urls: stagedPaths.map(convertPathToUri), type: mimeType }
        : {};
    const { success } = await Share.open({
      title,
      subject: title,
      failOnCancel: false,
      ...textOptions,
      ...fileOptions,
    });
    return success;
  },
};
