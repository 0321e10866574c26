/** SharingAdapter over react-native-share. */
import Share, { type ShareOptions } from 'react-native-share';
import type { SharingAdapter } from '../types/device';
import { convertPathToUri } from './fileUri';

export const nativeSharing: SharingAdapter = {
  async shareContent({ title, text, filePaths, mimeType }) {
    // The Android module tests for the presence of a key, so unused keys are omitted.
    const options: ShareOptions = {
      title,
      subject: title,
      type: mimeType,
      failOnCancel: false,
    };
    if (text) {
      options.message = text;
    }
    // On Android, `urls` lists only the apps that accept several files at once.
    if (filePaths.length === 1) {
      options.url = convertPathToUri(filePaths[0]);
    } else if (filePaths.length > 1) {
      options.urls = filePaths.map(convertPathToUri);
    }
    const { success } = await Share.open(options);
    return success;
  },
};
