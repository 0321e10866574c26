/** PhotoPickerAdapter over react-native-image-picker, which reports errors in its result. */
import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPickerAdapter } from '../types/device';
import { convertUriToPath } from './fileUri';
import { nativeFileSystem } from './nativeFileSystem';

export const nativePhotoPicker: PhotoPickerAdapter = {
  async pickPhotos(maxCount) {
    // The library treats a selectionLimit of 0 as unlimited.
    if (maxCount < 1) {
      throw new Error(`maxCount must be at least 1, received ${maxCount}`);
    }
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(
        `photo picker failed with errorCode "${errorCode}": ${errorMessage}`,
      );
    }
    const paths = assets.flatMap(({ uri }) =>
      uri ? convertUriToPath(uri) : [],
    );
    // Older Android pickers ignore selectionLimit.
    await Promise.all(paths.slice(maxCount).map(nativeFileSystem.deletePath));
    return paths.slice(0, maxCount);
  },
};
